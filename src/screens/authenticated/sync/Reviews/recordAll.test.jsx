import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { buildReview, createErrorResponse } from '../../../../test/builders';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { ReviewsScreen } from '.';

const buildShiftReview = (fields) => buildReview({ shiftId: 'morning', ...fields });

const CLOSE = buildShiftReview({ entryType: 'close_shift', amount: 195_000 });
const CASH_SALE = buildShiftReview({ amount: 50_000, createdAt: '2025-03-01T03:00:00Z' });
const QRIS_SALE = buildShiftReview({ amount: 80_000, createdAt: '2025-03-01T04:00:00Z' });
const OPENING = buildShiftReview({ entryType: 'open_shift', amount: 100_000 });
const OTHER_SHIFT_SALE = buildReview({ shiftId: 'evening' });

/** Returns the device, and the ids that its server has recorded so far. */
async function renderReviews({ duplicateId } = {}) {
  const recordedIds = [];
  function recordReview({ server, params: { id }, query }) {
    if (id === duplicateId && query.rejectDuplicate) {
      return createErrorResponse(409, 'ticket_already_paid', 'Ticket 7 was already paid.');
    }
    recordedIds.push(id);
    return server.saveRecord('reviews', { ...server.getRecord('reviews', id), status: 'recorded' });
  }
  const device = await renderScreen(ReviewsScreen, {
    records: { reviews: [CLOSE, QRIS_SALE, OTHER_SHIFT_SALE, CASH_SALE, OPENING] },
    stubs: { 'POST /reviews/:id/record': recordReview },
  });
  return { ...device, recordedIds };
}

async function confirmRecordAll() {
  const dialog = screen.getByLabelText(/^Record 4 entries/);
  await act(async () =>
    fireEvent.press(within(dialog).getByRole('button', { name: 'Record all' })),
  );
}

test("the confirmation totals the shift's sales", async () => {
  await renderReviews();

  await pressButton('Record all');

  expect(screen.getByText('Sales (2)')).toBeOnTheScreen();
  expect(screen.getByText('Rp130.000')).toBeOnTheScreen();
});

test('records the entries of one shift in dependency order', async () => {
  const { recordedIds } = await renderReviews();
  await pressButton('Record all');

  await confirmRecordAll();

  await screen.findByText('4 entries recorded');
  expect(recordedIds).toEqual([OPENING.id, CASH_SALE.id, QRIS_SALE.id, CLOSE.id]);
});

test('a rejected entry stays with its reason, and the later ones are recorded', async () => {
  const { recordedIds } = await renderReviews({ duplicateId: CASH_SALE.id });
  await pressButton('Record all');

  await confirmRecordAll();

  expect(await screen.findByText('Ticket 7 was already paid.')).toBeOnTheScreen();
  expect(recordedIds).toEqual([OPENING.id, QRIS_SALE.id, CLOSE.id]);
});

test('a review that arrives during the confirmation is not recorded', async () => {
  const { server, sync, recordedIds } = await renderReviews();
  await pressButton('Record all');
  const lateReview = server.saveRecord('reviews', buildShiftReview());
  await sync();

  await confirmRecordAll();

  await screen.findByText('4 entries recorded');
  expect(recordedIds).not.toContain(lateReview.id);
});

test('a lost connection keeps the confirmation open for a retry', async () => {
  const { goOffline, goOnline } = await renderReviews();
  await pressButton('Record all');
  await goOffline();
  await confirmRecordAll();
  await within(screen.getByLabelText(/^Record 4 entries/)).findByRole('alert');

  await goOnline();
  await confirmRecordAll();

  expect(await screen.findByText('4 entries recorded')).toBeOnTheScreen();
});

test('is disabled offline', async () => {
  const { goOffline } = await renderReviews();

  await goOffline();

  expect(screen.getByRole('button', { name: 'Record all' })).toBeDisabled();
});
