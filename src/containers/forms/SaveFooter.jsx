import { useFormState } from 'react-hook-form';

import { Button, FormError, OfflineNotice } from '../../components';
import { useIsOnline } from '../../hooks/sync';
import { useTranslation } from '../../i18n/useTranslation';

/** A form's submit button, beneath the reason why saving is disabled or has failed. */
export function SaveFooter({ control, onSubmit, submitLabel, variant, worksOffline }) {
  const { t } = useTranslation();
  const canSubmit = useIsOnline() || worksOffline;
  const { isSubmitting } = useFormState({ control });

  return (
    <>
      {canSubmit ? <FormError control={control} /> : <OfflineNotice />}
      <Button
        variant={variant}
        label={submitLabel ?? t('save')}
        loading={isSubmitting}
        disabled={!canSubmit}
        onPress={onSubmit}
      />
    </>
  );
}
