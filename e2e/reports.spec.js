import { expect } from '@playwright/test';

import { getButton, getText, signIn } from './support/app';
import { test } from './support/fixtures';
import {
  addMember,
  createCashierShop,
  openShift,
  recordSale,
  registerBusiness,
} from './support/shop';

/** Records a cash sale, a QRIS sale with 20,000 in cash, and a voided sale. */
async function openReportsWithSales(page) {
  const shop = await createCashierShop();
  const shift = await openShift(shop);
  const paidSales = [
    await recordSale(shop, { shift }),
    await recordSale(shop, { shift, method: 'qris', splitCashAmount: 20_000 }),
  ];
  const voidedSale = await recordSale(shop, { shift });
  await shop.admin.api.post(`/transactions/${voidedSale.id}/void`, { reason: 'Entered twice' });
  await signIn(page, shop.admin);
  await page.getByRole('radio', { name: 'Sales' }).tap();
  return paidSales;
}

test('acceptance check 12: a barber has no Reports tab and gets no report', async ({ page }) => {
  const barber = await addMember(await registerBusiness(), { name: 'Dimas', role: 'barber' });

  await signIn(page, barber);

  await expect(page.getByRole('tab', { name: 'Queue' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Reports' })).toHaveCount(0);
  const request = barber.api.get('/reports?from=2025-03-01&to=2025-03-31');
  await expect(request).rejects.toMatchObject({ status: 403 });
});

test('an Admin reads the report of today', async ({ page }) => {
  await openReportsWithSales(page);

  await page.getByRole('radio', { name: 'Today' }).last().tap();

  await expect(getText(page, 'Haircut · 2')).toBeVisible();
  await expect(getText(page, 'Commission Rp40.000')).toBeVisible();
  await expect(page.getByLabel('Cash: Rp70.000')).toBeVisible();
  await expect(page.getByLabel('QRIS: Rp30.000')).toBeVisible();
  await expect(page.getByLabel('Voids · 1: Rp50.000')).toBeVisible();
});

test('an Admin exports the paid sales to the share sheet', async ({ page }) => {
  const paidSales = await openReportsWithSales(page);

  await getButton(page, 'Export').tap();
  await getButton(page, 'Export CSV').tap();

  await expect
    .poll(() => page.evaluate(() => globalThis.klimisDev.adapters.sharing.shares))
    .toMatchObject([{ type: 'file', mimeType: 'text/csv' }]);
  const [file] = await page.evaluate(() => globalThis.klimisDev.adapters.files.downloads);
  const rows = file.content.trim().split('\r\n').slice(1);
  expect(rows.map((row) => row.split(',')[0])).toEqual(paidSales.map((sale) => sale.receiptNo));
});
