import { addDaysToDate, createInstant, getBusinessDate, getWeekday, WEEK_DATES } from '../dates';

// An interval is `{start, end}` in epoch milliseconds, and excludes its end.

export function takesBookings(branch) {
  return branch?.openingHours?.length > 0;
}

export function endsNextDay({ opensAt, closesAt }) {
  return closesAt <= opensAt;
}

/** Returns the intervals of the periods that start on `isoDate`, in order. */
export function listOpeningIntervals({ openingHours = [], timeZone }, isoDate) {
  return openingHours
    .filter(({ weekday }) => weekday === getWeekday(isoDate))
    .map((period) => {
      const closingDate = endsNextDay(period) ? addDaysToDate(isoDate, 1) : isoDate;
      return {
        start: createInstant(isoDate, period.opensAt, timeZone).getTime(),
        end: createInstant(closingDate, period.closesAt, timeZone).getTime(),
      };
    })
    .sort((first, second) => first.start - second.start);
}

/** Returns yesterday until its hours have ended, and today from then on. */
export function getCurrentOpeningDate(branch, now) {
  const today = getBusinessDate(now, branch.timeZone);
  const yesterday = addDaysToDate(today, -1);
  return listOpeningIntervals(branch, yesterday).some(({ end }) => end > now) ? yesterday : today;
}

/** Whether a period of `weekday` ends after the start of the period that follows it. */
export function hasOverlap(openingHours, weekday) {
  const branch = { openingHours, timeZone: 'UTC' };
  const isoDate = WEEK_DATES[weekday - 1];
  const intervals = listOpeningIntervals(branch, isoDate);
  const [nextDayInterval] = listOpeningIntervals(branch, addDaysToDate(isoDate, 1));
  return intervals.some(({ end }, index) => end > (intervals[index + 1] ?? nextDayInterval)?.start);
}
