import { expect } from '@playwright/test';

import { getAmount } from './support/amounts';
import { fillField, getButton, getText, openTab, signIn } from './support/app';
import { test } from './support/fixtures';
import { readMailedCode } from './support/mailbox';
import {
  addService,
  buildCredentials,
  createCashierShop,
  openShift,
  recordSale,
} from './support/shop';

async function registerOwner(page) {
  const { email, password } = buildCredentials();
  await page.goto('/');
  await getButton(page, 'New business').tap();
  await fillField(page, 'Business name', 'Pangkas Senja');
  await fillField(page, 'First branch', 'Kemang');
  await fillField(page, 'Your name', 'Raka');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await getButton(page, 'Create business').tap();
}

async function addHaircut(page) {
  await openTab(page, 'Settings');
  await getText(page, 'Services and products').tap();
  await getButton(page, 'Add').tap();
  await fillField(page, 'Name', 'Haircut');
  await fillField(page, 'Price', '50.000');
  await fillField(page, 'Commission', '40');
  await getButton(page, 'Save').tap();
  await expect(getText(page, 'Haircut saved')).toBeVisible();
  await getButton(page, 'Back').tap();
}

async function addBarberAndInviteCashier(page, cashierEmail) {
  await getText(page, 'Staff').tap();
  await getButton(page, 'Add').tap();
  await fillField(page, 'Name', 'Dimas');
  await getButton(page, 'Save').tap();
  await getButton(page, 'Add').tap();
  await fillField(page, 'Name', 'Sari');
  await page.getByRole('radio', { name: 'Cashier' }).tap();
  await fillField(page, 'E-mail', cashierEmail);
  await getButton(page, 'Send invitation').tap();
  await expect(getText(page, 'Invited')).toBeVisible();
}

async function acceptInvitation(page, { email, password }) {
  await page.goto('/');
  await getButton(page, 'I have an invite').tap();
  await fillField(page, 'Invitation code', await readMailedCode(email));
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await getButton(page, 'Accept invitation').tap();
}

async function closeShift(page, countedCash) {
  await openTab(page, 'Shift');
  await getButton(page, 'Close shift').tap();
  await fillField(page, 'Counted cash', countedCash);
  await getButton(page, 'Close shift').tap();
  await expect(getText(page, 'Shift summary')).toBeVisible();
  await expect(getText(page, 'Provisional')).toBeHidden();
}

test('a new business goes from registration to its first closed shift', async ({
  page,
  freshPage: ownerPage,
}) => {
  test.slow();
  const cashier = buildCredentials();

  await test.step('the owner sets up the shop on their own phone', async () => {
    await registerOwner(ownerPage);
    await addHaircut(ownerPage);
    await addBarberAndInviteCashier(ownerPage, cashier.email);
  });

  await test.step('the cashier accepts the invitation and finds POS blocked', async () => {
    await acceptInvitation(page, cashier);

    await expect(getText(page, 'Open a shift to start selling')).toBeVisible();
  });

  await test.step('the cashier opens a shift', async () => {
    await getButton(page, 'Go to Shift').tap();
    await fillField(page, 'Opening cash', '100.000');
    await getButton(page, 'Open shift').tap();

    await expect(getAmount(page, 'Expected cash: Rp100.000')).toBeVisible();
  });

  await test.step('the cashier sells a haircut and sees the receipt', async () => {
    await getButton(page, 'Start selling').tap();
    await getButton(page, /^Haircut, /).tap();
    await getButton(page, 'Pay').tap();
    await fillField(page, 'Cash received', '100.000');
    await getButton(page, /^Confirm Rp/).tap();

    await expect(getText(page, /^B1-\d{8}-0001$/)).toBeVisible();
    await expect(getText(page, '1 Haircut (Dimas)')).toBeVisible();
  });

  await test.step('the cashier closes the shift and sees the summary', async () => {
    await getButton(page, 'New sale').tap();
    await closeShift(page, '150.000');

    await expect(getAmount(page, 'Sales: Rp50.000')).toBeVisible();
    await expect(getAmount(page, 'Difference · Balanced: Rp0')).toBeVisible();
    await expect(getAmount(page, 'Dimas: Rp20.000')).toBeVisible();
  });
});

test('acceptance check 6: 40% of 60,000 shows as 24,000 commission', async ({ page }) => {
  const shop = await createCashierShop();
  const service = await addService(shop, { name: 'Skin fade', price: 60_000, commissionPct: 40 });
  await recordSale(shop, { shift: await openShift(shop, 100_000), service });
  await signIn(page, shop.cashier);

  await closeShift(page, '160.000');

  await expect(getAmount(page, 'Dimas: Rp24.000')).toBeVisible();
});

test('acceptance check 7: a cash sale and a QRIS sale close with no difference', async ({
  page,
}) => {
  const shop = await createCashierShop();
  const shift = await openShift(shop, 100_000);
  const shave = await addService(shop, { name: 'Shave', price: 30_000 });
  await recordSale(shop, { shift });
  await recordSale(shop, { shift, service: shave, method: 'qris' });
  await signIn(page, shop.cashier);

  await closeShift(page, '150.000');

  await expect(getAmount(page, 'Sales: Rp80.000')).toBeVisible();
  await expect(getAmount(page, 'Cash: Rp50.000')).toBeVisible();
  await expect(getAmount(page, 'QRIS: Rp30.000')).toBeVisible();
  await expect(getAmount(page, 'Expected cash: Rp150.000')).toBeVisible();
  await expect(getAmount(page, 'Difference · Balanced: Rp0')).toBeVisible();
});

test("an Admin closes a cashier's shift with a reason", async ({ page }) => {
  const shop = await createCashierShop();
  await openShift(shop, 100_000);
  await signIn(page, shop.admin);
  await openTab(page, 'Shift');
  await getButton(page, 'History').tap();
  await getButton(page, /Sari/).tap();

  await getButton(page, 'Close shift').tap();
  await fillField(page, 'Counted cash', '95.000');
  await fillField(page, 'Reason', 'Sari went home sick');
  await getButton(page, 'Close shift').tap();
  await getButton(page.getByRole('alertdialog'), 'Close shift').tap();

  await expect(getText(page, 'Closed by an Admin')).toBeVisible();
  await expect(getAmount(page, 'Difference · Short: −Rp5.000')).toBeVisible();
});
