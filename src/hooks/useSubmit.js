import { getErrorMessage } from '../i18n/errorMessages';
import { useTranslation } from '../i18n/useTranslation';
import { useAdapters } from './runtime';
import { usePendingAction } from './usePendingAction';

/** Puts `error.details.fields` on the form's fields, or else `formMessage` on the form itself. */
function showSubmissionError(form, error, formMessage) {
  const fieldErrors = Object.entries(error.details?.fields ?? {}).filter(
    ([name]) => form.getValues(name) !== undefined,
  );

  if (fieldErrors.length === 0) {
    form.setError('root.submission', { message: formMessage });
  }
  fieldErrors.forEach(([name, message], index) => {
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 });
  });
}

/**
 * Returns a function that validates `form` and awaits `saveValues(values)`, one call at a time.
 *
 * @param {Function} [options.describeStoredRecord] Returns the message for the `storedRecord` of an
 *   `AlreadySavedError`: what was stored, and how to correct it.
 */
export function useSubmit(form, saveValues, { describeStoredRecord } = {}) {
  const { t } = useTranslation();
  const { crashReporter, haptics } = useAdapters();

  function describeError(error) {
    return error.storedRecord && describeStoredRecord
      ? describeStoredRecord(error.storedRecord)
      : getErrorMessage(error, t);
  }

  const [submit] = usePendingAction(
    form.handleSubmit(async (values) => {
      try {
        await saveValues(values);
      } catch (error) {
        haptics.signalError();
        showSubmissionError(form, error, describeError(error));
        // API and device errors have a `code`. Any other error is a defect.
        if (!error.code) {
          crashReporter.captureError(error);
        }
      }
    }),
  );
  return submit;
}
