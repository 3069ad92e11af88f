const USUAL_FIRST_HOUR = 9;
const USUAL_LAST_HOUR = 20;

/** Returns the change in whole percent, or null unless `previousValue` is positive. */
export function calculateChangePercent(value, previousValue) {
  if (previousValue <= 0) return null;
  return Math.round((value / previousValue) * 100) - 100;
}

/** Keeps a shop's usual hours of the 24 `hours`, and widens them to include every sale and refund. */
export function selectTradingHours(hours) {
  const saleHours = hours
    .filter((row) => row.transactionCount > 0 || row.salesTotal < 0)
    .map((row) => row.hour);
  const firstHour = Math.min(USUAL_FIRST_HOUR, ...saleHours);
  const lastHour = Math.max(USUAL_LAST_HOUR, ...saleHours);
  return hours.filter(({ hour }) => hour >= firstHour && hour <= lastHour);
}
