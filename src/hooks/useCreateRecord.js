import { useApiMutation } from './requests';
import { useNewRecordId } from './useNewRecordId';

/** Creates one record per mount: every attempt sends the same id, so a retry adds no duplicate. */
export function useCreateRecord(path, mutationOptions) {
  const id = useNewRecordId();

  return useApiMutation({
    request: (apiClient, values) => apiClient.post(path, { id, ...values }),
    ...mutationOptions,
  });
}
