import { createStore } from 'zustand/vanilla';

import { calculateLockoutMs } from '../domain/team/pins';

const STORAGE_KEY = 'klimis.pinFailures';
const TICK_INTERVAL_MS = 1_000;
const NO_FAILURES = { failureCount: 0, lockoutMs: 0 };

export const getPinFailures = ({ failuresByHash }, pinHash) =>
  failuresByHash[pinHash] ?? NO_FAILURES;

/**
 * The consecutive wrong entries of each PIN, by its hash, so a new PIN starts with none.
 * `lockoutMs` is the time left rather than a deadline, and counts down on the monotonic clock while
 * the app runs. Neither a restart nor a change of the device's clock shortens it.
 */
export function createPinFailuresStore(storage) {
  let timer = null;

  return createStore((set, get) => {
    function scheduleTick() {
      clearTimeout(timer);
      if (Object.values(get().failuresByHash).every(({ lockoutMs }) => lockoutMs === 0)) return;
      const startTime = performance.now();
      timer = setTimeout(() => shortenLockouts(performance.now() - startTime), TICK_INTERVAL_MS);
    }

    /** A failed write is ignored, so that a full storage cannot keep the counter locked. */
    async function saveFailures(failuresByHash) {
      set({ failuresByHash });
      scheduleTick();
      await Promise.allSettled([storage.writeValue(STORAGE_KEY, failuresByHash)]);
    }

    function shortenLockouts(elapsedMs) {
      const pairs = Object.entries(get().failuresByHash).map(([pinHash, failures]) => [
        pinHash,
        { ...failures, lockoutMs: Math.max(0, failures.lockoutMs - elapsedMs) },
      ]);
      saveFailures(Object.fromEntries(pairs));
    }

    return {
      failuresByHash: {},

      load: async () => set({ failuresByHash: (await storage.readValue(STORAGE_KEY)) ?? {} }),
      startCountdown: scheduleTick,
      stopCountdown: () => clearTimeout(timer),

      addFailure(pinHash) {
        const failureCount = getPinFailures(get(), pinHash).failureCount + 1;
        const failures = { failureCount, lockoutMs: calculateLockoutMs(failureCount) };
        return saveFailures({ ...get().failuresByHash, [pinHash]: failures });
      },

      async clearFailures(pinHash) {
        const { [pinHash]: failures, ...otherFailures } = get().failuresByHash;
        if (failures) await saveFailures(otherFailures);
      },

      /** The hashes must not stay on a device that is no longer a counter. */
      async clearAllFailures() {
        if (Object.keys(get().failuresByHash).length > 0) await saveFailures({});
      },
    };
  });
}
