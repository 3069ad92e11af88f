import { countMinutesUntil } from '../elapsedTime';
import { isBookingExpected } from './bookings';
import { isTicketFinished } from './queue';
import { DEFAULT_DURATION_MINUTES } from './waitEstimates';
import { listWorkingBarberIds } from './workingBarbers';

function isBookedSoon(barber, bookings, now) {
  return bookings
    .filter((booking) => booking.barberId === barber.id && isBookingExpected(booking, now))
    .some(({ startsAt }) => countMinutesUntil(startsAt, now) < DEFAULT_DURATION_MINUTES);
}

/**
 * Returns the working barber without an active ticket who should take a walk-in: the user, or else
 * the one whose last customer started longest ago. Returns null if nobody is free.
 */
export function findFreeBarber({
  barbers,
  tickets,
  bookings = [],
  clockedInBarberIds,
  offDutyBarberIds,
  userId,
  now,
}) {
  const listTickets = (barber) => tickets.filter((ticket) => ticket.barberId === barber.id);
  const getLastStart = (barber) =>
    Math.max(0, ...listTickets(barber).map((ticket) => Date.parse(ticket.startedAt) || 0));
  const barberIds = barbers.map(({ id }) => id);
  const workingIds = listWorkingBarberIds({ barberIds, clockedInBarberIds, offDutyBarberIds });
  const isWorking = ({ id }) => workingIds.includes(id) || id === userId;

  const freeBarbers = barbers
    .filter((barber) => isWorking(barber) && listTickets(barber).every(isTicketFinished))
    .filter((barber) => !isBookedSoon(barber, bookings, now))
    .sort((first, second) => getLastStart(first) - getLastStart(second));
  return freeBarbers.find(({ id }) => id === userId) ?? freeBarbers[0] ?? null;
}
