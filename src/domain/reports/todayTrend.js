import { sumBy } from '../money';

const USUAL_START_HOUR = 9;
const USUAL_END_HOUR = 21;

function formatHour(hour) {
  return `${String(Math.floor(hour)).padStart(2, '0')}:${Number.isInteger(hour) ? '00' : '30'}`;
}

/**
 * Returns the running totals of today until `time` ('HH:mm'), and of last week's whole day, as the
 * props of a TrendChart. `hours` are the 24 of `GET /reports/today`.
 */
export function buildTodayTrend(hours, time) {
  const listActiveHours = (field) => hours.filter((row) => row[field] !== 0).map((row) => row.hour);
  const todayHours = listActiveHours('salesTotal');
  const activeHours = [...todayHours, ...listActiveHours('lastWeekSalesTotal')];
  const startHour = Math.min(USUAL_START_HOUR, ...activeHours);
  const endHour = Math.max(USUAL_END_HOUR, ...activeHours.map((hour) => hour + 1));
  const wholeHours = Array.from(
    { length: endHour - startHour + 1 },
    (_, index) => startHour + index,
  );

  const [clockHour, clockMinute] = time.split(':').map(Number);
  // A branch further east has sales in a later hour.
  const latestHour = Math.max(startHour, clockHour + clockMinute / 60, ...todayHours);
  const currentHour = Math.min(latestHour, endHour);

  function buildPoint(field, untilHour) {
    const elapsedRows = hours.filter((row) => row.hour < untilHour);
    return { x: getFraction(untilHour), value: sumBy(elapsedRows, (row) => row[field]) };
  }

  function getFraction(hour) {
    return (hour - startHour) / (endHour - startHour);
  }

  return {
    points: [
      ...wholeHours
        .filter((hour) => hour < currentHour || todayHours.includes(hour))
        .map((hour) => buildPoint('salesTotal', hour)),
      { x: getFraction(currentHour), value: sumBy(hours, (row) => row.salesTotal) },
    ],
    referencePoints: wholeHours.map((hour) => buildPoint('lastWeekSalesTotal', hour)),
    labels: [startHour, (startHour + endHour) / 2, endHour].map(formatHour),
  };
}
