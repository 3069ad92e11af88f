import { subHours } from 'date-fns/subHours';

import { getBusinessDate } from '../dates';
import { countElapsedMinutes } from '../elapsedTime';
import { sumBy } from '../money';
import { filterByStatus, listTicketServices } from './queue';

const DEFAULT_DURATION_MINUTES = 30;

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

function getRemainingMinutes(ticket, services, now) {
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

/**
 * Assigns each ticket, in order, to its chosen barber or else to the working barber who is free
 * first. A wait is null when the ticket names no barber and the branch has none.
 *
 * @param {object[]} queue.tickets Sorted by arrival.
 * @returns {{ waitMinutesByTicketId: Map<string, number | null>, nextWaitMinutes: number | null }}
 */
export function estimateWaits({ tickets, services, barberIds, clockedInBarberIds, now }) {
  const presentIds = barberIds.filter((id) => clockedInBarberIds.includes(id));
  const workingIds = presentIds.length > 0 ? presentIds : barberIds;
  const busyMinutesByBarberId = new Map();
  const waitMinutesByTicketId = new Map();

  function getWaitMinutes(barberId) {
    return barberId ? (busyMinutesByBarberId.get(barberId) ?? 0) : null;
  }

  function findFirstFreeBarberId() {
    const minWaitMinutes = Math.min(...workingIds.map(getWaitMinutes));
    return workingIds.find((id) => getWaitMinutes(id) === minWaitMinutes);
  }

  for (const ticket of sortForScheduling(tickets)) {
    const barberId = ticket.barberId ?? findFirstFreeBarberId();
    const waitMinutes = getWaitMinutes(barberId);
    waitMinutesByTicketId.set(ticket.id, waitMinutes);
    if (barberId) {
      busyMinutesByBarberId.set(barberId, waitMinutes + getRemainingMinutes(ticket, services, now));
    }
  }
  return { waitMinutesByTicketId, nextWaitMinutes: getWaitMinutes(findFirstFreeBarberId()) };
}
