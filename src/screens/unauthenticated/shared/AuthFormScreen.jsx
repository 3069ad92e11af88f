import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import { Button, FormError, IconTile, Row, Screen, Text } from '../../../components';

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
      <Row gap="md">
        <IconTile icon={icon} size={56} />
        <Text flex color="textSecondary">
          {introduction}
        </Text>
      </Row>
      {children}
    </Screen>
  );
}
