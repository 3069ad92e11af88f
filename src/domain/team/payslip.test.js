import { countFutureDays, formatPayPeriod, suggestPayPeriod, suggestTeamPeriod } from './payslip';

test.each([
  ['this month for a first payslip', null, '2025-03-01', '2025-03-10'],
  ['the days since the last payment', '2025-03-03', '2025-03-04', '2025-03-10'],
  ['only the oldest unpaid month', '2025-01-31', '2025-02-01', '2025-02-28'],
  ['next month when this one is paid', '2025-03-31', '2025-04-01', '2025-04-30'],
])('suggests %s', (_, paidThrough, from, to) => {
  expect(suggestPayPeriod({ paidThrough, unpaidPeriods: [] }, '2025-03-10')).toEqual({ from, to });
});

test.each([
  ['2025-03-01', '2025-03-31', '1–31 Mar 2025'],
  ['2024-12-26', '2025-01-25', '26 Dec 2024 – 25 Jan 2025'],
])('formats %s to %s with the year', (periodFrom, periodTo, expected) => {
  expect(formatPayPeriod({ periodFrom, periodTo }, 'en')).toBe(expected);
});

test.each([
  ['2025-01-01', '2025-01-10', 0],
  ['2025-01-01', '2025-12-31', 355],
  ['2025-02-01', '2025-02-28', 28],
  ['2024-12-01', '2024-12-31', 0],
])('counts the days of %s to %s that follow 10 January', (periodFrom, periodTo, expected) => {
  expect(countFutureDays({ periodFrom, periodTo }, '2025-01-10')).toBe(expected);
});

test.each([
  ['2025-03-02', { from: '2025-02-01', to: '2025-02-28' }],
  ['2025-03-31', { from: '2025-03-01', to: '2025-03-31' }],
])("suggests the team's period on %s", (today, expected) => {
  expect(suggestTeamPeriod(today)).toEqual(expected);
});
