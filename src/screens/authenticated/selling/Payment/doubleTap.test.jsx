import { buildCart, HAIRCUT } from '../../../../test/carts';
import { doubleTapButton, pressButton, pressControl } from '../../../../test/interactions';
import { renderSaleScreen } from '../../../../test/saleScreens';
import { ReceiptScreen } from '../Receipt';

const CART = buildCart([HAIRCUT]);

test('a double tap on Pay does not confirm the sale', async () => {
  const { getCurrentRoute } = await renderSaleScreen('Cart', { cart: CART });

  await doubleTapButton(/^Pay/, /^Confirm/);

  expect(getCurrentRoute().name).toBe('Payment');
});

test("a double tap on the tip's Apply does not confirm the sale", async () => {
  const { getCurrentRoute } = await renderSaleScreen('Payment', { cart: CART });
  await pressButton(/Add tip/);
  await pressControl('radio', '10.000');

  await doubleTapButton('Apply', /^Confirm/);

  expect(getCurrentRoute().name).toBe('Payment');
});

test('a double tap on Confirm does not skip the receipt', async () => {
  const screens = { Receipt: ReceiptScreen };
  const { getCurrentRoute } = await renderSaleScreen('Payment', { cart: CART, screens });

  await doubleTapButton(/^Confirm/, 'New sale');

  expect(getCurrentRoute().name).toBe('Receipt');
});
