// Adds queue tickets to a cart, and keeps it in step with them.
import { isTicketFinished } from '../queue/queue';
import {
  addNotice,
  appendLine,
  findFirstBarberId,
  hasBarberLine,
  isCartEmpty,
  reassignLines,
  selectCustomer,
  setLines,
} from './cart';

/** A ticket's customer pays, unless a sale for another customer is already in progress. */
function selectTicketCustomer(cart, { customerId, name }) {
  if (customerId === null || customerId === cart.customerId) return cart;
  if (cart.customerId === null) return selectCustomer(cart, customerId);
  if (!isCartEmpty(cart)) return cart;
  return addNotice(selectCustomer(cart, customerId), { code: 'customer_changed', name });
}

/** Adds a queue ticket once, with its services for its barber. */
export function addTicket(cart, ticket, catalog) {
  const { id, number, name, customerId, barberId, serviceIds } = ticket;
  if (cart.tickets.some((cartTicket) => cartTicket.id === id)) return cart;
  const cartWithTicket = {
    ...selectTicketCustomer(cart, ticket),
    barberId,
    tickets: [...cart.tickets, { id, number, name, customerId, barberId }],
  };
  return serviceIds.reduce(
    (result, serviceId) => appendLine(result, { serviceId, barberId, ticketId: id }, catalog),
    cartWithTicket,
  );
}

/** The customer leaves with their ticket, or with the last contents. The next ticket's takes over. */
function releaseTicketCustomer(cart, { customerId, number }) {
  if (cart.customerId !== customerId && !isCartEmpty(cart)) return cart;
  const nextTicket = cart.tickets.find((ticket) => ticket.customerId);
  const nextCustomerId = nextTicket?.customerId ?? null;
  if (nextCustomerId === cart.customerId) return cart;
  const notice = nextTicket
    ? { code: 'customer_changed', name: nextTicket.name }
    : { code: 'ticket_customer_removed', number };
  return addNotice(selectCustomer(cart, nextCustomerId), notice);
}

export function removeTicket(cart, ticketId) {
  const removedTicket = cart.tickets.find((ticket) => ticket.id === ticketId);
  if (!removedTicket) return cart;
  const tickets = cart.tickets.filter((ticket) => ticket !== removedTicket);
  const lines = cart.lines.filter((line) => line.ticketId !== ticketId);
  const barberId = hasBarberLine(lines, cart.barberId)
    ? cart.barberId
    : findFirstBarberId([...lines, ...tickets]);
  return releaseTicketCustomer(setLines({ ...cart, tickets, barberId }, lines), removedTicket);
}

/** Returns the tickets of `cart` that have ended, each with a `status` of done or cancelled. */
export function listFinishedTickets(cart, { tickets }) {
  // The device drops a ticket only after it has ended.
  const getStatus = (ticketId) => tickets.find(({ id }) => id === ticketId)?.status ?? 'done';
  return cart.tickets
    .map((ticket) => ({ ...ticket, status: getStatus(ticket.id) }))
    .filter(isTicketFinished);
}

export function removeFinishedTickets(cart, context) {
  return listFinishedTickets(cart, context).reduce((result, { id, number, name, status }) => {
    const code = status === 'cancelled' ? 'ticket_cancelled' : 'ticket_removed';
    return removeTicket(addNotice(result, { code, number, name }), id);
  }, cart);
}

/** Moves the previous barber's lines: the ticket's own, and those that were added by hand for it. */
function followTicketBarber(cart, { id, number, barberId: previousBarberId }, barber) {
  const tickets = cart.tickets.map((ticket) =>
    ticket.id === id ? { ...ticket, barberId: barber.id } : ticket,
  );
  const ownsAddedLines =
    previousBarberId !== null && tickets.every((ticket) => ticket.barberId !== previousBarberId);
  const isTicketLine = ({ ticketId }) => ticketId === id || (ticketId === null && ownsAddedLines);
  const barberId = cart.barberId === previousBarberId ? barber.id : cart.barberId;
  const reassignedCart = reassignLines(
    { ...cart, tickets, barberId },
    (line) => line.barberId === previousBarberId && isTicketLine(line),
    barber.id,
  );
  return addNotice(reassignedCart, {
    code: 'ticket_barber_changed',
    number,
    barberName: barber.name,
  });
}

export function revalidateTicketBarbers(cart, { tickets, barbers }) {
  return cart.tickets.reduce((result, cartTicket) => {
    const barberId = tickets.find(({ id }) => id === cartTicket.id)?.barberId;
    const barber = barbers.find(({ id }) => id === barberId);
    const hasChanged = barber && barber.id !== cartTicket.barberId;
    return hasChanged ? followTicketBarber(result, cartTicket, barber) : result;
  }, cart);
}

/** The server can renumber a ticket that was made offline. */
export function followTicketNumbers(cart, { tickets }) {
  const getNumber = ({ id, number }) =>
    tickets.find((ticket) => ticket.id === id)?.number ?? number;
  if (cart.tickets.every((ticket) => ticket.number === getNumber(ticket))) return cart;
  return {
    ...cart,
    tickets: cart.tickets.map((ticket) => ({ ...ticket, number: getNumber(ticket) })),
  };
}
