import { expect, test } from '@playwright/test';

import { fillField, getButton, getText, openTab, signIn } from './support/app';
import { buildCredentials, registerBusiness } from './support/shop';

async function openSettingsPage(page, admin, menuTitle) {
  await signIn(page, admin);
  await openTab(page, 'Settings');
  await getText(page, menuTitle).tap();
}

test('an owner adds a branch and gives a product its own price there', async ({ page }) => {
  const { admin } = await registerBusiness();
  await openSettingsPage(page, admin, 'Branches');

  await getButton(page, 'Add').tap();
  await fillField(page, 'Name', 'Denpasar');
  await page.getByRole('radio', { name: 'WITA' }).tap();
  await fillField(page, 'Coordinates', `8°39'00"S 115°15'00"E`);
  await getButton(page, 'Save').tap();
  await expect(getText(page, 'B2')).toBeVisible();
  await getButton(page, 'Back').tap();
  await getText(page, 'Services and products').tap();
  await getButton(page, 'Add service').tap();
  await page.getByRole('radio', { name: 'Product' }).tap();
  await fillField(page, 'Name', 'Pomade');
  await fillField(page, 'Price', '85.000');
  await fillField(page, 'Price at Denpasar', '95.000');
  await getButton(page, 'Save').tap();

  await expect(getText(page, '1 branch price')).toBeVisible();
});

test('an owner invites a barber who was added by name', async ({ page }) => {
  const { admin } = await registerBusiness();
  await openSettingsPage(page, admin, 'Staff');
  await getButton(page, 'Add staff').tap();
  await fillField(page, 'Name', 'Bayu');
  await getButton(page, 'Save').tap();

  await getText(page, 'No account').tap();
  await fillField(page, 'E-mail', buildCredentials().email);
  await getButton(page, 'Send invitation').tap();

  await expect(getText(page, 'Invited')).toBeVisible();
});
