import { useEffect, useState } from 'react';

const DELAY_MS = 300;

/** Returns `value` once it has stopped changing, so that typing sends one request. */
export function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return debouncedValue;
}
