import { expect } from '@playwright/test';

import { fillField, getButton, getText, openTab, signIn } from './support/app';
import { test } from './support/fixtures';
import {
  addService,
  createCashierShop,
  openShift,
  recordSale,
  registerBusiness,
} from './support/shop';

function getStatTile(page, label) {
  return getText(page, label).locator('..');
}

/** Signs the cashier in and opens Budi, who has paid for one Haircut. */
async function openReturningCustomer(page, shop) {
  const shift = await openShift(shop);
  const customer = await shop.cashier.api.post('/customers', { name: 'Budi Santoso' });
  await recordSale(shop, { shift, customerId: customer.id });
  await signIn(page, shop.cashier);
  await openTab(page, 'Customers');
  await getText(page, 'Budi Santoso').tap();
}

test('acceptance check 5: paying 55,000 earns 5 points and counts a visit', async ({ page }) => {
  const shop = await createCashierShop();
  await openShift(shop);
  await addService(shop, { name: 'Skin fade', price: 55_000 });
  await signIn(page, shop.cashier);

  await getButton(page, /Walk-in/).tap();
  await getText(page, 'New customer').tap();
  await fillField(page, 'Name', 'Budi Santoso');
  await getButton(page, 'Save and choose').tap();
  await page.getByRole('radio', { name: 'Dimas' }).tap();
  await getButton(page, /^Skin fade, /).tap();
  await getButton(page, 'Pay').tap();
  await getButton(page, /^Confirm Rp/).tap();
  await getButton(page, 'New sale').tap();
  await openTab(page, 'Customers');
  await getText(page, 'Budi Santoso').tap();

  await expect(getStatTile(page, 'Points')).toHaveText(/^Points\s*5$/);
  await expect(getStatTile(page, 'Visits')).toHaveText(/^Visits\s*1$/);
});

test('a customer with a sale is archived instead of deleted', async ({ page }) => {
  await openReturningCustomer(page, await createCashierShop());

  await getButton(page, 'Edit').tap();
  await getButton(page, 'Archive customer').tap();
  await getButton(page, 'Archive').tap();
  await page.getByRole('radio', { name: 'Archived' }).tap();

  await expect(getText(page, 'Budi Santoso')).toBeVisible();
});

test('imported customers appear in the list', async ({ page }) => {
  const { admin } = await registerBusiness();
  await signIn(page, admin);
  await openTab(page, 'Customers');
  await getButton(page, 'Import from a file').tap();

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose file').tap();
  await (await fileChooser).setFiles('server/tests/imports/samples/customers-excel-id.csv');
  await getButton(page, 'Import 3 customers').tap();
  await getButton(page, 'View customers').tap();

  await expect(getButton(page, /André Wijaya/)).toContainText('0812-0000-0002');
});
