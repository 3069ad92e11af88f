const INITIAL_DELAY_MS = 2_000;
export const MAX_BACKOFF_MS = 30_000;

/** Doubles with each failure up to a cap. Jitter spreads out devices that failed together. */
export function calculateBackoffMs(failureCount) {
  const ceilingMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return Math.round(ceilingMs * (0.5 + Math.random() / 2));
}
