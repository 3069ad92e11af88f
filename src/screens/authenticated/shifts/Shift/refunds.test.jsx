import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCashMovement, buildRefund } from '../../../../test/builders';
import { fillFields, pressButton } from '../../../../test/interactions';
import { OPEN_SHIFT } from '../../../../test/sales';
import { buildShiftDetail, renderShiftScreen } from '../../../../test/shifts';
import { ShiftSummaryScreen } from '../ShiftSummary';
import { ShiftScreen } from '.';

const shiftId = OPEN_SHIFT.id;
const EXPENSE = buildCashMovement({ shiftId });

function buildDrawerPayment(paymentPurpose, amount) {
  return buildCashMovement({ shiftId, category: 'refund', paymentPurpose, amount });
}

test('a pulled refund lowers the expected cash once, offline too', async () => {
  await renderShiftScreen(ShiftScreen, {
    records: {
      refunds: [buildRefund({ shiftId, amount: 30_000 })],
      cashMovements: [buildDrawerPayment('refund', 30_000)],
    },
    prepare: ({ goOffline }) => goOffline(),
  });

  expect(screen.getByLabelText('Expected cash: Rp120.000')).toBeOnTheScreen();
});

test("the hand-back of another shift's sale lowers the expected cash", async () => {
  await renderShiftScreen(ShiftScreen, {
    records: { cashMovements: [buildDrawerPayment('voided_sale', 80_000)] },
  });

  expect(screen.getByLabelText('Expected cash: Rp70.000')).toBeOnTheScreen();
});

describe('a movement that an Admin voided', () => {
  const voidFields = { voidedAt: EXPENSE.createdAt, voidedByName: 'Raka', voidReason: 'Mistake' };
  const records = { voidedCashMovements: [{ ...EXPENSE, ...voidFields }] };

  test('stays in the open shift with its reason', async () => {
    await renderShiftScreen(ShiftScreen, { records });

    await pressButton(/Expense/);

    expect(screen.getByText('Mistake')).toBeOnTheScreen();
  });

  test('leaves the expected cash unchanged', async () => {
    await renderShiftScreen(ShiftScreen, { records });

    expect(screen.getByLabelText('Expected cash: Rp150.000')).toBeOnTheScreen();
  });
});

async function voidExpense({ storedReason }) {
  const device = await renderShiftScreen(ShiftSummaryScreen, {
    role: 'admin',
    stubs: {
      'GET /shifts/:id': buildShiftDetail({ cashMovements: [EXPENSE] }),
      'POST /cash-movements/:id/void': {
        ...EXPENSE,
        voidedByName: 'Raka',
        voidReason: storedReason,
      },
    },
  });

  await pressButton(/Expense/);
  await pressButton('Void entry');
  await fillFields({ Reason: 'Mistake' });
  await act(async () =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Void entry' }).at(-1)),
  );
  return device;
}

test('a void whose reason was not stored names the stored one', async () => {
  await voidExpense({ storedReason: 'Entered twice' });

  expect(
    await screen.findByText(/^Raka has already voided this.*“Entered twice”/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Entry voided')).toBeNull();
});

test('an Admin voids a cash movement', async () => {
  const { server } = await voidExpense({ storedReason: 'Mistake' });

  await screen.findByText('Entry voided');
  expect(server.getRequests(`POST /cash-movements/${EXPENSE.id}/void`)).toMatchObject([
    { body: { reason: 'Mistake' } },
  ]);
});

test('a cashier cannot void a cash movement', async () => {
  await renderShiftScreen(ShiftScreen, { records: { cashMovements: [EXPENSE] } });

  await pressButton(/Expense/);

  expect(screen.queryByRole('button', { name: 'Void entry' })).toBeNull();
});
