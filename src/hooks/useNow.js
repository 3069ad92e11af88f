import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useClock } from './runtime';

const MINUTE_MS = 60_000;

/** Calls `listener` every `intervalMs`, and when the app resumes, since timers pause meanwhile. */
export function subscribeToClock(listener, intervalMs = MINUTE_MS) {
  const timer = setInterval(listener, intervalMs);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the server-corrected time, updated every `intervalMs`. */
export function useNow(intervalMs) {
  const clock = useClock();
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => subscribeToClock(() => setNow(clock.getNow()), intervalMs), [clock, intervalMs]);

  return now;
}
