import { expect, test } from '@playwright/test';

import { fillField, getButton, getText, openTab, signIn } from './support/app';
import { addService, createShop } from './support/shop';

function chooseOption(page, name) {
  return page.getByRole('radio', { name }).filter({ visible: true }).last().tap();
}

async function saveForm(page) {
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Save')).toBeHidden();
}

async function closeTwoScreens(page) {
  await getButton(page, 'Back').tap();
  await getButton(page, 'Back').tap();
}

async function setBranchPrice(page, { serviceName, price }) {
  await openTab(page, 'Settings');
  await getText(page, 'Services and products').tap();
  await getText(page, serviceName).tap();
  await fillField(page, 'Price at Kemang', price);
  await saveForm(page);
  await getButton(page, 'Back').tap();
}

async function receiveStock(page, { productName, quantity }) {
  await openTab(page, 'Settings');
  await getText(page, 'Stock').tap();
  await getText(page, productName).tap();
  await getButton(page, 'Receive').tap();
  await fillField(page, 'Quantity received', quantity);
  await saveForm(page);
  await closeTwoScreens(page);
}

async function startPayment(page, itemNames) {
  await openTab(page, 'POS');
  await chooseOption(page, 'Dimas');
  for (const itemName of itemNames) {
    await getButton(page, new RegExp(`^${itemName}, `)).tap();
  }
  await getButton(page, 'Pay').tap();
}

async function addTip(page, amount) {
  await getButton(page, 'Add tip').tap();
  await fillField(page, 'Tip amount', amount);
  await getButton(page, 'Apply').tap();
}

async function finishSale(page) {
  await getButton(page, /^Confirm Rp/).tap();
  await getButton(page, 'New sale').tap();
}

async function recordCashMovement(page, { direction = 'Cash out', amount, category, recipient }) {
  await getButton(page, direction).tap();
  await fillField(page, 'Amount', amount);
  await chooseOption(page, category);
  if (recipient) await chooseOption(page, recipient);
  await saveForm(page);
}

test('a day with tips, cash movements, stock and a payslip closes with a difference of 0', async ({
  page,
}) => {
  test.slow();
  const shop = await createShop();
  await shop.admin.api.post('/branches', { name: 'Denpasar' });
  const pomade = { name: 'Pomade', type: 'product', price: 80_000, commissionPct: 10 };
  await addService(shop, { ...pomade, trackStock: true });
  await signIn(page, shop.admin);
  await getText(page, 'Kemang').tap();

  await test.step('set a branch price, receive stock and open with 200,000', async () => {
    await setBranchPrice(page, { serviceName: 'Haircut', price: '60000' });
    await receiveStock(page, { productName: 'Pomade', quantity: '4' });
    await openTab(page, 'Shift');
    await fillField(page, 'Opening cash', '200000');
    await getButton(page, 'Open shift').tap();
  });

  await test.step('take 60,000 and a 10,000 tip in cash', async () => {
    await startPayment(page, ['Haircut']);
    await addTip(page, '10000');
    await fillField(page, 'Cash received', '100000');
    await finishSale(page);
  });

  await test.step('take 40,000 in cash, and 100,000 and a 5,000 tip by QRIS', async () => {
    await startPayment(page, ['Haircut', 'Pomade']);
    await addTip(page, '5000');
    await chooseOption(page, 'QRIS');
    await page.getByRole('switch', { name: 'Part in cash' }).tap();
    await fillField(page, 'Cash part', '40000');
    await finishSale(page);
    await expect(getButton(page, 'Pomade, Rp80.000, 3 left')).toBeVisible();
  });

  await test.step('move 50,000 in and 60,000 out', async () => {
    await openTab(page, 'Shift');
    const movements = [
      { direction: 'Cash in', amount: '50000', category: 'Cash top-up' },
      { amount: '20000', category: 'Expense' },
      { amount: '10000', category: 'Tip payout', recipient: 'Dimas' },
      { amount: '30000', category: 'Salary advance', recipient: 'Dimas' },
    ];
    for (const movement of movements) await recordCashMovement(page, movement);
  });

  await test.step('pay 56,000 commission and the 5,000 tip, minus the advance', async () => {
    await openTab(page, 'More');
    await getText(page, 'Payslips').tap();
    await getButton(page, 'Add').tap();
    await page.getByRole('dialog').getByText('Dimas').tap();
    await getButton(page, 'Create draft').tap();
    await expect(getText(page, 'Rp31.000')).toBeVisible();
    await getButton(page, 'Mark as paid').tap();
    await getButton(page.getByRole('alertdialog'), 'Mark as paid').tap();
    await expect(getButton(page, 'Share PDF')).toBeVisible();
    await closeTwoScreens(page);
  });

  await test.step('close with 300,000 counted', async () => {
    await openTab(page, 'Shift');
    await getButton(page, 'Close shift').tap();
    await fillField(page, 'Counted cash', '300000');
    const response = page.waitForResponse(
      (candidate) =>
        candidate.url().endsWith('/shifts/close') && candidate.request().method() === 'POST',
    );
    await getButton(page, 'Close shift').tap();

    expect((await (await response).json()).summary).toMatchObject({
      salesTotal: 200_000,
      cashTotal: 100_000,
      qrisTotal: 100_000,
      tipTotal: 15_000,
      cashDifference: 0,
    });
    await expect(getText(page, 'Shift summary')).toBeVisible();
    await expect(page.getByLabel('Difference · Balanced: Rp0')).toBeVisible();
  });
});
