import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, DiscardGuard, FormCard, PasswordField, useToast } from '../../../components';
import { useRequestPasswordReset, useSessionActions } from '../../../hooks/session';
import { useSubmit } from '../../../hooks/useSubmit';
import { AuthFormScreen } from '../shared/AuthFormScreen';
import { CodeField } from '../shared/CodeField';

export function ResetPasswordScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const toast = useToast();
  const { resetPassword } = useSessionActions();
  const requestReset = useRequestPasswordReset();
  const form = useForm({ defaultValues: { resetCode: '', password: '' } });
  const { control } = form;
  const submit = useSubmit(form, (values) => resetPassword({ email, ...values }));

  function resendCode() {
    requestReset.mutate(
      { email },
      { onSuccess: () => toast.showSuccess(t('reset.resent')), onError: toast.showError },
    );
  }

  return (
    <AuthFormScreen
      title={t('reset.title')}
      icon="mail-unread-outline"
      introduction={t('reset.introduction', { email })}
      control={control}
      submitLabel={t('reset.submit')}
      onSubmit={submit}
    >
      <DiscardGuard control={control} />
      <FormCard>
        <CodeField control={control} name="resetCode" label={t('reset.code')} />
        <PasswordField
          isNew
          control={control}
          name="password"
          label={t('newPassword')}
          onSubmit={submit}
        />
      </FormCard>
      <Button
        variant="text"
        size="small"
        label={t('reset.resend')}
        loading={requestReset.isPending}
        onPress={resendCode}
      />
    </AuthFormScreen>
  );
}
