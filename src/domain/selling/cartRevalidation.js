import { isSameValue } from '../changes';
import { findPointsError } from '../customers/points';
import { findVoucherError } from '../customers/vouchers';
import { addNotice, findSellableService } from './cart';
import { followTicketNumbers, removeFinishedTickets, revalidateTicketBarbers } from './cartTickets';
import { applyServicePrices } from './linePrices';
import { DEFAULT_PAYMENT_INPUT } from './payment';
import { calculateTotals } from './pricing';

// `context` is the catalog (see cart.js) plus `{customer, tickets, businessDate, isOnline}`.
// Each step returns the same cart object when it has nothing to change.

function revalidateLine(line, { services, barbers, branchId }) {
  const { name } = line;
  const service = findSellableService(services, line.serviceId);
  if (!service) return { line: null, notices: [{ code: 'service_removed', name }] };

  const isBarberGone = line.barberId && !barbers.some((barber) => barber.id === line.barberId);
  const barberId = isBarberGone ? null : line.barberId;
  const nextLine = applyServicePrices(
    { ...line, name: service.name, type: service.type, barberId },
    service,
    branchId,
  );
  const { unitPrice } = nextLine;
  const notices = [
    unitPrice !== line.unitPrice && { code: 'price_changed', name, amount: unitPrice },
    isBarberGone && { code: 'barber_removed', name },
  ];
  return { line: isSameValue(nextLine, line) ? line : nextLine, notices: notices.filter(Boolean) };
}

function revalidateLines(cart, context) {
  const results = cart.lines.map((line) => revalidateLine(line, context));
  if (results.every(({ line }, index) => line === cart.lines[index])) return cart;
  const lines = results.map(({ line }) => line).filter(Boolean);
  return results.flatMap(({ notices }) => notices).reduce(addNotice, { ...cart, lines });
}

/** An empty cart shows no discounts, so one that stayed would reach the next customer unseen. */
function removeUnusedDiscounts(cart) {
  const hasDiscount = cart.manualDiscount || cart.voucher || cart.pointsRedeemed > 0;
  if (cart.lines.length > 0 || !hasDiscount) return cart;
  const cartWithoutDiscounts = { ...cart, manualDiscount: null, voucher: null, pointsRedeemed: 0 };
  return addNotice(cartWithoutDiscounts, { code: 'discounts_removed' });
}

function removeUnusedTip(cart) {
  if (cart.lines.length > 0 || !cart.tip) return cart;
  return addNotice({ ...cart, tip: null }, { code: 'tip_removed' });
}

/** Like a discount, a payment method that stayed would reach the next customer. */
function resetUnusedPayment(cart) {
  if (cart.lines.length > 0 || isSameValue(cart.payment, DEFAULT_PAYMENT_INPUT)) return cart;
  const resetCart = { ...cart, payment: DEFAULT_PAYMENT_INPUT };
  return cart.payment.method === 'cash'
    ? resetCart
    : addNotice(resetCart, { code: 'method_reset' });
}

function revalidateSelectedBarber(cart, { barbers }) {
  const isValid = cart.barberId === null || barbers.some(({ id }) => id === cart.barberId);
  return isValid ? cart : { ...cart, barberId: null };
}

/** After a merge, `customer` is the survivor. */
function revalidateCustomer(cart, { customer }) {
  const customerId = customer?.id ?? null;
  if (cart.customerId === null || cart.customerId === customerId) return cart;
  const tickets = cart.tickets.map((ticket) =>
    ticket.customerId === cart.customerId ? { ...ticket, customerId } : ticket,
  );
  const notice = customer
    ? { code: 'customer_merged', name: customer.name }
    : { code: 'customer_removed' };
  return addNotice({ ...cart, customerId, tickets }, notice);
}

/** Returns the code of the rule that keeps `voucher` off `cart`, or null. */
export function findCartVoucherError(cart, voucher, { businessDate, customer }) {
  const { subtotal, voucherDiscount } = calculateTotals({ ...cart, voucher });
  const error = findVoucherError(voucher, { subtotal, businessDate, customer });
  return error ?? (voucherDiscount === 0 ? 'voucher_no_discount' : null);
}

function revalidateVoucher(cart, { vouchers, businessDate, customer }) {
  if (!cart.voucher) return cart;
  const name = cart.voucher.code;
  const voucher = vouchers.find(({ id }) => id === cart.voucher.id);
  const reason = findCartVoucherError(cart, voucher, { businessDate, customer });
  if (reason) {
    const notice = { code: 'voucher_removed', name, reason, voucher };
    return addNotice({ ...cart, voucher: null }, notice);
  }
  if (voucher.kind === cart.voucher.kind && voucher.value === cart.voucher.value) return cart;
  return addNotice({ ...cart, voucher }, { code: 'voucher_changed', name });
}

function revalidatePoints(cart, { customer, pointValue, isOnline }) {
  if (cart.pointsRedeemed === 0) return cart;
  const { totalBeforePoints } = calculateTotals(cart);
  const rules = { customer, pointValue, totalBeforePoints, isOnline };
  const reason = findPointsError(cart.pointsRedeemed, rules);
  if (reason) {
    return addNotice({ ...cart, pointsRedeemed: 0 }, { code: 'points_removed', reason, customer });
  }
  if (pointValue === cart.pointValue) return cart;
  return addNotice({ ...cart, pointValue }, { code: 'point_value_changed', amount: pointValue });
}

function applySteps(steps, cart, context) {
  return steps.reduce((result, revalidate) => revalidate(result, context), cart);
}

/**
 * Follows the tickets' barbers, and updates or removes the voucher and points. A payment in progress
 * keeps its items, because the server accepts a recent price, an archived service and a deactivated
 * barber.
 */
export function revalidateDuringPayment(cart, context) {
  return applySteps([revalidateTicketBarbers, revalidateVoucher, revalidatePoints], cart, context);
}

const REVALIDATION_STEPS = [
  revalidateCustomer,
  removeFinishedTickets,
  followTicketNumbers,
  revalidateTicketBarbers,
  revalidateLines,
  removeUnusedDiscounts,
  removeUnusedTip,
  resetUnusedPayment,
  revalidateSelectedBarber,
  revalidateVoucher,
  revalidatePoints,
];

/** Brings the cart in line with the current records, adding a notice for each change. */
export function revalidateCart(cart, context) {
  return applySteps(REVALIDATION_STEPS, cart, context);
}
