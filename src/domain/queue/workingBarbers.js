import { getWeekday } from '../dates';
import { getCurrentOpeningDate } from './openingHours';

/** Returns the ids of the `barbers` who have a day off or time off at `now`. */
export function listOffDutyBarberIds({ barbers, timeOff, branch, now }) {
  const weekday = getWeekday(getCurrentOpeningDate(branch, now));
  const timeOffIds = timeOff
    .filter(({ startsAt, endsAt }) => Date.parse(startsAt) <= now && now < Date.parse(endsAt))
    .map(({ staffId }) => staffId);
  return barbers
    .filter(({ id, daysOff = [] }) => daysOff.includes(weekday) || timeOffIds.includes(id))
    .map(({ id }) => id);
}

export function listWorkingBarberIds({ barberIds, clockedInBarberIds, offDutyBarberIds = [] }) {
  const presentIds = barberIds.filter((id) => clockedInBarberIds.includes(id));
  const scheduledIds = barberIds.filter((id) => !offDutyBarberIds.includes(id));
  return presentIds.length > 0 ? presentIds : scheduledIds;
}
