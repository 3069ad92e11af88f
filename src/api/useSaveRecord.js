import { useNewRecordId } from '../hooks/useNewRecordId';
import { useApiMutation } from './queryHooks';

/**
 * Updates the record with `recordId` under `path`, or creates one when `recordId` is undefined.
 * Every creation attempt sends the same id, so a retry after a lost response adds no duplicate.
 */
export function useSaveRecord(path, recordId) {
  const newRecordId = useNewRecordId();

  return useApiMutation({
    request: (apiClient, values) =>
      recordId
        ? apiClient.patch(`${path}/${recordId}`, values)
        : apiClient.post(path, { id: newRecordId, ...values }),
  });
}
