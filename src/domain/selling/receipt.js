import { formatDateTime } from '../dates';
import { translateEnum } from '../enums';
import { formatNumber, formatRupiah } from '../money';
import {
  createCenteredText,
  createDetail,
  createHeaderBlocks,
  createRow,
  createStamp,
  joinSections,
} from '../receiptBlocks';
import { getReceiptNumber, getSaleReference } from './receiptNumber';
import { calculateKeptPoints, listPaidRefunds, sumRefunds } from './refunds';

function appendBarberName(label, barberName) {
  return barberName ? `${label} (${barberName})` : label;
}

function buildVoidBlocks(sale, t) {
  if (sale.status !== 'void') return [];
  return [createStamp(t('receipt:void')), sale.voidReason && createCenteredText(sale.voidReason)];
}

function buildLineBlocks({ name, qty, unitPrice, barberName }) {
  return [
    createRow(appendBarberName(`${qty} ${name}`, barberName), formatNumber(unitPrice * qty)),
    qty > 1 && createDetail(`@ ${formatNumber(unitPrice)}`),
  ];
}

/** Returns `{label, amount}` for each discount that `sale` has. The amounts are negative. */
export function listSaleDiscounts(sale, t) {
  const points = formatNumber(sale.pointsRedeemed);
  return [
    { label: t('receipt:discount'), amount: -sale.manualDiscount },
    { label: t('receipt:voucher', { code: sale.voucherCode }), amount: -sale.voucherDiscount },
    { label: t('receipt:pointsRedeemed', { points }), amount: -sale.pointsDiscount },
  ].filter(({ amount }) => amount < 0);
}

/** Returns `{label, amount}` for what was paid by each method, and for the change. */
export function listSalePayments(sale, t) {
  const splitCashAmount = sale.splitCashAmount ?? 0;
  return [
    splitCashAmount > 0 && { label: t('common:methods.cash'), amount: splitCashAmount },
    {
      label: translateEnum(t, 'common:methods', sale.method),
      amount: sale.amountPaid - splitCashAmount,
    },
    sale.method === 'cash' && { label: t('receipt:change'), amount: sale.change },
  ].filter(Boolean);
}

function createAmountRow({ label, amount }) {
  return createRow(label, formatNumber(amount));
}

function buildTotalBlocks(sale, t) {
  return [
    createRow(t('receipt:subtotal'), formatNumber(sale.subtotal)),
    ...listSaleDiscounts(sale, t).map(createAmountRow),
    createRow(t('receipt:total'), formatRupiah(sale.total), { isBold: true }),
  ];
}

function buildTipBlocks(sale, t) {
  if (!sale.tipAmount) return [];
  return [
    createRow(appendBarberName(t('receipt:tip'), sale.tipBarberName), formatNumber(sale.tipAmount)),
    createRow(t('receipt:totalWithTip'), formatRupiah(sale.total + sale.tipAmount), {
      isBold: true,
    }),
  ];
}

function buildPaymentBlocks(sale, t) {
  return listSalePayments(sale, t).map(createAmountRow);
}

function buildRefundBlocks(sale, t) {
  const refundTotal = sumRefunds(sale);
  if (refundTotal === 0) return [];
  return [
    createRow(t('corrections:statuses.refunded'), formatNumber(-refundTotal)),
    createRow(t('corrections:refund.netTotal'), formatRupiah(sale.total - refundTotal), {
      isBold: true,
    }),
  ];
}

function buildPointsBlocks(sale, t) {
  if (sale.status === 'void') return [];
  const pointsEarned = calculateKeptPoints(sale);
  const pointsBalanceAfter = listPaidRefunds(sale).length > 0 ? null : sale.pointsBalanceAfter;
  return [
    pointsEarned > 0 && createRow(t('receipt:pointsEarned'), `+${formatNumber(pointsEarned)}`),
    pointsBalanceAfter != null &&
      createRow(t('receipt:pointsBalance'), formatNumber(pointsBalanceAfter)),
  ];
}

/** @returns {import('../receiptBlocks').ReceiptDocument} */
export function buildSaleReceipt({ sale, business, branch, t, language }) {
  const isProvisional = !sale.receiptNo;
  const number = getReceiptNumber(sale, branch);

  const blocks = joinSections([
    createHeaderBlocks(business, branch),
    buildVoidBlocks(sale, t),
    [
      createRow(t(isProvisional ? 'receipt:provisional' : 'receipt:number'), number),
      createRow(t('receipt:date'), formatDateTime(sale.createdAt, branch.timeZone, language)),
      createRow(t('receipt:cashier'), sale.cashierName),
      createRow(t('receipt:customer'), sale.customerName ?? t('common:walkIn')),
    ],
    sale.lines.flatMap(buildLineBlocks),
    [...buildTotalBlocks(sale, t), ...buildTipBlocks(sale, t), ...buildPaymentBlocks(sale, t)],
    buildRefundBlocks(sale, t),
    [...buildPointsBlocks(sale, t), createRow(t('receipt:reference'), getSaleReference(sale))],
    [business.receiptFooter && createCenteredText(business.receiptFooter)],
  ]);

  return { title: t('receipt:documentTitle', { number }), fileName: number, isProvisional, blocks };
}
