import { act, screen } from '@testing-library/react-native';

import { buildCart, DIMAS, HAIRCUT, SHAVE } from '../../test/carts';
import { pressButton } from '../../test/interactions';
import { buildTicket } from '../../test/queue';
import { renderSaleScreen, SHOP_RECORDS } from '../../test/saleScreens';
import { QueueScreen } from './queue/Queue';
import { CartScreen } from './selling/Cart';
import { PosScreen } from './selling/Pos';
import { CloseShiftScreen } from './shifts/CloseShift';

const SCREENS = {
  Pos: PosScreen,
  Cart: CartScreen,
  Queue: QueueScreen,
  CloseShift: CloseShiftScreen,
};
const TICKET = buildTicket({
  name: 'Yoga',
  status: 'in_service',
  barberId: DIMAS.id,
  serviceIds: [SHAVE.id],
});

/** Renders POS with a haircut in the cart, and Yoga's shave in service. */
async function renderPos(options) {
  const device = await renderSaleScreen('Pos', {
    cart: buildCart([HAIRCUT]),
    records: { queue: [TICKET] },
    screens: SCREENS,
    ...options,
  });
  return {
    ...device,
    openScreen: (...route) => act(async () => device.navigationRef.navigate(...route)),
    listCartItems: () => device.getCart().lines.map((line) => line.name),
  };
}

async function holdCart() {
  await pressButton(/^Open cart/);
  await pressButton('Hold');
}

test('a resumed bill gets the current price', async () => {
  const { server, sync, getCart } = await renderPos();
  await holdCart();
  server.saveRecord('services', { ...HAIRCUT, price: 60_000 });
  await sync();

  await pressButton('1 held');
  await pressButton(/ · Haircut$/);

  expect(getCart()).toMatchObject({
    lines: [{ unitPrice: 60_000 }],
    notices: [{ code: 'price_changed' }],
  });
});

test('a bill is discarded after a confirmation', async () => {
  await renderPos();
  await holdCart();
  await pressButton('1 held');

  await pressButton('Discard the bill of Walk-in');
  await pressButton('Discard bill');

  expect(screen.queryByText('1 held')).toBeNull();
});

test('a tablet resumes a bill from beside the grid', async () => {
  const { listCartItems } = await renderPos({ windowSize: { width: 1180, height: 820 } });
  await pressButton('Hold');
  expect(listCartItems()).toEqual([]);

  await pressButton('Held bill: Walk-in, Rp50.000');

  expect(listCartItems()).toEqual(['Haircut']);
});

test('closing a shift lists the held bills', async () => {
  const { openScreen } = await renderPos();
  await holdCart();

  await openScreen('CloseShift', { shiftId: SHOP_RECORDS.shifts[0].id });

  expect(screen.getByText('1 held bill is not paid')).toBeOnTheScreen();
  expect(screen.getByText(/ · Haircut/)).toBeOnTheScreen();
});

describe('sending a ticket to a cart that has items', () => {
  async function sendTicketAs(choice) {
    const device = await renderPos();
    await device.openScreen('Queue');
    await pressButton(/^Send to POS/);
    await pressButton(choice);
    return device;
  }

  test('Same bill adds it to the sale', async () => {
    const { listCartItems } = await sendTicketAs(/^Same bill/);

    expect(listCartItems()).toEqual(['Haircut', 'Shave']);
  });

  test('New bill holds the sale', async () => {
    const { listCartItems } = await sendTicketAs(/^New bill/);

    expect(listCartItems()).toEqual(['Shave']);
    expect(screen.getByText('1 held')).toBeOnTheScreen();
  });

  test("its bill is held under the ticket's name", async () => {
    await sendTicketAs(/^Same bill/);
    await holdCart();

    await pressButton('1 held');

    expect(screen.getByRole('button', { name: /Haircut, Shave/ })).toHaveTextContent(/^Yoga/);
  });

  test('sending it again resumes its held bill', async () => {
    const { openScreen, listCartItems } = await sendTicketAs(/^Same bill/);
    await holdCart();

    await openScreen('Queue');
    await pressButton(/^Send to POS/);

    expect(listCartItems()).toEqual(['Haircut', 'Shave']);
    expect(screen.queryByText('1 held')).toBeNull();
  });
});
