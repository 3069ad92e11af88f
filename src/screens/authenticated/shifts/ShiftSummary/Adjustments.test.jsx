import { screen } from '@testing-library/react-native';

import { buildCashMovement, buildShiftAdjustment } from '../../../../test/builders';
import { pressButton } from '../../../../test/interactions';
import { buildShiftDetail, renderShiftScreen } from '../../../../test/shifts';
import { ShiftSummaryScreen } from '.';

function renderAdjustment(fields) {
  const adjustments = [buildShiftAdjustment(fields)];
  return renderShiftScreen(ShiftSummaryScreen, {
    role: 'admin',
    stubs: { 'GET /shifts/:id': buildShiftDetail({ countedCash: 150_000, adjustments }) },
  });
}

test('opens the sale of an adjustment', async () => {
  const { getCurrentRoute } = await renderAdjustment({ kind: 'void', transactionId: 'sale-1' });

  await pressButton(/Voided sale/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'TransactionDetail',
    params: { transactionId: 'sale-1' },
  });
});

test('opens the review of a recount', async () => {
  const { getCurrentRoute } = await renderAdjustment({ kind: 'recount', reviewId: 'review-1' });

  await pressButton(/Second cash count/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'ReviewDetail',
    params: { reviewId: 'review-1' },
  });
});

test('opens a cash movement in a sheet', async () => {
  const cashMovement = buildCashMovement({ amount: 15_000 });
  await renderAdjustment({ kind: 'cash_movement', category: 'expense', cashMovement });

  await pressButton(/Expense/);

  expect(screen.getByLabelText('Cash out: −Rp15.000')).toBeOnTheScreen();
});
