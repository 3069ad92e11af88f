import { screen } from '@testing-library/react-native';

import { BARBER } from '../../../../test/builders';
import { pressButton } from '../../../../test/interactions';
import { buildTicket } from '../../../../test/queue';
import { renderScreen } from '../../../../test/renderScreen';
import { HAIRCUT, OPEN_SHIFT } from '../../../../test/sales';
import { PosScreen } from '.';

function renderTabletPos() {
  const served = { status: 'in_service', barberId: BARBER.id, serviceIds: [HAIRCUT.id] };
  const queue = [
    buildTicket({ ...served, name: 'Yoga' }),
    buildTicket({ ...served, name: 'Andi', number: 2 }),
    buildTicket({ name: 'Gilang', number: 3 }),
  ];
  return renderScreen(PosScreen, {
    name: 'Pos',
    role: 'cashier',
    records: { queue, services: [HAIRCUT], shifts: [OPEN_SHIFT] },
    windowSize: { width: 1180, height: 820 },
  });
}

test('lists only the tickets in service', async () => {
  await renderTabletPos();

  expect(screen.getByText('In service · 2')).toBeOnTheScreen();
  expect(screen.queryByText('Gilang')).toBeNull();
});

test('fills the cart from a ticket', async () => {
  const { runtime } = await renderTabletPos();

  await pressButton(/Yoga/);

  expect(runtime.cartStore.getState().cart.lines).toMatchObject([
    { serviceId: HAIRCUT.id, barberId: BARBER.id },
  ]);
});

test('asks before a second ticket joins the bill', async () => {
  await renderTabletPos();
  await pressButton(/Yoga/);

  await pressButton(/Andi/);

  expect(screen.getByText('Same bill or new bill?')).toBeOnTheScreen();
});

test("removes a ticket from the cart by the ticket's chip", async () => {
  const { runtime } = await renderTabletPos();
  await pressButton(/Andi/);

  await pressButton('Remove ticket 2');

  expect(runtime.cartStore.getState().cart.tickets).toEqual([]);
});

test('says why a walk-in cannot redeem points', async () => {
  await renderTabletPos();
  await pressButton(/Yoga/);

  await pressButton('Points');

  expect(await screen.findByText('Choose a customer first.')).toBeOnTheScreen();
});
