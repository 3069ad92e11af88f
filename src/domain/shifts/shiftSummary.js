import { getSignedAmount } from './cashMovements';
import { sumBy } from '../money';
import { sumCashAwaitingReview } from './pendingReviews';
import { sumCashierSales } from './sharedDrawer';

const isPaid = (record) => record.status === 'paid';
const isFailed = (record) => record.syncStatus === 'failed';
const isEnteredMovement = (movement) => !movement.paymentPurpose;
const filterByMethod = (records, method) => records.filter((record) => record.method === method);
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

/**
 * Returns the same totals as the server's shift summary, without `commissions`. A cash movement with
 * a `paymentPurpose` is the cash of a refund or of a voided sale, which the server sends in that form.
 */
export function calculateShiftSummary({
  openingCash,
  sales,
  refunds = [],
  cashMovements,
  countedCash,
}) {
  const paidSales = sales.filter(isPaid);
  const paidRefunds = refunds.filter(isPaid);
  const sumRefunds = (method) => sumAmounts(filterByMethod(paidRefunds, method));
  const sumNetSales = (method) =>
    sumBy(filterByMethod(paidSales, method), (sale) => sale.total - sale.splitCashAmount) -
    sumRefunds(method);
  const enteredMovements = cashMovements.filter(isEnteredMovement);
  const voidedSaleMovements = cashMovements.filter(
    (movement) => movement.paymentPurpose === 'voided_sale',
  );

  const cashTotal = sumNetSales('cash') + sumBy(paidSales, (sale) => sale.splitCashAmount);
  const cashTipTotal = sumBy(filterByMethod(paidSales, 'cash'), (sale) => sale.tipAmount);
  const voidedSaleCash = sumBy(voidedSaleMovements, getSignedAmount);
  const cashInTotal = sumAmounts(enteredMovements.filter(({ direction }) => direction === 'in'));
  const cashOutTotal = sumAmounts(enteredMovements.filter(({ direction }) => direction === 'out'));
  const expectedCash =
    openingCash + cashTotal + cashTipTotal + voidedSaleCash + cashInTotal - cashOutTotal;

  return {
    transactionCount: paidSales.length,
    salesTotal: sumBy(paidSales, (sale) => sale.total) - sumAmounts(paidRefunds),
    cashTotal,
    transferTotal: sumNetSales('transfer'),
    qrisTotal: sumNetSales('qris'),
    refundTotal: sumAmounts(paidRefunds),
    cashRefundTotal: sumRefunds('cash'),
    voidedSaleCash,
    tipTotal: sumBy(paidSales, (sale) => sale.tipAmount),
    cashTipTotal,
    cashInTotal,
    cashOutTotal,
    expectedCash,
    cashDifference: calculateCashDifference(countedCash, expectedCash),
  };
}

/** Sums each line's `commissionAmount` by barber, highest first. Returns null if one is unknown. */
function sumCommissions(sales, refunds) {
  const commissions = new Map();
  const listLines = (records) => records.filter(isPaid).flatMap((record) => record.lines);
  const negateLine = (line) => ({ ...line, commissionAmount: -line.commissionAmount });
  const lines = [...listLines(sales), ...listLines(refunds).map(negateLine)];
  if (lines.some((line) => line.barberId && line.commissionAmount == null)) return null;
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
 * failed records out of the totals. The summary is provisional until the shift and its sales sync.
 */
export function buildLocalShiftDetail({ shift, sales, cashMovements, refunds = [], reviews }) {
  const countedSales = sales.filter((sale) => !isFailed(sale));
  const isFullySynced = isSynced(shift) && countedSales.every(isSynced);
  const closingSummary = shift.status === 'closed' ? shift.summary : null;
  const summary = closingSummary ?? {
    ...calculateShiftSummary({
      openingCash: shift.openingCash,
      countedCash: shift.countedCash,
      sales: countedSales,
      refunds,
      cashMovements: cashMovements.filter((movement) => !isFailed(movement) && !movement.voidedAt),
    }),
    commissions: sumCommissions(countedSales, refunds),
    cashierSales: shift.isShared ? sumCashierSales(countedSales, refunds) : [],
    isProvisional: !isFullySynced,
  };
  return {
    ...shift,
    summary,
    adjustedSummary: getAdjustedSummary(shift) ?? summary,
    cashMovements: cashMovements.filter(({ paymentPurpose }) => paymentPurpose !== 'refund'),
    refunds,
    adjustments: [],
    pendingReviewCash: sumCashAwaitingReview({ shift, sales, cashMovements, reviews }),
  };
}

export function isSummaryProvisional({ status, summary }) {
  return status === 'closed' && (!summary || summary.isProvisional === true);
}
