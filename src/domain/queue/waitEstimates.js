import { subHours } from 'date-fns/subHours';

import { getBusinessDate } from '../dates';
import { countElapsedMinutes, countMinutesUntil } from '../elapsedTime';
import { sumBy } from '../money';
import { isBookingExpected } from './bookings';
import { filterByStatus, listTicketServices } from './queue';
import { listWorkingBarberIds } from './workingBarbers';

export const DEFAULT_DURATION_MINUTES = 30;

/** A ticket in service holds its barber at least this much longer, also when it runs late. */
const MIN_REMAINING_MINUTES = 5;

/** From this hour, the customer of an earlier date's ticket is taken to have left. */
const CARRY_OVER_END_HOUR = 6;

export function listTicketsToEstimate(tickets, now, timeZone) {
  const firstDate = getBusinessDate(subHours(now, CARRY_OVER_END_HOUR), timeZone);
  return tickets.filter((ticket) => ticket.date >= firstDate);
}

export function getTicketDuration(ticket, services) {
  const serviceMinutes = sumBy(
    listTicketServices(ticket, services),
    (service) => service.durationMin,
  );
  return serviceMinutes || DEFAULT_DURATION_MINUTES;
}

export function getRemainingMinutes(ticket, services, now) {
  const durationMinutes = getTicketDuration(ticket, services);
  if (ticket.status !== 'in_service') return durationMinutes;
  const elapsedMinutes = countElapsedMinutes(ticket.startedAt, now);
  return Math.max(durationMinutes - elapsedMinutes, MIN_REMAINING_MINUTES);
}

/** Tickets that hold a named barber come first, so that the others take a barber who is free. */
function sortForScheduling(tickets) {
  const servedTickets = [
    ...filterByStatus(tickets, 'in_service'),
    ...filterByStatus(tickets, 'called'),
  ];
  return [
    ...servedTickets.filter((ticket) => ticket.barberId),
    ...servedTickets.filter((ticket) => !ticket.barberId),
    ...filterByStatus(tickets, 'waiting'),
  ];
}

/** Returns the time that booked customers still need, in minutes from `now` and in order. */
function listReservations({ tickets, bookings, services, now }) {
  const expected = bookings
    .filter((booking) => isBookingExpected(booking, now))
    .map(({ barberId, startsAt, endsAt }) => ({
      barberId,
      start: countMinutesUntil(startsAt, now),
      duration: countElapsedMinutes(startsAt, endsAt),
    }));
  const arrived = filterByStatus(tickets, 'waiting')
    .filter((ticket) => ticket.bookedAt)
    .map((ticket) => ({
      ticket,
      barberId: ticket.barberId,
      start: countMinutesUntil(ticket.bookedAt, now),
      duration: getTicketDuration(ticket, services),
    }));
  return [...arrived, ...expected].sort((first, second) => first.start - second.start);
}

/**
 * Finds the first start on a barber's `timeline` that delays no reservation, apart from those after
 * the ticket's own. Also returns the reservations that go first, with their actual starts.
 */
function findPlacement(timeline, { ticket, duration }) {
  const precedingReservations = [];
  let start = timeline.freeAt;
  for (const reservation of ticket.status === 'waiting' ? timeline.reservations : []) {
    if (reservation.ticket === ticket || start + duration <= reservation.start) break;
    const reservationStart = Math.max(start, reservation.start);
    precedingReservations.push({ ...reservation, start: reservationStart });
    start = reservationStart + reservation.duration;
  }
  return { timeline, start, precedingReservations };
}

/**
 * Assigns each ticket, in order, to its chosen barber or else to the working barber who can start
 * first. A wait is null when the ticket names no barber and none is working.
 *
 * @param {object[]} queue.tickets Sorted by arrival.
 * @returns {{ waitMinutesByTicketId: Map<string, number | null>, nextWaitMinutes: number | null }}
 */
export function estimateWaits({
  tickets,
  bookings = [],
  services,
  barberIds,
  clockedInBarberIds,
  offDutyBarberIds,
  now,
}) {
  const workingIds = listWorkingBarberIds({ barberIds, clockedInBarberIds, offDutyBarberIds });
  const allReservations = listReservations({ tickets, bookings, services, now });
  const timelinesByBarberId = {};
  const waitMinutesByTicketId = new Map();

  function getTimeline(barberId) {
    timelinesByBarberId[barberId] ??= {
      freeAt: 0,
      reservations: allReservations.filter((reservation) => reservation.barberId === barberId),
    };
    return timelinesByBarberId[barberId];
  }

  function findEarliestPlacement(ticket, duration) {
    return (ticket.barberId ? [ticket.barberId] : workingIds)
      .map((barberId) => findPlacement(getTimeline(barberId), { ticket, duration }))
      .sort((first, second) => first.start - second.start)[0];
  }

  function scheduleTicket(ticket) {
    const duration = getRemainingMinutes(ticket, services, now);
    const placement = findEarliestPlacement(ticket, duration);
    waitMinutesByTicketId.set(ticket.id, placement?.start ?? null);
    if (!placement) return;

    const { timeline, start, precedingReservations } = placement;
    for (const reservation of precedingReservations) {
      if (reservation.ticket) waitMinutesByTicketId.set(reservation.ticket.id, reservation.start);
    }
    timeline.freeAt = start + duration;
    timeline.reservations = timeline.reservations
      .slice(precedingReservations.length)
      .filter((reservation) => reservation.ticket !== ticket);
  }

  for (const ticket of sortForScheduling(tickets)) {
    if (!waitMinutesByTicketId.has(ticket.id)) scheduleTicket(ticket);
  }
  const nextPlacement = findEarliestPlacement({ status: 'waiting' }, DEFAULT_DURATION_MINUTES);
  return { waitMinutesByTicketId, nextWaitMinutes: nextPlacement?.start ?? null };
}
