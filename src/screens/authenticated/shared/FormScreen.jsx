import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, DiscardGuard, FormError, OfflineNotice } from '../../../components';
import { useIsOnline } from '../../../sync/syncHooks';
import { AppScreen } from './AppScreen';

/**
 * The AppScreen of a form that is saved on the server. The reason why saving is disabled or failed
 * sits in the footer, so that it is visible at any scroll position.
 */
export function FormScreen({
  control,
  onSubmit,
  submitLabel,
  allowDiscard,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isSubmitting } = useFormState({ control });

  return (
    <AppScreen
      {...screenProps}
      footer={
        <>
          {isOnline ? <FormError control={control} /> : <OfflineNotice />}
          <Button
            label={submitLabel ?? t('save')}
            loading={isSubmitting}
            disabled={!isOnline}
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
