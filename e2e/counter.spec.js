import { expect } from '@playwright/test';

import { API_URL } from './support/addresses';
import { fillField, getButton, getText, goOnline, openTab, signIn } from './support/app';
import { unlockCounter } from './support/counter';
import { test } from './support/fixtures';
import { chooseOption, openMenuItem, saveForm } from './support/flows';
import { addService, registerBusiness } from './support/shop';

const BRANCH_POSITION = { lat: -6.2607, lng: 106.8137 };
// None of them has an account.
const SARI = { name: 'Sari', role: 'cashier', pin: '2580' };
const BAYU = { name: 'Bayu', role: 'cashier', performsServices: true, pin: '1470' };
const DIMAS = { name: 'Dimas', role: 'barber', pin: '0036' };

const TABLET_VIEWPORT = { width: 1180, height: 820 };

async function createCounterShop() {
  const shop = await registerBusiness();
  const { api } = shop.admin;
  await api.patch(`/branches/${shop.branch.id}`, BRANCH_POSITION);
  await addService(shop, { name: 'Haircut', price: 50_000, commissionPct: 40 });
  await addService(shop, { name: 'Shave', price: 30_000, commissionPct: 40 });
  const staffIds = {};
  for (const { pin, ...fields } of [SARI, BAYU, DIMAS]) {
    const staff = await api.post('/staff', { ...fields, branchIds: [shop.branch.id] });
    await api.put(`/staff/${staff.id}/pin`, { pin });
    staffIds[staff.name] = staff.id;
  }
  return { ...shop, staffIds };
}

async function setUpCounter(page, admin) {
  await signIn(page, admin);
  await openMenuItem(page, 'Settings', 'Counter devices');
  await getButton(page, 'Use this device as a counter').tap();
  await expect(getText(page, 'PIN set').first()).toBeVisible();
  await getButton(page, 'Turn into a counter').tap();
  await getButton(page, 'Continue').tap();
  await expect(getText(page, 'Tap your name')).toBeVisible();
}

function lockCounter(page) {
  return getButton(page, /^Kemang · /).tap();
}

async function changeOperator(page, operator) {
  await lockCounter(page);
  await unlockCounter(page, operator);
}

/** The browser needs the network to load the app, so the API is blocked instead meanwhile. */
async function restartOffline(page) {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await expect(getText(page, 'Tap your name')).toBeVisible();
  await page.context().setOffline(true);
  await page.unrouteAll();
}

async function clockIn(page) {
  await page.evaluate(
    (position) => globalThis.klimisDev.adapters.location.setDistanceFrom(position, 10),
    BRANCH_POSITION,
  );
  await getButton(page, 'Clock in').tap();
  await expect(getButton(page, 'Clock out')).toBeVisible();
}

async function addTicket(page, { name, barber, service }) {
  await getButton(page, 'Add').tap();
  await fillField(page, 'Name (optional)', name);
  await chooseOption(page, barber.name);
  await page.getByRole('checkbox', { name: service }).tap();
  await getButton(page, 'Add ticket').tap();
}

async function startTicket(page, number) {
  await getButton(page, `Call, ticket ${number}`).tap();
  await getButton(page, `Start, ticket ${number}`).tap();
}

async function payCart(page, { method = 'Cash', tip } = {}) {
  await getButton(page, /^Pay/).tap();
  await chooseOption(page, method);
  if (tip) {
    await getButton(page, 'Add tip').tap();
    await fillField(page, 'Tip amount', tip);
    await getButton(page, 'Apply').tap();
  }
  await getButton(page, /^Confirm Rp/).tap();
  await getButton(page, 'New sale').tap();
}

test('a Saturday on one tablet with no connection reaches the server to the rupiah', async ({
  page,
  context,
}) => {
  test.slow();
  const { admin, branch, staffIds } = await createCounterShop();
  const listItems = async (path) => (await admin.api.get(`${path}?branch=${branch.id}`)).items;
  await page.setViewportSize(TABLET_VIEWPORT);
  await setUpCounter(page, admin);
  await context.setOffline(true);

  await test.step('Dimas clocks in, fills the queue and starts on Yoga', async () => {
    await unlockCounter(page, DIMAS);
    await addTicket(page, { name: 'Yoga', barber: DIMAS, service: 'Haircut' });
    await addTicket(page, { name: 'Andi', barber: BAYU, service: 'Shave' });
    await startTicket(page, 1);
    await openTab(page, 'Attendance');
    await clockIn(page);
  });

  await test.step("Sari opens the drawer, holds Yoga's bill and sells by QRIS", async () => {
    await changeOperator(page, SARI);
    await openMenuItem(page, 'More', 'My attendance');
    await clockIn(page);
    await getButton(page, 'Back').tap();
    await openTab(page, 'Shift');
    await fillField(page, 'Opening cash', '200000');
    await getButton(page, 'Open shift').tap();
    await openTab(page, 'Queue');
    await getButton(page, 'Send to POS, ticket 1').tap();
    await getButton(page, 'Hold').tap();
    await chooseOption(page, 'Dimas');
    await getButton(page, /^Haircut, /).tap();
    await payCart(page, { method: 'QRIS' });
  });

  await test.step("Bayu sells his own haircut, and leaves Andi's shave in the cart", async () => {
    await changeOperator(page, BAYU);
    await getButton(page, /^Haircut, /).tap();
    await payCart(page, { tip: '10000' });
    await openTab(page, 'Queue');
    await startTicket(page, 2);
    await getButton(page, 'Send to POS, ticket 2').tap();
    await expect(getButton(page, /^Pay/)).toBeEnabled();
  });

  await test.step('after a restart, Sari takes both payments and pays an expense', async () => {
    await restartOffline(page);
    await expect(getText(page, 'Offline · 2 sales waiting to sync')).toBeVisible();
    await unlockCounter(page, SARI);
    await payCart(page);
    await getButton(page, 'Held bill: Yoga, Rp50.000').tap();
    await payCart(page);
    await openTab(page, 'Shift');
    await getButton(page, 'Cash out').tap();
    await fillField(page, 'Amount', '15500');
    await fillField(page, 'Note', 'Drinking water');
    await saveForm(page);
  });

  await test.step('Dimas clocks out, and Bayu counts the drawer 500 short', async () => {
    await changeOperator(page, DIMAS);
    await openTab(page, 'Attendance');
    await getButton(page, 'Clock out').tap();
    await getButton(page.getByRole('alertdialog'), 'Clock out').tap();
    await changeOperator(page, BAYU);
    await openTab(page, 'Shift');
    await getButton(page, 'Close shift').tap();
    await fillField(page, 'Counted cash', '324000');
    await getButton(page, 'Close shift').tap();
    await getButton(page.getByRole('alertdialog'), /^Close/).tap();
    await expect(getText(page, 'Provisional')).toBeVisible();
  });

  await test.step('the counter syncs while it is locked', async () => {
    await restartOffline(page);
    expect(await listItems('/shifts')).toEqual([]);
    await goOnline(page);
    await expect.poll(() => listItems('/shifts')).toMatchObject([{ status: 'closed' }]);
  });

  const [{ summary }] = await listItems('/shifts');
  expect(summary).toMatchObject({
    salesTotal: 180_000,
    cashTotal: 130_000,
    qrisTotal: 50_000,
    cashTipTotal: 10_000,
    cashOutTotal: 15_500,
    expectedCash: 324_500,
    cashDifference: -500,
  });
  const commissions = summary.commissions.map(({ name, amount }) => [name, amount]);
  expect(Object.fromEntries(commissions)).toEqual({ Bayu: 32_000, Dimas: 40_000 });
  const salesByCashier = summary.cashierSales.map(({ name, salesTotal }) => [name, salesTotal]);
  expect(Object.fromEntries(salesByCashier)).toEqual({ Bayu: 50_000, Sari: 130_000 });
  expect((await listItems('/transactions')).reverse()).toMatchObject([
    { cashierName: 'Sari', total: 50_000, lines: [{ barberName: 'Dimas' }] },
    { cashierName: 'Bayu', total: 50_000, lines: [{ barberName: 'Bayu' }], tipBarberName: 'Bayu' },
    { cashierName: 'Sari', total: 30_000, lines: [{ barberName: 'Bayu' }] },
    { cashierName: 'Sari', total: 50_000, lines: [{ barberName: 'Dimas' }] },
  ]);
  expect(await listItems('/queue')).toMatchObject([
    { number: 1, name: 'Yoga', status: 'done' },
    { number: 2, name: 'Andi', status: 'done' },
  ]);
  expect(await listItems('/attendance')).toMatchObject([
    { staffId: staffIds.Sari, status: 'open' },
    { staffId: staffIds.Dimas, status: 'closed' },
  ]);
  expect(await listItems('/reviews')).toEqual([]);
});
