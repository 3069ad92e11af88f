import { createTransportError } from './errors';

const TRANSFER_TIMEOUT_MS = 60_000;

/** Returns `{bytes, mimeType}`. Rejects any other content, which came from a captive portal. */
export async function fetchPicture(apiClient, pictureId) {
  const { data, headers } = await apiClient.get(`/pictures/${pictureId}`, {
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  const mimeType = headers['content-type'];
  if (!/^image\/\w+$/.test(mimeType)) throw createTransportError('network_error');
  return { bytes: new Uint8Array(data), mimeType };
}

/** The request is idempotent, so a retry sends the same `id`. */
export function sendPicture(apiClient, { id, kind, formDataPart }, onUploadProgress) {
  const formData = new FormData();
  formData.append('kind', kind);
  formData.append('file', formDataPart);
  return apiClient.put(`/pictures/${id}`, formData, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress,
  });
}
