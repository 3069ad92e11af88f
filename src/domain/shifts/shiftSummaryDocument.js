import { formatDateTime, formatTime } from '../dates';
import { formatNumber, formatRupiah, formatSignedRupiah } from '../money';
import {
  createDetail,
  createHeaderBlocks,
  createRow,
  createSectionTitle,
  createStamp,
  joinSections,
} from '../receiptBlocks';
import { describeAdjustment } from './shiftAdjustments';
import { getCountedCash, listComparisonRows, listDrawerRows } from './shiftFigures';

function createOptionalRow(label, amount) {
  return Boolean(amount) && createRow(label, formatNumber(amount));
}

function buildSalesBlocks(summary, t) {
  return [
    createRow(t('receipt:shift.transactionCount'), formatNumber(summary.transactionCount)),
    createRow(t('common:methods.cash'), formatNumber(summary.cashTotal)),
    createRow(t('common:methods.transfer'), formatNumber(summary.transferTotal)),
    createRow(t('common:methods.qris'), formatNumber(summary.qrisTotal)),
    createRow(t('receipt:shift.salesTotal'), formatRupiah(summary.salesTotal), { isBold: true }),
    createOptionalRow(t('corrections:refund.deducted'), summary.refundTotal),
    createOptionalRow(t('receipt:shift.tips'), summary.tipTotal),
  ];
}

function buildCashierBlocks({ cashierSales = [] }, t) {
  if (cashierSales.length === 0) return [];
  const rows = cashierSales.map(({ name, transactionCount, salesTotal }) =>
    createRow(`${name} (${formatNumber(transactionCount)})`, formatNumber(salesTotal)),
  );
  return [createSectionTitle(t('shifts:shared.salesTitle')), ...rows];
}

function buildDrawerBlocks(shift, t) {
  const expectedCash = formatRupiah(shift.adjustedSummary.expectedCash);
  return [
    ...listDrawerRows(shift).map((row) => createRow(t(row.labelKey), formatNumber(row.amount))),
    createRow(t('shifts:drawer.expectedCash'), expectedCash, { isBold: true }),
    ...buildCountBlocks(shift, t),
    createOptionalRow(t('receipt:shift.pendingReview'), shift.pendingReviewCash),
  ];
}

function buildCountBlocks({ status, adjustedSummary: summary }, t) {
  if (status === 'open') return [];
  const countedCash = getCountedCash(summary);
  const label = t('shifts:drawer.countedCash');
  if (countedCash === null) return [createRow(label, t('shifts:statuses.uncounted'))];
  const difference = formatSignedRupiah(summary.cashDifference);
  return [
    createRow(label, formatNumber(countedCash)),
    createRow(t('shifts:drawer.difference'), difference, { isBold: true }),
  ];
}

function buildClosingBlocks(shift, t) {
  const rows = listComparisonRows(shift);
  if (rows.length === 0) return [];
  return [
    createSectionTitle(t('shifts:comparison.atClosing')),
    ...rows.map((row) => createRow(t(row.labelKey), formatNumber(row.closingAmount))),
    createRow(t('shifts:drawer.difference'), formatSignedRupiah(shift.summary.cashDifference)),
  ];
}

function buildCommissionBlocks(commissions, t) {
  const title = createSectionTitle(t('receipt:shift.commission'));
  if (!commissions) return [title, createDetail(t('receipt:shift.commissionPending'))];
  if (commissions.length === 0) return [];
  return [title, ...commissions.map(({ name, amount }) => createRow(name, formatNumber(amount)))];
}

function buildAdjustmentBlocks({ adjustments = [] }, t) {
  if (adjustments.length === 0) return [];
  const blocks = adjustments.flatMap((adjustment) => {
    const { title, amount, effect, detail } = describeAdjustment(adjustment, t);
    const value = amount === null ? '' : formatNumber(amount);
    return [createRow(title, value), createDetail(effect), detail && createDetail(detail)];
  });
  return [createSectionTitle(t('shifts:adjustments.title')), ...blocks];
}

/**
 * Only the server calculates commission, so a summary without `commissions` is provisional.
 * @returns {import('../receiptBlocks').ReceiptDocument}
 */
export function buildShiftSummaryDocument({ shift, business, branch, t, language }) {
  const summary = shift.adjustedSummary;
  const title = t('receipt:shift.title');
  const isProvisional = !summary.commissions;
  const formatInstant = (instant) => formatDateTime(instant, branch.timeZone, language);

  const blocks = joinSections([
    createHeaderBlocks(business, branch),
    [isProvisional && createStamp(t('receipt:provisional'))],
    [
      createSectionTitle(title),
      createRow(
        t(shift.isShared ? 'shifts:shared.openedBy' : 'receipt:cashier'),
        shift.cashierName,
      ),
      createRow(t('receipt:shift.opened'), formatInstant(shift.openedAt)),
      shift.closedAt && createRow(t('receipt:shift.closed'), formatInstant(shift.closedAt)),
    ],
    buildSalesBlocks(summary, t),
    buildCashierBlocks(summary, t),
    buildDrawerBlocks(shift, t),
    buildCommissionBlocks(summary.commissions, t),
    buildClosingBlocks(shift, t),
    buildAdjustmentBlocks(shift, t),
  ]);

  const openingTime = formatTime(shift.openedAt, branch.timeZone).replace(':', '');
  const fileName = `shift-${branch.code}-${shift.businessDate}-${openingTime}`;
  return { title, fileName, isProvisional, blocks };
}
