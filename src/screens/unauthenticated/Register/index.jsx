import { getCalendars } from 'expo-localization';
import { useForm, useFormState } from 'react-hook-form';

import {
  Button,
  DiscardGuard,
  EmailField,
  FormCard,
  NameField,
  PasswordField,
} from '../../../components';
import { DEFAULT_TIME_ZONE } from '../../../domain/dates';
import { useSessionActions } from '../../../hooks/session';
import { useSubmit } from '../../../hooks/useSubmit';
import { useTranslation } from '../../../i18n/useTranslation';
import { AuthFormScreen } from '../shared/AuthFormScreen';
import { PolicyLinks } from './PolicyLinks';

function getDeviceTimeZone() {
  return getCalendars()[0].timeZone ?? DEFAULT_TIME_ZONE;
}

export function RegisterScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const { register } = useSessionActions();
  const form = useForm({
    defaultValues: {
      businessName: '',
      branchName: '',
      name: '',
      email: route.params?.email ?? '',
      password: '',
    },
  });
  const { control } = form;
  const formState = useFormState({ control });
  const isEmailRejected = formState.errors.email?.type === 'server';
  const submit = useSubmit(form, (values) =>
    register({ ...values, timeZone: getDeviceTimeZone() }),
  );

  return (
    <AuthFormScreen
      title={t('register.title')}
      icon="storefront-outline"
      introduction={t('register.introduction')}
      control={control}
      submitLabel={t('register.submit')}
      onSubmit={submit}
    >
      <DiscardGuard control={control} />
      <FormCard icon="business-outline" title={t('register.shopSection')}>
        <NameField
          control={control}
          name="businessName"
          label={t('businessName')}
          placeholder={t('register.businessNamePlaceholder')}
          icon="cut-outline"
        />
        <NameField
          control={control}
          name="branchName"
          label={t('register.branchName')}
          placeholder={t('register.branchNamePlaceholder')}
          icon="location-outline"
        />
      </FormCard>
      <FormCard icon="person-outline" title={t('register.accountSection')}>
        <NameField
          control={control}
          name="name"
          label={t('register.name')}

          autoComplete="name"
        />
        <EmailField control={control} name="email" />
        {isEmailRejected && (
          <Button
            variant="soft"
            size="small"
            icon="lock-open-outline"
            label={t('signIn.forgotPassword')}
            onPress={() =>
              navigation.navigate('ForgotPassword', { email: form.getValues('email') })
            }
          />
        )}
        <PasswordField
          isNew
          control={control}
          name="password"
          label={t('password')}
          onSubmit={submit}
        />
      </FormCard>
      <PolicyLinks />
    </AuthFormScreen>
  );
}
