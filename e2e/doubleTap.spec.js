import { expect } from '@playwright/test';

import { getButton, signIn } from './support/app';
import { test } from './support/fixtures';
import { createCashierShop, openShift } from './support/shop';

const TAP_INTERVAL_S = 0.25;

/** Taps the center of `locator` with explicit timestamps, which a slow machine cannot stretch. */
async function tapRepeatedly(page, locator, tapCount) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  const devTools = await page.context().newCDPSession(page);
  const startTimeS = Date.now() / 1000;
  for (let index = 0; index < tapCount; index += 1) {
    const timestamp = startTimeS + index * TAP_INTERVAL_S;
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
  }
}

test('fast taps count on a tile and a stepper, and stop short of Trash', async ({ browser }) => {
  const shop = await createCashierShop();
  await openShift(shop);
  // Unlike the fixtures' pages, this one leaves the timestamps of taps as they are.
  const page = await browser.newPage();
  await signIn(page, shop.cashier);

  await tapRepeatedly(page, getButton(page, /^Haircut, /), 3);
  await getButton(page, /3 items/).tap();
  await tapRepeatedly(page, getButton(page, 'Remove one Haircut'), 3);

  await getButton(page, 'Add one Haircut').tap();
  await expect(getButton(page, /^Pay.*100\.000/)).toBeVisible();
  await page.close();
});
