import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { endsNextDay } from '../../../../domain/queue/openingHours';

export const DEFAULT_PERIOD = { opensAt: '09:00', closesAt: '21:00' };

const BREAK_MINUTES = 60;
const MIN_SPLIT_MINUTES = 4 * minutesInHour;

function parseMinutes(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * minutesInHour + minutes;
}

function formatHour(minutes) {
  return `${String(minutes / minutesInHour).padStart(2, '0')}:00`;
}

/** Stops at midnight, because a period that opened later would belong to the wrong day. */
function getMinuteRange(period) {
  const end = endsNextDay(period) ? minutesInDay : parseMinutes(period.closesAt);
  return { start: parseMinutes(period.opensAt), end };
}

export function canSplitPeriod(period) {
  const { start, end } = getMinuteRange(period);
  return end - start >= MIN_SPLIT_MINUTES;
}

/** Puts a break in the middle of the last of `periods` that is long enough. */
export function addBreak(periods) {
  const splitPeriod = periods.findLast(canSplitPeriod);
  const { start, end } = getMinuteRange(splitPeriod);
  const breakStart = Math.floor((start + end) / 2 / minutesInHour) * minutesInHour;
  const parts = [
    { opensAt: splitPeriod.opensAt, closesAt: formatHour(breakStart) },
    { opensAt: formatHour(breakStart + BREAK_MINUTES), closesAt: splitPeriod.closesAt },
  ];
  return periods.flatMap((period) => (period === splitPeriod ? parts : period));
}

/** Joins the period at `index` to the one before it. */
export function removeBreak(periods, index) {
  const joined = { opensAt: periods[index - 1].opensAt, closesAt: periods[index].closesAt };
  return [...periods.slice(0, index - 1), joined, ...periods.slice(index + 1)];
}

/** Gives each of `weekdays` the `periods`, and keeps the other days of `openingHours`. */
export function replacePeriods(openingHours, weekdays, periods) {
  return [
    ...openingHours.filter(({ weekday }) => !weekdays.includes(weekday)),
    ...weekdays.flatMap((weekday) =>
      periods.map(({ opensAt, closesAt }) => ({ weekday, opensAt, closesAt })),
    ),
  ].sort((first, second) => first.weekday - second.weekday);
}
