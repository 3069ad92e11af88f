import { formatTime as formatClockTime } from '../../../../domain/dates';
import { appendTimeZone } from '../../../../domain/timeZones';
import { useBranches } from '../../../../hooks/branches';
import { useDates } from '../../../../hooks/useDates';

/** Formats instants in a branch's time zone, which it names if the business spans several. */
export function useBranchTime(branchId) {
  const dates = useDates();
  const branches = useBranches();
  const timeZone = branches.find(({ id }) => id === branchId)?.timeZone ?? dates.timeZone;
  const spansZones = branches.some((branch) => branch.timeZone !== timeZone);

  function formatTime(instant) {
    const time = formatClockTime(instant, timeZone);
    return spansZones ? appendTimeZone(time, timeZone) : time;
  }

  /** Adds the day, unless that is today. */
  function formatMoment(instant) {
    const date = dates.getBusinessDate(instant, timeZone);
    const dayPrefix = date === dates.today ? '' : `${dates.formatDay(date)}, `;
    return dayPrefix + formatTime(instant);
  }

  return { timeZone, formatTime, formatMoment };
}
