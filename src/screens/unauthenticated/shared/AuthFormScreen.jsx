import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import { Button, Column, FormError, IconTile, Screen, Text } from '../../../components';
import { useStyles } from './styles';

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
  const styles = useStyles();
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
      <Column align="center" style={styles.introduction}>
        <IconTile icon={icon} size={72} />
        <Text align="center" color="textSecondary">
          {introduction}
        </Text>
      </Column>
      {children}
    </Screen>
  );
}
