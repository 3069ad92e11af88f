import { useForm, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, EmailField, FormError, PasswordField, Row, Text } from '../../../components';
import { useSessionActions } from '../../../hooks/session';
import { useSubmit } from '../../../hooks/useSubmit';
import { useTranslation } from '../../../i18n/useTranslation';
import { BrandHeader } from './BrandHeader';
import { SessionEndNotice } from './SessionEndNotice';
import { useStyles } from './styles';

/** The distance from the password's caret to the end of the Sign in button, which stays visible. */
const KEYBOARD_OFFSET = 140;

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { signIn } = useSessionActions();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const { control } = form;
  const formState = useFormState({ control });
  const submit = useSubmit(form, signIn);

  function openScreen(routeName) {
    navigation.navigate(routeName, { email: form.getValues('email') });
  }

  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <BrandHeader />
        <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
          <View style={styles.form}>
            <Text role="heading" variant="heading">
              {t('signIn.title')}
            </Text>
            <SessionEndNotice />
            <EmailField control={control} name="email" />
            <PasswordField
              control={control}
              name="password"
              label={t('password')}
              onSubmit={submit}
            />
            <Button
              variant="text"
              size="small"
              label={t('signIn.forgotPassword')}
              onPress={() => openScreen('ForgotPassword')}
              style={styles.forgotButton}
            />
            <FormError control={control} />
            <Button label={t('signIn.title')} loading={formState.isSubmitting} onPress={submit} />
            <Row wrap style={styles.alternatives}>
              <Button
                variant="soft"
                size="small"
                icon="storefront-outline"
                label={t('register.title')}
                onPress={() => openScreen('Register')}
                style={styles.alternativeButton}
              />
              <Button
                variant="soft"
                size="small"
                icon="key-outline"
                label={t('signIn.haveInvitation')}
                onPress={() => openScreen('AcceptInvitation')}
                style={styles.alternativeButton}
              />
            </Row>
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
