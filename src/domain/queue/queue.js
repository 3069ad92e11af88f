import { normalizeEnumValue } from '../enums';

export const FINISHED_STATUSES = ['done', 'cancelled'];

export function isTicketFinished(ticket) {
  return FINISHED_STATUSES.includes(ticket.status);
}

/** Orders tickets by arrival. Numbers restart at midnight, while active tickets stay. */
export function compareTickets(first, second) {
  return Date.parse(first.date) - Date.parse(second.date) || first.number - second.number;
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
