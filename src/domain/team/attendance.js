import { isSameMinute } from 'date-fns/isSameMinute';

import { addDaysToDate, createInstant, formatTime, getBusinessDate } from '../dates';

/** The server's `CLOCK_IN_RETRY_WINDOW`: it takes a second clock-in this soon for a retry. */
const CLOCK_IN_RETRY_WINDOW_MS = 10 * 60_000;

/** The server's `MAX_OPEN_DURATION`: after this long, a record is missing its clock-out. */
const MAX_OPEN_DURATION_MS = 16 * 60 * 60_000;

/** A colleague's record has no `clockIn`, and its `businessDate` is the date of the pull. */
function isStillOpen({ businessDate, clockIn, clockOut }, { now, today }) {
  if (clockOut) return false;
  return clockIn ? now - Date.parse(clockIn) <= MAX_OPEN_DURATION_MS : businessDate === today;
}

/** Returns at most one record per person. Of the local `records`, a person's last is the newest. */
export function listOpenRecords(records, { now, today }) {
  const acceptedRecords = records.filter((record) => record.syncStatus !== 'failed');
  const newestRecords = new Map(acceptedRecords.map((record) => [record.staffId, record]));
  return [...newestRecords.values()].filter((record) => isStillOpen(record, { now, today }));
}

/** Keeps the seconds of `storedInstant` when `instant` is the start of the same minute. */
function keepStoredSeconds(instant, storedInstant) {
  return storedInstant && isSameMinute(instant, storedInstant)
    ? storedInstant
    : instant.toISOString();
}

/** Returns the times of `record` as 'HH:mm' in `timeZone`. */
export function getClockTimes(record, timeZone) {
  return {
    clockIn: formatTime(record.clockIn, timeZone),
    clockOut: record.clockOut && formatTime(record.clockOut, timeZone),
  };
}

/** Returns whether a clock-in at `now` would start a new day after the open `record`. */
export function mayBeForgotten(record, now, timeZone) {
  const elapsedMs = now - Date.parse(record.clockIn);
  return (
    record.businessDate < getBusinessDate(now, timeZone) && elapsedMs > CLOCK_IN_RETRY_WINDOW_MS
  );
}

export function isOvernight(times) {
  return times.clockOut !== null && times.clockOut < times.clockIn;
}

/** Turns 'HH:mm' `times` into timestamps that start on the business date of `record`. */
export function resolveClockTimes(record, times, timeZone) {
  const clockOutDate = addDaysToDate(record.businessDate, isOvernight(times) ? 1 : 0);
  const clockIn = createInstant(record.businessDate, times.clockIn, timeZone);
  const clockOut = times.clockOut && createInstant(clockOutDate, times.clockOut, timeZone);
  return {
    clockIn: keepStoredSeconds(clockIn, record.clockIn),
    clockOut: clockOut && keepStoredSeconds(clockOut, record.clockOut),
  };
}

export function formatClockTimes({ clockIn, clockOut }, t) {
  return clockOut ? `${clockIn} – ${clockOut}` : t('attendance:record.inAt', { time: clockIn });
}
