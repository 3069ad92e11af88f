import { sumBy } from '../money';

export const isPaidRefund = (refund) => refund.status === 'paid';

/** An unsynced sale, or one that release 1.0 stored, has no `refunds`. */
export function listPaidRefunds({ refunds = [] }) {
  return refunds.filter(isPaidRefund);
}

export function sumRefunds(sale) {
  return sumBy(listPaidRefunds(sale), (refund) => refund.amount);
}

/** Returns the points that `sale` earned and that no refund has taken back. */
export function calculateKeptPoints(sale) {
  return sale.pointsEarned - sumBy(listPaidRefunds(sale), (refund) => refund.pointsReversed);
}

function listRefundLines(sale, line) {
  return listPaidRefunds(sale)
    .flatMap((refund) => refund.lines)
    .filter(({ lineId }) => lineId === line.id);
}

export function countRefundableUnits(sale, line) {
  return line.qty - sumBy(listRefundLines(sale, line), ({ qty }) => qty);
}

export function listRefundableLines(sale) {
  return sale.lines.filter((line) => countRefundableUnits(sale, line) > 0);
}

/** Returns what the server will pay for `qty` more units of `line`, prorated cumulatively. */
export function calculateRefundAmount(sale, line, qty) {
  if (qty === 0) return 0;
  const earlierLines = listRefundLines(sale, line);
  const refundedQty = qty + sumBy(earlierLines, (earlier) => earlier.qty);
  const cumulativeAmount = Math.round((line.netAmount * refundedQty) / line.qty);
  return Math.max(cumulativeAmount - sumBy(earlierLines, (earlier) => earlier.netAmount), 0);
}

export function hasTrackedProduct(lines, services) {
  return lines.some((line) => services.find(({ id }) => id === line.serviceId)?.trackStock);
}

/** Whether a return changes the profit, even if the product's stock is not tracked. */
export function hasProductCost(lines, services) {
  return lines.some((line) => services.find(({ id }) => id === line.serviceId)?.cost > 0);
}

/** Returns the sale's own shift, or else the only open one. Otherwise the Admin has to choose. */
export function findDefaultPayingShift(sale, openShifts) {
  const ownShift = openShifts.find((shift) => shift.id === sale.shiftId);
  return ownShift ?? (openShifts.length === 1 ? openShifts[0] : null);
}
