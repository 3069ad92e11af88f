import { expect } from '@playwright/test';

import { getButton, getText, openTab, signIn } from './support/app';
import { test } from './support/fixtures';
import { findNoonTimeZone, publishBranch } from './support/pages';
import { createCashierShop, openShift } from './support/shop';

async function createPublishedShop() {
  const shop = await createCashierShop();
  const values = { opensAt: '09:00', closesAt: '21:00', timeZone: findNoonTimeZone() };
  return { ...shop, url: await publishBranch(shop, values) };
}

async function bookFirstFreeTime(browser, shop) {
  const context = await browser.newContext({ javaScriptEnabled: false });
  const page = await context.newPage();
  await page.goto(shop.url);
  await page.getByRole('link', { name: /Haircut/ }).tap();
  await page.getByRole('radio').first().check();
  await page.getByLabel('Your name').fill('Fajar');
  await page.getByLabel('WhatsApp number').fill('0812 3456 7890');
  await page.getByRole('button', { name: /^Book / }).tap();
  await expect(page.getByText('You are booked')).toBeVisible();
  await context.close();
}

async function openTicketPage(page) {
  const shop = await createPublishedShop();
  const ticket = await shop.cashier.api.post('/queue', { branchId: shop.branch.id });
  await page.clock.install();
  await page.goto(`${shop.url}/ticket/${ticket.publicToken}`);
  return { shop, ticket };
}

test('a booking made without JavaScript ends in a paid receipt', async ({ browser, page }) => {
  const shop = await createPublishedShop();
  await openShift(shop);
  await signIn(page, shop.cashier);
  await openTab(page, 'Queue');

  await Promise.all([
    bookFirstFreeTime(browser, shop),
    getText(page, /New online booking · Fajar/).waitFor(),
  ]);
  await getButton(page, /^Arrived/).tap();
  await getButton(page, 'Call, ticket 1').tap();
  await getButton(page, 'Start, ticket 1').tap();
  await getButton(page, 'Send to POS, ticket 1').tap();
  await getButton(page, 'Pay').tap();
  await getButton(page, /^Confirm Rp/).tap();

  await expect(getButton(page, 'New sale')).toBeVisible();
  await expect
    .poll(async () => (await shop.admin.api.get('/transactions')).items)
    .toMatchObject([{ total: 50_000, status: 'paid' }]);
});

test("a ticket's page shows its call by itself", async ({ freshPage: page }) => {
  const { shop, ticket } = await openTicketPage(page);

  await shop.cashier.api.patch(`/queue/${ticket.id}`, { status: 'called' });
  await page.clock.runFor(20_000);

  await expect(page.getByText('It is your turn')).toBeVisible();
});

test("a ticket's page stays and warns when the connection is lost", async ({ freshPage: page }) => {
  await openTicketPage(page);

  await page.context().setOffline(true);
  await page.clock.runFor(20_000);

  await expect(page.getByText(/No connection/)).toBeVisible();
  await expect(page.getByText('Your number')).toBeVisible();
});
