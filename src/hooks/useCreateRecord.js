import { isDuplicateResponse } from '../api/client';
import { AlreadySavedError } from '../api/errors';
import { pickChangedFields } from '../domain/changes';
import { useApiMutation } from './requests';
import { useChangeTracker } from './useChangeTracker';
import { useNewRecordId } from './useNewRecordId';

/**
 * Creates one record per mount, of a kind that cannot be edited. Every attempt sends the same id, so
 * a retry adds no duplicate. If an earlier attempt was stored and the values have been corrected
 * since, the mutation shows the stored record in the lists and rejects with `AlreadySavedError`.
 */
export function useCreateRecord(path, mutationOptions) {
  const id = useNewRecordId();
  const trackChanges = useChangeTracker();

  async function createRecord(apiClient, values) {
    const corrections = trackChanges(values);
    const response = await apiClient.post(path, { id, ...values });
    const unsavedFields = pickChangedFields(corrections, [response.data]);
    return isDuplicateResponse(response) && Object.keys(unsavedFields).length > 0
      ? { data: response.data, error: new AlreadySavedError(response.data) }
      : response;
  }

  return { ...useApiMutation({ request: createRecord, ...mutationOptions }), recordId: id };
}
