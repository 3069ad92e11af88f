import { useForm } from 'react-hook-form';

import { EmailField, FormCard, PasswordField } from '../../../../components';
import { Introduction } from '../../../../containers/account/Introduction';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { useChangeEmail } from '../../../../hooks/account';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';

export function ChangeEmailScreen() {
  const { t } = useTranslation('account');
  const closeWithToast = useCloseWithToast();
  const changeEmail = useChangeEmail();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const { control } = form;

  const submit = useSubmit(form, async (values) => {
    await changeEmail.mutateAsync(values);
    closeWithToast(t('auth:reset.resent'));
  });

  return (
    <FormScreen
      businessWide
      title={t('email.title')}
      control={control}
      submitLabel={t('email.submit')}
      onSubmit={submit}
    >
      <Introduction icon="at-outline" text={t('email.introduction')} />
      <FormCard>
        <EmailField control={control} name="email" />
        <PasswordField
          control={control}
          name="password"
          label={t('auth:password')}
          onSubmit={submit}
        />
      </FormCard>
    </FormScreen>
  );
}
