import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addTicket } from '../../../../domain/selling/cartTickets';
import {
  buildCustomer,
  buildQueueTicket,
  buildVoucher,
  createErrorResponse,
} from '../../../../test/builders';
import { buildCart, CATALOG, DIMAS, EMPTY_CART, HAIRCUT } from '../../../../test/carts';
import { fillFields, pressButton, pressControl, setSwitch } from '../../../../test/interactions';
import { getEntries } from '../../../../test/sales';
import { renderSaleScreen, SHOP_RECORDS } from '../../../../test/saleScreens';
import { ReceiptScreen } from '../Receipt';

const VOUCHER = buildVoucher({ code: 'HEMAT10', kind: 'percent', value: 10 });
const BUDI = buildCustomer({ name: 'Budi', pointsBalance: 24 });
const POINTS = { customerId: BUDI.id, pointsRedeemed: 20, pointValue: 100 };

function renderPayment(cartFields, options) {
  const records = { vouchers: [VOUCHER], customers: [BUDI] };
  return renderSaleScreen('Payment', {
    cart: buildCart([HAIRCUT], cartFields),
    records,
    ...options,
  });
}

const getConfirmButton = () => screen.getByRole('button', { name: /^Confirm Rp/ });

/** Confirms the payment and returns the body that the server received. */
async function confirmPayment({ server, sync }) {
  await pressButton(/^Confirm Rp/);
  await sync();
  return server.getRequests('POST /transactions').at(-1).body;
}

describe('cash', () => {
  test('acceptance check 2: 100,000 for a 50,000 haircut gives 50,000 change and a receipt', async () => {
    await renderPayment({}, { screens: { Receipt: ReceiptScreen } });
    await fillFields({ 'Cash received': '100000' });
    expect(screen.getByLabelText('Change: Rp50.000')).toBeOnTheScreen();

    await pressButton(/^Confirm Rp/);

    expect(await screen.findByText('Paid in cash · change')).toBeOnTheScreen();
  });

  test('a banknote suggestion sets the amount paid', async () => {
    const device = await renderPayment();

    await pressControl('radio', '100.000');

    expect(await confirmPayment(device)).toMatchObject({ amountPaid: 100_000 });
  });

  test('too little cash blocks Confirm and shows the shortfall', async () => {
    await renderPayment();

    await fillFields({ 'Cash received': '45000' });

    expect(screen.getByLabelText('Short by: Rp5.000')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });
});

test('lists each discount and the points earned', async () => {
  await renderPayment({
    manualDiscount: { kind: 'amount', value: 10_000 },
    voucher: VOUCHER,
    ...POINTS,
  });

  expect(screen.getByLabelText('Discount: −Rp10.000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Voucher HEMAT10: −Rp4.000')).toBeOnTheScreen();
  expect(screen.getByLabelText('20 points: −Rp2.000')).toBeOnTheScreen();
  expect(screen.getByText('Budi earns 3 points')).toBeOnTheScreen();
});

test('records the cash part of a QRIS payment', async () => {
  const device = await renderPayment();
  await pressControl('radio', /QRIS/);
  await setSwitch('Part in cash', true);

  await fillFields({ 'Cash part': '20000' });

  expect(await confirmPayment(device)).toMatchObject({
    method: 'qris',
    amountPaid: 50_000,
    splitCashAmount: 20_000,
  });
});

describe('tip', () => {
  test("goes to the sale's barber, outside the total", async () => {
    const device = await renderPayment();
    await pressButton(/Add tip/);
    await pressControl('radio', '10.000');

    await pressButton('Apply');

    expect(await confirmPayment(device)).toMatchObject({
      total: 50_000,
      amountPaid: 60_000,
      tipAmount: 10_000,
      tipBarberId: DIMAS.id,
    });
  });

  test('survives a return to POS to edit the cart', async () => {
    const device = await renderSaleScreen('Pos', { cart: buildCart([HAIRCUT]) });
    await pressButton('Pay');
    await pressButton(/Add tip/);
    await pressControl('radio', '10.000');
    await pressButton('Apply');

    await pressButton('Back');
    await pressButton(/^Shave, /);
    await pressButton('Pay');

    expect(await confirmPayment(device)).toMatchObject({ total: 80_000, tipAmount: 10_000 });
  });

  test('"Keep the change" leaves no change', async () => {
    await renderPayment();
    await fillFields({ 'Cash received': '57000' });
    await pressButton(/Add tip/);
    await pressButton('Keep the change · Rp7.000');

    await pressButton('Apply');

    expect(screen.getByLabelText('Tip for Dimas: Rp7.000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Change: Rp0')).toBeOnTheScreen();
  });
});

describe('Confirm', () => {
  test('sends the ids of every ticket in the cart', async () => {
    const tickets = [1, 2].map((number) =>
      buildQueueTicket({ number, barberId: DIMAS.id, serviceIds: [HAIRCUT.id] }),
    );
    const device = await renderPayment(
      tickets.reduce((cart, ticket) => addTicket(cart, ticket, CATALOG), EMPTY_CART),
      { records: { queue: tickets } },
    );

    const body = await confirmPayment(device);

    expect(body.queueTicketIds).toEqual(tickets.map((ticket) => ticket.id));
  });

  test('records one sale for a double tap', async () => {
    const { server, sync } = await renderPayment();
    const button = getConfirmButton();

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await sync();
    expect(server.getRequests('POST /transactions')).toHaveLength(1);
  });

  test('leaves no way back from Receipt to Payment', async () => {
    const { navigationRef } = await renderPayment();

    await pressButton(/^Confirm Rp/);

    expect(navigationRef.getRootState().routes).toMatchObject([
      { name: 'Home' },
      { name: 'Receipt' },
    ]);
  });

  test('opens Receipt offline, with a voucher too', async () => {
    const device = await renderPayment({ voucher: VOUCHER });
    await device.goOffline();

    await pressButton(/^Confirm Rp/);

    expect(device.getCurrentRoute().name).toBe('Receipt');
    expect(getEntries(device)).toMatchObject([{ status: 'pending', record: { total: 45_000 } }]);
  });

  test('keeps the cart when the storage write fails', async () => {
    const { adapters, getCart } = await renderPayment();
    const expectedCart = getCart();
    adapters.keyValueStorage.failsWrites = true;

    await pressButton(/^Confirm Rp/);

    expect(await screen.findByText('The sale was not saved')).toBeOnTheScreen();
    expect(getCart()).toBe(expectedCart);
  });

  test('ignores Back while it waits for the server', async () => {
    const { getCurrentRoute, server } = await renderPayment({ voucher: VOUCHER });
    let rejectSale;
    server.stubRoute(
      'POST /transactions',
      () =>
        new Promise((_resolve, reject) => {
          rejectSale = reject;
        }),
    );
    await pressButton(/^Confirm Rp/);
    await waitFor(() => expect(rejectSale).toBeDefined());

    await pressButton('Back');

    expect(getCurrentRoute().name).toBe('Payment');
    await act(async () => rejectSale(createErrorResponse(422, 'voucher_used_up', 'Used up.')));
  });
});

describe('a voucher that the server rejects', () => {
  async function confirmRejectedVoucher() {
    const device = await renderPayment({ voucher: VOUCHER });
    device.server.stubRoute('POST /transactions', () => {
      throw createErrorResponse(422, 'voucher_used_up', 'HEMAT10 has been used up.');
    });
    await pressButton(/^Confirm Rp/);
    await screen.findByText('HEMAT10 has been used up.');
    return device;
  }

  test('returns to Payment with the cart intact and nothing queued', async () => {
    const device = await confirmRejectedVoucher();

    expect(device.getCurrentRoute().name).toBe('Payment');
    expect(device.getCart()).toMatchObject({ lines: [{ name: 'Haircut' }], voucher: VOUCHER });
    expect(getEntries(device)).toEqual([]);
  });

  test('can be removed without leaving Payment', async () => {
    await confirmRejectedVoucher();

    await pressButton(/Remove voucher/);

    expect(screen.getByLabelText('Total: Rp50.000')).toBeOnTheScreen();
  });
});

describe('a change that syncs during payment', () => {
  test('a new price does not change what is confirmed', async () => {
    const device = await renderSaleScreen('Pos', { cart: buildCart([HAIRCUT]) });
    await pressButton('Pay');

    device.server.saveRecord('services', { ...HAIRCUT, price: 60_000 });
    await device.sync();

    expect(await confirmPayment(device)).toMatchObject({ total: 50_000 });
  });

  test('a lost connection blocks a sale with points without changing its total', async () => {
    const { goOffline } = await renderPayment(POINTS);

    await goOffline();

    expect(screen.getByLabelText('Total: Rp48.000')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });

  test('"Update total" accepts the loss of a deactivated voucher', async () => {
    const device = await renderPayment({ voucher: VOUCHER });
    device.server.saveRecord('vouchers', { ...VOUCHER, active: false });
    await device.sync();

    await pressButton(/Update total/);

    expect(await confirmPayment(device)).toMatchObject({ total: 50_000, voucherId: null });
  });

  test('a closed shift stops the sale', async () => {
    const { server, sync } = await renderPayment();

    server.saveRecord('shifts', { ...SHOP_RECORDS.shifts[0], status: 'closed' });
    await sync();

    expect(screen.getByText('Open a shift to start selling')).toBeOnTheScreen();
  });
});
