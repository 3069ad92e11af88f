import { formatDateTime } from './dates';
import { formatNumber, formatRupiah } from './money';
import {
  createCenteredText,
  createDetail,
  createHeaderBlocks,
  createRow,
  createStamp,
  joinSections,
} from './receiptBlocks';
import { getReceiptNumber, getSaleReference } from './receiptNumber';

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

function buildTotalBlocks(sale, t) {
  const discounts = [
    [t('receipt:discount'), sale.manualDiscount],
    [t('receipt:voucher', { code: sale.voucherCode }), sale.voucherDiscount],
    [
      t('receipt:pointsRedeemed', { points: formatNumber(sale.pointsRedeemed) }),
      sale.pointsDiscount,
    ],
  ];
  return [
    createRow(t('receipt:subtotal'), formatNumber(sale.subtotal)),
    ...discounts.map(([label, amount]) => amount > 0 && createRow(label, formatNumber(-amount))),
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
  const splitCashAmount = sale.splitCashAmount ?? 0;
  return [
    splitCashAmount > 0 && createRow(t('common:methods.cash'), formatNumber(splitCashAmount)),
    createRow(t(`common:methods.${sale.method}`), formatNumber(sale.amountPaid - splitCashAmount)),
    sale.method === 'cash' && createRow(t('receipt:change'), formatNumber(sale.change)),
  ];
}

function buildPointsBlocks({ pointsEarned, pointsBalanceAfter }, t) {
  return [
    pointsEarned > 0 && createRow(t('receipt:pointsEarned'), `+${formatNumber(pointsEarned)}`),
    pointsBalanceAfter != null &&
      createRow(t('receipt:pointsBalance'), formatNumber(pointsBalanceAfter)),
  ];
}

/** @returns {import('./receiptBlocks').ReceiptDocument} */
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
    [...buildPointsBlocks(sale, t), createRow(t('receipt:reference'), getSaleReference(sale))],
    [business.receiptFooter && createCenteredText(business.receiptFooter)],
  ]);

  return { title: t('receipt:documentTitle', { number }), fileName: number, isProvisional, blocks };
}
