import { updatePayment } from '../domain/selling/cart';
import { addServices, HAIRCUT } from '../test/carts';
import fixture from '../test/fixtures/storageRelease1.0.json';
import { getCredentials, startDevice } from '../test/startDevice';

const getCart = ({ runtime }) => runtime.cartStore.getState().cart;

function addHaircut({ runtime }) {
  runtime.cartStore.getState().updateCart((cart) => addServices(cart, [HAIRCUT]));
}

test('the cart and its clientId survive a restart', async () => {
  const device = await startDevice({ role: 'cashier' });
  addHaircut(device);
  const expectedCart = getCart(device);

  await device.restart();

  expect(getCart(device)).toEqual(expectedCart);
});

test('a cleared cart gets a new clientId', async () => {
  const device = await startDevice({ role: 'cashier' });
  const { clientId } = getCart(device);

  device.runtime.cartStore.getState().clearCart();

  expect(getCart(device).clientId).not.toBe(clientId);
});

test('the cart stays usable when it cannot be stored', async () => {
  const device = await startDevice({ role: 'cashier' });
  device.adapters.keyValueStorage.failsWrites = true;

  addHaircut(device);

  expect(getCart(device).lines).toHaveLength(1);
});

describe('after a sign-out and a restart', () => {
  const payment = { method: 'qris', isSplit: true, splitCashAmount: 20_000, cashReceived: 100_000 };

  async function signInAgainAs(role) {
    const device = await startDevice({ role: 'cashier' });
    addHaircut(device);
    device.runtime.cartStore.getState().updateCart((cart) => updatePayment(cart, payment));
    await device.runtime.sessionActions.signOut();
    await device.restart();
    await device.runtime.sessionActions.signIn(getCredentials(role));
    return device;
  }

  test('the same person finds their cart with its payment', async () => {
    expect(getCart(await signInAgainAs('cashier'))).toMatchObject({
      lines: [{ name: 'Haircut' }],
      payment,
    });
  });

  test('another person starts with an empty cart', async () => {
    expect(getCart(await signInAgainAs('admin'))).toMatchObject({
      lines: [],
      payment: { method: 'cash' },
    });
  });
});

describe('a cart of release 1.0', () => {
  async function restartWithReleaseCart(device) {
    await device.adapters.keyValueStorage.setItem(
      'cart',
      JSON.stringify(fixture.storedValues.cart),
    );
    await device.restart();
  }

  test('stays with the signed-in person, and defaults to cash', async () => {
    const device = await startDevice({ role: 'cashier' });
    await restartWithReleaseCart(device);
    await device.runtime.sessionActions.signOut();
    await device.restart();

    await device.runtime.sessionActions.signIn(getCredentials('cashier'));

    expect(getCart(device)).toMatchObject({
      ...fixture.expected.cart,
      payment: { method: 'cash' },
    });
  });

  test('reaches nobody if its session is gone', async () => {
    const device = await startDevice({ role: 'cashier' });
    await device.runtime.sessionActions.signOut();
    await restartWithReleaseCart(device);

    await device.runtime.sessionActions.signIn(getCredentials('admin'));

    expect(getCart(device).lines).toEqual([]);
  });
});
