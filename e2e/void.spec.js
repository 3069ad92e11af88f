import { expect } from '@playwright/test';

import { getAmount } from './support/amounts';
import { fillField, getButton, getText, openTab, signIn } from './support/app';
import { test } from './support/fixtures';
import { createCashierShop, openShift, recordSale } from './support/shop';

/** Records a cash haircut at 50,000, which earns its customer 5 points, in an open shift. */
async function createShopWithSale() {
  const shop = await createCashierShop();
  const customer = await shop.admin.api.post('/customers', { name: 'Budi Santoso' });
  const shift = await openShift(shop, 100_000);
  const sale = await recordSale(shop, { shift, customerId: customer.id });
  return { ...shop, customer, sale };
}

async function openSale(page, member) {
  await signIn(page, member);
  await openTab(page, 'More');
  await getText(page, 'Transactions').tap();
  await getButton(page, /#0001/).tap();
}

async function voidSale(page) {
  await getButton(page, 'Correct this sale').tap();
  await getButton(page, /Void sale/).tap();
  await expect(getText(page, /expected cash drops by Rp50.000/)).toBeVisible();
  await fillField(page, 'Reason', 'Paid by QRIS');
  await getButton(page, 'Void sale').tap();
  await expect(getText(page, /^Voided by Raka/)).toBeVisible();
}

test('acceptance check 9: a void reverses the points and leaves the report', async ({ page }) => {
  const { admin, customer, sale } = await createShopWithSale();
  await openSale(page, admin);
  await expect(getAmount(page, 'Points earned: +5')).toBeVisible();

  await voidSale(page);

  const params = { from: sale.businessDate, to: sale.businessDate };
  expect(await admin.api.get(`/customers/${customer.id}`)).toMatchObject({ pointsBalance: 0 });
  expect(await admin.api.get('/reports', { params })).toMatchObject({ salesTotal: 0 });
});

test('a void and Sell again correct the payment method', async ({ page }) => {
  const { admin, cashier, customer, sale } = await createShopWithSale();
  await openSale(page, cashier);
  await expect(getAmount(page, 'Points earned: +5')).toBeVisible();
  await admin.api.post(`/transactions/${sale.id}/void`, { reason: 'Paid by QRIS' });

  await getButton(page, 'Sell again').tap();
  await getButton(page, 'Pay').tap();
  await page.getByRole('radio', { name: 'QRIS' }).tap();
  await getButton(page, /^Confirm Rp/).tap();
  await expect(getText(page, /^B1-\d{8}-0002$/)).toBeVisible();
  await getButton(page, 'New sale').tap();
  await openTab(page, 'Shift');

  await expect(getAmount(page, 'Sales: Rp50.000')).toBeVisible();
  await expect(getAmount(page, 'QRIS: Rp50.000')).toBeVisible();
  await expect(getAmount(page, 'Expected cash: Rp100.000')).toBeVisible();
  expect(await admin.api.get(`/customers/${customer.id}`)).toMatchObject({ pointsBalance: 5 });
});
