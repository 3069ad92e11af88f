import { millisecondsInMinute } from 'date-fns/constants';

import { getBusinessDate } from '../domain/dates';

const OFFSET_KEY = 'klimis.clockOffsetMs';

/** Smaller changes of the offset are network latency. */
const OFFSET_TOLERANCE_MS = 2_000;

/** The device's clock, corrected by its last known offset from the server's. */
export function createClock(storage) {
  let offsetMs = 0;
  let cachedDate = {};

  const getNow = () => new Date(Date.now() + offsetMs);

  return {
    async load() {
      offsetMs = (await storage.readValue(OFFSET_KEY)) ?? 0;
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
      const measuredOffsetMs = Date.parse(serverTime) - Date.now();
      if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) {
        offsetMs = measuredOffsetMs;
        await storage.writeValue(OFFSET_KEY, offsetMs);
      }
    },
  };
}
