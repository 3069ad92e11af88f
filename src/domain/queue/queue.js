import { countElapsedMinutes } from '../elapsedTime';
import { normalizeEnumValue } from '../enums';

export const FINISHED_STATUSES = ['done', 'cancelled'];

export function isTicketFinished(ticket) {
  return FINISHED_STATUSES.includes(ticket.status);
}

/** Orders tickets by arrival, so that a renumbered ticket keeps its position. */
export function compareTickets(first, second) {
  return (
    Date.parse(first.date) - Date.parse(second.date) ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt) ||
    first.number - second.number
  );
}

/** Moves the tickets whose booked time has come ahead of the others, which keep their order. */
export function prioritizeBookedTickets(tickets, now) {
  const isDue = ({ bookedAt }) => Boolean(bookedAt) && Date.parse(bookedAt) <= now;
  const dueTickets = tickets
    .filter(isDue)
    .sort((first, second) => Date.parse(first.bookedAt) - Date.parse(second.bookedAt));
  return [...dueTickets, ...tickets.filter((ticket) => !isDue(ticket))];
}

/** Returns the minutes since `ticket` was called or its service started. Null in any other status. */
export function countMinutesInStatus(ticket, now) {
  if (ticket.status === 'called') return countElapsedMinutes(ticket.calledAt, now);
  if (ticket.status === 'in_service') return countElapsedMinutes(ticket.startedAt, now);
  return null;
}

/** Returns the highest number among the `tickets` of one branch and date, or 0. */
export function findLastNumber(tickets, { branchId, date }) {
  const numbers = tickets
    .filter((ticket) => ticket.branchId === branchId && ticket.date === date)
    .map((ticket) => ticket.number);
  return Math.max(0, ...numbers);
}

export function filterByStatus(tickets, status) {
  return tickets.filter((ticket) => normalizeEnumValue('TicketStatus', ticket.status) === status);
}

/** Returns the first waiting ticket of `barberId` and its 1-based position among all waiting. */
export function findNextTicket(tickets, barberId) {
  const waitingTickets = filterByStatus(tickets, 'waiting');
  const index = waitingTickets.findIndex((ticket) => ticket.barberId === barberId);
  return index === -1 ? null : { ticket: waitingTickets[index], position: index + 1 };
}

/** Leaves out a service that was deleted after the ticket was added. */
export function listTicketServices(ticket, services) {
  return ticket.serviceIds.flatMap((id) => services.find((service) => service.id === id) ?? []);
}
