import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { enUS } from 'date-fns/locale/en-US';
import { id } from 'date-fns/locale/id';
import { parseISO } from 'date-fns/parseISO';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

// An `isoDate` is a calendar date such as '2027-01-09'. An `instant` is a Date or an ISO timestamp.

export const DEFAULT_TIME_ZONE = 'Asia/Jakarta';
export const ISO_DATE_PATTERN = 'yyyy-MM-dd';
export const TIME_PATTERN = 'HH:mm';

/** 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
/** The dates of one arbitrary week, from Monday. */
export const WEEK_DATES = WEEKDAYS.map((weekday) => `2024-01-0${weekday}`);

/** A function, so that only the locale in use loads, and none during a start. */
const getLocale = (language) => (language === 'id' ? id : enUS);

const DATE_PATTERNS = {
  short: 'd MMM',
  medium: 'd MMM yyyy',
  weekday: 'EEE, d MMM',
  long: 'EEEE, d MMMM',
  month: 'MMMM yyyy',
  dayOnly: 'd',
  weekdayOnly: 'EEE',
  weekdayName: 'EEEE',
  monthOnly: 'MMM',
  yearOnly: 'yyyy',
};

const DURATION_UNITS = {
  en: { hour: 'h', minute: 'min' },
  id: { hour: 'jam', minute: 'mnt' },
};

/** The function of this name in date-fns-tz imports all of date-fns, about 250 modules. */
function formatInTimeZone(date, timeZone, pattern) {
  return lightFormat(toZonedTime(date, timeZone), pattern);
}

export function getBusinessDate(instant, timeZone) {
  return formatInTimeZone(new Date(instant), timeZone, ISO_DATE_PATTERN);
}

/** Returns the Date at which clocks in `timeZone` show `time` ('HH:mm') on `isoDate`. */
export function createInstant(isoDate, time, timeZone) {
  return fromZonedTime(`${isoDate}T${time}:00`, timeZone);
}

export function addDaysToDate(isoDate, dayCount) {
  return lightFormat(addDays(parseISO(isoDate), dayCount), ISO_DATE_PATTERN);
}

/** Returns the number of days from `from` to `to`, both included. */
export function countDays(from, to) {
  return differenceInCalendarDays(parseISO(to), parseISO(from)) + 1;
}

export function getWeekday(isoDate) {
  return getISODay(parseISO(isoDate));
}

export function getMonthStart(isoDate) {
  return `${isoDate.slice(0, 7)}-01`;
}

export function getMonthEnd(isoDate) {
  return lightFormat(endOfMonth(parseISO(isoDate)), ISO_DATE_PATTERN);
}

function getYearStart(isoDate) {
  return `${isoDate.slice(0, 4)}-01-01`;
}

export function isSameYear(firstIsoDate, secondIsoDate) {
  return getYearStart(firstIsoDate) === getYearStart(secondIsoDate);
}

const PRESET_RANGES = {
  today: (today) => ({ from: today, to: today }),
  yesterday: (today) => ({ from: addDaysToDate(today, -1), to: addDaysToDate(today, -1) }),
  last7Days: (today) => ({ from: addDaysToDate(today, -6), to: today }),
  last30Days: (today) => ({ from: addDaysToDate(today, -29), to: today }),
  thisMonth: (today) => ({ from: getMonthStart(today), to: today }),
  lastMonth: (today) => {
    const to = addDaysToDate(getMonthStart(today), -1);
    return { from: getMonthStart(to), to };
  },
  thisYear: (today) => ({ from: getYearStart(today), to: today }),
};

export function getPresetRange(preset, today) {
  return PRESET_RANGES[preset](today);
}

export function formatDate(isoDate, language, style = 'medium') {
  return format(parseISO(isoDate), DATE_PATTERNS[style], { locale: getLocale(language) });
}

export function formatWeekday(weekday, language) {
  return formatDate(WEEK_DATES[weekday - 1], language, 'weekdayName');
}

export function formatTime(instant, timeZone) {
  return formatInTimeZone(new Date(instant), timeZone, TIME_PATTERN);
}

export function formatDateTime(instant, timeZone, language) {
  const date = formatDate(getBusinessDate(instant, timeZone), language);
  return `${date}, ${formatTime(instant, timeZone)}`;
}

/**
 * Formats a range without repeating the month or the year that both ends share. The year is left
 * out if `today` is given and the whole range lies in its year.
 */
export function formatDateRange(from, to, language, today) {
  if (!isSameYear(from, to)) {
    return `${formatDate(from, language)} – ${formatDate(to, language)}`;
  }
  const end = formatDate(to, language, today && isSameYear(to, today) ? 'short' : 'medium');
  if (from === to) {
    return end;
  }
  return getMonthStart(from) === getMonthStart(to)
    ? `${formatDate(from, language, 'dayOnly')}–${end}`
    : `${formatDate(from, language, 'short')} – ${end}`;
}

/** Formats the times of two instants. `end` also gets its date if that differs from `start`'s. */
export function formatTimeRange(start, end, timeZone, language) {
  const endDate = getBusinessDate(end, timeZone);
  const isSameDate = endDate === getBusinessDate(start, timeZone);
  const datePrefix = isSameDate ? '' : `${formatDate(endDate, language, 'short')}, `;
  return `${formatTime(start, timeZone)} – ${datePrefix}${formatTime(end, timeZone)}`;
}

export function formatDuration(durationMinutes, language) {
  const units = DURATION_UNITS[language];
  const wholeMinutes = Math.round(durationMinutes);
  const hours = Math.floor(wholeMinutes / 60);
  const minutes = wholeMinutes % 60;
  if (hours === 0) {
    return `${minutes} ${units.minute}`;
  }
  if (minutes === 0) {
    return `${hours} ${units.hour}`;
  }
  return `${hours} ${units.hour} ${minutes} ${units.minute}`;
}
