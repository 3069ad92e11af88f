import { screen } from '@testing-library/react-native';

import {
  BARBER,
  buildShiftAdjustment,
  buildTransaction,
  buildTransactionLine,
  createErrorResponse,
} from '../../../../test/builders';
import { pressButton } from '../../../../test/interactions';
import { OPEN_SHIFT } from '../../../../test/sales';
import { buildShiftDetail, renderShiftScreen } from '../../../../test/shifts';
import { ShiftSummaryScreen } from '.';

const COMMISSIONS = [{ barberId: BARBER.id, name: BARBER.name, amount: 32_000 }];
const LATE_VOID = buildShiftAdjustment({ kind: 'void', receiptNo: 'B1-20270109-0002' });

function renderClosedShift(fields) {
  return renderShiftScreen(ShiftSummaryScreen, {
    role: 'admin',
    stubs: { 'GET /shifts/:id': buildShiftDetail({ countedCash: 150_000, ...fields }) },
  });
}

async function closeOffline({ goOffline, runtime }) {
  await goOffline();
  await runtime.outboxActions.closeShift({ shiftId: OPEN_SHIFT.id, countedCash: 150_000 });
}

test("sums a barber's commission over the paid sales", async () => {
  const buildSale = (commissionAmount, status) =>
    buildTransaction({
      shiftId: OPEN_SHIFT.id,
      status,
      lines: [buildTransactionLine({ commissionAmount })],
    });
  const transactions = [
    buildSale(24_000, 'paid'),
    buildSale(3_750, 'paid'),
    buildSale(9_000, 'void'),
  ];

  await renderShiftScreen(ShiftSummaryScreen, { records: { transactions } });

  expect(screen.getByLabelText('Agus: Rp27.750')).toBeOnTheScreen();
});

test('shows commission for a shift that was closed offline', async () => {
  const lines = [buildTransactionLine({ commissionAmount: 24_000 })];
  const transactions = [buildTransaction({ shiftId: OPEN_SHIFT.id, lines })];

  await renderShiftScreen(ShiftSummaryScreen, { records: { transactions }, prepare: closeOffline });

  expect(screen.getByLabelText('Agus: Rp24.000')).toBeOnTheScreen();
});

test("replaces the provisional summary with the server's after the sync", async () => {
  const { goOnline } = await renderShiftScreen(ShiftSummaryScreen, {
    prepare: closeOffline,
    stubs: {
      'GET /shifts/:id': buildShiftDetail({ countedCash: 150_000, commissions: COMMISSIONS }),
    },
  });

  await goOnline();

  expect(await screen.findByLabelText('Agus: Rp32.000')).toBeOnTheScreen();
  expect(screen.queryByText('Provisional')).toBeNull();
});

test('shows the cash awaiting review', async () => {
  await renderClosedShift({ pendingReviewCash: 65_000 });

  expect(await screen.findByText('Rp65.000 awaiting review')).toBeOnTheScreen();
});

test('leads with the adjusted difference, and shows the closing figures beside it', async () => {
  const adjustedSummary = { salesTotal: 180_000, expectedCash: 195_000, cashDifference: 0 };

  await renderClosedShift({ countedCash: 195_000, adjustedSummary });

  expect(await screen.findByLabelText('Balanced. Was over Rp45.000 at closing')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sales: Rp180.000 now, Rp80.000 at closing')).toBeOnTheScreen();
});

test('shows no comparison for a shift without changes', async () => {
  await renderClosedShift();

  expect(await screen.findByLabelText('Balanced. Rp150.000 counted')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/at closing/)).toBeNull();
});

test('says that an uncounted shift has no count', async () => {
  await renderClosedShift({ countedCash: null, status: 'uncounted' });

  expect(await screen.findByLabelText(/^Not counted\./)).toBeOnTheScreen();
  expect(screen.queryByText(/Balanced/)).toBeNull();
});

test('offers to enter the count of an uncounted shift', async () => {
  const { getCurrentRoute } = await renderClosedShift({ countedCash: null, status: 'uncounted' });

  await pressButton('Enter the count');

  expect(getCurrentRoute().name).toBe('CloseShift');
});

test('shares a PDF that includes the adjustments', async () => {
  const { adapters } = await renderClosedShift({ adjustments: [LATE_VOID] });

  await pressButton('Share PDF');

  expect(adapters.pdf.documents).toMatchObject([
    { html: expect.stringContaining(LATE_VOID.receiptNo) },
  ]);
});

test('offers an Admin to close a shift that is still open', async () => {
  const { getCurrentRoute } = await renderShiftScreen(ShiftSummaryScreen, {
    role: 'admin',
    stubs: { 'GET /shifts/:id': buildShiftDetail() },
  });

  await pressButton('Close shift');

  expect(getCurrentRoute()).toMatchObject({
    name: 'CloseShift',
    params: { shiftId: OPEN_SHIFT.id },
  });
});

test('loads the summary on Retry after an error', async () => {
  const { server } = await renderShiftScreen(ShiftSummaryScreen, {
    role: 'admin',
    stubs: { 'GET /shifts/:id': createErrorResponse(500, 'internal_error', 'Server error.') },
  });
  await screen.findByText('Server error.');
  server.stubRoute('GET /shifts/:id', buildShiftDetail());

  await pressButton('Retry');

  expect(await screen.findByLabelText('Sales: Rp80.000')).toBeOnTheScreen();
});
