import { ADMIN, BRANCH, CASHIER } from '../test/builders';
import { addServices, HAIRCUT, SHAVE } from '../test/carts';
import { startCounter, unlockCounter } from '../test/counter';
import { recordSale, startOfflineDevice } from '../test/sales';
import { getCredentials, startDevice } from '../test/startDevice';

const getState = ({ runtime }) => runtime.cartStore.getState();
const listHeldCarts = (device) => getState(device).heldBills.map((bill) => bill.cart);

function fillCart(device, service) {
  getState(device).updateCart((cart) => addServices(cart, [service]));
  return getState(device).cart;
}

async function holdHaircut(device) {
  const cart = fillCart(device, HAIRCUT);
  await getState(device).holdCart();
  return cart;
}

test('a held bill survives a restart and a change of operator', async () => {
  const device = await startCounter();
  await unlockCounter(device, CASHIER);
  const cart = await holdHaircut(device);

  await device.restart();
  await unlockCounter(device, ADMIN);

  expect(getState(device).heldBills).toEqual([
    { cart, branchId: BRANCH.id, heldAt: expect.any(String) },
  ]);
  expect(getState(device).cart.lines).toEqual([]);
});

test('holding twice holds one bill', async () => {
  const device = await startDevice({ role: 'cashier' });
  const cart = await holdHaircut(device);

  await getState(device).holdCart();

  expect(listHeldCarts(device)).toEqual([cart]);
});

test('resuming holds the sale in progress', async () => {
  const device = await startDevice({ role: 'cashier' });
  const haircutCart = await holdHaircut(device);
  const shaveCart = fillCart(device, SHAVE);

  getState(device).resumeBill(haircutCart.clientId);

  expect(getState(device).cart).toEqual(haircutCart);
  expect(listHeldCarts(device)).toEqual([shaveCart]);
});

test('a resumed bill is held again when another person signs in', async () => {
  const device = await startDevice({ role: 'cashier' });
  const cart = await holdHaircut(device);
  getState(device).resumeBill(cart.clientId);

  await device.runtime.sessionActions.signOut();
  await device.runtime.sessionActions.signIn(getCredentials('admin'));

  expect(listHeldCarts(device)).toEqual([cart]);
});

test('a hold that cannot be stored reports it, and leaves the stored cart whole', async () => {
  const device = await startDevice({ role: 'cashier' });
  const cart = fillCart(device, HAIRCUT);
  await device.sync();
  device.adapters.keyValueStorage.failsWrites = true;

  expect(await getState(device).holdCart()).toBe(false);

  device.adapters.keyValueStorage.failsWrites = false;
  await device.restart();
  expect(getState(device).cart).toEqual(cart);
  expect(listHeldCarts(device)).toEqual([]);
});

test('a bill whose sale was stored before a kill is not offered again', async () => {
  const device = await startOfflineDevice();
  const { clientId } = await holdHaircut(device);
  await recordSale(device, { clientId });

  await device.restart();

  expect(listHeldCarts(device)).toEqual([]);
});
