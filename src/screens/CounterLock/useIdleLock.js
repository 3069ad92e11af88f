import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { useCounter, useCounterActions, useIsCounterLocked } from '../../hooks/devices';

const CHECK_INTERVAL_MS = 5_000;

/** Locks a counter after its idle time. Returns the function to call at each touch. */
export function useIdleLock() {
  const idleLockMinutes = useCounter()?.device.idleLockMinutes;
  const isLocked = useIsCounterLocked();
  const { lockCounter } = useCounterActions();
  const lastActivityTime = useRef(0);

  useEffect(() => {
    if (isLocked || !idleLockMinutes) return undefined;
    lastActivityTime.current = Date.now();

    // Timers stop while the device sleeps, so this reads the clock. Setting it back also locks.
    function lockIfIdle() {
      const idleMs = Math.abs(Date.now() - lastActivityTime.current);
      if (idleMs >= idleLockMinutes * millisecondsInMinute) lockCounter();
    }

    const timer = setInterval(lockIfIdle, CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', lockIfIdle);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [idleLockMinutes, isLocked, lockCounter]);

  return function recordActivity() {
    lastActivityTime.current = Date.now();
  };
}
