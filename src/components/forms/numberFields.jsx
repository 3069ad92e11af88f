import { formatRupiah } from '../../domain/money';
import { NumberInput } from '../atoms/Input/NumberInput';
import { FieldFrame } from './FieldFrame';
import { getReturnKeyProps } from './getReturnKeyProps';
import { useField } from './useField';

/** Adds a rule named after `format` that rejects text which is not a number. */
function addFormatRule(format, { validate, ...rules } = {}) {
  const validators = typeof validate === 'function' ? { invalid: validate } : validate;
  return { ...rules, validate: { [format]: (value) => !Number.isNaN(value), ...validators } };
}

function NumberField({
  control,
  name,
  rules,
  label,
  hint,
  flex,
  onSubmit,
  format,
  formatLimit,
  ...inputProps
}) {
  const { inputRef, value, onChange, onBlur, error } = useField({
    control,
    name,
    rules: addFormatRule(format, rules),
    formatLimit,
  });

  return (
    <FieldFrame label={label} hint={hint} error={error} flex={flex}>
      <NumberInput
        ref={inputRef}
        accessibilityLabel={label}
        format={format}
        value={value}
        onChange={onChange}
        onBlur={onBlur}
        invalid={Boolean(error)}
        {...getReturnKeyProps(onSubmit)}
        {...inputProps}
      />
    </FieldFrame>
  );
}

export function MoneyField(fieldProps) {
  return <NumberField format="money" formatLimit={formatRupiah} {...fieldProps} />;
}

export function PercentField(fieldProps) {
  return <NumberField format="percent" formatLimit={(limit) => `${limit}%`} {...fieldProps} />;
}

export function IntegerField(fieldProps) {
  return <NumberField format="integer" {...fieldProps} />;
}
