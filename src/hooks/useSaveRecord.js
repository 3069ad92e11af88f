import { useApiMutation } from './requests';
import { useNewRecordId } from './useNewRecordId';

/**
 * Updates the record with `recordId` in `collection`, or creates one when `recordId` is undefined.
 * Every creation attempt sends the same id, so a retry after a lost response adds no duplicate.
 */
export function useSaveRecord(collection, recordId) {
  const newRecordId = useNewRecordId();

  return useApiMutation({
    request: (apiClient, values) =>
      recordId
        ? apiClient.patch(`/${collection}/${recordId}`, values)
        : apiClient.post(`/${collection}`, { id: newRecordId, ...values }),
    applyResponse: (records, record) => records.putRecord(collection, record),
  });
}
