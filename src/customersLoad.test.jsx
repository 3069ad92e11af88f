import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from './App';
import { buildCustomer } from './test/builders';
import { buildCart, HAIRCUT } from './test/carts';
import { pressButton, pressControl } from './test/interactions';
import { SHOP_RECORDS } from './test/saleScreens';
import { startDevice } from './test/startDevice';
import { createRuntime } from './runtime/createRuntime';

const BUDI = buildCustomer({ name: 'Budi' });
const DEWI = buildCustomer({ name: 'Dewi' });
const isCustomersKey = (key) => key.startsWith('klimis.records.customers.');

/** Restarts the app on a device that stores Budi. The read of its customers ends on `finishRead`. */
async function startWithHeldRead({ cart, isHeld, prepare, width = 390 } = {}) {
  const dimensions = { width, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });
  const records = { ...SHOP_RECORDS, customers: [BUDI] };
  const { runtime: firstRuntime, server } = await startDevice({ role: 'cashier', records });
  firstRuntime.cartStore.getState().updateCart((empty) => ({ ...empty, ...cart }));
  if (isHeld) await firstRuntime.cartStore.getState().holdCart();
  await firstRuntime.syncEngine.syncNow();
  firstRuntime.stop();
  prepare?.(server);

  const { keyValueStorage } = firstRuntime.adapters;
  const readValues = keyValueStorage.multiGet.bind(keyValueStorage);
  let settleRead;
  const heldRead = new Promise((resolve, reject) => {
    settleRead = (error) => (error ? reject(error) : resolve());
  });
  keyValueStorage.multiGet = async (keys) => {
    if (keys.some(isCustomersKey)) await heldRead;
    return readValues(keys);
  };
  const runtime = createRuntime(firstRuntime.adapters);
  runtime.queryClient.setQueryDefaults([], { gcTime: Infinity });
  await renderAsync(<App runtime={runtime} />);

  async function finishRead(error) {
    await act(async () => {
      settleRead(error);
      await runtime.syncEngine.syncNow();
    });
  }

  return { runtime, keyValueStorage, finishRead };
}

const listNames = ({ recordsStore }) => recordsStore.getState().customers.map(({ name }) => name);

test('a walk-in sale needs no customers', async () => {
  await startWithHeldRead({ cart: buildCart([HAIRCUT]) });

  await pressButton('Pay');
  await pressButton(/^Confirm/);

  expect(await screen.findByRole('button', { name: 'New sale' })).toBeOnTheScreen();
});

test('the Customers tab waits instead of showing an empty shop', async () => {
  const { finishRead } = await startWithHeldRead();

  await fireEventAsync.press(screen.getByRole('tab', { name: 'Customers' }));
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  await finishRead();
  expect(await screen.findByText('Budi')).toBeOnTheScreen();
});

test('a waiting tab has no Back button', async () => {
  await startWithHeldRead();

  await fireEventAsync.press(screen.getByRole('tab', { name: 'Customers' }));

  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('the picker offers a new customer only once it can check their phone', async () => {
  const { finishRead } = await startWithHeldRead();

  await fireEventAsync.press(screen.getByRole('button', { name: /^Customer: / }));
  expect(screen.queryByText('New customer')).toBeNull();

  await finishRead();
  expect(await screen.findByText('New customer')).toBeOnTheScreen();
});

describe.each([
  ['phone', 390],
  ['tablet', 1180],
])('on a %s whose stored cart has a customer', (deviceType, width) => {
  const cart = { ...buildCart([HAIRCUT]), customerId: BUDI.id };

  test('a service can be added during the read', async () => {
    await startWithHeldRead({ cart, width });

    await pressButton(/^Haircut, /);

    expect(screen.getByRole('button', { name: /^Haircut, .*2 in cart$/ })).toBeOnTheScreen();
  });

  test('Pay waits for the read', async () => {
    const { finishRead } = await startWithHeldRead({ cart, width });
    expect(screen.getByRole('button', { name: /^Pay/ })).toBeDisabled();

    await finishRead();

    expect(screen.getByRole('button', { name: /^Pay/ })).toBeEnabled();
  });

  test('the cart loses a deleted customer after the read', async () => {
    const { runtime, finishRead } = await startWithHeldRead({
      cart: { ...cart, customerId: DEWI.id },
      width,
    });

    await finishRead();

    expect(runtime.cartStore.getState().cart.customerId).toBeNull();
  });
});

test("a tablet shows the grid while a held bill's customer loads", async () => {
  const cart = { ...buildCart([HAIRCUT]), customerId: BUDI.id };

  await startWithHeldRead({ cart, isHeld: true, width: 1180 });

  expect(screen.getByRole('button', { name: /^Haircut, / })).toBeOnTheScreen();
});

test('a stored cart keeps its customer', async () => {
  const { finishRead } = await startWithHeldRead({ cart: { customerId: BUDI.id } });

  await finishRead();

  expect(await screen.findByRole('button', { name: 'Customer: Budi' })).toBeOnTheScreen();
});

test('a stored cart keeps its customer when POS is hidden during the read', async () => {
  const { finishRead } = await startWithHeldRead({ cart: { customerId: BUDI.id } });
  await pressControl('tab', 'Queue');
  await finishRead();

  await pressControl('tab', 'POS');

  expect(await screen.findByRole('button', { name: 'Customer: Budi' })).toBeOnTheScreen();
});

test('a pull adds to the stored customers', async () => {
  const prepare = (server) => server.saveRecord('customers', DEWI);
  const { runtime, finishRead } = await startWithHeldRead({ prepare });

  await finishRead();

  expect(listNames(runtime)).toEqual(['Budi', 'Dewi']);
});

test('a failed read pulls every customer again', async () => {
  const { runtime, finishRead } = await startWithHeldRead();

  await finishRead(new Error('disk I/O error'));

  expect(listNames(runtime)).toEqual(['Budi']);
});

test('a sign-out during the read leaves no customer on the device', async () => {
  const { runtime, keyValueStorage, finishRead } = await startWithHeldRead();
  const signOut = runtime.sessionActions.signOut();

  await finishRead();
  await act(() => signOut);

  expect(listNames(runtime)).toEqual([]);
  expect((await keyValueStorage.getAllKeys()).filter(isCustomersKey)).toEqual([]);
});
