import { calculateTotals } from './pricing';

/** A manual discount above `limitPct` of the subtotal needs a reason, and the server flags it. */
export function exceedsDiscountLimit({ manualDiscount, subtotal }, limitPct) {
  return manualDiscount * 10_000 > subtotal * Math.round(limitPct * 100);
}

export function lacksDiscountReason(cart, limitPct) {
  return !cart.manualDiscount?.reason && exceedsDiscountLimit(calculateTotals(cart), limitPct);
}
