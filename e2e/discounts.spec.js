import { expect } from '@playwright/test';

import { fillField, getButton, getText, signIn } from './support/app';
import { test } from './support/fixtures';
import { addService, createCashierShop, openShift, recordSale } from './support/shop';

function addVoucher({ admin }, values) {
  return admin.api.post('/vouchers', {
    code: 'HEMAT10',
    kind: 'percent',
    value: 10,
    minSpend: 50_000,
    validFrom: '2020-01-01',
    validTo: '2099-12-31',
    ...values,
  });
}

async function openCartWith(page, serviceName) {
  await page.getByRole('radio', { name: 'Dimas' }).tap();
  await getButton(page, new RegExp(`^${serviceName}, `)).tap();
  await getButton(page, /^Open cart/).tap();
}

async function applyInSheet(page, { row, label, text }) {
  await getText(page, row).tap();
  await fillField(page, label, text);
  await getButton(page, 'Apply').tap();
}

function applyVoucher(page) {
  return applyInSheet(page, { row: 'Voucher', label: 'Voucher code', text: 'hemat10' });
}

/** Confirms the payment and returns the sale as the server stored it. */
async function confirmPayment(page) {
  const response = page.waitForResponse(
    (candidate) => candidate.url().endsWith('/transactions') && candidate.status() === 201,
  );
  await getButton(page, /^Confirm Rp/).tap();
  await expect(getButton(page, 'New sale')).toBeVisible();
  return (await response).json();
}

test('the server records a discount, a voucher and points as Payment showed them', async ({
  page,
}) => {
  const shop = await createCashierShop();
  const shift = await openShift(shop);
  const customer = await shop.cashier.api.post('/customers', { name: 'Budi Santoso' });
  await recordSale(shop, { shift, customerId: customer.id });
  await addService(shop, { name: 'Skin fade', price: 80_000 });
  await addVoucher(shop);
  await signIn(page, shop.cashier);

  await openCartWith(page, 'Skin fade');
  await getText(page, 'Walk-in').tap();
  await getText(page, 'Budi Santoso').tap();
  await applyInSheet(page, { row: 'Discount', label: 'Discount amount', text: '10000' });
  await applyVoucher(page);
  await getText(page, 'Redeem points').tap();
  await getButton(page, 'Use the maximum').tap();
  await getButton(page, 'Apply').tap();
  await getButton(page, 'Pay Rp62.500').tap();

  expect(await confirmPayment(page)).toMatchObject({
    manualDiscount: 10_000,
    voucherDiscount: 7_000,
    pointsDiscount: 500,
    total: 62_500,
    pointsBalanceAfter: 6,
  });
});

test('a sale continues without a voucher whose last use went to another device', async ({
  page,
}) => {
  const shop = await createCashierShop();
  const shift = await openShift(shop);
  const voucher = await addVoucher(shop, { maxUses: 1 });
  await signIn(page, shop.cashier);
  await openCartWith(page, 'Haircut');
  await applyVoucher(page);
  await getButton(page, 'Pay Rp45.000').tap();
  async function spendVoucherFirst(route) {
    await recordSale(shop, { shift, voucherId: voucher.id, total: 45_000 });
    await route.continue();
  }
  await page.route('**/transactions', spendVoucherFirst, { times: 1 });

  await getButton(page, /^Confirm Rp/).tap();
  await expect(getText(page, 'The sale was not saved')).toBeVisible();
  await getText(page, 'Update total').tap();

  expect(await confirmPayment(page)).toMatchObject({ total: 50_000, voucherId: null });
});
