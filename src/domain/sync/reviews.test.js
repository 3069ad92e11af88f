import { buildReview } from '../../test/builders';
import { getReviewCause, groupReviewsByShift } from './reviews';

function buildEntryReview(entryType, time, fields) {
  const createdAt = `2025-03-01T${time}:00Z`;
  return buildReview({ entryType, createdAt, shiftId: 'morning', ...fields });
}

test('puts the opening first and the close last, whatever their times', () => {
  const close = buildEntryReview('close_shift', '08:00');
  const expense = buildEntryReview('cash_movement', '09:00');
  const sale = buildEntryReview('sale', '10:00');
  const opening = buildEntryReview('open_shift', '11:00');

  expect(groupReviewsByShift([sale, close, opening, expense])).toEqual([
    { shiftId: 'morning', reviews: [opening, expense, sale, close] },
  ]);
});

test('lists the older shift first', () => {
  const reviews = [
    buildEntryReview('sale', '15:00', { shiftId: 'evening' }),
    buildEntryReview('sale', '09:00'),
  ];

  expect(groupReviewsByShift(reviews).map(({ shiftId }) => shiftId)).toEqual([
    'morning',
    'evening',
  ]);
});

test('puts a new customer before their sale, in its shift', () => {
  const customer = buildEntryReview('create_customer', '10:00', { shiftId: null });
  const sale = buildEntryReview('sale', '09:00', { payload: { customerId: customer.clientId } });

  expect(groupReviewsByShift([sale, customer])).toEqual([
    { shiftId: 'morning', reviews: [customer, sale] },
  ]);
});

test('falls back to the message of a review without translations', () => {
  expect(getReviewCause({ errorMessage: 'Closed.' }, 'id')).toBe('Closed.');
});
