import { AxiosError } from 'axios';

/** Returns an axios response, or throws it for an error status, as axios's own adapters do. */
export function settleResponse(config, { status, body, contentType = 'application/json' }) {
  const isEncoded = typeof body === 'string' || contentType.startsWith('image/');
  const data = isEncoded ? body : (JSON.stringify(body) ?? '');
  const response = { status, data, headers: { 'content-type': contentType }, config };
  if (status < 400) return response;
  throw new AxiosError(`Request failed: status=${status}`, undefined, config, null, response);
}

export function createNetworkError(config) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

export function createTimeoutError(config) {
  return new AxiosError(`Exceeded timeout=${config.timeout}`, AxiosError.ECONNABORTED, config);
}
