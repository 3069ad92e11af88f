import { screen } from '@testing-library/react-native';

import { addTicket } from '../../../../domain/selling/cartTickets';
import { buildQueueTicket, buildService } from '../../../../test/builders';
import { CATALOG, DIMAS, EMPTY_CART } from '../../../../test/carts';
import { fillFields, pressButton, pressControl } from '../../../../test/interactions';
import { getEntries } from '../../../../test/sales';
import { renderSaleScreen } from '../../../../test/saleScreens';

jest.mock('expo-keep-awake');

const FADE = buildService({
  name: 'Fade',
  price: 50_000,
  barberPrices: [{ staffId: DIMAS.id, price: 75_000, commissionAmount: 32_000 }],
});
const COLOR = buildService({ name: 'Color', price: 120_000, isOpenPrice: true });
const SERVICES = [FADE, COLOR];

const renderPos = (cart) => renderSaleScreen('Pos', { cart, records: { services: SERVICES } });

test("a tile shows the selected barber's price", async () => {
  await renderPos();

  await pressControl('radio', /Dimas/);

  expect(screen.getByRole('button', { name: /^Fade, Rp75\.000/ })).toBeOnTheScreen();
});

test('a tile with an open price asks for the amount', async () => {
  const { getCart } = await renderPos();

  await pressButton(/^Color, from Rp120\.000/);
  await fillFields({ 'Price for this customer': '175.000' });
  await pressButton('Add to cart');

  expect(getCart().lines).toMatchObject([{ name: 'Color', unitPrice: 175_000 }]);
});

test('an open price below the listed one is rejected', async () => {
  await renderPos();

  await pressButton(/^Color/);
  await fillFields({ 'Price for this customer': '119999' });
  await pressButton('Add to cart');

  expect(screen.getByText('The price starts at Rp120.000.')).toBeOnTheScreen();
});

test("Pay asks for the open price of a ticket's service", async () => {
  const ticket = buildQueueTicket({ barberId: DIMAS.id, serviceIds: [COLOR.id] });
  const cart = addTicket(EMPTY_CART, ticket, { ...CATALOG, services: SERVICES });
  const records = { services: SERVICES, queue: [ticket] };
  const { getCart, getCurrentRoute } = await renderSaleScreen('Pos', { cart, records });

  await pressButton('Pay');
  await pressControl('radio', '150.000');
  await pressButton('Apply');

  expect(getCurrentRoute().name).toBe('Payment');
  expect(getCart().lines[0].unitPrice).toBe(150_000);
});

test('an offline sale keeps its commission', async () => {
  const device = await renderPos();
  await device.goOffline();

  await pressControl('radio', /Dimas/);
  await pressButton(/^Fade/);
  await pressButton('Pay');
  await pressButton(/^Confirm/);

  expect(getEntries(device)[0].record.lines).toMatchObject([{ commissionAmount: 32_000 }]);
});
