import { screen } from '@testing-library/react-native';

import { addTicket } from '../../../../domain/selling/cart';
import { buildQueueTicket } from '../../../../test/builders';
import { CATALOG, DIMAS, EMPTY_CART, HAIRCUT } from '../../../../test/carts';
import { pressButton } from '../../../../test/interactions';
import { renderSaleScreen } from '../../../../test/saleScreens';
import { PosScreen } from '../Pos';

const TICKET = buildQueueTicket({
  number: 7,
  status: 'in_service',
  barberId: DIMAS.id,
  serviceIds: [HAIRCUT.id],
});

/** Opens Payment for `TICKET`, and then pulls its payment by another device. */
async function renderPaidTicket() {
  const device = await renderSaleScreen('Payment', {
    cart: addTicket(EMPTY_CART, TICKET, CATALOG),
    records: { queue: [TICKET] },
    screens: { Home: PosScreen },
  });
  device.server.saveRecord('queue', { ...TICKET, status: 'done' });
  await device.sync();
  return device;
}

test('a ticket that was paid on another device blocks Confirm', async () => {
  await renderPaidTicket();

  expect(screen.getByText(/^Ticket 7 is already done/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm payment' })).toBeDisabled();
});

test('"Back to POS" takes the paid ticket out of the cart', async () => {
  const { getCart } = await renderPaidTicket();

  await pressButton(/Back to POS/);

  expect(getCart()).toMatchObject({ tickets: [], lines: [] });
});
