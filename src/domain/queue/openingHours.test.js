import openingCases from '../../../test-cases/opening-hours-cases.json';
import { getCurrentOpeningDate, hasOverlap, listOpeningIntervals } from './openingHours';

const SUNDAY_NIGHT = { weekday: 7, opensAt: '18:00', closesAt: '02:00' };

test.each(openingCases)('$name', ({ date, expected, ...branch }) => {
  const intervals = listOpeningIntervals(branch, date).map(({ start, end }) => [start, end]);

  expect(intervals).toEqual(expected.map((instants) => instants.map(Date.parse)));
});

test.each([
  ['01:59', '2027-01-10'],
  ['02:00', '2027-01-11'],
])('at %s after a night that ends at 02:00, the opening date is %s', (time, expected) => {
  const branch = { timeZone: 'Asia/Jakarta', openingHours: [SUNDAY_NIGHT] };

  expect(getCurrentOpeningDate(branch, new Date(`2027-01-11T${time}+07:00`))).toBe(expected);
});

test.each([
  ['01:00', true],
  ['02:00', false],
])('a Monday that opens at %s overlaps a Sunday that ends at 02:00: %s', (opensAt, expected) => {
  expect(hasOverlap([SUNDAY_NIGHT, { weekday: 1, opensAt, closesAt: '12:00' }], 7)).toBe(expected);
});
