import { act, screen } from '@testing-library/react-native';

import { buildCustomer, buildVoucher } from '../../../../test/builders';
import { buildCart, HAIRCUT, RIZKY, SHAVE } from '../../../../test/carts';
import { fillFields, pressButton, pressControl } from '../../../../test/interactions';
import { recordSale } from '../../../../test/sales';
import { renderSaleScreen } from '../../../../test/saleScreens';

const VOUCHER = buildVoucher({ code: 'HEMAT10', kind: 'percent', value: 10, minSpend: 50_000 });
const BUDI = buildCustomer({ name: 'Budi', pointsBalance: 24 });

function renderCart({ price = 50_000, voucher = VOUCHER, customer = BUDI, ...cartFields } = {}) {
  const lines = buildCart([HAIRCUT]).lines.map((line) => ({ ...line, unitPrice: price }));
  return renderSaleScreen('Cart', {
    cart: { lines, ...cartFields },
    records: {
      services: [{ ...HAIRCUT, price }, SHAVE],
      vouchers: [voucher],
      customers: [customer],
    },
  });
}

function expectTotal(amountText) {
  expect(screen.getByText(`Pay ${amountText}`)).toBeOnTheScreen();
}

async function applyInSheet(rowName, inputLabel, text) {
  await pressButton(rowName);
  await fillFields({ [inputLabel]: text });
  await pressButton('Apply');
}

const applyDiscount = (text) => applyInSheet(/Discount/, 'Discount amount', text);
const applyVoucher = (text) => applyInSheet(/Voucher/, 'Voucher code', text);
const applyPoints = (text) => applyInSheet(/Redeem points/, 'Points to redeem', text);

describe('lines', () => {
  test('raising a quantity raises the total', async () => {
    await renderCart();

    await pressButton('Add one Haircut');

    expectTotal('Rp100.000');
  });

  test('a line takes another barber', async () => {
    const { getCart } = await renderCart();
    await pressButton(/^Barber for Haircut/);

    await pressControl('radio', /Rizky/);

    expect(getCart().lines).toMatchObject([{ barberId: RIZKY.id }]);
  });

  test('a service without a barber asks for one', async () => {
    const lines = buildCart([HAIRCUT]).lines.map((line) => ({ ...line, barberId: null }));

    await renderCart({ lines });

    expect(screen.getByText('Choose a barber')).toBeOnTheScreen();
  });

  test('Clear empties the cart after a confirmation', async () => {
    const { getCart } = await renderCart({ customerId: BUDI.id });
    await pressButton(/Clear/);

    await pressButton('Clear cart');

    expect(getCart()).toMatchObject({ lines: [], customerId: null });
  });
});

test('the picker sets the customer', async () => {
  await renderCart();
  await pressButton(/Walk-in/);

  await pressButton(/Budi/);

  expect(screen.getByText('24 points · first visit')).toBeOnTheScreen();
});

describe('manual discount', () => {
  test('takes a percentage with a decimal comma', async () => {
    await renderCart();
    await pressButton(/Discount/);
    await pressControl('radio', 'Percentage');
    await fillFields({ 'Discount percentage': '12,5' });

    await pressButton('Apply');

    expectTotal('Rp43.750');
  });

  test('rejects an amount above the subtotal', async () => {
    await renderCart();

    await applyDiscount('500000');

    expect(screen.getByText('The discount can be at most Rp50.000.')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await renderCart({ manualDiscount: { kind: 'amount', value: 10_000 } });
    await pressButton(/Discount/);

    await pressButton('Remove');

    expectTotal('Rp50.000');
  });
});

describe('voucher', () => {
  test('acceptance check 3: the voucher applies after the manual discount', async () => {
    await renderCart({ price: 80_000 });

    await applyDiscount('10000');
    await applyVoucher('hemat10');

    expectTotal('Rp63.000');
  });

  test('acceptance check 4: a subtotal below the minimum spend rejects the voucher', async () => {
    const { getCart } = await renderCart({ price: 40_000 });

    await applyVoucher('HEMAT10');

    expect(screen.getByText('This voucher needs a minimum spend of Rp50.000.')).toBeOnTheScreen();
    expect(getCart().voucher).toBeNull();
  });

  test.each([
    ['There is no voucher with this code.', { code: 'OTHER' }],
    ['This voucher is switched off.', { active: false }],
    ['This voucher starts on 1 Mar 2099.', { validFrom: '2099-03-01' }],
    ['This voucher expired on 31 Dec 2020.', { validTo: '2020-12-31' }],
    ['This voucher has been used up.', { maxUses: 5, usedCount: 5 }],
  ])('says: %s', async (message, fields) => {
    await renderCart({ voucher: { ...VOUCHER, ...fields } });

    await applyVoucher('HEMAT10');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('is removed with the reason when the subtotal drops below the minimum spend', async () => {
    await renderCart({ lines: buildCart([HAIRCUT, SHAVE]).lines });
    await applyVoucher('HEMAT10');

    await pressButton('Remove Haircut');

    expect(
      screen.getByText(/HEMAT10 no longer applies.*minimum spend of Rp50.000/),
    ).toBeOnTheScreen();
    expectTotal('Rp30.000');
  });

  test('applies offline from the cache', async () => {
    const { goOffline } = await renderCart();
    await goOffline();

    await applyVoucher('HEMAT10');

    expectTotal('Rp45.000');
  });

  test('is rejected offline when an unsynced sale took its last use', async () => {
    const device = await renderCart({ voucher: { ...VOUCHER, maxUses: 1 } });
    await device.goOffline();
    await act(() => recordSale(device, { voucherId: VOUCHER.id }));

    await applyVoucher('HEMAT10');

    expect(screen.getByText('This voucher has been used up.')).toBeOnTheScreen();
  });
});

describe('points', () => {
  test('"Use the maximum" stops at the amount left', async () => {
    await renderCart({ customerId: BUDI.id, customer: { ...BUDI, pointsBalance: 900 } });
    await pressButton(/Redeem points/);

    await pressButton('Use the maximum');
    await pressButton('Apply');

    expect(screen.getByText('500 points')).toBeOnTheScreen();
    expectTotal('Rp0');
  });

  test('above the balance are rejected', async () => {
    await renderCart({ customerId: BUDI.id });

    await applyPoints('30');

    expect(screen.getByText('Budi has only 24 points.')).toBeOnTheScreen();
  });

  test('need a customer', async () => {
    await renderCart();

    expect(screen.getByText('Choose a customer first.')).toBeOnTheScreen();
  });

  test('are off while offline, with the reason', async () => {
    const { goOffline } = await renderCart({ customerId: BUDI.id });

    await goOffline();

    expect(screen.getByText('Points need a connection.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Redeem points/ })).toBeNull();
  });
});
