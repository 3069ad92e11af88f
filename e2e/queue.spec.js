import { expect } from '@playwright/test';

import { fillField, getButton, getText, goOnline, openTab, signIn } from './support/app';
import { test } from './support/fixtures';
import { createCashierShop, createShop, openShift } from './support/shop';

function addTicket({ cashier, barber, branch, haircut }, name) {
  return cashier.api.post('/queue', {
    branchId: branch.id,
    name,
    barberId: barber.id,
    serviceIds: [haircut.id],
  });
}

async function addTicketInService(shop, name) {
  const { id } = await addTicket(shop, name);
  await shop.cashier.api.patch(`/queue/${id}`, { status: 'called' });
  await shop.cashier.api.patch(`/queue/${id}`, { status: 'in_service' });
}

async function listStatuses({ cashier, branch }) {
  const { items } = await cashier.api.get('/queue', { params: { branch: branch.id } });
  return items.map((ticket) => ticket.status);
}

async function openCashierQueue(page, shop) {
  await openShift(shop);
  await signIn(page, shop.cashier);
  await openTab(page, 'Queue');
}

async function payExactCash(page) {
  await getButton(page, 'Pay').tap();
  await getButton(page, /^Confirm Rp/).tap();
  await expect(getButton(page, 'New sale')).toBeVisible();
}

test('a walk-in is added, called and started', async ({ page }) => {
  const shop = await createCashierShop();
  await openCashierQueue(page, shop);

  await getButton(page, 'Add to queue').tap();
  await fillField(page, 'Name (optional)', 'Yoga');
  await getButton(page, 'Add ticket').tap();
  await getButton(page, 'Call, ticket 1').tap();
  await getButton(page, 'Start, ticket 1').tap();
  await getButton(page, /Rizky/).tap();

  await expect(getText(page, 'In service · 1')).toBeVisible();
  await expect.poll(() => listStatuses(shop)).toEqual(['in_service']);
});

test('one offline sale pays for two tickets', async ({ page, context }) => {
  const shop = await createCashierShop();
  await addTicketInService(shop, 'Yoga');
  await addTicketInService(shop, 'Andi');
  await openCashierQueue(page, shop);
  await context.setOffline(true);

  await getButton(page, 'Send to POS, ticket 1').tap();
  await openTab(page, 'Queue');
  await getButton(page, 'Send to POS, ticket 2').tap();
  await getButton(page, /^Same bill/).tap();
  await payExactCash(page);
  await goOnline(page);

  await expect.poll(() => listStatuses(shop)).toEqual(['done', 'done']);
});

test('the WebSocket tells a barber on another tab that their ticket was called', async ({
  page,
}) => {
  const shop = await createShop();
  const ticket = await addTicket(shop, 'Yoga');
  await signIn(page, shop.barber);
  await openTab(page, 'Attendance');
  await page.waitForFunction(() => globalThis.klimisDev.runtime.syncStore.getState().isLive);

  await shop.cashier.api.patch(`/queue/${ticket.id}`, { status: 'called' });

  await expect(getText(page, 'Your ticket 1 was called · Yoga')).toBeVisible();
});
