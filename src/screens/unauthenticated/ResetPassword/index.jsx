import { useForm } from 'react-hook-form';

import { Button, DiscardGuard, FormCard, PasswordField, useToast } from '../../../components';
import { useRequestPasswordReset, useSessionActions } from '../../../hooks/session';
import { useSubmit } from '../../../hooks/useSubmit';
import { useClaimEmail } from '../../../hooks/account';
import { useTranslation } from '../../../i18n/useTranslation';
import { AuthFormScreen } from '../shared/AuthFormScreen';
import { OwnershipSheet } from '../shared/OwnershipSheet';
import { useOwnershipQuestion } from '../shared/useOwnershipQuestion';
import { CodeField } from '../../../containers/account/CodeField';

export function ResetPasswordScreen({ navigation, route }) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const toast = useToast();
  const { resetPassword } = useSessionActions();
  const requestReset = useRequestPasswordReset();
  const claimEmail = useClaimEmail();
  const { question, askOwnership } = useOwnershipQuestion();
  const form = useForm({ defaultValues: { resetCode: '', password: '' } });
  const { control } = form;

  async function resolveOwnership(businessName, { resetCode, password }) {
    const answer = await askOwnership(businessName);
    if (answer === 'mine') {
      await resetPassword({ email, resetCode, password, businessConfirmed: true });
    } else if (answer === 'notMine') {
      await claimEmail.mutateAsync({ email, code: resetCode, password });
      toast.showSuccess(t('ownership.claimed'));
      navigation.popTo('Register', { email });
    }
  }

  const submit = useSubmit(form, async (values) => {
    try {
      await resetPassword({ email, ...values, businessConfirmed: false });
    } catch (error) {
      if (error.code !== 'business_unconfirmed') throw error;
      await resolveOwnership(error.details.unverifiedBusinessName, values);
    }
  });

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
      <OwnershipSheet question={question} />
    </AuthFormScreen>
  );
}
