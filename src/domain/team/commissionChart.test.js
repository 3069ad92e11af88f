import { buildCommissionBars } from './commissionChart';

const DAYS = [
  { businessDate: '2025-03-03', amount: 20_000 },
  { businessDate: '2025-03-05', amount: 15_000 },
];

function listBars(from, to) {
  return buildCommissionBars(DAYS, { from, to }, 'en').map((bar) => `${bar.label} ${bar.value}`);
}

test('includes the days without sales', () => {
  expect(listBars('2025-03-03', '2025-03-05')).toEqual(['Mon 20000', 'Tue 0', 'Wed 15000']);
});

test('labels more than a week by day of the month', () => {
  expect(listBars('2025-03-03', '2025-03-10')[0]).toBe('3 20000');
});

test('sums a long range by month', () => {
  expect(listBars('2025-02-10', '2025-04-20')).toEqual(['Feb 0', 'Mar 35000', 'Apr 0']);
});
