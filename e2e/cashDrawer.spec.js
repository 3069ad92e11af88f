import { expect } from '@playwright/test';

import { fillField, getButton, openTab, signIn } from './support/app';
import { test } from './support/fixtures';
import { chooseOption, saveForm } from './support/flows';
import { createCashierShop, openShift } from './support/shop';

/** Signs in to a shift with 100,000 opening cash. Returns a function that fetches its summary. */
async function signInToShift(page) {
  const shop = await createCashierShop();
  const shift = await openShift(shop, 100_000);
  await signIn(page, shop.cashier);
  return async () => (await shop.admin.api.get(`/shifts/${shift.id}`)).summary;
}

test('only the cash part of a QRIS sale with a tip enters the drawer', async ({ page }) => {
  const fetchSummary = await signInToShift(page);
  await chooseOption(page, 'Dimas');
  await getButton(page, /^Haircut, /).tap();
  await getButton(page, 'Pay').tap();
  await getButton(page, 'Add tip').tap();
  await fillField(page, 'Tip amount', '5000');
  await getButton(page, 'Apply').tap();

  await chooseOption(page, 'QRIS');
  await page.getByRole('switch', { name: 'Part in cash' }).tap();
  await fillField(page, 'Cash part', '20000');
  await getButton(page, /^Confirm/).tap();

  await expect
    .poll(fetchSummary)
    .toMatchObject({ qrisTotal: 30_000, tipTotal: 5_000, expectedCash: 120_000 });
});

test('a salary advance leaves the drawer', async ({ page }) => {
  const fetchSummary = await signInToShift(page);
  await openTab(page, 'Shift');

  await getButton(page, 'Cash out').tap();
  await fillField(page, 'Amount', '30000');
  await chooseOption(page, 'Salary advance');
  await chooseOption(page, 'Dimas');
  await saveForm(page);

  await expect.poll(fetchSummary).toMatchObject({ cashOutTotal: 30_000, expectedCash: 70_000 });
});
