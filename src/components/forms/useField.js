import { useController } from 'react-hook-form';

import { formatNumber } from '../../domain/money';
import { useTranslation } from '../../i18n/useTranslation';

/** Binds a field to its form. A failed rule without its own message gets the one for its name. */
export function useField({ control, name, rules, formatLimit = formatNumber }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules });
  const { ref: inputRef, value, onChange, onBlur } = field;

  function describeError({ type, message }) {
    const limit = rules?.[type];
    const values = typeof limit === 'number' ? { limit: formatLimit(limit) } : {};
    return message || t([`validation.${type}`, 'validation.invalid'], values);
  }

  return {
    inputRef,
    value,
    onChange,
    onBlur,
    error: fieldState.error && describeError(fieldState.error),
  };
}
