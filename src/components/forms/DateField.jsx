import { DateInput } from '../atoms/Input/DateInput';
import { FieldFrame } from './FieldFrame';
import { useField } from './useField';

export function DateField({ control, name, rules, label, hint, flex, ...inputProps }) {
  const { value, onChange, error } = useField({ control, name, rules });

  return (
    <FieldFrame label={label} hint={hint} error={error} flex={flex}>
      <DateInput
        accessibilityLabel={label}
        value={value}
        onChange={onChange}
        invalid={Boolean(error)}
        {...inputProps}
      />
    </FieldFrame>
  );
}
