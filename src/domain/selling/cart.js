import { LIMITS } from '../limits';
import { sumBy } from '../money';
import { applyServicePrices, updateUnitPrice } from './linePrices';
import { DEFAULT_PAYMENT_INPUT } from './payment';
import { calculateSubtotal } from './pricing';

// A cart holds copies of its prices, voucher and point value, so its totals depend on nothing else.
// `catalog` is `{branchId, services, barbers, vouchers, pointValue}`: what the branch offers now.

export function createCart(clientId) {
  return {
    clientId,
    barberId: null,
    customerId: null,
    lines: [],
    /** `{id, number, name, customerId, barberId}`, as the cart last saw them in the queue. */
    tickets: [],
    /** A voided sale's tickets stay done. Its replacement pays them, so that no other sale can. */
    resoldTicketIds: [],
    manualDiscount: null,
    voucher: null,
    pointsRedeemed: 0,
    pointValue: 0,
    /** `{amount, barberId, isPreselected}`. It is paid on top of the total. */
    tip: null,
    payment: DEFAULT_PAYMENT_INPUT,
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

export function hasBarberLine(lines, barberId) {
  return lines.some((line) => line.barberId === barberId);
}

export function findFirstBarberId(lines) {
  return lines.find((line) => line.barberId)?.barberId ?? null;
}

export function getLineBarbers(lines, barbers) {
  return barbers.filter((barber) => hasBarberLine(lines, barber.id));
}

/** The taps that lead here can correct the barber or start a two-barber sale, so Pay must ask. */
export function isSelectedBarberUncredited({ barberId, lines }) {
  return barberId !== null && findFirstBarberId(lines) !== null && !hasBarberLine(lines, barberId);
}

/** Returns `barberId`, or without one the id of the branch's only barber. */
export function resolveBarberId(barberId, barbers) {
  return barberId ?? (barbers.length === 1 ? barbers[0].id : null);
}

export function findSellableService(services, serviceId) {
  return services.find((service) => service.id === serviceId && !service.archived);
}

/** Adds `{code, name?, ...values}` for the cashier to read, replacing one with the same subject. */
export function addNotice(cart, notice) {
  const otherNotices = cart.notices.filter((other) =>
    ['code', 'name', 'number'].some((field) => other[field] !== notice[field]),
  );
  return { ...cart, notices: [...otherNotices, notice] };
}

export function findLimitError(lines) {
  if (lines.length > LIMITS.maxSaleLineCount) return 'line_limit';
  if (lines.some((line) => line.qty > LIMITS.maxLineQuantity)) return 'quantity_limit';
  if (calculateSubtotal(lines) > LIMITS.maxAmount) return 'amount_limit';
  return null;
}

/**
 * Each line's price follows its barber. A preselected tip recipient who has no line left gives way
 * to the barber who has one.
 */
export function setLines(cart, lines) {
  const { tip } = cart;
  const barberId = findFirstBarberId(lines);
  const movesTip = tip?.isPreselected && barberId && !hasBarberLine(lines, tip.barberId);
  return { ...cart, lines: lines.map(updateUnitPrice), tip: movesTip ? { ...tip, barberId } : tip };
}

function setLinesWithinLimits(cart, lines) {
  const code = findLimitError(lines);
  const hasGrown = [countItems, calculateSubtotal].some(
    (measure) => measure(lines) > measure(cart.lines),
  );
  return code && hasGrown ? addNotice(cart, { code }) : setLines(cart, lines);
}

function patchLine(lines, lineIndex, changes) {
  return lines.map((line, index) => (index === lineIndex ? { ...line, ...changes } : line));
}

export function setLinePrice(cart, lineIndex, enteredPrice) {
  const lines = patchLine(cart.lines, lineIndex, { enteredPrice }).map(updateUnitPrice);
  return setLinesWithinLimits(cart, lines);
}

export function setLineQuantity(cart, lineIndex, qty) {
  const lines = patchLine(cart.lines, lineIndex, { qty }).filter((line) => line.qty > 0);
  return setLinesWithinLimits(cart, lines);
}

/**
 * Puts back the line that `previousCart` had at `lineIndex`, and the discounts, tip and payment
 * that its removal invalidated. Does nothing if that sale or the line's ticket is gone.
 */
export function restoreLine(cart, previousCart, lineIndex) {
  const line = previousCart.lines[lineIndex];
  const isTicketGone = line.ticketId && !cart.tickets.some(({ id }) => id === line.ticketId);
  if (cart.clientId !== previousCart.clientId || isTicketGone) return cart;
  const lines = [...cart.lines.slice(0, lineIndex), line, ...cart.lines.slice(lineIndex)];
  const restoredCart = {
    ...cart,
    manualDiscount: cart.manualDiscount ?? previousCart.manualDiscount,
    voucher: cart.voucher ?? previousCart.voucher,
    pointsRedeemed: cart.customerId === previousCart.customerId ? previousCart.pointsRedeemed : 0,
    tip: cart.tip ?? previousCart.tip,
    payment: cart.lines.length > 0 ? cart.payment : previousCart.payment,
    notices: previousCart.notices,
  };
  return setLinesWithinLimits(restoredCart, lines);
}

/** Gives the lines that satisfy `isMatch` to `barberId`. The selection leaves a barber with none. */
export function reassignLines(cart, isMatch, barberId) {
  const lines = cart.lines.map((line, index) =>
    isMatch(line, index) ? { ...line, barberId } : line,
  );
  const reassignedCart = setLines(cart, lines);
  return isSelectedBarberUncredited(reassignedCart)
    ? { ...reassignedCart, barberId: barberId ?? findFirstBarberId(lines) }
    : reassignedCart;
}

export function setLineBarber(cart, lineIndex, barberId) {
  return reassignLines(cart, (line, index) => index === lineIndex, barberId);
}

export function replaceBarber(cart, previousBarberId, barberId) {
  return reassignLines(cart, (line) => line.barberId === previousBarberId, barberId);
}

/** `unitPrice` counts only for a service with an open price. */
export function appendLine(
  cart,
  { serviceId, qty = 1, barberId = null, ticketId = null, unitPrice },
  catalog,
) {
  const service = findSellableService(catalog.services, serviceId);
  if (!service) return addNotice(cart, { code: 'service_skipped' });
  const line = {
    serviceId,
    name: service.name,
    type: service.type,
    enteredPrice: unitPrice,
    qty,
    barberId: service.type === 'service' ? resolveBarberId(barberId, catalog.barbers) : barberId,
    ticketId,
  };
  const pricedLine = applyServicePrices(line, service, catalog.branchId);
  return setLinesWithinLimits(cart, [...cart.lines, pricedLine]);
}

/** Adds one unit of the service for the selected barber, at `enteredPrice` if its price is open. */
export function addService(cart, serviceId, catalog, enteredPrice) {
  const barberId = resolveBarberId(cart.barberId, catalog.barbers);
  const lineIndex = cart.lines.findIndex(
    (line) =>
      line.serviceId === serviceId &&
      line.barberId === barberId &&
      line.enteredPrice === enteredPrice,
  );
  return lineIndex === -1
    ? appendLine(cart, { serviceId, barberId, unitPrice: enteredPrice }, catalog)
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
  return setLines({ ...cart, barberId }, lines);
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

export function updatePayment(cart, changes) {
  return { ...cart, payment: { ...cart.payment, ...changes } };
}
