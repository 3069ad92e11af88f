import { expect } from '@playwright/test';

import { fillField, getButton, getText, openTab, signIn } from './support/app';
import { test } from './support/fixtures';
import { addMember, registerBusiness } from './support/shop';

const BRANCH_POSITION = { lat: -6.2607, lng: 106.8137 };

async function createShopWithLocation() {
  const shop = await registerBusiness();
  await shop.admin.api.patch(`/branches/${shop.branch.id}`, BRANCH_POSITION);
  return { ...shop, barber: await addMember(shop, { name: 'Dimas', role: 'barber' }) };
}

async function clockInFrom(page, distanceM) {
  await openTab(page, 'Attendance');
  await page.evaluate(
    (values) => globalThis.klimisDev.adapters.location.setDistanceFrom(...values),
    [BRANCH_POSITION, distanceM],
  );
  await getButton(page, 'Clock in').tap();
}

async function listRecords({ admin }) {
  return (await admin.api.get('/attendance')).items;
}

test('acceptance check 10: a clock-in 500 m away is rejected with the distance', async ({
  page,
}) => {
  const shop = await createShopWithLocation();
  await signIn(page, shop.barber);

  await clockInFrom(page, 500);

  await expect(getText(page, 'You are 500 m from Kemang')).toBeVisible();
  expect(await listRecords(shop)).toEqual([]);
});

test("an Admin's correction keeps the original clock-in", async ({ page }) => {
  const shop = await createShopWithLocation();
  const record = await shop.barber.api.post('/attendance/clock', {
    action: 'in',
    branchId: shop.branch.id,
    ...BRANCH_POSITION,
  });
  await signIn(page, shop.admin);
  await openTab(page, 'More');
  await getText(page, 'Attendance log').tap();

  await getButton(page, /^Dimas · Since/).tap();
  await getButton(page, 'Correct record').tap();
  await getButton(page, 'Clock-in').tap();
  await fillField(page, 'Picker value', '00:00');
  await getButton(page, 'Confirm picker').tap();
  await fillField(page, 'Reason', 'Phone died');
  await getButton(page, 'Save').tap();

  await expect(getText(page, 'In at 00:00 · Corrected')).toBeVisible();
  expect(await listRecords(shop)).toMatchObject([
    { corrections: [{ previousClockIn: record.clockIn, reason: 'Phone died' }] },
  ]);
});
