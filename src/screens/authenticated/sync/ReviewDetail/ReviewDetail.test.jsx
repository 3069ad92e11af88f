import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildReview, createErrorResponse } from '../../../../test/builders';
import { renderScreen } from '../../../../test/renderScreen';
import { buildSale, HAIRCUT } from '../../../../test/sales';
import { ReviewDetailScreen } from '.';

const SALE_REVIEW = buildReview({ payload: buildSale().payload });

const getButton = (name) => screen.getByRole('button', { name });

function confirmDialog(name) {
  const dialog = screen.getByLabelText(new RegExp(`^${name} “`));
  fireEvent.press(within(dialog).getByRole('button', { name }));
}

function renderReview(reviews = [SALE_REVIEW]) {
  const resolveAs =
    (status) =>
    ({ server, body }) =>
      server.saveRecord('reviews', {
        ...reviews[0],
        status,
        resolutionReason: body?.reason ?? null,
      });
  return renderScreen(ReviewDetailScreen, {
    params: { reviewId: reviews[0].id },
    records: { services: [HAIRCUT], reviews },
    stubs: {
      'POST /reviews/:id/record': resolveAs('recorded'),
      'POST /reviews/:id/discard': resolveAs('discarded'),
    },
  });
}

test('shows the cause and the lines of a rejected sale', async () => {
  await renderReview();

  expect(screen.getByText('This shift is already closed.')).toBeOnTheScreen();
  expect(screen.getByText('1 × Rp50.000 · Agus')).toBeOnTheScreen();
});

test('shows the name and the commission of a service that a restore has lost', async () => {
  const [line] = SALE_REVIEW.payload.lines;
  const payload = { ...SALE_REVIEW.payload, lines: [{ ...line, serviceId: 'lost' }] };
  const lostFields = { lostNames: { lost: 'Hair spa' }, commissionAmounts: [22_000] };
  await renderReview([buildReview({ payload, ...lostFields })]);

  expect(screen.getByText('Not in the backup: Hair spa')).toBeOnTheScreen();
  expect(screen.getByText('Hair spa')).toBeOnTheScreen();
  expect(screen.getByText('Rp22.000')).toBeOnTheScreen();
});

test.each([
  ['open_shift', { openingCash: 75_000 }, 'Shift opening'],
  ['close_shift', { countedCash: 90_000 }, 'Shift closing'],
  ['create_customer', { name: 'Rudi' }, 'New customer Rudi'],
  ['cash_movement', { direction: 'out', amount: 5_000, category: 'expense' }, 'Expense'],
])('describes an entry of type %s', async (entryType, payload, expectedText) => {
  await renderReview([buildReview({ entryType, payload })]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('records the sale after a confirmation', async () => {
  const { server } = await renderReview();

  fireEvent.press(getButton('Record'));
  confirmDialog('Record');

  await screen.findAllByText('Recorded in the books');
  expect(server.getRequests(`POST /reviews/${SALE_REVIEW.id}/record`)).toHaveLength(1);
});

test('discards the sale with a reason', async () => {
  const { server } = await renderReview();

  fireEvent.press(getButton('Discard'));
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Rung up twice');
  confirmDialog('Discard');

  await screen.findAllByText('Left out of the books');
  expect(server.getRequests('POST /reviews/:id/discard')).toMatchObject([
    { body: { reason: 'Rung up twice' } },
  ]);
});

test('a discard with another reason than the stored one shows that one', async () => {
  const { server } = await renderReview();
  const storedReview = { ...SALE_REVIEW, status: 'discarded', resolutionReason: 'A test' };
  server.stubRoute('POST /reviews/:id/discard', () => server.saveRecord('reviews', storedReview));

  fireEvent.press(getButton('Discard'));
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Rung up twice');
  confirmDialog('Discard');

  await screen.findByText('It was already discarded, and keeps the first reason.');
  expect(screen.getByText('A test')).toBeOnTheScreen();
});

test("shows the server's message when recording is rejected", async () => {
  const { server } = await renderReview();
  server.stubRoute(
    'POST /reviews/:id/record',
    createErrorResponse(409, 'conflict', 'Already discarded.'),
  );

  fireEvent.press(getButton('Record'));
  confirmDialog('Record');

  expect(await screen.findByText('Already discarded.')).toBeOnTheScreen();
});

test('disables both decisions offline', async () => {
  const { goOffline } = await renderReview();

  await goOffline();

  expect(getButton('Record')).toBeDisabled();
  expect(getButton('Discard')).toBeDisabled();
});

test('still offers Discard for a malformed request body', async () => {
  await renderReview([buildReview({ payload: { lines: [null], total: {}, note: {} } })]);

  expect(getButton('Discard')).toBeEnabled();
});

test('warns before recording the second sale of a ticket', async () => {
  await renderReview([{ ...SALE_REVIEW, errorCode: 'ticket_already_paid' }]);

  fireEvent.press(getButton('Record'));

  expect(screen.getByText(/only if the customer really paid twice/)).toBeOnTheScreen();
});

test('asks again if the ticket was paid after the upload', async () => {
  const { server } = await renderReview();
  server.stubRoute('POST /reviews/:id/record', ({ query }) =>
    String(query.rejectDuplicate) === 'true'
      ? createErrorResponse(409, 'ticket_already_paid', 'Ticket 7 was already paid.')
      : { ...SALE_REVIEW, status: 'recorded' },
  );
  fireEvent.press(getButton('Record'));
  confirmDialog('Record');
  await screen.findByText('Ticket 7 was already paid.');

  confirmDialog('Record');

  expect(await screen.findAllByText('Recorded in the books')).not.toHaveLength(0);
});

test('fetches the lines that the pull omitted from a resolved review', async () => {
  const review = { ...SALE_REVIEW, status: 'discarded' };

  await renderScreen(ReviewDetailScreen, {
    params: { reviewId: review.id },
    records: { services: [HAIRCUT], reviews: [{ ...review, payload: {} }] },
    stubs: { 'GET /reviews/:id': () => review },
  });

  expect(await screen.findByText('1 × Rp50.000 · Agus')).toBeOnTheScreen();
});
