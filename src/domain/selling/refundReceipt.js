import { formatDateTime } from '../dates';
import { translateEnum } from '../enums';
import { formatNumber, formatRupiah } from '../money';
import {
  createCenteredText,
  createHeaderBlocks,
  createRow,
  createStamp,
  joinSections,
} from '../receiptBlocks';
import { isPaidRefund } from './refunds';

/** Returns the sale's number with the refund's position in it, such as `B1-20250301-0007-R1`. */
function getRefundNumber(refund, sale) {
  return `${sale.receiptNo}-R${sale.refunds.findIndex(({ id }) => id === refund.id) + 1}`;
}

function buildPointsBlocks({ pointsReversed, pointsReturned }, t) {
  return [
    pointsReversed > 0 &&
      createRow(t('corrections:receipt.pointsReversed'), formatNumber(-pointsReversed)),
    pointsReturned > 0 &&
      createRow(t('corrections:receipt.pointsReturned'), `+${formatNumber(pointsReturned)}`),
  ];
}

/** @returns {import('../receiptBlocks').ReceiptDocument} */
export function buildRefundReceipt({ refund, sale, business, branch, t, language }) {
  const number = getRefundNumber(refund, sale);
  const title = t('corrections:receipt.title');

  const blocks = joinSections([
    createHeaderBlocks(business, branch),
    [createStamp(title), refund.status === 'void' && createStamp(t('receipt:void'))],
    [
      createRow(t('receipt:number'), number),
      createRow(t('receipt:date'), formatDateTime(refund.createdAt, branch.timeZone, language)),
      createRow(t('receipt:cashier'), refund.cashierName),
      createRow(t('corrections:receipt.approvedBy'), refund.createdByName),
      createRow(t('receipt:customer'), sale.customerName ?? t('common:walkIn')),
    ],
    refund.lines.map((line) => createRow(`${line.qty} ${line.name}`, formatNumber(line.netAmount))),
    [
      createRow(t('corrections:receipt.total'), formatRupiah(refund.amount), { isBold: true }),
      createRow(translateEnum(t, 'common:methods', refund.method), formatNumber(refund.amount)),
    ],
    isPaidRefund(refund) ? buildPointsBlocks(refund, t) : [],
    [createCenteredText(refund.reason)],
  ]);
  return { title: `${title} ${number}`, fileName: number, blocks };
}
