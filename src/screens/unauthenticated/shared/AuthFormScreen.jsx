import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import { Button, FormError, Screen } from '../../../components';
import { Introduction } from '../../../containers/account/Introduction';

/** The layout of the forms that open from Sign in. */
export function AuthFormScreen({
  title,
  icon,
  introduction,
  control,
  submitLabel,
  onSubmit,
  children,
}) {
  const navigation = useNavigation();
  const { isSubmitting } = useFormState({ control });

  return (
    <Screen
      title={title}
      onBack={() => navigation.goBack()}
      footer={
        <>
          <FormError control={control} />
          <Button label={submitLabel} loading={isSubmitting} onPress={onSubmit} />
        </>
      }
    >
      <Introduction icon={icon} text={introduction} />
      {children}
    </Screen>
  );
}
