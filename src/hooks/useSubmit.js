import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../i18n/errorMessages';
import { useAdapters } from './runtime';
import { usePendingAction } from './usePendingAction';

/** Puts `error.details.fields` on the form's fields, and any other error on the form itself. */
function showSubmissionError(form, error, t) {
  const fieldErrors = Object.entries(error.details?.fields ?? {}).filter(
    ([name]) => form.getValues(name) !== undefined,
  );

  if (fieldErrors.length === 0) {
    form.setError('root.submission', { message: getErrorMessage(error, t) });
  }
  fieldErrors.forEach(([name, message], index) => {
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 });
  });
}

/** Returns a function that validates `form` and awaits `saveValues(values)`, one call at a time. */
export function useSubmit(form, saveValues) {
  const { t } = useTranslation();
  const { crashReporter, haptics } = useAdapters();

  const [submit] = usePendingAction(
    form.handleSubmit(async (values) => {
      try {
        await saveValues(values);
      } catch (error) {
        haptics.signalError();
        showSubmissionError(form, error, t);
        // API and device errors have a `code`. Any other error is a defect.
        if (!error.code) {
          crashReporter.captureError(error);
        }
      }
    }),
  );
  return submit;
}
