const OFFSET_KEY = 'klimis.clockOffsetMs';

/** Smaller changes of the offset are network latency. */
const OFFSET_TOLERANCE_MS = 2_000;

/** The device's clock, corrected by its last known offset from the server's. */
export function createClock(storage) {
  let offsetMs = 0;

  return {
    async load() {
      offsetMs = (await storage.readValue(OFFSET_KEY)) ?? 0;
    },

    getNow: () => new Date(Date.now() + offsetMs),

    async setServerTime(serverTime) {
      const measuredOffsetMs = Date.parse(serverTime) - Date.now();
      if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) {
        offsetMs = measuredOffsetMs;
        await storage.writeValue(OFFSET_KEY, offsetMs);
      }
    },
  };
}
