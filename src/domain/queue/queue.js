import { normalizeEnumValue } from '../enums';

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
