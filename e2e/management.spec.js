import { expect } from '@playwright/test';

import { fillField, getButton, getText, openTab, signIn } from './support/app';
import { test } from './support/fixtures';
import { chooseOption, openMenuItem, saveForm } from './support/flows';
import { readMailedCode } from './support/mailbox';
import {
  addService,
  buildCredentials,
  createApi,
  createCashierShop,
  openShift,
  recordSale,
  registerBusiness,
} from './support/shop';

test('an owner adds a branch with its time zone and coordinates', async ({ page }) => {
  const { admin } = await registerBusiness();
  await signIn(page, admin);
  await openMenuItem(page, 'Settings', 'Branches');

  await getButton(page, 'Add').tap();
  await fillField(page, 'Name', 'Denpasar');
  await chooseOption(page, 'WITA');
  await fillField(page, 'Coordinates', `8°39'00"S 115°15'00"E`);
  await saveForm(page);

  const { items } = await admin.api.get('/branches');
  expect(items[1]).toMatchObject({
    code: 'B2',
    timeZone: 'Asia/Makassar',
    lat: -8.65,
    lng: 115.25,
  });
});

test('POS sells a new product at the price of its branch', async ({ page }) => {
  const { admin, branch } = await registerBusiness();
  await admin.api.post('/branches', { name: 'Denpasar' });
  await openShift({ cashier: admin, branch });
  await signIn(page, admin);
  await getText(page, 'Kemang').tap();
  await openMenuItem(page, 'Settings', 'Services and products');

  await getButton(page, 'Add service').tap();
  await chooseOption(page, 'Product');
  await fillField(page, 'Name', 'Pomade');
  await fillField(page, 'Price', '85.000');
  await fillField(page, 'Price at Kemang', '95.000');
  await saveForm(page);
  await getButton(page, 'Back').tap();
  await openTab(page, 'POS');

  await expect(getButton(page, 'Pomade, Rp95.000')).toBeVisible();
});

test('POS shows the stock that an owner received', async ({ page }) => {
  const { admin, branch } = await registerBusiness();
  await addService({ admin }, { name: 'Pomade', type: 'product', price: 80_000, trackStock: true });
  await openShift({ cashier: admin, branch });
  await signIn(page, admin);
  await openMenuItem(page, 'Settings', 'Stock');

  await getText(page, 'Pomade').tap();
  await getButton(page, 'Receive').tap();
  await fillField(page, 'Quantity received', '4');
  await saveForm(page);
  await page.goto('/');

  await expect(getButton(page, 'Pomade, Rp80.000, Stock 4')).toBeVisible();
});

test('an invitation gives an account to a barber who was added by name', async ({ page }) => {
  const { admin, branch } = await registerBusiness();
  const barber = await admin.api.post('/staff', { name: 'Bayu', branchIds: [branch.id] });
  const credentials = buildCredentials();
  await signIn(page, admin);
  await openMenuItem(page, 'Settings', 'Staff');

  await getText(page, 'No account').tap();
  await fillField(page, 'E-mail', credentials.email);
  await getButton(page, 'Send invitation').tap();

  const invitationCode = await readMailedCode(credentials.email);
  const session = await createApi().post('/auth/accept', { ...credentials, invitationCode });
  expect(session.staff.id).toBe(barber.id);
});

test("an owner pays a barber's commission with a payslip", async ({ page }) => {
  const shop = await createCashierShop();
  await recordSale(shop, { shift: await openShift(shop) });
  await signIn(page, shop.admin);
  await openMenuItem(page, 'More', 'Payslips');

  await getButton(page, 'Add').tap();
  await page.getByRole('dialog').getByText('Dimas').tap();
  await getButton(page, 'Create draft').tap();
  await getButton(page, 'Mark as paid').tap();
  await getButton(page.getByRole('alertdialog'), 'Mark as paid').tap();

  await expect(getButton(page, 'Share PDF')).toBeVisible();
  const { items } = await shop.admin.api.get('/payslips');
  expect(items).toMatchObject([{ staffName: 'Dimas', status: 'paid', netPay: 20_000 }]);
});
