import { useState } from 'react';

/**
 * Holds the text of an input whose owner stores `value`, and replaces it only when the owner sets a
 * value that the text does not parse to. This keeps unfinished text such as `12,`, and keeps the
 * caret still inside an overlay, whose props arrive one render after its owner's state.
 */
export function useDraftText(value, { formatValue, parseText }) {
  const [text, setText] = useState(() => formatValue(value));
  const [previousValue, setPreviousValue] = useState(value);

  if (!Object.is(value, previousValue)) {
    setPreviousValue(value);
    if (!Object.is(value, parseText(text))) {
      setText(formatValue(value));
    }
  }
  return [text, setText];
}
