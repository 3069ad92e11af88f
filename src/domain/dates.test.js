import {
  countDays,
  createInstant,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDuration,
  formatTimeRange,
  getBusinessDate,
  getPresetRange,
} from './dates';

test.each([
  ['Asia/Jakarta', '2027-01-09'],
  ['Asia/Makassar', '2027-01-10'],
])('gives 16:30 UTC in %s the business date %s', (timeZone, expected) => {
  expect(getBusinessDate('2027-01-09T16:30:00Z', timeZone)).toBe(expected);
});

test('formats an instant in the time zone of the branch', () => {
  expect(formatDateTime('2027-01-09T16:30:00Z', 'Asia/Jayapura', 'en')).toBe('10 Jan 2027, 01:30');
});

test('creates the instant of a time of day in the branch', () => {
  expect(createInstant('2027-01-09', '08:30', 'Asia/Makassar')).toEqual(
    new Date('2027-01-09T00:30:00Z'),
  );
});

test.each([
  ['en', 'Saturday, 9 January'],
  ['id', 'Sabtu, 9 Januari'],
])('formats a long date in %s', (language, expected) => {
  expect(formatDate('2027-01-09', language, 'long')).toBe(expected);
});

test.each([
  ['today', '2027-01-05', '2027-01-05'],
  ['yesterday', '2027-01-04', '2027-01-04'],
  ['last7Days', '2026-12-30', '2027-01-05'],
  ['last30Days', '2026-12-07', '2027-01-05'],
  ['thisMonth', '2027-01-01', '2027-01-05'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
  ['thisYear', '2027-01-01', '2027-01-05'],
])('resolves the preset %s to %s through %s', (preset, from, to) => {
  expect(getPresetRange(preset, '2027-01-05')).toEqual({ from, to });
});

test('counts both ends of a range', () => {
  expect(countDays('2027-01-03', '2027-01-09')).toBe(7);
});

test.each([
  ['2027-01-09', '2027-01-09', '9 Jan'],
  ['2027-01-03', '2027-01-09', '3–9 Jan'],
  ['2027-01-28', '2027-02-03', '28 Jan – 3 Feb'],
  ['2026-12-30', '2027-01-05', '30 Dec 2026 – 5 Jan 2027'],
  ['2025-03-09', '2025-03-09', '9 Mar 2025'],
  ['2025-03-01', '2025-03-31', '1–31 Mar 2025'],
  ['2025-03-28', '2025-04-03', '28 Mar – 3 Apr 2025'],
])('formats %s through %s as %s', (from, to, expected) => {
  expect(formatDateRange(from, to, 'en', '2027-06-01')).toBe(expected);
});

test.each([
  ['2027-01-09T14:00:00Z', '09:00 – 21:00'],
  ['2027-01-09T17:30:00Z', '09:00 – 10 Jan, 00:30'],
])('formats the times from 09:00 until %s as %s', (end, expected) => {
  expect(formatTimeRange('2027-01-09T02:00:00Z', end, 'Asia/Jakarta', 'en')).toBe(expected);
});

test.each([
  [0, 'en', '0 min'],
  [59.6, 'en', '1 h'],
  [554, 'en', '9 h 14 min'],
  [554, 'id', '9 jam 14 mnt'],
])('formats %d minutes in %s as %s', (minutes, language, expected) => {
  expect(formatDuration(minutes, language)).toBe(expected);
});
