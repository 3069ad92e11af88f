import { countElapsedMinutes } from '../elapsedTime';

const GRACE_PERIOD_MINUTES = 15;

/** Whether the customer has neither arrived nor used up the grace period. */
export function isBookingExpected({ status, startsAt }, now) {
  return status === 'booked' && countElapsedMinutes(startsAt, now) < GRACE_PERIOD_MINUTES;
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
