import { useContext, useEffectEvent, useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useClock } from './runtime';
import { PauseStoreContext } from './useStore';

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
  const pauseStore = useContext(PauseStoreContext);
  const [now, setNow] = useState(clock.getNow);

  const catchUp = useEffectEvent(() => {
    const getPeriod = (date) => Math.floor(date / intervalMs);
    if (getPeriod(clock.getNow()) !== getPeriod(now)) setNow(clock.getNow());
  });

  useLayoutEffect(() => {
    return subscribeToClock(() => {
      if (!pauseStore.getState()) setNow(clock.getNow());
    }, intervalMs);
  }, [clock, intervalMs, pauseStore]);

  useLayoutEffect(() => {
    return pauseStore.subscribe((isPaused) => {
      if (!isPaused) catchUp();
    });
  }, [pauseStore]);

  return now;
}
