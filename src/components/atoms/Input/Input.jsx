import { useDraftText } from '../../../hooks/useDraftText';
import { BaseInput } from './BaseInput';

const PLAIN_TEXT = { formatValue: (value) => value ?? '', parseText: (text) => text };

export function Input({ value, onChangeText, ...inputProps }) {
  const [text, setText] = useDraftText(value, PLAIN_TEXT);

  function handleChangeText(editedText) {
    setText(editedText);
    onChangeText(editedText);
  }

  return <BaseInput value={text} onChangeText={handleChangeText} {...inputProps} />;
}
