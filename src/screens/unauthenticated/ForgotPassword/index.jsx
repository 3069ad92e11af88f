import { useForm } from 'react-hook-form';

import { Button, EmailField, FormCard } from '../../../components';
import { useRequestPasswordReset } from '../../../hooks/session';
import { useSubmit } from '../../../hooks/useSubmit';
import { useTranslation } from '../../../i18n/useTranslation';
import { AuthFormScreen } from '../shared/AuthFormScreen';

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const requestReset = useRequestPasswordReset();
  const form = useForm({ defaultValues: { email: route.params?.email ?? '' } });
  const { control } = form;

  function openResetScreen({ email }) {
    navigation.navigate('ResetPassword', { email });
  }

  const submit = useSubmit(form, async (values) => {
    await requestReset.mutateAsync(values);
    openResetScreen(values);
  });

  return (
    <AuthFormScreen
      title={t('forgot.title')}
      icon="lock-open-outline"
      introduction={t('forgot.introduction')}
      control={control}
      submitLabel={t('forgot.submit')}
      onSubmit={submit}
    >
      <FormCard>
        <EmailField control={control} name="email" onSubmit={submit} />
      </FormCard>
      <Button
        variant="text"
        size="small"
        label={t('forgot.haveCode')}
        onPress={form.handleSubmit(openResetScreen)}
      />
    </AuthFormScreen>
  );
}
