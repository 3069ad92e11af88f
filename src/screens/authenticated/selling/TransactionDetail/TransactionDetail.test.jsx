import { screen } from '@testing-library/react-native';

import {
  BARBER,
  buildCustomer,
  buildRefund,
  buildTransaction,
  buildTransactionLine,
  createSequentialId,
} from '../../../../test/builders';
import { pressButton, pressControl } from '../../../../test/interactions';
import { HAIRCUT, OPEN_SHIFT } from '../../../../test/sales';
import { recordFailedSale, recordPendingSale, renderShiftScreen } from '../../../../test/shifts';
import { TransactionDetailScreen } from '.';

const CUSTOMER = buildCustomer({ pointsBalance: 12 });
const SALE = buildTransaction({
  shiftId: OPEN_SHIFT.id,
  customerId: CUSTOMER.id,
  customerName: CUSTOMER.name,
  lines: [buildTransactionLine({ serviceId: HAIRCUT.id, unitPrice: 50_000, qty: 2 })],
  subtotal: 100_000,
  manualDiscount: 45_000,
  total: 55_000,
  pointsEarned: 5,
});
const VOIDED_SALE = {
  ...SALE,
  status: 'void',
  voidReason: 'Wrong barber',
  voidedAt: SALE.createdAt,
  voidedByName: 'Hendra',
};

function renderSale(sale, { stubs, records, ...options } = {}) {
  return renderShiftScreen(TransactionDetailScreen, {
    role: 'admin',
    params: { transactionId: sale.id },
    records: { customers: [CUSTOMER], transactions: [sale], ...records },
    stubs: {
      'GET /transactions/:id': ({ server }) => server.getRecord('transactions', sale.id),
      ...stubs,
    },
    ...options,
  });
}

function renderUnsyncedSale(recordSale) {
  const clientId = createSequentialId();
  return renderShiftScreen(TransactionDetailScreen, {
    params: { clientId },
    prepare: (device) => recordSale(device, { clientId }),
  });
}

test('shows the lines, their barber, the discount and the payment', async () => {
  await renderSale(SALE);

  expect(await screen.findByText('2 × Rp50.000 · Agus')).toBeOnTheScreen();
  expect(screen.getByLabelText('Discount: −Rp45.000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cash: Rp55.000')).toBeOnTheScreen();
});

test('shows both parts of a split payment', async () => {
  await renderSale({ ...SALE, method: 'qris', splitCashAmount: 20_000 });

  expect(await screen.findByLabelText('Cash: Rp20.000')).toBeOnTheScreen();
  expect(screen.getByLabelText('QRIS: Rp35.000')).toBeOnTheScreen();
});

test('shows the receipt as a copy', async () => {
  await renderSale(SALE);

  await pressControl('radio', 'Receipt');

  expect(screen.getByText(/copy/i)).toBeOnTheScreen();
});

test('opens a synced sale of this device offline', async () => {
  await renderSale(SALE, { role: 'cashier', prepare: ({ goOffline }) => goOffline() });

  expect(screen.getByText(SALE.receiptNo)).toBeOnTheScreen();
});

test('opens a pending sale with its provisional number', async () => {
  await renderUnsyncedSale(recordPendingSale);

  expect(screen.getByText(/^Provisional · B1-\d{8}-\w{8}$/)).toBeOnTheScreen();
});

test('tells the cashier not to repeat a failed sale', async () => {
  await renderUnsyncedSale(recordFailedSale);

  expect(screen.getByText(/Do not ring it up again/)).toBeOnTheScreen();
});

test('explains a sale that is no longer on the device', async () => {
  await renderShiftScreen(TransactionDetailScreen, { params: { clientId: createSequentialId() } });

  expect(screen.getByText('This sale is no longer on this device')).toBeOnTheScreen();
});

test('a voided receipt claims no points', async () => {
  await renderSale({ ...VOIDED_SALE, pointsBalanceAfter: 12 });

  await pressControl('radio', 'Receipt');

  expect(screen.queryByText(/Points/)).toBeNull();
});

describe('History', () => {
  test('shows a correction with its author and reason', async () => {
    const correction = {
      id: createSequentialId(),
      changes: [{ field: 'method', oldValue: 'qris', newValue: 'cash' }],
      reason: 'Wrong tap',
      createdAt: SALE.createdAt,
      createdByName: 'Hendra',
    };
    await renderSale({ ...SALE, corrections: [correction] });

    expect(await screen.findByText('Payment changed from QRIS to Cash')).toBeOnTheScreen();
    expect(screen.getByText(/^Hendra · .* · “Wrong tap”$/)).toBeOnTheScreen();
  });

  test('shows a refund, and what is left of the total', async () => {
    await renderSale({ ...SALE, refunds: [buildRefund({ amount: 20_000 })] });

    expect(await screen.findByText('Refunded Rp20.000 for Haircut')).toBeOnTheScreen();
    expect(screen.getByLabelText('After refunds: Rp35.000')).toBeOnTheScreen();
  });
});

describe('Correct this sale', () => {
  test('offers no refund once every unit is refunded', async () => {
    const lines = [{ lineId: SALE.lines[0].id, name: 'Haircut', qty: 2 }];
    await renderSale({ ...SALE, refunds: [buildRefund({ lines })] });

    await pressButton('Correct this sale');

    expect(screen.getByText('Change barber')).toBeOnTheScreen();
    expect(screen.queryByText('Refund items')).toBeNull();
  });

  test('needs a connection', async () => {
    const { goOffline } = await renderSale(SALE);

    await goOffline();

    expect(await screen.findByRole('button', { name: 'Correct this sale' })).toBeDisabled();
  });

  test('is not offered to a cashier', async () => {
    await renderSale(SALE, { role: 'cashier' });

    await screen.findByText(SALE.receiptNo);
    expect(screen.queryByRole('button', { name: 'Correct this sale' })).toBeNull();
  });
});

describe('Sell again', () => {
  test('refills the cart with the customer, lines and discount', async () => {
    const { runtime } = await renderSale(VOIDED_SALE, { role: 'cashier' });

    await pressButton('Sell again');

    expect(runtime.cartStore.getState().cart).toMatchObject({
      customerId: CUSTOMER.id,
      lines: [{ serviceId: HAIRCUT.id, qty: 2, barberId: BARBER.id }],
      manualDiscount: { kind: 'amount', value: 45_000 },
    });
  });

  test('asks before it replaces a sale in progress', async () => {
    const startSale = ({ runtime }) =>
      runtime.cartStore.getState().updateCart((cart) => ({ ...cart, lines: SALE.lines }));
    await renderSale(VOIDED_SALE, { role: 'cashier', prepare: startSale });

    await pressButton('Sell again');

    expect(screen.getByText('Replace the current cart?')).toBeOnTheScreen();
  });

  test('keeps the tip', async () => {
    const sale = { ...VOIDED_SALE, tipAmount: 10_000, tipBarberId: BARBER.id };
    const { runtime } = await renderSale(sale, { role: 'cashier' });

    await pressButton('Sell again');

    expect(runtime.cartStore.getState().cart.tip).toMatchObject({
      amount: 10_000,
      barberId: BARBER.id,
    });
  });

  test('names a change of price', async () => {
    await renderSale(VOIDED_SALE, { records: { services: [{ ...HAIRCUT, price: 60_000 }] } });

    await pressButton('Sell again');

    expect(screen.getByText(/Haircut is now Rp60.000, not Rp50.000/)).toBeOnTheScreen();
  });

  test('names the items that were refunded before the void', async () => {
    await renderSale({ ...VOIDED_SALE, refunds: [buildRefund({ status: 'sale_voided' })] });

    await pressButton('Sell again');

    expect(screen.getByText(/already refunded: Haircut/)).toBeOnTheScreen();
  });

  test('names a split payment that a new total changes', async () => {
    await renderSale(
      { ...VOIDED_SALE, method: 'qris', splitCashAmount: 20_000 },
      { records: { services: [{ ...HAIRCUT, price: 60_000 }] } },
    );

    await pressButton('Sell again');

    expect(screen.getByText(/Rp20.000 was paid in cash and the rest by QRIS/)).toBeOnTheScreen();
  });

  test.each([
    ['after the shift has closed', { role: 'cashier', records: { shifts: [] } }],
    ["to someone other than the sale's cashier", { role: 'admin' }],
  ])('is offered %s', async (_description, options) => {
    await renderSale(VOIDED_SALE, options);

    expect(await screen.findByRole('button', { name: 'Sell again' })).toBeOnTheScreen();
  });

  test('is not offered for a paid sale', async () => {
    await renderSale(SALE, { role: 'cashier' });

    await screen.findByText(SALE.receiptNo);
    expect(screen.queryByRole('button', { name: 'Sell again' })).toBeNull();
  });
});
