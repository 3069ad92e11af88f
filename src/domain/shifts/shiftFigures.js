// The rows that the summary screen and its document share. A `labelKey` is a translation key.
import { formatRupiah } from '../money';
import { classifyCashDifference, sumAmounts } from './shiftSummary';

/** Returns the count with which `summary` compares its expected cash, or null without one. */
export function getCountedCash({ expectedCash, cashDifference }) {
  return cashDifference === null ? null : expectedCash + cashDifference;
}

export function describeClosingDifference({ cashDifference }, t) {
  return t(`shifts:banner.atClosing.${classifyCashDifference(cashDifference)}`, {
    amount: formatRupiah(Math.abs(cashDifference)),
  });
}

/** Returns "Balanced", or "Short" or "Over" with the amount. */
export function describeCashDifference(cashDifference, t) {
  const kind = classifyCashDifference(cashDifference);
  const name = t(`shifts:differences.${kind}`);
  return kind === 'balanced' ? name : `${name} ${formatRupiah(Math.abs(cashDifference))}`;
}

/** Returns the signed amounts that add up to the adjusted expected cash. */
export function listDrawerRows({ openingCash, adjustedSummary: summary }) {
  const { cashRefundTotal = 0, voidedSaleCash = 0 } = summary;
  const rows = [
    { labelKey: 'shifts:drawer.openingCash', amount: openingCash, isRequired: true },
    {
      labelKey: 'shifts:drawer.cashSales',
      amount: summary.cashTotal + cashRefundTotal,
      isRequired: true,
    },
    { labelKey: 'shifts:drawer.cashTips', amount: summary.cashTipTotal },
    { labelKey: 'shifts:drawer.cashRefunds', amount: -cashRefundTotal },
    { labelKey: 'shifts:drawer.voidedSaleCash', amount: voidedSaleCash },
    { labelKey: 'shifts:directions.in', amount: summary.cashInTotal },
    { labelKey: 'shifts:directions.out', amount: -summary.cashOutTotal },
  ];
  const afterCountRow = {
    labelKey: 'shifts:drawer.afterCount',
    amount: summary.expectedCash - sumAmounts(rows),
  };
  return [...rows, afterCountRow].filter((row) => row.isRequired || row.amount !== 0);
}

function listFigures(summary) {
  return [
    { labelKey: 'shifts:sales', amount: summary.salesTotal, isRequired: true },
    { labelKey: 'shifts:drawer.cashSales', amount: summary.cashTotal },
    { labelKey: 'common:methods.qris', amount: summary.qrisTotal },
    { labelKey: 'common:methods.transfer', amount: summary.transferTotal },
    { labelKey: 'shifts:comparison.tips', amount: summary.tipTotal },
    {
      labelKey: 'shifts:commission.title',
      amount: sumAmounts(summary.commissions),
      isRequired: true,
    },
    { labelKey: 'shifts:drawer.expectedCash', amount: summary.expectedCash, isRequired: true },
    { labelKey: 'shifts:drawer.countedCash', amount: getCountedCash(summary), isRequired: true },
  ];
}

/** Returns each figure's `amount` now and its `closingAmount`, or no rows if none has changed. */
export function listComparisonRows({ status, summary, adjustedSummary }) {
  if (status !== 'closed' || !summary.commissions) return [];
  const closingFigures = listFigures(summary);
  const rows = listFigures(adjustedSummary).map((figure, index) => ({
    ...figure,
    closingAmount: closingFigures[index].amount,
  }));
  const hasChanged = (row) => row.amount !== row.closingAmount;
  return rows.some(hasChanged) ? rows.filter((row) => row.isRequired || hasChanged(row)) : [];
}
