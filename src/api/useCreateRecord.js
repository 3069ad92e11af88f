import { useNewRecordId } from '../hooks/useNewRecordId';
import { useApiMutation } from './queryHooks';

/** Creates one record per mount: every attempt sends the same id, so a retry adds no duplicate. */
export function useCreateRecord(path, invalidates) {
  const id = useNewRecordId();

  return useApiMutation({
    request: (apiClient, values) => apiClient.post(path, { id, ...values }),
    invalidates,
  });
}
