import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCart, HAIRCUT } from '../../../../test/carts';
import { pressButton, pressControl } from '../../../../test/interactions';
import { renderSaleScreen } from '../../../../test/saleScreens';
import { ReceiptScreen } from '../Receipt';

const CART = buildCart([HAIRCUT]);
const DOUBLE_TAP_DELAY_MS = 300;
const DELIBERATE_TAP_DELAY_MS = 600;

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

async function tapAfterDelay(name, delayMs) {
  await act(() => jest.advanceTimersByTimeAsync(delayMs));
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

test('a double tap on Pay does not confirm the sale', async () => {
  const { getCurrentRoute } = await renderSaleScreen('Cart', { cart: CART });

  await pressButton(/^Pay/);
  await tapAfterDelay('Confirm payment', DOUBLE_TAP_DELAY_MS);

  expect(getCurrentRoute().name).toBe('Payment');
});

test("a double tap on the tip's Apply does not confirm the sale", async () => {
  const { getCurrentRoute } = await renderSaleScreen('Payment', { cart: CART });
  await tapAfterDelay(/Add tip/, DELIBERATE_TAP_DELAY_MS);
  await pressControl('radio', '10.000');

  await pressButton('Apply');
  await tapAfterDelay('Confirm payment', DOUBLE_TAP_DELAY_MS);

  expect(getCurrentRoute().name).toBe('Payment');
});

test('a double tap on Confirm does not skip the receipt', async () => {
  const screens = { Receipt: ReceiptScreen };
  const { getCurrentRoute } = await renderSaleScreen('Payment', { cart: CART, screens });

  await tapAfterDelay('Confirm payment', DELIBERATE_TAP_DELAY_MS);
  await tapAfterDelay('New sale', DOUBLE_TAP_DELAY_MS);

  expect(getCurrentRoute().name).toBe('Receipt');
});

test('Confirm shows that it is disabled while it ignores taps', async () => {
  await renderSaleScreen('Cart', { cart: CART });

  await pressButton(/^Pay/);

  expect(screen.getByRole('button', { name: 'Confirm payment' })).toBeDisabled();
});

test('a deliberate tap soon after Pay confirms the sale', async () => {
  const { getCurrentRoute } = await renderSaleScreen('Cart', { cart: CART });

  await pressButton(/^Pay/);
  await tapAfterDelay('Confirm payment', DELIBERATE_TAP_DELAY_MS);

  expect(getCurrentRoute().name).toBe('Receipt');
});
