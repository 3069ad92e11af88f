import { screen } from '@testing-library/react-native';

import {
  buildRefund,
  buildShift,
  createErrorResponse,
  HttpResponse,
} from '../../../../test/builders';
import {
  listRequestBodies,
  renderSaleScreen,
  SALE,
  submitWithReason,
} from '../../../../test/corrections';
import { pressButton, setSwitch } from '../../../../test/interactions';
import { HAIRCUT, OPEN_SHIFT } from '../../../../test/sales';
import { RefundFormScreen } from '.';

const ADD_HAIRCUT = 'Add one Haircut';

async function renderRefundForm({ sale = SALE, response = buildRefund(), ...options } = {}) {
  const stubs = { 'POST /transactions/:id/refunds': response };
  const { server } = await renderSaleScreen(RefundFormScreen, sale, { stubs, ...options });
  return () => listRequestBodies(server, sale, 'refunds');
}

test("refunds a unit at its net amount from the sale's shift", async () => {
  const listBodies = await renderRefundForm();

  await pressButton(ADD_HAIRCUT);
  await submitWithReason('Refund Rp45.000');

  expect(listBodies()).toMatchObject([
    { lines: [{ id: SALE.lines[0].id, qty: 1 }], method: 'cash', shiftId: OPEN_SHIFT.id },
  ]);
});

test('offers only the units that are left', async () => {
  const lines = [{ lineId: SALE.lines[0].id, qty: 1, netAmount: 45_000 }];
  await renderRefundForm({ sale: { ...SALE, refunds: [buildRefund({ lines })] } });

  await pressButton(ADD_HAIRCUT);

  expect(screen.getByRole('button', { name: ADD_HAIRCUT })).toBeDisabled();
});

test('requires an item', async () => {
  await renderRefundForm();

  await pressButton('Refund Rp0');

  expect(screen.getByText('Choose at least one item.')).toBeOnTheScreen();
});

test('restocks a tracked product on request', async () => {
  const listBodies = await renderRefundForm({
    records: { services: [{ ...HAIRCUT, trackStock: true }] },
  });

  await pressButton(ADD_HAIRCUT);
  await setSwitch('The products came back', true);
  await submitWithReason('Refund Rp45.000');

  expect(listBodies()).toMatchObject([{ restock: true }]);
});

test('makes the Admin choose between two other shifts', async () => {
  await renderRefundForm({ openShifts: [buildShift(), buildShift({ cashierName: 'Ayu' })] });

  await pressButton(ADD_HAIRCUT);
  await submitWithReason('Refund Rp45.000');

  expect(screen.getByText('Choose one.')).toBeOnTheScreen();
});

test('names a shared drawer, and not the cashier who opened it', async () => {
  await renderRefundForm({ openShifts: [buildShift({ isShared: true })] });

  expect(await screen.findByRole('radio', { name: /Shared drawer/ })).toBeOnTheScreen();
});

test('retries with the same id', async () => {
  const response = createErrorResponse(503, 'database_unavailable', 'Try again.');
  const listBodies = await renderRefundForm({ response });
  await pressButton(ADD_HAIRCUT);

  await submitWithReason('Refund Rp45.000');
  await pressButton('Refund Rp45.000');

  const [firstBody, secondBody] = listBodies();
  expect(secondBody.id).toBe(firstBody.id);
});

test('explains that a refund needs an open shift', async () => {
  await renderRefundForm({ openShifts: [] });

  expect(await screen.findByText('No shift is open')).toBeOnTheScreen();
});

test('a corrected retry shows the refund that was stored', async () => {
  const response = jest
    .fn()
    .mockReturnValueOnce(new HttpResponse(504, '<h1>Gateway Timeout</h1>', 'text/html'))
    .mockReturnValue(buildRefund({ amount: 45_000, method: 'cash' }));
  await renderRefundForm({ response });
  await pressButton(ADD_HAIRCUT);
  await submitWithReason('Refund Rp45.000');
  await screen.findByText(/^The server is not available/);

  await pressButton(ADD_HAIRCUT);
  await submitWithReason(/^Refund Rp/);

  expect(await screen.findByText(/a refund of Rp45\.000 \(Cash\)/)).toBeOnTheScreen();
});
