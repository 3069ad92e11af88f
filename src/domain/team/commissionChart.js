import { addDaysToDate, countDays, formatDate, getMonthStart } from '../dates';

const SCALES = [
  { maxDayCount: 7, getBarDate: (date) => date, labelStyle: 'weekdayOnly', titleStyle: 'weekday' },
  { maxDayCount: 62, getBarDate: (date) => date, labelStyle: 'dayOnly', titleStyle: 'weekday' },
  {
    maxDayCount: Infinity,
    getBarDate: getMonthStart,
    labelStyle: 'monthOnly',
    titleStyle: 'month',
  },
];

/** Returns a bar per day, or per month for a long range. `days` omits the dates without sales. */
export function buildCommissionBars(days, { from, to }, language) {
  const dayCount = countDays(from, to);
  const scale = SCALES.find(({ maxDayCount }) => dayCount <= maxDayCount);
  const dayAmounts = new Map(days.map((day) => [day.businessDate, day.amount]));

  const barAmounts = new Map();
  for (let dayOffset = 0; dayOffset < dayCount; dayOffset += 1) {
    const date = addDaysToDate(from, dayOffset);
    const barDate = scale.getBarDate(date);
    barAmounts.set(barDate, (barAmounts.get(barDate) ?? 0) + (dayAmounts.get(date) ?? 0));
  }

  return [...barAmounts].map(([barDate, value]) => ({
    key: barDate,
    value,
    label: formatDate(barDate, language, scale.labelStyle),
    title: formatDate(barDate, language, scale.titleStyle),
  }));
}
