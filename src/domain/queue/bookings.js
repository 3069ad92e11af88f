import { getBusinessDate } from '../dates';
import { countElapsedMinutes, countMinutesUntil } from '../elapsedTime';
import { getCurrentOpeningDate } from './openingHours';

const GRACE_PERIOD_MINUTES = 15;
const DUE_WINDOW_MINUTES = 60;

/** Whether the customer has neither arrived nor used up the grace period. */
export function isBookingExpected({ status, startsAt }, now) {
  return status === 'booked' && countElapsedMinutes(startsAt, now) < GRACE_PERIOD_MINUTES;
}

export function isBookingUpcoming({ status, endsAt }, now) {
  return status === 'booked' && Date.parse(endsAt) > now;
}

/** Whether the start has passed, or is so near that the customer may come in at any moment. */
export function isBookingDue({ startsAt }, now) {
  return countMinutesUntil(startsAt, now) <= DUE_WINDOW_MINUTES;
}

/** Whether `branch` still awaits the customer today. Near midnight, today includes what is due. */
export function isBookedToday(booking, branch, now) {
  const { status, branchId, date } = booking;
  if (status !== 'booked' || branchId !== branch.id) return false;
  if (date > getBusinessDate(now, branch.timeZone)) return isBookingDue(booking, now);
  return date >= getCurrentOpeningDate(branch, now) || isBookingUpcoming(booking, now);
}

export function isHoldingSlot({ status }) {
  return status !== 'cancelled' && status !== 'no_show';
}

export function compareStarts(first, second) {
  return Date.parse(first.startsAt) - Date.parse(second.startsAt);
}

/** Returns the `serviceIds` and `barberId` of `visit` that are among those offered, or null. */
export function findUsualChoices(visit, { services, barbers }) {
  const lines = visit.lines.filter((line) => services.some(({ id }) => id === line.serviceId));
  if (lines.length === 0) return null;
  const barberLine = lines.find((line) => barbers.some(({ id }) => id === line.barberId));
  return {
    serviceIds: [...new Set(lines.map((line) => line.serviceId))],
    barberId: barberLine?.barberId ?? null,
  };
}
