import { useMutation } from '@tanstack/react-query';

import { useApiMutation } from './requests';
import { useApiClient } from './runtime';

/** @typedef {import('../api/schema').components['schemas']['ImportPreviewRead']} ImportPreview */

// Uploading 10 MB over a mobile connection takes longer than the default timeout.
const UPLOAD_TIMEOUT_MS = 120_000;

/** The server detects whatever `options` leave out. */
function postFile(apiClient, path, { document, ...options }, config) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(options)) {
    if (value !== null && value !== undefined) {
      formData.append(name, typeof value === 'string' ? value : JSON.stringify(value));
    }
  }
  formData.append('file', document.formDataPart);
  return apiClient.post(path, formData, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    ...config,
  });
}

export function usePreviewImport() {
  const apiClient = useApiClient();
  return useMutation({
    /** @returns {Promise<ImportPreview>} */
    mutationFn: async (upload) => (await postFile(apiClient, '/imports/preview', upload)).data,
  });
}

export function useImportFile({ onUploadProgress }) {
  return useApiMutation({
    request: (apiClient, upload) => postFile(apiClient, '/imports', upload, { onUploadProgress }),
  });
}
