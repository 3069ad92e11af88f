import { useForm } from 'react-hook-form';

import { FormCard, Notice, PasswordField } from '../../../../components';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { useSessionActions } from '../../../../hooks/session';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';

export function ChangePasswordScreen() {
  const { t } = useTranslation('account');
  const closeWithToast = useCloseWithToast();
  const { changePassword } = useSessionActions();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const { control } = form;

  const submit = useSubmit(form, async (values) => {
    await changePassword(values);
    closeWithToast(t('password.changed'));
  });

  return (
    <FormScreen title={t('menu.ChangePassword.title')} control={control} onSubmit={submit}>
      <FormCard>
        <PasswordField control={control} name="currentPassword" label={t('password.current')} />
        <PasswordField
          isNew
          control={control}
          name="newPassword"
          label={t('auth:newPassword')}
          onSubmit={submit}
        />
      </FormCard>
      <Notice icon="shield-checkmark-outline" message={t('password.otherDevices')} />
    </FormScreen>
  );
}
