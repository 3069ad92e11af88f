// The server receives the sale that Payment showed.
import { screen } from '@testing-library/react-native';

import { buildCustomer, buildVoucher } from '../../../../test/builders';
import { buildCart, DIMAS, HAIRCUT, RIZKY } from '../../../../test/carts';
import { fillFields, pressButton, pressControl, setSwitch } from '../../../../test/interactions';
import { renderSaleScreen } from '../../../../test/saleScreens';

async function confirmSale({ server, sync }, label) {
  await pressButton(label);
  await sync();
  return server.getRequests('POST /transactions').at(-1).body;
}

test('QRIS stays chosen after going back to add a voucher', async () => {
  const device = await renderSaleScreen('Cart', {
    cart: buildCart([HAIRCUT]),
    records: { vouchers: [buildVoucher()] },
  });
  await pressButton('Pay Rp50.000');
  await pressControl('radio', 'QRIS');
  await pressButton('Back');
  await pressButton(/^Voucher/);
  await fillFields({ 'Voucher code': 'HEMAT10' });
  await pressButton('Apply');

  await pressButton('Pay Rp45.000');

  expect(await confirmSale(device, 'Confirm Rp45.000 by QRIS')).toMatchObject({ method: 'qris' });
});

test.each([
  [/Takes over Haircut from Dimas/, RIZKY],
  [/Keep the sale as it is/, DIMAS],
])('after a second barber chip, Pay asks who served: %s', async (answer, expectedBarber) => {
  const device = await renderSaleScreen('Pos', { cart: buildCart([HAIRCUT]) });
  await pressControl('radio', 'Rizky');
  await pressButton('Pay');

  await pressButton(answer);

  const sale = await confirmSale(device, 'Confirm Rp50.000 in cash');
  expect(sale.lines).toMatchObject([{ barberId: expectedBarber.id }]);
});

test("changing a line's barber in Payment also moves the preselected tip", async () => {
  const device = await renderSaleScreen('Payment', { cart: buildCart([HAIRCUT]) });
  await pressButton('Add tip');
  await fillFields({ 'Tip amount': '10000' });
  await pressButton('Apply');

  await pressButton('Barber for Haircut: Dimas');
  await pressControl('radio', /Rizky/);

  expect(await confirmSale(device, 'Confirm Rp60.000 in cash')).toMatchObject({
    lines: [{ barberId: RIZKY.id }],
    tipBarberId: RIZKY.id,
  });
});

test('the bill can be in cash and the tip by transfer', async () => {
  const tip = { amount: 10_000, barberId: DIMAS.id, isPreselected: true };
  const device = await renderSaleScreen('Payment', { cart: buildCart([HAIRCUT], { tip }) });
  await pressControl('radio', 'Transfer');
  await setSwitch('Part in cash', true);

  await fillFields({ 'Cash part': '50000' });

  expect(await confirmSale(device, 'Confirm Rp60.000, cash + transfer')).toMatchObject({
    method: 'transfer',
    splitCashAmount: 50_000,
    amountPaid: 60_000,
  });
});

test('a cart whose customer is merged sells to the survivor, and says so', async () => {
  const duplicate = buildCustomer({ name: 'Pak Budi' });
  const survivor = buildCustomer({ name: 'Budi', mergedIds: [duplicate.id] });
  const device = await renderSaleScreen('Pos', {
    cart: buildCart([HAIRCUT], { customerId: duplicate.id }),
    records: { customers: [duplicate] },
  });
  device.server.deleteRecord('customers', duplicate.id);
  device.server.saveRecord('customers', survivor);

  await device.sync();

  expect(screen.getByText(/merged into Budi/)).toBeOnTheScreen();
  expect(device.getCart().customerId).toBe(survivor.id);
});
