import { screen } from '@testing-library/react-native';

import { addTicket } from '../../../../domain/selling/cartTickets';
import { buildQueueTicket } from '../../../../test/builders';
import { CATALOG, DIMAS, EMPTY_CART, HAIRCUT, RIZKY } from '../../../../test/carts';
import { pressButton } from '../../../../test/interactions';
import { renderSaleScreen } from '../../../../test/saleScreens';
import { PosScreen } from '../Pos';

const TICKET = buildQueueTicket({
  number: 7,
  status: 'in_service',
  barberId: DIMAS.id,
  serviceIds: [HAIRCUT.id],
});

/** Opens Payment for `TICKET`, and then pulls the `changes` of another device. */
async function renderChangedTicket(changes) {
  const device = await renderSaleScreen('Payment', {
    cart: addTicket(EMPTY_CART, TICKET, CATALOG),
    records: { queue: [TICKET] },
    screens: { Home: PosScreen },
  });
  device.server.saveRecord('queue', { ...TICKET, ...changes });
  await device.sync();
  return device;
}

test('a ticket that was paid on another device blocks Confirm', async () => {
  await renderChangedTicket({ status: 'done' });

  expect(screen.getByText(/^Ticket 7 is already done/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Confirm Rp/ })).toBeDisabled();
});

test('"Back to POS" takes the paid ticket out of the cart', async () => {
  const { getCart } = await renderChangedTicket({ status: 'done' });

  await pressButton(/Back to POS/);

  expect(getCart()).toMatchObject({ tickets: [], lines: [] });
});

test('a ticket that was cancelled on another device blocks Confirm', async () => {
  await renderChangedTicket({ status: 'cancelled' });

  expect(screen.getByText(/^Ticket 7 was cancelled/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Confirm Rp/ })).toBeDisabled();
});

test("another device's change of barber applies once the cashier accepts it", async () => {
  await renderChangedTicket({ barberId: RIZKY.id });
  expect(screen.getByText('Ticket 7 is now with Rizky.')).toBeOnTheScreen();

  await pressButton(/Update sale/);

  expect(screen.getByRole('button', { name: 'Barber for Haircut: Rizky' })).toBeOnTheScreen();
});
