import { addDaysToDate, formatDate, formatDateRange, getMonthStart } from '../dates';
import { translateEnum } from '../enums';
import { formatNumber, formatRupiah } from '../money';
import { joinDetails } from '../text';

/** What is subtracted from net sales, in the order shown. Each is a field of the report. */
export const COST_LINES = ['teamPayTotal', 'expenseTotal', 'productCostTotal', 'feeTotal'];

const PAY_KINDS = ['commission', 'basePay', 'allowance', 'topUp', 'adjustments'];

export function hasAmounts(report) {
  return ['salesTotal', ...COST_LINES].some((line) => report[line] !== 0);
}

/** Returns the profit as a share of net sales, or null without sales. */
export function describeMargin({ profit, salesTotal }, t) {
  if (salesTotal <= 0) return null;
  const percent = Math.round((profit / salesTotal) * 100);
  return t('profit:margin', { percent: formatNumber(percent).replace('-', '−') });
}

/** Names a whole calendar month, and gives the dates of any other range. */
export function formatProfitPeriod({ fromDate, toDate }, language) {
  const nextDate = addDaysToDate(toDate, 1);
  const isWholeMonth = fromDate === getMonthStart(toDate) && nextDate === getMonthStart(nextDate);
  return isWholeMonth
    ? formatDate(fromDate, language, 'month')
    : formatDateRange(fromDate, toDate, language);
}

function listSalesRows({ salesAndFees: { salesTotal, discountTotal, refundTotal } }, t) {
  const amounts = {
    gross: salesTotal + discountTotal + refundTotal,
    discounts: -discountTotal,
    refunds: -refundTotal,
  };
  return Object.entries(amounts).map(([key, value]) => ({
    key,
    value,
    label: t(`profit:sales.${key}`),
  }));
}

function listPayRows({ teamPay }, t) {
  return teamPay.map((person) => ({
    key: person.staffId,
    label: person.name,
    value: person.total,
    detail: PAY_KINDS.filter((kind) => person[kind] !== 0)
      .map((kind) => t(`profit:pay.${kind}`, { amount: formatRupiah(person[kind]) }))
      .join('\n'),
  }));
}

function listExpenseRows({ expenses }, t) {
  return expenses.map(({ category, amount }) => ({
    key: category,
    label: translateEnum(t, 'profit:categories', category),
    value: amount,
  }));
}

function listProductRows({ productCosts }, t) {
  return productCosts.map(({ serviceId, name, qty, salesTotal, costTotal, hasCost }) => ({
    key: serviceId,
    label: name,
    value: costTotal,
    detail: joinDetails([
      t('profit:products.sold', { quantity: formatNumber(qty), amount: formatRupiah(salesTotal) }),
      !hasCost && t('profit:products.noCost'),
    ]),
  }));
}

function listFeeRows({ salesAndFees }, t) {
  const bases = { salesTax: salesAndFees.salesTotal, qrisFee: salesAndFees.qrisTotal };
  return Object.entries(bases).map(([key, base]) => ({
    key,
    label: t(`profit:fees.${key}`),
    value: salesAndFees[key],
    detail: t('profit:fees.base', { amount: formatRupiah(base) }),
  }));
}

const ROW_LISTERS = {
  salesTotal: listSalesRows,
  teamPayTotal: listPayRows,
  expenseTotal: listExpenseRows,
  productCostTotal: listProductRows,
  feeTotal: listFeeRows,
};

/** Returns rows `{key, label, value, detail?}` whose values add up to `report[line]`. */
export function listLineRows(report, line, t) {
  return ROW_LISTERS[line](report, t);
}

/** Returns rows whose values add up to the profit: the branches, and then the shared costs. */
export function listBranchRows({ branches, shared }, t) {
  const rows = branches.map((branch) => ({
    key: branch.branchId,
    label: branch.name,
    value: branch.profit,
    detail: describeMargin(branch, t),
  }));
  const sharedRow = {
    key: 'shared',
    label: t('profit:branches.shared'),
    value: shared.profit,
    detail: t('profit:branches.sharedHint'),
  };
  return shared.profit === 0 ? rows : [...rows, sharedRow];
}
