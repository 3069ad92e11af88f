import { buildTodayTrend } from './todayTrend';

function buildHours({ today = {}, lastWeek = {} }) {
  return Array.from({ length: 24 }, (_, hour) => ({
    hour,
    salesTotal: today[hour] ?? 0,
    lastWeekSalesTotal: lastWeek[hour] ?? 0,
  }));
}

test("ends today's line at the current minute, with all sales so far", () => {
  const hours = buildHours({ today: { 9: 50_000, 10: 30_000 } });

  expect(buildTodayTrend(hours, '10:30').points.at(-1)).toEqual({ x: 0.125, value: 80_000 });
});

test("widens the axis to last week's latest sale", () => {
  const trend = buildTodayTrend(buildHours({ lastWeek: { 21: 40_000 } }), '10:30');

  expect(trend.labels).toEqual(['09:00', '15:30', '22:00']);
  expect(trend.referencePoints.at(-1)).toEqual({ x: 1, value: 40_000 });
});

test('stays at the start of the axis before the shop opens', () => {
  expect(buildTodayTrend(buildHours({}), '06:00').points).toEqual([{ x: 0, value: 0 }]);
});

test('rises from zero to a sale in the first minute of the axis', () => {
  const { points } = buildTodayTrend(buildHours({ today: { 9: 50_000 } }), '09:00');

  expect(points.map(({ value }) => value)).toEqual([0, 50_000]);
});
