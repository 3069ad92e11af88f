import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { DeviceError } from './DeviceError';

/**
 * Streams `url` into the cache directory and returns the file's URI.
 * Rejects with DeviceError `download_failed`, also for an HTTP status outside 2xx.
 */
async function downloadToCache({ url, headers, fileName, signal, onProgress }) {
  const destination = new File(Paths.cache, fileName);
  try {
    const options = { headers, signal, onProgress, idempotent: true };
    const file = await File.downloadFileAsync(url, destination, options);
    return file.uri;
  } catch (error) {
    // Android streams into the destination, so an interrupted download leaves part of the file.
    if (destination.exists) destination.delete();
    throw new DeviceError('download_failed', { cause: error });
  }
}

/** Returns null when the user cancels. `formDataPart` is the value for `FormData.append`. */
async function pickDocument({ mimeTypes }) {
  const { canceled, assets } = await DocumentPicker.getDocumentAsync({ type: mimeTypes });
  if (canceled) return null;

  const { uri, name, size, mimeType } = assets[0];
  // Android does not send a multipart part that has no content type.
  return { name, size, formDataPart: { uri, name, type: mimeType ?? 'application/octet-stream' } };
}

export const files = { downloadToCache, pickDocument };
