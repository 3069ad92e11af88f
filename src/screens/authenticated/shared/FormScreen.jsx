import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, DiscardGuard, FormError, OfflineNotice } from '../../../components';
import { useIsOnline } from '../../../sync/syncHooks';
import { AppScreen } from './AppScreen';

/**
 * The AppScreen of a form that is saved on the server, or with `worksOffline` in the outbox. The
 * reason why saving is disabled or failed sits in the footer, visible at any scroll position.
 */
export function FormScreen({
  control,
  onSubmit,
  submitLabel,
  allowDiscard,
  worksOffline,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canSubmit = isOnline || worksOffline;
  const { isSubmitting } = useFormState({ control });

  return (
    <AppScreen
      {...screenProps}
      footer={
        <>
          {canSubmit ? <FormError control={control} /> : <OfflineNotice />}
          <Button
            label={submitLabel ?? t('save')}
            loading={isSubmitting}
            disabled={!canSubmit}
            onPress={onSubmit}
          />
        </>
      }
    >
      <DiscardGuard control={control} disabled={allowDiscard} />
      {children}
    </AppScreen>
  );
}
