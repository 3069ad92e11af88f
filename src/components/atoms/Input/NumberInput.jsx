import {
  formatDecimal,
  formatNumber,
  parseAmount,
  parsePercent,
  regroupAmountText,
} from '../../../domain/money';
import { useDraftText } from '../../../hooks/useDraftText';
import { useTranslation } from '../../../i18n/useTranslation';
import { BaseInput } from './BaseInput';

const WHOLE_NUMBER = {
  formatValue: formatNumber,
  parseText: parseAmount,
  applyEdit: regroupAmountText,
};

const NUMBER_FORMATS = {
  money: { ...WHOLE_NUMBER, inputProps: { prefix: 'Rp', inputMode: 'numeric' } },
  integer: { ...WHOLE_NUMBER, inputProps: { inputMode: 'numeric' } },
  percent: {
    formatValue: formatDecimal,
    parseText: parsePercent,
    applyEdit: (previousText, editedText) => editedText,
    inputProps: { suffix: '%', inputMode: 'decimal' },
  },
};

/** `value` is a number, null for an empty input, or NaN for text that is not a number. */
export function NumberInput({ format = 'money', value, onChange, ...inputProps }) {
  const { i18n } = useTranslation();
  const numberFormat = NUMBER_FORMATS[format];
  const formatValue = (number) =>
    Number.isFinite(number) ? numberFormat.formatValue(number, i18n.language) : '';
  const parseText = (text) => (text.trim() === '' ? null : (numberFormat.parseText(text) ?? NaN));
  const [text, setText] = useDraftText(value, { formatValue, parseText });

  function handleChangeText(editedText) {
    const nextText = numberFormat.applyEdit(text, editedText);
    setText(nextText);
    onChange(parseText(nextText));
  }

  return (
    <BaseInput
      value={text}
      onChangeText={handleChangeText}
      maxLength={20}
      {...numberFormat.inputProps}
      {...inputProps}
    />
  );
}
