import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  BARBER,
  buildCustomer,
  buildTransaction,
  buildTransactionLine,
  createErrorResponse,
  createSequentialId,
} from '../../../../test/builders';
import { fillFields, pressButton, pressControl } from '../../../../test/interactions';
import { HAIRCUT, OPEN_SHIFT } from '../../../../test/sales';
import {
  buildShiftDetail,
  recordFailedSale,
  recordPendingSale,
  renderShiftScreen,
} from '../../../../test/shifts';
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

function voidStoredSale({ server }) {
  server.saveRecord('customers', {
    ...CUSTOMER,
    pointsBalance: CUSTOMER.pointsBalance - SALE.pointsEarned,
  });
  return server.saveRecord('transactions', VOIDED_SALE);
}

function renderSale(sale, { stubs, records, ...options } = {}) {
  return renderShiftScreen(TransactionDetailScreen, {
    role: 'admin',
    params: { transactionId: sale.id },
    records: { customers: [CUSTOMER], transactions: [sale], ...records },
    stubs: {
      'GET /transactions/:id': ({ server }) => server.getRecord('transactions', sale.id),
      'GET /shifts/:id': buildShiftDetail(),
      'POST /transactions/:id/void': voidStoredSale,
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

async function submitVoid(reason) {
  await pressButton('Void sale');
  await fillFields({ Reason: reason });
  await act(async () =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Void sale' }).at(-1)),
  );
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

  expect(screen.getByText('This sale is no longer on this phone')).toBeOnTheScreen();
});

describe('Void', () => {
  test("acceptance check 9: the device shows the customer's lower balance after a void", async () => {
    const { runtime } = await renderSale(SALE);

    await submitVoid('Wrong barber');

    await screen.findByText('Sale voided');
    expect(runtime.recordsStore.getState().customers).toMatchObject([{ pointsBalance: 7 }]);
  });

  test('sends the reason', async () => {
    const { server } = await renderSale(SALE);

    await submitVoid('Wrong barber');

    await screen.findByText(/^Voided by Hendra/);
    expect(server.getRequests(`POST /transactions/${SALE.id}/void`)).toMatchObject([
      { body: { reason: 'Wrong barber' } },
    ]);
  });

  test('requires a reason', async () => {
    await renderSale(SALE);

    await submitVoid(' ');

    expect(screen.getByText('This field is required.')).toBeOnTheScreen();
  });

  test("shows the server's rejection", async () => {
    const errorResponse = createErrorResponse(403, 'forbidden', 'Only an Admin can do this.');
    await renderSale(SALE, { stubs: { 'POST /transactions/:id/void': errorResponse } });

    await submitVoid('Wrong barber');

    expect(await screen.findByText('Only an Admin can do this.')).toBeOnTheScreen();
  });

  test('says that expected cash drops by itself in an open shift', async () => {
    await renderSale(SALE);

    await pressButton('Void sale');

    expect(await screen.findByText(/expected cash drops by Rp55.000/)).toBeOnTheScreen();
  });

  test('asks for a refund movement when the shift is closed', async () => {
    await renderSale(SALE, { stubs: { 'GET /shifts/:id': buildShiftDetail({ countedCash: 0 }) } });

    await pressButton('Void sale');

    expect(await screen.findByText(/Refund in the shift that pays it/)).toBeOnTheScreen();
  });

  test('needs a connection', async () => {
    const { goOffline } = await renderSale(SALE);

    await goOffline();

    expect(await screen.findByRole('button', { name: 'Void sale' })).toBeDisabled();
  });

  test('is not offered to a cashier', async () => {
    await renderSale(SALE, { role: 'cashier' });

    await screen.findByText(SALE.receiptNo);
    expect(screen.queryByRole('button', { name: 'Void sale' })).toBeNull();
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

  test.each([
    ['for a paid sale', SALE, { role: 'cashier' }],
    ['after the shift has closed', VOIDED_SALE, { role: 'cashier', records: { shifts: [] } }],
    ["to anyone but the sale's cashier", VOIDED_SALE, { role: 'admin' }],
  ])('is not offered %s', async (_description, sale, options) => {
    await renderSale(sale, options);

    await screen.findByText(sale.receiptNo);
    expect(screen.queryByRole('button', { name: 'Sell again' })).toBeNull();
  });
});
