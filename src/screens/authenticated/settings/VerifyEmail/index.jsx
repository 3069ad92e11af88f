import { useForm } from 'react-hook-form';

import { Button, FormCard, useToast } from '../../../../components';
import { CodeField } from '../../../../containers/account/CodeField';
import { Introduction } from '../../../../containers/account/Introduction';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { LoadingScreen } from '../../../../containers/layout/LoadingScreen';
import { useAccount, useResendVerification, useVerifyEmail } from '../../../../hooks/account';
import { useIsOnline } from '../../../../hooks/sync';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';

export function VerifyEmailScreen({ navigation }) {
  const { t } = useTranslation('account');
  const toast = useToast();
  const closeWithToast = useCloseWithToast();
  const isOnline = useIsOnline();
  const account = useAccount();
  const verifyEmail = useVerifyEmail();
  const resendVerification = useResendVerification();
  const form = useForm({ defaultValues: { verificationCode: '' } });
  const { control } = form;

  const submit = useSubmit(form, async (values) => {
    await verifyEmail.mutateAsync(values);
    closeWithToast(t('verification.verified'));
  });

  function resendCode() {
    resendVerification.mutate(undefined, {
      onSuccess: () => toast.showSuccess(t('auth:reset.resent')),
      onError: toast.showError,
    });
  }

  if (!account.data)
    return <LoadingScreen businessWide title={t('verification.title')} query={account} />;

  return (
    <FormScreen
      businessWide
      allowDiscard
      title={t('verification.title')}
      control={control}
      submitLabel={t('verification.submit')}
      onSubmit={submit}
    >
      <Introduction
        icon="mail-unread-outline"
        text={t('verification.introduction', { email: account.data.email })}
      />
      <FormCard>
        <CodeField
          control={control}
          name="verificationCode"
          label={t('verification.code')}
          onSubmit={submit}
        />
      </FormCard>
      <Button
        variant="text"
        size="small"
        label={t('auth:reset.resend')}
        loading={resendVerification.isPending}
        disabled={!isOnline}
        onPress={resendCode}
      />
      <Button
        variant="text"
        size="small"
        label={t('verification.wrongAddress')}
        onPress={() => navigation.navigate('ChangeEmail')}
      />
    </FormScreen>
  );
}
