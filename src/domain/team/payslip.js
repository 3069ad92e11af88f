import {
  addDaysToDate,
  countDays,
  formatDateRange,
  getMonthEnd,
  getMonthStart,
  getPresetRange,
} from '../dates';
import { formatRupiah, sumBy } from '../money';

/** @typedef {import('../../api/schema').components['schemas']['PayslipBreakdown']} Breakdown */

const EARNING_FIELDS = [
  'commission',
  'earlierCommission',
  'topUp',
  'earlierTopUp',
  'tips',
  'basePay',
  'allowance',
];
const PAID_FIELDS = ['wagePayouts', 'tipPayouts', 'voidedCommission', 'voidedTips'];
/** Until this day of a month, payday is assumed to be for the month before. */
const LAST_PAYDAY_OF_PREVIOUS_MONTH = 15;

function describeLines(breakdown, t) {
  const { basePayDayCount, allowanceDayCount, dailyAllowance } = breakdown;
  const hasAllowanceChange = breakdown.allowance !== allowanceDayCount * dailyAllowance;
  const describeDays = (key, count, rate) =>
    t(`payroll:lineDetails.${key}`, { count, rate: formatRupiah(rate) });
  return {
    basePay: describeDays(
      breakdown.hasBasePayChange ? 'changedRate' : 'basePay',
      basePayDayCount,
      breakdown.monthlyBasePay,
    ),
    allowance: describeDays(
      hasAllowanceChange ? 'changedRate' : 'allowance',
      allowanceDayCount,
      dailyAllowance,
    ),
    topUp: t('payroll:lineDetails.topUp', { count: breakdown.topUpDayCount }),
    earlierTopUp: t('payroll:lineDetails.earlierTopUp'),
    instalment: t('payroll:lineDetails.instalment', {
      amount: formatRupiah(breakdown.deferredAdvances),
    }),
  };
}

/**
 * Returns `{ earnings, deductions }`, each with a title, its nonzero lines and their total.
 * Deducted amounts are negative.
 * @param {Breakdown} breakdown
 */
export function buildPayslipSections(breakdown, t) {
  const { advances, broughtForward, deferredAdvances } = breakdown;
  const amounts = { ...breakdown, instalment: advances + broughtForward - deferredAdvances };
  const debtFields = deferredAdvances > 0 ? ['instalment'] : ['advances', 'broughtForward'];
  const details = describeLines(breakdown, t);

  function buildSection(name, fields, sign) {
    const lines = fields
      .filter((field) => amounts[field] !== 0)
      .map((field) => ({
        label: t(`payroll:lines.${field}`),
        detail: details[field],
        amount: sign * amounts[field],
      }));
    const total = sumBy(lines, (line) => line.amount);
    return { title: t(`payroll:sections.${name}`), lines, total };
  }

  return {
    earnings: buildSection('earnings', EARNING_FIELDS, 1),
    deductions: buildSection('deductions', [...debtFields, ...PAID_FIELDS], -1),
  };
}

/** Returns the oldest skipped dates, or else those after the last paid one, for at most a month. */
export function suggestPayPeriod({ paidThrough, unpaidPeriods: [skipped] }, today) {
  if (paidThrough === null) return getPresetRange('thisMonth', today);
  const from = skipped?.periodFrom ?? addDaysToDate(paidThrough, 1);
  const lastDate = skipped?.periodTo ?? today;
  const monthEnd = getMonthEnd(from);
  return { from, to: from <= lastDate && lastDate <= monthEnd ? lastDate : monthEnd };
}

export function suggestTeamPeriod(today) {
  const isEarlyInMonth = countDays(getMonthStart(today), today) <= LAST_PAYDAY_OF_PREVIOUS_MONTH;
  return getPresetRange(isEarlyInMonth ? 'lastMonth' : 'thisMonth', today);
}

/** Returns the periods before `draft` whose base pay and allowance it leaves unpaid. */
export function listSkippedPeriods({ paidThrough, unpaidPeriods, rates }, draft) {
  const lastDate = addDaysToDate(draft.periodFrom, -1);
  const isPaidByDate = paidThrough !== null && rates.monthlyBasePay + rates.dailyAllowance > 0;
  const newGaps = isPaidByDate
    ? [{ periodFrom: addDaysToDate(paidThrough, 1), periodTo: lastDate }]
    : [];
  return [...unpaidPeriods, ...newGaps]
    .filter(({ periodFrom }) => periodFrom <= lastDate)
    .map((period) => (period.periodTo > lastDate ? { ...period, periodTo: lastDate } : period));
}

export function countFutureDays({ periodFrom, periodTo }, today) {
  const firstDate = periodFrom > today ? periodFrom : addDaysToDate(today, 1);
  return Math.max(countDays(firstDate, periodTo), 0);
}

/** Returns the values of `earlierPay` that give different results for a draft's `earlierAmounts`. */
export function listEarlierPayAnswers({ earnings, advances }) {
  const hasBoth = earnings !== 0 && advances !== 0;
  return hasBoth ? ['unpaid', 'all_settled', 'earnings_paid'] : ['unpaid', 'all_settled'];
}

/** Always includes the year. */
export function formatPayPeriod({ periodFrom, periodTo }, language) {
  return formatDateRange(periodFrom, periodTo, language);
}
