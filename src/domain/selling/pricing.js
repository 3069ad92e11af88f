import { calculatePercentage, sumBy } from '../money';

/** Returns the branch's override of the service's price, or else its standard price. */
export function getBranchPrice(service, branchId) {
  const override = service.branchPrices.find((entry) => entry.branchId === branchId);
  return override?.price ?? service.price;
}

export function calculateSubtotal(lines) {
  return sumBy(lines, (line) => line.unitPrice * line.qty);
}

/** Returns what `discount` (`{kind: 'amount' | 'percent', value}` or null) takes off `amount`. */
export function calculateDiscount(amount, discount) {
  if (!discount) return 0;
  const { kind, value } = discount;
  return Math.min(kind === 'percent' ? calculatePercentage(amount, value) : value, amount);
}

/**
 * Applies the manual discount, the voucher and the points in that order, each capped at the amount
 * left. `findVoucherError` and `findPointsError` decide whether the last two are allowed.
 */
export function calculateTotals({
  lines,
  manualDiscount,
  voucher,
  pointsRedeemed = 0,
  pointValue = 0,
}) {
  const subtotal = calculateSubtotal(lines);
  const manualAmount = calculateDiscount(subtotal, manualDiscount);
  const voucherDiscount = calculateDiscount(subtotal - manualAmount, voucher);
  const totalBeforePoints = subtotal - manualAmount - voucherDiscount;
  const pointsDiscount = Math.min(pointsRedeemed * pointValue, totalBeforePoints);
  return {
    subtotal,
    manualDiscount: manualAmount,
    voucherDiscount,
    totalBeforePoints,
    pointsDiscount,
    total: totalBeforePoints - pointsDiscount,
  };
}
