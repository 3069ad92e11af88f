import { isDuplicateResponse } from '../api/client';
import { useApiMutation } from './requests';
import { useChangeTracker } from './useChangeTracker';
import { useNewRecordId } from './useNewRecordId';

/**
 * Updates the record with `recordId` in `collection`, or creates one when `recordId` is undefined.
 * The mutation takes all of a form's values.
 *
 * Every creation attempt sends the same id, so a retry after a lost response adds no duplicate. If
 * the server already has the record, the fields that were corrected meanwhile follow as an update.
 *
 * @param {object} [options.initialValues] What the untouched form would save. An update then sends
 *   only the changed fields, and so keeps another device's edits of the others.
 * @param {Function} [options.pickChanges] Replaces `pickChangedFields`, for nested values.
 * @param {Function} [options.postRecord] `(apiClient, body)` replaces `POST /<collection>`.
 * @param {object} [options.updateParams] The query parameters of an update.
 * @returns The mutation, and `recordId`, which a new record has even before it is stored.
 */
export function useSaveRecord(collection, recordId, options = {}) {
  const { initialValues, pickChanges, updateParams, postRecord, ...mutationOptions } = options;
  const newRecordId = useNewRecordId();
  const trackChanges = useChangeTracker(recordId && initialValues, pickChanges);

  function updateRecord(apiClient, values) {
    const changes = initialValues ? trackChanges(values) : values;
    return apiClient.patch(`/${collection}/${recordId}`, changes, { params: updateParams });
  }

  async function createRecord(apiClient, values) {
    const corrections = trackChanges(values);
    const body = { id: newRecordId, ...values };
    const response = await (postRecord
      ? postRecord(apiClient, body)
      : apiClient.post(`/${collection}`, body));
    return isDuplicateResponse(response) && Object.keys(corrections).length > 0
      ? apiClient.patch(`/${collection}/${newRecordId}`, corrections)
      : response;
  }

  const mutation = useApiMutation({
    request: recordId ? updateRecord : createRecord,
    applyResponse: (records, record) => records.putRecord(collection, record),
    ...mutationOptions,
  });
  return { ...mutation, recordId: recordId ?? newRecordId };
}
