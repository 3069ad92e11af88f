// Fills a cart from an earlier sale, at today's prices.
import { isKnownValue } from '../enums';
import {
  addNotice,
  appendLine,
  createCart,
  findFirstBarberId,
  hasBarberLine,
  isCartEmpty,
  selectCustomer,
} from './cart';
import { addTicket } from './cartTickets';
import { DEFAULT_PAYMENT_INPUT } from './payment';

function getSaleTip({ tipAmount, tipBarberId, lines }) {
  return tipAmount > 0
    ? { amount: tipAmount, barberId: tipBarberId, isPreselected: hasBarberLine(lines, tipBarberId) }
    : null;
}

function getSalePayment({ method, splitCashAmount }) {
  if (!isKnownValue('PaymentMethod', method)) return DEFAULT_PAYMENT_INPUT;
  const split = splitCashAmount > 0 && { isSplit: true, splitCashAmount };
  return { ...DEFAULT_PAYMENT_INPUT, method, ...split };
}

/** Replaces the cart's contents with those of `sale`. */
export function refillCart(cart, sale, catalog) {
  const { customerId = null, lines, manualDiscount, voucherId, pointsRedeemed = 0 } = sale;
  const reason = sale.discountReason ?? undefined;
  const voucher = catalog.vouchers.find(({ id }) => id === voucherId) ?? null;
  const refilledCart = lines.reduce((result, line) => appendLine(result, line, catalog), {
    ...createCart(cart.clientId),
    barberId: findFirstBarberId(lines),
    customerId,
    resoldTicketIds: sale.queueTicketIds ?? [],
    manualDiscount: manualDiscount > 0 ? { kind: 'amount', value: manualDiscount, reason } : null,
    voucher,
    pointsRedeemed,
    pointValue: catalog.pointValue,
    payment: getSalePayment(sale),
  });
  // Set before its recipient's line exists, the tip would move to the first line's barber.
  const cartWithTip = { ...refilledCart, tip: getSaleTip(sale) };
  return voucherId && !voucher ? addNotice(cartWithTip, { code: 'voucher_skipped' }) : cartWithTip;
}

/** Returns the customer's own ticket in `cart`, or else one that has a name but no customer. */
export function findVisitTicket(cart, customerId) {
  const ownTicket = cart.tickets.find((ticket) => ticket.customerId === customerId);
  const isForOtherCustomer = cart.customerId !== null && cart.customerId !== customerId;
  if (ownTicket || isForOtherCustomer) return ownTicket;
  return cart.tickets.find((ticket) => ticket.customerId === null);
}

/** Returns a cart for the customer's visit, with their ticket if they have one. */
function prepareVisit(cart, { customerId, queueTicket }, catalog) {
  if (findVisitTicket(cart, customerId)) return selectCustomer(cart, cart.customerId ?? customerId);
  const barberId = isCartEmpty(cart) ? cart.barberId : null;
  const newCart = { ...createCart(cart.clientId), customerId, barberId };
  return queueTicket ? addTicket(newCart, queueTicket, catalog) : newCart;
}

/**
 * Sells `visit.lines` to `visit.customerId` again, replacing all lines but those of other tickets.
 * The earlier barbers are credited only if neither a ticket nor the cashier has named today's.
 * `visit.queueTicket` is the customer's ticket in service, if any.
 */
export function repeatVisit(cart, visit, catalog) {
  const visitCart = prepareVisit(cart, visit, catalog);
  if (visit.lines.length === 0) return visitCart;

  const ticket = findVisitTicket(visitCart, visit.customerId);
  const todaysBarberId = ticket?.barberId ?? visitCart.barberId;
  const visitLines = visit.lines.map((line) => ({
    ...line,
    barberId: line.barberId && (todaysBarberId ?? line.barberId),
    ticketId: ticket?.id,
  }));
  const repeatedCart = visitLines.reduce((result, line) => appendLine(result, line, catalog), {
    ...visitCart,
    lines: visitCart.lines.filter((line) => line.ticketId && line.ticketId !== ticket?.id),
  });
  return { ...repeatedCart, barberId: todaysBarberId ?? findFirstBarberId(repeatedCart.lines) };
}
