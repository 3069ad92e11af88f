import { createTransportError } from './errors';

/** Rejects JSON without a token: it came from a proxy or a captive portal, not from the API. */
export function readSession({ data }) {
  if (!data?.accessToken) throw createTransportError('network_error');
  return data;
}

/** Returns the request config that sends `accessToken`, or no token, instead of the device's. */
export function buildTokenConfig(accessToken) {
  return { headers: { Authorization: accessToken && `Bearer ${accessToken}` } };
}
