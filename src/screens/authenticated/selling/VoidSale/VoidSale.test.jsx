import { screen } from '@testing-library/react-native';

import { buildRefund, buildShift, buildStockLevel } from '../../../../test/builders';
import {
  listRequestBodies,
  renderSaleScreen,
  SALE,
  submitWithReason,
} from '../../../../test/corrections';
import { pressControl } from '../../../../test/interactions';
import { HAIRCUT, OPEN_SHIFT } from '../../../../test/sales';
import { VoidSaleScreen } from '.';

const OTHER_SHIFT = buildShift({ cashierName: 'Ayu' });

/** Whatever the request says, as if an earlier one had handed the cash back from the open shift. */
function voidStoredSale({ server, body }) {
  return server.saveRecord('transactions', {
    ...SALE,
    status: 'void',
    voidReason: body.reason,
    revision: 1,
    wasMoneyReceived: true,
    handBackCashAmount: SALE.total,
    handBackCashierName: OPEN_SHIFT.cashierName,
  });
}

async function renderVoid({ sale = SALE, ...options } = {}) {
  const stubs = { 'POST /transactions/:id/void': voidStoredSale };
  const device = await renderSaleScreen(VoidSaleScreen, sale, { stubs, ...options });
  await screen.findByLabelText('Reason');
  return { ...device, listBodies: () => listRequestBodies(device.server, sale, 'void') };
}

describe('while the shift is open', () => {
  test('names that shift, so that the server rejects the void if it has just closed', async () => {
    const { listBodies } = await renderVoid();

    await submitWithReason('Void sale');

    expect(listBodies()).toEqual([
      { reason: 'Mistake', wasMoneyReceived: true, shiftId: OPEN_SHIFT.id },
    ]);
  });

  test('confirms a void that was stored as chosen', async () => {
    await renderVoid();

    await submitWithReason('Void sale');

    expect(await screen.findByText('Sale voided')).toBeOnTheScreen();
  });

  test('hands back only what no refund has paid', async () => {
    await renderVoid({ sale: { ...SALE, refunds: [buildRefund({ amount: 30_000 })] } });

    expect(screen.getByText(/expected cash drops by Rp60.000/)).toBeOnTheScreen();
  });

  test('leaves the drawer alone for a QRIS sale', async () => {
    await renderVoid({ sale: { ...SALE, method: 'qris' } });

    expect(screen.getByText('No drawer’s expected cash changes.')).toBeOnTheScreen();
  });
});

describe('after the shift has closed', () => {
  test('requires an answer on whether the money was received', async () => {
    await renderVoid({ openShifts: [OTHER_SHIFT] });

    await submitWithReason('Void sale');

    expect(screen.getByText('Choose one.')).toBeOnTheScreen();
  });

  test('voids a duplicate without a hand-back', async () => {
    const { listBodies } = await renderVoid({ openShifts: [OTHER_SHIFT] });

    await pressControl('radio', /never paid/);
    await submitWithReason('Void sale');

    expect(listBodies()).toEqual([{ reason: 'Mistake', wasMoneyReceived: false }]);
  });

  test('shows the stored hand-back when the void had been stored with another', async () => {
    await renderVoid({ openShifts: [OTHER_SHIFT] });

    await pressControl('radio', /never paid/);
    await submitWithReason('Void sale');

    expect(await screen.findByText(/Rp90.000 was handed back/)).toBeOnTheScreen();
    expect(screen.queryByText('Sale voided')).not.toBeOnTheScreen();
  });

  test('hands back cash from the chosen drawer', async () => {
    const { listBodies } = await renderVoid({ openShifts: [OTHER_SHIFT] });

    await pressControl('radio', /the customer paid/);
    await pressControl('radio', /Ayu’s drawer/);
    await submitWithReason('Void sale');

    expect(listBodies()).toMatchObject([{ shiftId: OTHER_SHIFT.id, method: 'cash' }]);
  });

  test('names a shared drawer, and not the cashier who opened it', async () => {
    await renderVoid({ openShifts: [{ ...OTHER_SHIFT, isShared: true }] });

    await pressControl('radio', /the customer paid/);
    await pressControl('radio', /Cash from the shared drawer/);

    expect(screen.getByText(/^The shared drawer’s expected cash drops/)).toBeOnTheScreen();
  });
});

test.each([
  ['restocks by default', null, true],
  ['does not restock by default after a count', '2999-01-01T00:00:00Z', false],
])('%s', async (_description, countedAt, expected) => {
  const { listBodies } = await renderVoid({
    records: {
      services: [{ ...HAIRCUT, trackStock: true }],
      stockLevels: [buildStockLevel({ serviceId: HAIRCUT.id, countedAt })],
    },
  });

  await submitWithReason('Void sale');

  expect(listBodies()).toMatchObject([{ restock: expected }]);
});
