import { useEffect, useState } from 'react';

import { Button } from './Button';

/** Longer than the double-tap timeouts of Android (300 ms) and iOS (about 350 ms). */
export const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * A Button that appears at the position of the button that led to it. It is visibly disabled for
 * `DOUBLE_TAP_INTERVAL_MS` after it mounts and after `isCovered` turns false, so that the second
 * tap of a double tap cannot press it.
 */
export function DoubleTapSafeButton({ isCovered = false, disabled, ...buttonProps }) {
  const [acceptsTaps, setAcceptsTaps] = useState(false);

  useEffect(() => {
    if (isCovered) return undefined;
    const timer = setTimeout(() => setAcceptsTaps(true), DOUBLE_TAP_INTERVAL_MS);
    return () => {
      clearTimeout(timer);
      setAcceptsTaps(false);
    };
  }, [isCovered]);

  return <Button {...buttonProps} disabled={disabled || !acceptsTaps} />;
}
