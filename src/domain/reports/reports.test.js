import { calculateChangePercent, selectTradingHours } from './reports';

test.each([
  [112_000, 100_000, 12],
  [75_000, 100_000, -25],
  [99_900, 100_000, 0],
  [0, 100_000, -100],
  [50_000, 0, null],
])('the change to %d from %d is %p percent', (value, previousValue, expected) => {
  expect(calculateChangePercent(value, previousValue)).toBe(expected);
});

test.each([
  [[], [9, 20]],
  [[12], [9, 20]],
  [
    [7, 23],
    [7, 23],
  ],
])('sales at hours %j give the trading hours %j', (saleHours, expected) => {
  const hours = Array.from({ length: 24 }, (_, hour) => ({
    hour,
    transactionCount: saleHours.includes(hour) ? 1 : 0,
  }));

  const tradingHours = selectTradingHours(hours);

  expect([tradingHours[0].hour, tradingHours.at(-1).hour]).toEqual(expected);
});
