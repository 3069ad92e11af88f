import { createTransportError, isPermanentClientError } from './errors';

/** Rejects JSON that lacks `field`: it came from a proxy or a captive portal, not from the API. */
function requireField(body, field) {
  if (body?.[field] == null) throw createTransportError('network_error');
  return body;
}

/** Fetches one page of the changes after `cursor`, or of all records when `cursor` is null. */
export async function fetchSyncPage(apiClient, { cursor, unsentCount }) {
  const response = await apiClient.get('/sync', { params: { since: cursor, unsentCount } });
  return requireField(response.data, 'cursor');
}

/** Sends an idempotent write and returns the record that the server stored. */
export async function sendRecord(apiClient, { method = 'post', path, body, headers }) {
  const response = await apiClient.request({ method, url: path, data: body, headers });
  return requireField(response.data, 'id');
}

/** Returns the recorded sale, or null if the user may not read it. */
export async function fetchTransaction(apiClient, transactionId) {
  try {
    return requireField((await apiClient.get(`/transactions/${transactionId}`)).data, 'id');
  } catch (error) {
    if (isPermanentClientError(error)) return null;
    throw error;
  }
}
