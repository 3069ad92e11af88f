import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';

import { ListRow as renderListRow } from '../components/molecules/ListRow/ListRow';
import { listCatalogItems } from '../domain/selling/catalog';
import { buildCustomer, buildQueueTicket, buildService } from '../test/builders';
import { buildCart, HAIRCUT } from '../test/carts';
import { pressButton, pressControl } from '../test/interactions';
import { renderApp } from '../test/renderApp';
import { SHOP_RECORDS } from '../test/saleScreens';

const TICKET = buildQueueTicket({ name: 'Rudi' });
const CUSTOMER = buildCustomer({ name: 'Budi' });

jest.mock('../components/molecules/ListRow/ListRow', () => {
  const actual = jest.requireActual('../components/molecules/ListRow/ListRow');
  return { ...actual, ListRow: jest.fn(actual.ListRow) };
});

jest.mock('../domain/selling/catalog', () => {
  const actual = jest.requireActual('../domain/selling/catalog');
  return { ...actual, listCatalogItems: jest.fn(actual.listCatalogItems) };
});

/** Opens each of `tabNames` in turn, and then resets the counts. */
async function visitTabs(...tabNames) {
  const records = { ...SHOP_RECORDS, queue: [TICKET], customers: [CUSTOMER] };
  const device = await renderApp({ role: 'cashier', records });
  for (const name of tabNames) await pressControl('tab', name);
  [renderListRow, listCatalogItems].forEach((spy) => spy.mockClear());
  return device;
}

async function pullRecord({ server, sync }, collection, record) {
  server.saveRecord(collection, record);
  await sync();
}

describe('a hidden tab', () => {
  test('does not render a pulled change', async () => {
    const device = await visitTabs('Queue', 'Customers', 'POS');

    await pullRecord(device, 'queue', { ...TICKET, name: 'Rudi H' });
    await pullRecord(device, 'customers', { ...CUSTOMER, name: 'Budi S' });

    expect(renderListRow).not.toHaveBeenCalled();
  });

  test('shows the change when it returns', async () => {
    const device = await visitTabs('Queue', 'POS');
    await pullRecord(device, 'queue', { ...TICKET, name: 'Rudi H' });

    await pressControl('tab', 'Queue');

    expect(screen.getByText('Rudi H')).toBeOnTheScreen();
  });

  test('follows later changes once it has returned', async () => {
    const device = await visitTabs('Queue', 'POS', 'Queue');

    await pullRecord(device, 'queue', { ...TICKET, name: 'Rudi H' });

    expect(screen.getByText('Rudi H')).toBeOnTheScreen();
  });

  test('resumes when a stacked screen opens it by name', async () => {
    const { navigate, navigationRef, runtime } = await visitTabs('More');
    await navigate('Printer');
    act(() => runtime.cartStore.getState().updateCart(() => buildCart([HAIRCUT])));

    await act(async () => navigationRef.dispatch(StackActions.popTo('Home', { screen: 'Pos' })));

    expect(screen.getByRole('button', { name: 'Pay' })).toBeEnabled();
  });

  test('reprices the cart when POS returns', async () => {
    const device = await visitTabs();
    await pressButton(/^Haircut, /);
    await pressControl('tab', 'Queue');
    await pullRecord(device, 'services', { ...HAIRCUT, price: 77_000 });

    await pressControl('tab', 'POS');

    expect(screen.getByRole('button', { name: /^Open cart.*Rp77.000$/ })).toBeOnTheScreen();
  });
});

test('returning to an unchanged Queue renders none of its rows', async () => {
  await visitTabs('Queue', 'POS');

  await pressControl('tab', 'Queue');

  expect(renderListRow).not.toHaveBeenCalled();
});

describe('returning to Queue 3 minutes later', () => {
  async function returnToQueueLater({ runtime }) {
    const laterTime = addMinutes(runtime.clock.getNow(), 3);
    jest.spyOn(runtime.clock, 'getNow').mockReturnValue(laterTime);
    await pressControl('tab', 'Queue');
  }

  test('renders no row whose wait is unchanged', async () => {
    const device = await visitTabs('Queue', 'POS');

    await returnToQueueLater(device);

    expect(renderListRow).not.toHaveBeenCalled();
  });

  test('shows the new age of a call', async () => {
    const device = await visitTabs('Queue');
    const calledAt = device.runtime.clock.getNow().toISOString();
    await pullRecord(device, 'queue', { ...TICKET, status: 'called', calledAt });
    await pressControl('tab', 'POS');

    await returnToQueueLater(device);

    expect(screen.getByText('Any barber · 3 min ago')).toBeOnTheScreen();
  });
});

test('a pull without changes renders no row', async () => {
  const { sync } = await visitTabs('Queue');

  await sync();

  expect(renderListRow).not.toHaveBeenCalled();
});

test('POS lists the catalog again for a new service, but not for a category', async () => {
  const device = await visitTabs();
  await pullRecord(device, 'services', buildService({ name: 'Mask', category: 'Face' }));
  expect(listCatalogItems).toHaveBeenCalledTimes(1);

  await pressControl('radio', 'Face');

  expect(listCatalogItems).toHaveBeenCalledTimes(1);
});
