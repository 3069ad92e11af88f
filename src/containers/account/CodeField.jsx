import { TextField } from '../../components';
import { RULES } from '../../domain/limits';

/** A field for a one-time code from an e-mail. */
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
