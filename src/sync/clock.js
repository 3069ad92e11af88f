import { millisecondsInMinute } from 'date-fns/constants';

import { getBusinessDate } from '../domain/dates';

const OFFSET_KEY = 'klimis.clockOffsetMs';
const SERVER_TIME_KEY = 'klimis.lastServerTimeMs';

/** Smaller changes of the offset are network latency. */
const OFFSET_TOLERANCE_MS = 2_000;

/**
 * The device's clock, corrected by its last known offset from the server's. Changing the clock
 * offline invalidates that offset, so the result is never before the last known server time.
 */
export function createClock(storage, getDeviceTimeMs = () => Date.now()) {
  let offsetMs = 0;
  let lastServerTimeMs = 0;
  let cachedDate = {};

  const getNow = () => new Date(Math.max(getDeviceTimeMs() + offsetMs, lastServerTimeMs));

  return {
    async load() {
      offsetMs = (await storage.readValue(OFFSET_KEY)) ?? 0;
      lastServerTimeMs = (await storage.readValue(SERVER_TIME_KEY)) ?? 0;
    },

    getNow,

    /** Cached by the minute: every list row calls it, and on Hermes each conversion calls native code. */
    getToday(timeZone) {
      const now = getNow();
      const minute = Math.floor(now.getTime() / millisecondsInMinute);
      if (cachedDate.minute !== minute || cachedDate.timeZone !== timeZone) {
        cachedDate = { minute, timeZone, isoDate: getBusinessDate(now, timeZone) };
      }
      return cachedDate.isoDate;
    },

    async setServerTime(serverTime) {
      lastServerTimeMs = Date.parse(serverTime);
      const measuredOffsetMs = lastServerTimeMs - getDeviceTimeMs();
      if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) {
        offsetMs = measuredOffsetMs;
        await storage.writeValue(OFFSET_KEY, offsetMs);
      }
      // A full storage must not fail a pull that has nothing else to store.
      await Promise.allSettled([storage.writeValue(SERVER_TIME_KEY, lastServerTimeMs)]);
    },
  };
}
