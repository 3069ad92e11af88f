import { create, isAxiosError, isCancel } from 'axios';

import { ApiError, createTransportError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** Tells the API's success responses from the page that a captive portal sends with status 200. */
function isApiResponse({ status, data, headers, config }) {
  if (status === 204) return true;
  if (config.responseType) return !String(headers['content-type']).includes('text/html');
  return typeof data === 'object';
}

/** A creation responds with 201, or with 200 and the stored record if it already has the id. */
export function isDuplicateResponse({ status }) {
  return status === 200;
}

function convertToApiError({ code, response }) {
  const body = response?.data;
  if (typeof body?.code === 'string' && typeof body.message === 'string') {
    return new ApiError({ ...body, status: response.status });
  }
  // The error page of a proxy in front of the API.
  if (response?.status >= 500) return createTransportError('server_unavailable');
  return createTransportError(TIMEOUT_CODES.includes(code) ? 'timeout' : 'network_error');
}

/**
 * Creates the axios instance for the API. Its requests reject with `ApiError`.
 * `onUnauthorized` receives the access token that the server rejected with 401.
 */
export function createApiClient({
  adapters,
  getAccessToken,
  getOperatorId,
  getLanguage,
  onUnauthorized,
}) {
  const apiClient = create({
    baseURL: adapters.apiUrl,
    adapter: adapters.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
  });

  /** A request's own `Authorization` or `X-Operator-Id` is kept, and a null one is not sent. */
  function addHeaders(config) {
    const accessToken = getAccessToken();
    if (accessToken) config.headers.set('Authorization', `Bearer ${accessToken}`, false);
    const operatorId = getOperatorId();
    if (operatorId) config.headers.set('X-Operator-Id', operatorId, false);
    config.headers.set('Accept-Language', getLanguage());
    return config;
  }

  function rejectRequest(config, error) {
    const { status, code } = error;
    adapters.crashReporter.recordFailedRequest({
      method: config.method,
      url: config.url,
      status,
      code,
    });
    const authorization = config.headers.get('Authorization');
    if (status === 401 && authorization) onUnauthorized(authorization.replace('Bearer ', ''));
    return Promise.reject(error);
  }

  // A synchronous interceptor reads the token during the call, so no sign-in can come between a
  // caller's check of the current user and its request.
  apiClient.interceptors.request.use(addHeaders, null, { synchronous: true });
  apiClient.interceptors.response.use(
    (response) =>
      isApiResponse(response)
        ? response
        : rejectRequest(response.config, createTransportError('network_error')),
    (error) =>
      isAxiosError(error) && !isCancel(error)
        ? rejectRequest(error.config, convertToApiError(error))
        : Promise.reject(error),
  );
  return apiClient;
}
