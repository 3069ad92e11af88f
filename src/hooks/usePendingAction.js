import { useRef, useState } from 'react';

/**
 * Returns `[runAction, isPending]`. While a promise that `action` returned is unsettled,
 * `isPending` is true and further calls of `runAction` are ignored.
 */
export function usePendingAction(action) {
  const [isPending, setIsPending] = useState(false);
  // State lags by one render, so two taps in the same frame would both pass a check of `isPending`.
  const isPendingRef = useRef(false);

  async function runAction(...args) {
    if (isPendingRef.current) {
      return;
    }
    const result = action(...args);
    if (typeof result?.then !== 'function') {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    await result.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return [runAction, isPending];
}
