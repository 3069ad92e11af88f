import { expect } from '@playwright/test';

import { getButton, getText, openTab, signIn } from './support/app';
import { test } from './support/fixtures';
import { chooseOption, openMenuItem, saveForm } from './support/flows';
import { choosePicture, waitForStoredPicture } from './support/pictures';
import { createCashierShop, openShift } from './support/shop';

test('the QRIS picture from Settings is shown offline at payment', async ({ page }) => {
  const shop = await createCashierShop();
  await openShift({ ...shop, cashier: shop.admin });
  await signIn(page, shop.admin);
  await openMenuItem(page, 'Settings', 'Payment details');
  await choosePicture(page, 'Choose a picture', 'qris');
  await expect(getButton(page, 'Change picture')).toBeVisible();
  await saveForm(page);
  await waitForStoredPicture(page);

  await page.context().setOffline(true);
  await openTab(page, 'POS');
  await chooseOption(page, 'Dimas');
  await getButton(page, /^Haircut, /).tap();
  await getButton(page, 'Pay').tap();
  await chooseOption(page, 'QRIS');
  await getText(page, 'Show the QRIS code').tap();

  const display = page.getByRole('dialog', { name: 'QRIS code' });
  await expect(display).toContainText('Rp50.000');
  await expect(display.getByRole('img')).toHaveJSProperty('naturalWidth', 600);
});
