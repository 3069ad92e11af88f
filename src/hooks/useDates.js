import { useSyncExternalStore } from 'react';

import {
  addDaysToDate,
  DEFAULT_TIME_ZONE,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDuration,
  formatTime,
  formatTimeRange,
  getBusinessDate,
  isSameYear,
} from '../domain/dates';
import { appendTimeZone } from '../domain/timeZones';
import { useTranslation } from '../i18n/useTranslation';
import { useActiveBranch } from './branches';
import { useClock } from './runtime';
import { subscribeToClock } from './useNow';

/**
 * Returns `today` and the date formatters, bound to the language and the active branch's zone.
 * A time that is formatted in another zone is followed by that zone's name.
 */
export function useDates() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const clock = useClock();
  const timeZone = useActiveBranch()?.timeZone ?? DEFAULT_TIME_ZONE;
  const today = useSyncExternalStore(subscribeToClock, () => clock.getToday(timeZone));

  function formatDay(isoDate) {
    if (isoDate === today) return t('today');
    if (isoDate === addDaysToDate(today, -1)) return t('yesterday');
    return formatDate(isoDate, language, isSameYear(isoDate, today) ? 'weekday' : 'medium');
  }

  function appendOtherZone(timeText, zone) {
    return zone === timeZone ? timeText : appendTimeZone(timeText, zone);
  }

  return {
    today,
    timeZone,
    appendOtherZone,
    getBusinessDate: (instant, zone = timeZone) => getBusinessDate(instant, zone),
    formatDate: (isoDate, style) => formatDate(isoDate, language, style),
    formatDay,
    formatDateRange: (from, to) => formatDateRange(from, to, language, today),
    formatTime: (instant, zone = timeZone) => appendOtherZone(formatTime(instant, zone), zone),
    formatTimeRange: (start, end, zone = timeZone) =>
      appendOtherZone(formatTimeRange(start, end, zone, language), zone),
    formatDateTime: (instant, zone = timeZone) =>
      appendOtherZone(formatDateTime(instant, zone, language), zone),
    formatDuration: (minutes) => formatDuration(minutes, language),
  };
}
