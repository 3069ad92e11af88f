import { useMutation } from '@tanstack/react-query';

import { useApiMutation } from './requests';
import { useApiClient } from './runtime';

/** @typedef {import('../api/schema').components['schemas']['ImportPreviewRead']} ImportPreview */

// Uploading 10 MB over a mobile connection takes longer than the default timeout.
const UPLOAD_TIMEOUT_MS = 120_000;

/** Without `columnIndexes`, the server detects the columns. */
function postFile(apiClient, path, { document, importType, hasHeader, columnIndexes }, config) {
  const formData = new FormData();
  formData.append('importType', importType);
  formData.append('hasHeader', String(hasHeader));
  if (columnIndexes) formData.append('columnIndexes', JSON.stringify(columnIndexes));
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
