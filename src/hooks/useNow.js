import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useClock } from './runtime';
import { useIsPaused } from './useStore';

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

/** Returns the server-corrected time, updated every `intervalMs` except in a hidden tab. */
export function useNow(intervalMs = MINUTE_MS) {
  const clock = useClock();
  const isPaused = useIsPaused();
  const [now, setNow] = useState(clock.getNow);

  const catchUp = useEffectEvent(() => {
    const getPeriod = (date) => Math.floor(date / intervalMs);
    if (getPeriod(clock.getNow()) !== getPeriod(now)) setNow(clock.getNow());
  });

  useLayoutEffect(() => {
    if (isPaused) return undefined;
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The clock is an external system.
    catchUp();
    return subscribeToClock(() => setNow(clock.getNow()), intervalMs);
  }, [clock, intervalMs, isPaused]);

  return now;
}
