import reviewCashCases from '../../../test-cases/review-cash-cases.json';
import { buildCashMovement, buildReview, buildShift, buildTransaction } from '../../test/builders';
import { calculateEntryCash, sumCashAwaitingReview } from './pendingReviews';

const SHIFT = buildShift();
const FAILED_SALE = buildTransaction({ total: 50_000, tipAmount: 10_000, syncStatus: 'failed' });
const REVIEW = buildReview({
  shiftId: SHIFT.id,
  clientId: FAILED_SALE.clientId,
  payload: FAILED_SALE,
  createdAt: '2027-01-09T11:00:00Z',
});

function sumCash(records) {
  const noRecords = { shift: SHIFT, sales: [], cashMovements: [], reviews: [] };
  return sumCashAwaitingReview({ ...noRecords, ...records });
}

test.each(reviewCashCases)('$name', ({ input, expected }) => {
  expect(calculateEntryCash(input)).toBe(expected);
});

test.each([
  ['is not uploaded yet', { sales: [FAILED_SALE] }],
  ['is both on the device and in review', { sales: [FAILED_SALE], reviews: [REVIEW] }],
  ['another device uploaded', { reviews: [REVIEW] }],
])('counts once a failed sale that %s', (_description, records) => {
  expect(sumCash(records)).toBe(60_000);
});

test('subtracts a failed cash out', () => {
  const cashMovements = [buildCashMovement({ amount: 15_000, syncStatus: 'failed' })];

  expect(sumCash({ sales: [FAILED_SALE], cashMovements })).toBe(45_000);
});

test('leaves out a sale whose review is resolved', () => {
  expect(sumCash({ sales: [FAILED_SALE], reviews: [{ ...REVIEW, status: 'discarded' }] })).toBe(0);
});

test('leaves out a sale that was made after the count', () => {
  const shift = { ...SHIFT, status: 'closed', closedAt: '2027-01-09T10:00:00Z' };

  expect(sumCash({ shift, reviews: [REVIEW] })).toBe(0);
});
