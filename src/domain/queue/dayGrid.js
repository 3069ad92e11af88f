import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

const GRID_STEP_MS = 15 * millisecondsInMinute;
const GAP_LENGTH_MS = 30 * millisecondsInMinute;

const roundDown = (time, step) => Math.floor(time / step) * step;
const roundUp = (time, step) => Math.ceil(time / step) * step;
const hasDuration = ({ start, end }) => start < end;

/** Returns the interval of a booking or of time off. */
export function getInterval({ startsAt, endsAt }) {
  return { start: Date.parse(startsAt), end: Date.parse(endsAt) };
}

function subtractInterval(intervals, removed) {
  return intervals
    .flatMap(({ start, end }) => [
      { start, end: Math.min(end, removed.start) },
      { start: Math.max(start, removed.end), end },
    ])
    .filter(hasDuration);
}

function clipInterval({ start, end }, bounds) {
  return { start: Math.max(start, bounds.start), end: Math.min(end, bounds.end) };
}

/** Splits `interval` at every multiple of `step`. */
function splitInterval(interval, step) {
  const parts = [];
  for (let start = interval.start; start < interval.end; start = parts.at(-1).end) {
    parts.push({ start, end: Math.min(roundDown(start, step) + step, interval.end) });
  }
  return parts;
}

/** Returns the whole hours that cover the opening hours and `bookings`, or null without either. */
export function getGridRange(openingIntervals, bookings) {
  const intervals = [...openingIntervals, ...bookings.map(getInterval)];
  if (intervals.length === 0) return null;
  return {
    start: roundDown(Math.min(...intervals.map(({ start }) => start)), millisecondsInHour),
    end: roundUp(Math.max(...intervals.map(({ end }) => end)), millisecondsInHour),
  };
}

export function listHours(range) {
  return splitInterval(range, millisecondsInHour);
}

/** Returns the parts of `range` in which a barber does not work, each with its `reason`. */
export function listAbsences({ range, openingIntervals, isDayOff, timeOff }) {
  if (isDayOff) return [{ ...range, reason: 'dayOff' }];
  const closures = openingIntervals.reduce(subtractInterval, [range]).map((interval) => {
    const isBreak = interval.start > range.start && interval.end < range.end;
    return { ...interval, reason: isBreak ? 'break' : 'closed' };
  });
  const timeOffParts = timeOff.flatMap((record) =>
    openingIntervals.map((bounds) => ({
      ...clipInterval(getInterval(record), bounds),
      reason: 'timeOff',
      label: record.label,
    })),
  );
  return [...closures, ...timeOffParts.filter(hasDuration)];
}

/** Splits `interval` at the half hours. A quarter hour at either end joins its neighbor. */
function splitIntoGaps(interval) {
  const starts = splitInterval(interval, GAP_LENGTH_MS)
    .filter(({ start, end }) => end - start === GAP_LENGTH_MS)
    .map(({ start }) => start);
  const bounds = [interval.start, ...starts.slice(1), interval.end];
  return bounds.slice(1).map((end, index) => ({ start: bounds[index], end }));
}

/** Returns a barber's free time after `now`, in parts of about half an hour that start on the grid. */
export function listGaps({ range, absences, bookings, now }) {
  const past = { start: -Infinity, end: now.getTime() };
  return [past, ...absences, ...bookings.map(getInterval)]
    .reduce(subtractInterval, [range])
    .map(({ start, end }) => ({
      start: roundUp(start, GRID_STEP_MS),
      end: roundDown(end, GRID_STEP_MS),
    }))
    .filter(hasDuration)
    .flatMap(splitIntoGaps);
}
