import { useState } from 'react';

import { getPresetRange } from '../domain/dates';
import { useDates } from './useDates';

/**
 * Returns `[{ preset, from, to }, setRange]`. A preset range moves at the branch's midnight.
 * `initialRange` continues from another screen's range.
 */
export function useDateRange(defaultPreset, initialRange) {
  const { today } = useDates();
  const [selection, setSelection] = useState(initialRange ?? { preset: defaultPreset });

  const { preset } = selection;
  const range = preset === 'custom' ? selection : { preset, ...getPresetRange(preset, today) };

  return [range, setSelection];
}
