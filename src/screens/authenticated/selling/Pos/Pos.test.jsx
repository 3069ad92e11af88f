import { act, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { addTicket } from '../../../../domain/selling/cartTickets';
import {
  ADMIN,
  BRANCH,
  buildQueueTicket,
  buildStockLevel,
  CASHIER,
} from '../../../../test/builders';
import {
  buildCart,
  CATALOG,
  DIMAS,
  EMPTY_CART,
  HAIRCUT,
  POMADE,
  RIZKY,
  SHAVE,
} from '../../../../test/carts';
import { fillFields, pressButton, pressControl } from '../../../../test/interactions';
import { listShownPictures } from '../../../../test/pictures';
import { renderApp } from '../../../../test/renderApp';
import { recordSale } from '../../../../test/sales';
import { renderSaleScreen, SHOP_RECORDS } from '../../../../test/saleScreens';
import { ServiceTile as renderTile } from './ServiceTile';

jest.mock('expo-keep-awake');

jest.mock('./ServiceTile', () => {
  const actual = jest.requireActual('./ServiceTile');
  return { ...actual, ServiceTile: jest.fn(actual.ServiceTile) };
});

const renderPos = (options) => renderSaleScreen('Pos', options);
const queryTile = (name) => screen.queryByRole('button', { name: new RegExp(`^${name}, `) });

describe('before a sale is possible', () => {
  test('acceptance check 1: POS is blocked without a shift and links to Shift', async () => {
    const { getCurrentRoute } = await renderPos({ records: { shifts: [] } });
    expect(queryTile('Haircut')).toBeNull();

    await pressButton('Go to Shift');

    expect(getCurrentRoute().name).toBe('Shift');
  });

  test('leads an Admin to add the first service', async () => {
    const { getCurrentRoute } = await renderPos({ role: 'admin', records: { services: [] } });
    expect(screen.getByText('Add your first service')).toBeOnTheScreen();

    await pressButton('Add service');

    expect(getCurrentRoute().name).toBe('ServiceForm');
  });

  test('tells a cashier who can add services', async () => {
    await renderPos({ records: { services: [] } });

    expect(screen.getByText(/Ask your Admin/)).toBeOnTheScreen();
  });

  test('leads an Admin to add the first barber', async () => {
    const { getCurrentRoute } = await renderPos({ role: 'admin', records: { staff: [ADMIN] } });

    await pressButton(/Add barber/);

    expect(getCurrentRoute()).toMatchObject({ name: 'StaffForm', params: { role: 'barber' } });
  });
});

describe('a plain sale', () => {
  async function sellHaircut() {
    await pressControl('radio', 'Rizky');
    await pressButton(/^Haircut, /);
    await pressButton('Pay');
    await pressButton(/^Confirm Rp/);
  }

  test('takes four taps', async () => {
    const { server, sync } = await renderPos();

    await sellHaircut();

    await sync();
    expect(server.getRecords('transactions')).toMatchObject([
      { total: 50_000, method: 'cash', amountPaid: 50_000, lines: [{ barberId: RIZKY.id }] },
    ]);
  });

  test('leaves no item or barber for the next sale', async () => {
    await renderApp({ role: 'cashier', records: SHOP_RECORDS });
    await sellHaircut();

    await pressButton('New sale');

    expect(screen.getByRole('radio', { name: 'Rizky' })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
  });

  test('accepts the service before the barber', async () => {
    await renderPos();
    await pressButton(/^Haircut, /);

    await pressControl('radio', 'Dimas');

    expect(screen.getByText('1 item · Dimas')).toBeOnTheScreen();
  });

  test('asks for a missing barber on the way to Payment', async () => {
    const { getCart, getCurrentRoute } = await renderPos();
    await pressButton(/^Haircut, /);
    await pressButton('Pay');

    await pressButton(/Rizky/);

    expect(getCurrentRoute().name).toBe('Payment');
    expect(getCart().lines).toMatchObject([{ barberId: RIZKY.id }]);
  });

  test('preselects the only barber', async () => {
    await renderPos({ records: { staff: [CASHIER, DIMAS] } });

    expect(screen.getByRole('radio', { name: 'Dimas' })).toBeChecked();
  });
});

describe('the grid', () => {
  test.each([
    [1, 3],
    [1.3, 2],
  ])('at font scale %d has %d columns', async (fontScale, expected) => {
    await renderPos({ windowSize: { width: 390, height: 844, fontScale } });

    expect(screen.UNSAFE_getByType(FlatList).props.data[0]).toHaveLength(expected);
  });

  test('filters by search text', async () => {
    await renderPos();

    await fillFields({ 'Search services and products': 'POMA' });

    expect(queryTile('Pomade')).toBeOnTheScreen();
    expect(queryTile('Haircut')).toBeNull();
  });

  test('filters by category', async () => {
    await renderPos();

    await pressControl('radio', 'Beard');

    expect(queryTile('Shave')).toBeOnTheScreen();
    expect(queryTile('Haircut')).toBeNull();
  });

  test("shows the branch's price", async () => {
    const services = [{ ...HAIRCUT, branchPrices: [{ branchId: BRANCH.id, price: 65_000 }] }];

    await renderPos({ records: { services } });

    expect(screen.getByText('65.000')).toBeOnTheScreen();
  });

  function renderStock(quantity) {
    const services = [{ ...POMADE, trackStock: true, lowStockThreshold: 3 }];
    const stockLevels = [buildStockLevel({ serviceId: POMADE.id, quantity })];
    return renderPos({ records: { services, stockLevels } });
  }

  test.each([
    [4, 'Stock 4'],
    [3, '3 left'],
    [-1, 'No stock'],
  ])('shows a stock of %d as "%s"', async (quantity, expected) => {
    await renderStock(quantity);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('sells a product that has no stock', async () => {
    await renderStock(0);

    await pressButton(/^Pomade, /);

    expect(screen.getByRole('button', { name: 'Pay' })).toBeEnabled();
  });

  test('re-renders only the tile whose quantity changed', async () => {
    await renderPos({ cart: buildCart([HAIRCUT]) });
    renderTile.mockClear();

    await pressButton(/^Shave, /);

    expect(renderTile.mock.calls.map(([{ item }]) => item.name)).toEqual(['Shave']);
  });
});

describe('a change that syncs while the cart is open', () => {
  test.each([
    {
      collection: 'services',
      record: { ...HAIRCUT, price: 55_000 },
      message: 'The price of Haircut changed to Rp55.000.',
    },
    {
      collection: 'services',
      record: { ...SHAVE, archived: true },
      message: 'Shave is no longer sold and was removed.',
    },
    {
      collection: 'staff',
      record: { ...DIMAS, active: false },
      message: 'The barber for Haircut is no longer available.',
    },
  ])('says: $message', async ({ collection, record, message }) => {
    const { server, sync } = await renderPos({ cart: buildCart([HAIRCUT, SHAVE]) });

    server.saveRecord(collection, record);
    await sync();

    expect(screen.getByText(message, { exact: false })).toBeOnTheScreen();
  });
});

test('a ticket that an unsynced sale settled cannot be sold again', async () => {
  const ticket = buildQueueTicket({ status: 'in_service', serviceIds: [HAIRCUT.id] });
  const cart = addTicket(EMPTY_CART, ticket, CATALOG);
  const device = await renderPos({ cart, records: { queue: [ticket] } });
  await device.goOffline();

  await act(() => recordSale(device, { queueTicketIds: [ticket.id] }));

  expect(device.getCart()).toMatchObject({ lines: [], tickets: [] });
});

test('shows the cart beside the grid on a tablet', async () => {
  await renderPos({ windowSize: { width: 1180, height: 820 } });

  await pressButton(/^Haircut, /);

  expect(screen.getByRole('button', { name: 'Remove Haircut' })).toBeOnTheScreen();
});

test('keeps the screen awake', async () => {
  useKeepAwake.mockClear();

  await renderPos();

  expect(useKeepAwake).toHaveBeenCalled();
});

test("a tile shows its item's photo", async () => {
  await renderSaleScreen('Pos', {
    records: { services: [{ ...HAIRCUT, pictureId: 'photo' }] },
    pictures: { photo: 'haircut' },
  });

  expect(listShownPictures()).toEqual(['haircut']);
});
