import { screen } from '@testing-library/react-native';

import { buildCustomer, buildVoucher } from '../../../../test/builders';
import { buildCart, HAIRCUT } from '../../../../test/carts';
import { fillFields, pressButton, pressControl } from '../../../../test/interactions';
import { renderSaleScreen } from '../../../../test/saleScreens';

const VOUCHER = buildVoucher({ oncePerCustomer: true });
const NEW_CUSTOMER = buildCustomer();
const PAST_USER = buildCustomer({ usedVoucherIds: [VOUCHER.id] });

function renderCart(cartFields) {
  return renderSaleScreen('Cart', {
    cart: { lines: buildCart([HAIRCUT]).lines, ...cartFields },
    records: { vouchers: [VOUCHER], customers: [NEW_CUSTOMER, PAST_USER] },
  });
}

async function applyDiscount(text) {
  await pressButton(/Discount/);
  await fillFields({ 'Discount amount': text });
  await pressButton('Apply');
}

async function payCart() {
  await pressButton(/^Pay Rp/);
  await pressButton(/^Confirm/);
}

test('a discount at the limit needs no reason', async () => {
  const { getCart } = await renderCart();

  await applyDiscount('25000');

  expect(getCart().manualDiscount).toEqual({ kind: 'amount', value: 25_000 });
});

test('a discount above the limit is not applied without a reason', async () => {
  const { getCart } = await renderCart();

  await applyDiscount('25001');

  expect(getCart().manualDiscount).toBeNull();
});

test('the chosen reason reaches the server with the sale', async () => {
  const { server, sync } = await renderCart();
  await applyDiscount('40000');
  await pressControl('radio', 'Complaint');
  await pressButton('Apply');

  await payCart();
  await sync();

  expect(server.getRequests('POST /transactions')[0].body.discountReason).toBe('Complaint');
});

test('Pay asks for the reason of a discount that passed the limit later', async () => {
  const manualDiscount = { kind: 'amount', value: 40_000 };
  const { getCart, getCurrentRoute } = await renderCart({ manualDiscount });

  await pressButton(/^Pay Rp/);
  await pressControl('radio', 'Promotion');
  await pressButton('Continue');

  expect(getCart().manualDiscount.reason).toBe('Promotion');
  expect(getCurrentRoute().name).toBe('Payment');
});

test.each([
  [null, 'This voucher is once per customer. Choose the customer first.'],
  [PAST_USER.id, 'This customer has already used this voucher.'],
])('a once-per-customer voucher is rejected (%#)', async (customerId, expected) => {
  await renderCart({ customerId });

  await pressButton(/Voucher/);
  await fillFields({ 'Voucher code': VOUCHER.code });
  await pressButton('Apply');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("an offline sale counts as the customer's use of the voucher", async () => {
  const { runtime, goOffline } = await renderCart({
    customerId: NEW_CUSTOMER.id,
    voucher: VOUCHER,
  });
  await goOffline();

  await payCart();

  const { customers } = runtime.localRecordsStore.getState();
  expect(customers.find(({ id }) => id === NEW_CUSTOMER.id).usedVoucherIds).toEqual([VOUCHER.id]);
});
