import { formatPayPeriod, suggestPayPeriod } from './payslip';

test.each([
  ['this month for a first payslip', null, '2025-03-01', '2025-03-10'],
  ['the days since the last payment', '2025-03-03', '2025-03-04', '2025-03-10'],
  ['only the oldest unpaid month', '2025-01-31', '2025-02-01', '2025-02-28'],
  ['next month when this one is paid', '2025-03-31', '2025-04-01', '2025-04-30'],
])('suggests %s', (_, paidThrough, from, to) => {
  expect(suggestPayPeriod(paidThrough, '2025-03-10')).toEqual({ from, to });
});

test.each([
  ['2025-03-01', '2025-03-31', '1–31 Mar 2025'],
  ['2024-12-26', '2025-01-25', '26 Dec 2024 – 25 Jan 2025'],
])('formats %s to %s with the year', (periodFrom, periodTo, expected) => {
  expect(formatPayPeriod({ periodFrom, periodTo }, 'en')).toBe(expected);
});
