import { useApiMutation } from './requests';

/** Resolves with the record, which is `archived` instead of deleted if a sale refers to it. */
export function useDeleteRecord(collection, recordId) {
  return useApiMutation({
    request: (apiClient) => apiClient.delete(`/${collection}/${recordId}`),
    applyResponse: (records, record) =>
      record.archived
        ? records.putRecord(collection, record)
        : records.deleteRecord(collection, recordId),
  });
}
