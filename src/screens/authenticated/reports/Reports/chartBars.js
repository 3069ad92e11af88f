import { selectTradingHours } from '../../../../domain/reports/reports';

const DAYS_PER_WEEK = 7;

export function listHourBars(hours, valueField) {
  return selectTradingHours(hours).map((row) => {
    const label = String(row.hour).padStart(2, '0');
    return { key: label, label, title: `${label}:00–${label}:59`, value: row[valueField] };
  });
}

export function listSalesBars({ bucketSize, salesOverTime }, formatDate) {
  if (bucketSize === 'hour') return listHourBars(salesOverTime, 'salesTotal');

  const dateStyles = {
    day: {
      label: salesOverTime.length > DAYS_PER_WEEK ? 'dayOnly' : 'weekdayOnly',
      title: 'weekday',
    },
    month: { label: 'monthOnly', title: 'month' },
  }[bucketSize] ?? { label: 'dayOnly', title: 'medium' };
  return salesOverTime.map(({ startDate, salesTotal }) => ({
    key: startDate,
    label: formatDate(startDate, dateStyles.label),
    title: formatDate(startDate, dateStyles.title),
    value: salesTotal,
  }));
}
