import { addServices, HAIRCUT } from '../test/carts';
import { startDevice } from '../test/startDevice';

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
