import { sumBy } from '../money';
import { sumCashAwaitingReview } from './pendingReviews';

const isPaid = (sale) => sale.status === 'paid';
const isFailed = (record) => record.syncStatus === 'failed';
const isSynced = (record) => record.syncStatus === 'synced';

export function sumAmounts(records) {
  return sumBy(records, (record) => record.amount);
}

/** Returns the cash that `sale` put in the drawer, a cash tip included. */
export function calculateDrawerCash(sale) {
  return sale.method === 'cash' ? sale.amountPaid - sale.change : sale.splitCashAmount;
}

/** Returns null until `countedCash` is a number. */
export function calculateCashDifference(countedCash, expectedCash) {
  return Number.isInteger(countedCash) ? countedCash - expectedCash : null;
}

/** @returns {'balanced' | 'short' | 'over'} */
export function classifyCashDifference(cashDifference) {
  if (cashDifference === 0) return 'balanced';
  return cashDifference < 0 ? 'short' : 'over';
}

/** Returns the same totals as the server's shift summary, without `commissions`. */
export function calculateShiftSummary({ openingCash, sales, cashMovements, countedCash }) {
  const paidSales = sales.filter(isPaid);
  const listByMethod = (method) => paidSales.filter((sale) => sale.method === method);
  const sumByMethod = (method) =>
    sumBy(listByMethod(method), (sale) => sale.total - sale.splitCashAmount);
  const cashInTotal = sumAmounts(cashMovements.filter(({ direction }) => direction === 'in'));
  const cashOutTotal = sumAmounts(cashMovements.filter(({ direction }) => direction === 'out'));
  const expectedCash =
    openingCash + sumBy(paidSales, calculateDrawerCash) + cashInTotal - cashOutTotal;

  return {
    transactionCount: paidSales.length,
    salesTotal: sumBy(paidSales, (sale) => sale.total),
    cashTotal: sumByMethod('cash') + sumBy(paidSales, (sale) => sale.splitCashAmount),
    transferTotal: sumByMethod('transfer'),
    qrisTotal: sumByMethod('qris'),
    tipTotal: sumBy(paidSales, (sale) => sale.tipAmount),
    cashTipTotal: sumBy(listByMethod('cash'), (sale) => sale.tipAmount),
    cashInTotal,
    cashOutTotal,
    expectedCash,
    cashDifference: calculateCashDifference(countedCash, expectedCash),
  };
}

/** Sums the `commissionAmount` that the server stored on each line, by barber, highest first. */
function sumCommissions(sales) {
  const commissions = new Map();
  const lines = sales.filter(isPaid).flatMap((sale) => sale.lines);
  for (const { barberId, barberName, commissionAmount } of lines) {
    if (!barberId) continue;
    const amount = (commissions.get(barberId)?.amount ?? 0) + commissionAmount;
    commissions.set(barberId, { barberId, name: barberName, amount });
  }
  return [...commissions.values()].sort((first, second) => second.amount - first.amount);
}

/** Returns null until the server has closed `shift`. A record that 1.0 pulled has only `summary`. */
export function getAdjustedSummary({ status, summary, adjustedSummary }) {
  return status === 'closed' && summary ? (adjustedSummary ?? summary) : null;
}

/**
 * Builds the body of `GET /shifts/{id}` from the records on the device. Like the server, it leaves
 * failed records out of the totals. `summary.commissions` is null until the shift and its sales sync.
 */
export function buildLocalShiftDetail({ shift, sales, cashMovements, reviews }) {
  const countedSales = sales.filter((sale) => !isFailed(sale));
  const isFullySynced = isSynced(shift) && countedSales.every(isSynced);
  const closingSummary = shift.status === 'closed' ? shift.summary : null;
  const summary = closingSummary ?? {
    ...calculateShiftSummary({
      openingCash: shift.openingCash,
      countedCash: shift.countedCash,
      sales: countedSales,
      cashMovements: cashMovements.filter((movement) => !isFailed(movement)),
    }),
    commissions: isFullySynced ? sumCommissions(countedSales) : null,
  };
  return {
    ...shift,
    summary,
    adjustedSummary: getAdjustedSummary(shift) ?? summary,
    cashMovements,
    adjustments: [],
    pendingReviewCash: sumCashAwaitingReview({ shift, sales, cashMovements, reviews }),
  };
}

export function isSummaryProvisional(shift) {
  return shift.status === 'closed' && !shift.summary?.commissions;
}
