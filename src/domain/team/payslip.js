import { addDaysToDate, formatDateRange, getMonthEnd, getPresetRange } from '../dates';
import { formatRupiah, sumBy } from '../money';

/** @typedef {import('../../api/schema').components['schemas']['PayslipBreakdown']} Breakdown */

const EARNING_FIELDS = ['commission', 'earlierCommission', 'tips', 'basePay', 'allowance'];
const DEDUCTION_FIELDS = [
  'advances',
  'broughtForward',
  'tipPayouts',
  'voidedCommission',
  'voidedTips',
];

function describeRates(breakdown, t) {
  return {
    basePay: t('payroll:lineDetails.basePay', {
      count: breakdown.basePayDayCount,
      rate: formatRupiah(breakdown.monthlyBasePay),
    }),
    allowance: t('payroll:lineDetails.allowance', {
      count: breakdown.allowanceDayCount,
      rate: formatRupiah(breakdown.dailyAllowance),
    }),
  };
}

/**
 * Returns `{ earnings, deductions }`, each with a title, its nonzero lines and their total.
 * Deducted amounts are negative.
 * @param {Breakdown} breakdown
 */
export function buildPayslipSections(breakdown, t) {
  const details = describeRates(breakdown, t);

  function buildSection(name, fields, sign) {
    const lines = fields
      .filter((field) => breakdown[field] !== 0)
      .map((field) => ({
        label: t(`payroll:lines.${field}`),
        detail: details[field],
        amount: sign * breakdown[field],
      }));
    const total = sumBy(lines, (line) => line.amount);
    return { title: t(`payroll:sections.${name}`), lines, total };
  }

  return {
    earnings: buildSection('earnings', EARNING_FIELDS, 1),
    deductions: buildSection('deductions', DEDUCTION_FIELDS, -1),
  };
}

/** Continues from `paidThrough`, which is null before the first payslip, for at most a month. */
export function suggestPayPeriod(paidThrough, today) {
  if (paidThrough === null) return getPresetRange('thisMonth', today);
  const from = addDaysToDate(paidThrough, 1);
  const monthEnd = getMonthEnd(from);
  const includesToday = from <= today && today <= monthEnd;
  return { from, to: includesToday ? today : monthEnd };
}

/** Always includes the year. */
export function formatPayPeriod({ periodFrom, periodTo }, language) {
  return formatDateRange(periodFrom, periodTo, language);
}
