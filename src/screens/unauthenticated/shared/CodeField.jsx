import { TextField } from '../../../components';
import { RULES } from '../../../domain/limits';

/** A field for the one-time code of an invitation or a password reset. */
export function CodeField(fieldProps) {
  return (
    <TextField
      icon="key-outline"
      rules={RULES.required}
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
