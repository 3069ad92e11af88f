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
    createOptionalRow(t('receipt:shift.tips'), summary.tipTotal),
  ];
}

function buildDrawerBlocks(shift, summary, t) {
  return [
    createRow(t('receipt:shift.openingCash'), formatNumber(shift.openingCash)),
    createRow(t('receipt:shift.cashSales'), formatNumber(summary.cashTotal)),
    createOptionalRow(t('receipt:shift.cashTips'), summary.cashTipTotal),
    createOptionalRow(t('receipt:shift.cashIn'), summary.cashInTotal),
    createOptionalRow(t('receipt:shift.cashOut'), -summary.cashOutTotal),
    createRow(t('receipt:shift.expectedCash'), formatRupiah(summary.expectedCash), {
      isBold: true,
    }),
  ];
}

function buildCountBlocks({ countedCash, pendingReviewAmount }, { cashDifference }, t) {
  if (countedCash == null) return [];
  return [
    createRow(t('receipt:shift.countedCash'), formatNumber(countedCash)),
    createRow(t('receipt:shift.difference'), formatSignedRupiah(cashDifference), { isBold: true }),
    createOptionalRow(t('receipt:shift.pendingReview'), pendingReviewAmount),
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
    const { title, value } = describeAdjustment(adjustment, t);
    return [createRow(title, value), adjustment.receiptNo && createDetail(adjustment.receiptNo)];
  });
  return [createSectionTitle(t('shifts:adjustments.title')), ...blocks];
}

/**
 * Only the server calculates commission, so a `summary` without `commissions` is provisional.
 * @returns {import('../receiptBlocks').ReceiptDocument}
 */
export function buildShiftSummaryDocument({ shift, summary, business, branch, t, language }) {
  const title = t('receipt:shift.title');
  const isProvisional = !summary.commissions;
  const formatInstant = (instant) => formatDateTime(instant, branch.timeZone, language);

  const blocks = joinSections([
    createHeaderBlocks(business, branch),
    [isProvisional && createStamp(t('receipt:provisional'))],
    [
      createSectionTitle(title),
      createRow(t('receipt:cashier'), shift.cashierName),
      createRow(t('receipt:shift.opened'), formatInstant(shift.openedAt)),
      shift.closedAt && createRow(t('receipt:shift.closed'), formatInstant(shift.closedAt)),
    ],
    buildSalesBlocks(summary, t),
    [...buildDrawerBlocks(shift, summary, t), ...buildCountBlocks(shift, summary, t)],
    buildCommissionBlocks(summary.commissions, t),
    buildAdjustmentBlocks(shift, t),
  ]);

  const openingTime = formatTime(shift.openedAt, branch.timeZone).replace(':', '');
  const fileName = `shift-${branch.code}-${shift.businessDate}-${openingTime}`;
  return { title, fileName, isProvisional, blocks };
}
