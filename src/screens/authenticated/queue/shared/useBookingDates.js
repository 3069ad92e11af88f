import { addDaysToDate, countDays, getBusinessDate } from '../../../../domain/dates';
import { LIMITS } from '../../../../domain/limits';
import { getCurrentOpeningDate } from '../../../../domain/queue/openingHours';
import { useNow } from '../../../../hooks/useNow';

/** Returns the dates on which `branch` can be booked, starting with its current opening date. */
export function useBookingDates(branch) {
  const now = useNow();
  const firstDate = getCurrentOpeningDate(branch, now);
  const lastDate = addDaysToDate(getBusinessDate(now, branch.timeZone), LIMITS.maxBookingDaysAhead);
  const length = countDays(firstDate, lastDate);
  return Array.from({ length }, (_item, index) => addDaysToDate(firstDate, index));
}
