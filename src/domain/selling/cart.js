import { LIMITS } from '../limits';
import { sumBy } from '../money';
import { calculateSubtotal, getBranchPrice } from './pricing';

// A cart holds copies of its prices, voucher and point value, so its totals depend on nothing else.
// `catalog` is `{branchId, services, barbers, vouchers, pointValue}`: what the branch offers now.

export function createCart(clientId) {
  return {
    clientId,
    barberId: null,
    customerId: null,
    lines: [],
    tickets: [],
    manualDiscount: null,
    voucher: null,
    pointsRedeemed: 0,
    pointValue: 0,
    /** `{amount, barberId, barberName}`. It is paid on top of the total. */
    tip: null,
    notices: [],
  };
}

export function isCartEmpty(cart) {
  return cart.lines.length === 0 && cart.tickets.length === 0;
}

export function countItems(lines) {
  return sumBy(lines, (line) => line.qty);
}

export function countServiceItems(lines, serviceId) {
  return countItems(lines.filter((line) => line.serviceId === serviceId));
}

export function needsBarber(line) {
  return line.type === 'service' && line.barberId === null;
}

export function getLineBarbers(lines, barbers) {
  return barbers.filter((barber) => lines.some((line) => line.barberId === barber.id));
}

/** Returns `barberId`, or without one the id of the branch's only barber. */
export function resolveBarberId(barberId, barbers) {
  return barberId ?? (barbers.length === 1 ? barbers[0].id : null);
}

export function findSellableService(services, serviceId) {
  return services.find((service) => service.id === serviceId && !service.archived);
}

/** Adds `{code, name?, ...values}` for the cashier to read, replacing one with that code and name. */
export function addNotice(cart, notice) {
  const otherNotices = cart.notices.filter(
    ({ code, name }) => code !== notice.code || name !== notice.name,
  );
  return { ...cart, notices: [...otherNotices, notice] };
}

export function findLimitError(lines) {
  if (lines.length > LIMITS.maxSaleLineCount) return 'line_limit';
  if (lines.some((line) => line.qty > LIMITS.maxLineQuantity)) return 'quantity_limit';
  if (calculateSubtotal(lines) > LIMITS.maxAmount) return 'amount_limit';
  return null;
}

function setLinesWithinLimits(cart, lines) {
  const code = findLimitError(lines);
  const hasGrown = countItems(lines) > countItems(cart.lines);
  return code && hasGrown ? addNotice(cart, { code }) : { ...cart, lines };
}

function patchLine(lines, lineIndex, changes) {
  return lines.map((line, index) => (index === lineIndex ? { ...line, ...changes } : line));
}

export function setLineQuantity(cart, lineIndex, qty) {
  const lines = patchLine(cart.lines, lineIndex, { qty }).filter((line) => line.qty > 0);
  return setLinesWithinLimits(cart, lines);
}

/** Puts back the line that `previousCart` had at `lineIndex`, unless that sale or its ticket is gone. */
export function restoreLine(cart, previousCart, lineIndex) {
  const line = previousCart.lines[lineIndex];
  const isTicketGone = line.ticketId && !cart.tickets.some(({ id }) => id === line.ticketId);
  if (cart.clientId !== previousCart.clientId || isTicketGone) return cart;
  const lines = [...cart.lines.slice(0, lineIndex), line, ...cart.lines.slice(lineIndex)];
  return setLinesWithinLimits(cart, lines);
}

export function setLineBarber(cart, lineIndex, barberId) {
  return { ...cart, lines: patchLine(cart.lines, lineIndex, { barberId }) };
}

function appendLine(cart, { serviceId, qty = 1, barberId = null, ticketId = null }, catalog) {
  const service = findSellableService(catalog.services, serviceId);
  if (!service) return addNotice(cart, { code: 'service_skipped' });
  const line = {
    serviceId,
    name: service.name,
    type: service.type,
    unitPrice: getBranchPrice(service, catalog.branchId),
    qty,
    barberId: service.type === 'service' ? resolveBarberId(barberId, catalog.barbers) : barberId,
    ticketId,
  };
  return setLinesWithinLimits(cart, [...cart.lines, line]);
}

/** Adds one unit of the service for the selected barber. */
export function addService(cart, serviceId, catalog) {
  const barberId = resolveBarberId(cart.barberId, catalog.barbers);
  const lineIndex = cart.lines.findIndex(
    (line) => line.serviceId === serviceId && line.barberId === barberId,
  );
  return lineIndex === -1
    ? appendLine(cart, { serviceId, barberId }, catalog)
    : setLineQuantity(cart, lineIndex, cart.lines[lineIndex].qty + 1);
}

/**
 * Selects the barber for the next lines and for services that lack one. The first selection covers
 * products too, so the result is the same whether the barber or the items were tapped first.
 */
export function selectBarber(cart, barberId) {
  const isFirstSelection = cart.barberId === null;
  const lines = cart.lines.map((line) =>
    needsBarber(line) || (isFirstSelection && line.barberId === null)
      ? { ...line, barberId }
      : line,
  );
  return { ...cart, barberId, lines };
}

export function selectCustomer(cart, customerId) {
  if (customerId === cart.customerId) return cart;
  const changedCart = { ...cart, customerId, pointsRedeemed: 0 };
  return cart.pointsRedeemed > 0
    ? addNotice(changedCart, { code: 'points_removed', reason: 'points_customer_changed' })
    : changedCart;
}

function removeNotices(cart, code) {
  return { ...cart, notices: cart.notices.filter((notice) => notice.code !== code) };
}

export function setVoucher(cart, voucher) {
  return { ...removeNotices(cart, 'voucher_removed'), voucher };
}

export function setPoints(cart, pointsRedeemed, { pointValue }) {
  return { ...removeNotices(cart, 'points_removed'), pointsRedeemed, pointValue };
}

/** Adds a queue ticket once. The first ticket of a sale decides who the customer is. */
export function addTicket(cart, ticket, catalog) {
  const { id, number, name, customerId, barberId, serviceIds } = ticket;
  if (cart.tickets.some((cartTicket) => cartTicket.id === id)) return cart;
  const payerId = isCartEmpty(cart) ? customerId : (cart.customerId ?? customerId);
  const cartWithTicket = {
    ...selectCustomer(cart, payerId),
    barberId,
    tickets: [...cart.tickets, { id, number, name }],
  };
  return serviceIds.reduce(
    (result, serviceId) => appendLine(result, { serviceId, barberId, ticketId: id }, catalog),
    cartWithTicket,
  );
}

export function removeTicket(cart, ticketId) {
  return {
    ...cart,
    tickets: cart.tickets.filter((ticket) => ticket.id !== ticketId),
    lines: cart.lines.filter((line) => line.ticketId !== ticketId),
  };
}

function getSaleTip({ tipAmount, tipBarberId, tipBarberName }) {
  return tipAmount > 0
    ? { amount: tipAmount, barberId: tipBarberId, barberName: tipBarberName }
    : null;
}

/** Replaces the cart's contents with those of an earlier sale, at today's prices. */
export function refillCart(cart, sale, catalog) {
  const { customerId = null, lines, manualDiscount, voucherId, pointsRedeemed = 0 } = sale;
  const voucher = catalog.vouchers.find(({ id }) => id === voucherId) ?? null;
  const refilledCart = lines.reduce((result, line) => appendLine(result, line, catalog), {
    ...createCart(cart.clientId),
    barberId: lines.find((line) => line.barberId)?.barberId ?? null,
    customerId,
    manualDiscount: manualDiscount > 0 ? { kind: 'amount', value: manualDiscount } : null,
    voucher,
    pointsRedeemed,
    pointValue: catalog.pointValue,
    tip: getSaleTip(sale),
    // A voided sale's tickets stay done. Its replacement pays them, so that no other sale can.
    resoldTicketIds: sale.queueTicketIds,
  });
  return voucherId && !voucher
    ? addNotice(refilledCart, { code: 'voucher_skipped' })
    : refilledCart;
}
