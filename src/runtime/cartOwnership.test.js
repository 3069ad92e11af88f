import { ADMIN, BARBER, CASHIER } from '../test/builders';
import { startCounter, unlockCounter } from '../test/counter';
import { buildSale } from '../test/sales';

const getCartState = ({ runtime }) => runtime.cartStore.getState();

async function startCounterWithWorkingCashier() {
  const device = await startCounter();
  device.server.saveRecord('staff', { ...CASHIER, performsServices: true });
  await device.sync();
  await unlockCounter(device, CASHIER);
  return device;
}

test('an operator who performs services is the barber of each new cart', async () => {
  const device = await startCounterWithWorkingCashier();
  expect(getCartState(device).cart.barberId).toBe(CASHIER.id);

  getCartState(device).clearCart();

  expect(getCartState(device).cart.barberId).toBe(CASHIER.id);
});

test('the preselection does not pass to the next operator', async () => {
  const device = await startCounterWithWorkingCashier();

  await unlockCounter(device, ADMIN);

  expect(getCartState(device).cart.barberId).toBeNull();
});

test('the next operator takes over a cart in progress unchanged, also after a restart', async () => {
  const device = await startCounterWithWorkingCashier();
  const { lines } = buildSale().payload;
  getCartState(device).updateCart((cart) => ({ ...cart, barberId: BARBER.id, lines }));
  const { cart } = getCartState(device);

  await device.restart();
  await unlockCounter(device, ADMIN);

  expect(getCartState(device).cart).toEqual(cart);
});
