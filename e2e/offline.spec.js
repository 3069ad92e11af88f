import { expect } from '@playwright/test';

import { getButton, getText, goOnline, openTab, signIn } from './support/app';
import { test } from './support/fixtures';
import { createCashierShop, openShift } from './support/shop';

const DAY_MS = 24 * 60 * 60 * 1000;

async function listSales({ admin }) {
  return (await admin.api.get('/transactions')).items;
}

/** Signs the cashier in on an open shift, goes offline, and sells a haircut for cash. */
async function sellOffline(page) {
  const shop = await createCashierShop();
  const shift = await openShift(shop);
  await signIn(page, shop.cashier);
  await page.getByRole('radio', { name: 'Dimas' }).tap();
  await page.context().setOffline(true);
  await getButton(page, /^Haircut, /).tap();
  await getButton(page, 'Pay').tap();
  await getButton(page, /^Confirm Rp/).tap();
  await expect(getButton(page, 'New sale')).toBeVisible();
  return { shop, shift };
}

test('acceptance check 8: an offline sale is recorded once when synced twice', async ({ page }) => {
  const { shop } = await sellOffline(page);
  await getButton(page, 'Offline · 1 sale waiting to sync').tap();

  await goOnline(page);
  for (let count = 0; count < 2; count += 1) {
    await getButton(page, 'Sync now').tap();
    await expect(getButton(page, 'Sync now')).toHaveAttribute('aria-busy', 'false');
  }

  await expect(getText(page, 'Everything is synced')).toBeVisible();
  expect(await listSales(shop)).toMatchObject([{ total: 50_000, method: 'cash' }]);
});

test("a phone whose clock is a day behind records the server's time", async ({
  freshPage: page,
}) => {
  await page.clock.setSystemTime(Date.now() - DAY_MS);
  const { shop } = await sellOffline(page);

  await goOnline(page);

  await expect.poll(() => listSales(shop)).toHaveLength(1);
  const [sale] = await listSales(shop);
  expect(Date.now() - Date.parse(sale.createdAt)).toBeLessThan(DAY_MS / 2);
});

test('an Admin records a rejected sale from their own phone', async ({
  page,
  freshPage: adminPage,
}) => {
  const { shop, shift } = await sellOffline(page);
  await shop.admin.api.post('/shifts/close', {
    shiftId: shift.id,
    countedCash: 150_000,
    reason: 'End of day',
  });
  await goOnline(page);
  await expect(getButton(page, '1 sale needs an Admin’s review')).toBeVisible();
  await signIn(adminPage, shop.admin);

  await openTab(adminPage, 'More');
  await getButton(adminPage, /Reviews/).tap();
  await getButton(adminPage, /Sale [0-9A-F]{8}/).tap();
  await getButton(adminPage, 'Record').tap();
  await getButton(adminPage.getByRole('alertdialog'), 'Record').tap();

  await expect(getText(adminPage, 'Nothing to review')).toBeVisible();
  await expect(getText(page, /^B1-\d{8}-0001$/)).toBeVisible();
  expect(await listSales(shop)).toMatchObject([{ cashierId: shop.cashier.id, isAdjustment: true }]);
});
