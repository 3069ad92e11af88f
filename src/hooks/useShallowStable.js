import { useState } from 'react';
import { shallow } from 'zustand/shallow';

/**
 * Returns the previous `value` while the new one is shallowly equal to it. An array or a Map that is
 * derived from the clock then renders nothing until one of its items changes.
 */
export function useShallowStable(value) {
  const [stableValue, setStableValue] = useState(value);
  if (shallow(stableValue, value)) return stableValue;
  setStableValue(value);
  return value;
}
