import { expect } from '@playwright/test';

import { getButton, signIn } from './support/app';
import { test } from './support/fixtures';
import { addService, createCashierShop, openShift } from './support/shop';

const TREATMENT_COUNT = 45;

test('scrolling POS reaches the last item of a long catalog', async ({ page }) => {
  const shop = await createCashierShop();
  for (let index = 0; index < TREATMENT_COUNT; index += 1) {
    await addService(shop, { name: `Creambath ${index}`, price: 60_000 });
  }
  await addService(shop, { name: 'Hair colour', price: 120_000 });
  await openShift(shop);
  await signIn(page, shop.cashier);
  await getButton(page, /^Haircut, /).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1_000);
    await expect(getButton(page, /^Hair colour, /)).toBeInViewport({ timeout: 200 });
  }).toPass();
});
