import { listOpenRecords } from './attendance';

const TIME = { now: new Date('2025-03-04T02:00:00Z'), today: '2025-03-04' };
const RECORD = { staffId: 'dimas', businessDate: '2025-03-03', clockIn: '2025-03-03T14:00:00Z' };

test.each([
  ['a night shift is open after midnight', {}, 1],
  ['a record is not open after 16 hours', { clockIn: '2025-03-03T09:59:00Z' }, 0],
  ['a rejected clock-in is not open', { syncStatus: 'failed' }, 0],
  ["a colleague from today's pull is in", { clockIn: null, businessDate: '2025-03-04' }, 1],
  ["a colleague from yesterday's pull is not in", { clockIn: null }, 0],
])('%s', (name, fields, expectedCount) => {
  expect(listOpenRecords([{ ...RECORD, ...fields }], TIME)).toHaveLength(expectedCount);
});

test('a forgotten record does not reopen when the next one ends', () => {
  const times = { clockIn: '2025-03-04T01:00:00Z', clockOut: '2025-03-04T01:30:00Z' };

  expect(listOpenRecords([RECORD, { ...RECORD, ...times }], TIME)).toEqual([]);
});
