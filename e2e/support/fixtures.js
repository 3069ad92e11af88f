/**
 * A new page spends longer compiling the app than most tests run, so each worker keeps one page and
 * resets it after every test.
 */
import { test as base } from '@playwright/test';

import { spaceTaps } from './app';

/** Unloads the app, and removes its storage and the test's changes to the browser. */
async function resetPage(page, viewport) {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(false);
  // This file of the export runs no script, and shares the app's origin and thus its storage.
  await page.goto('/metadata.json');
  await page.evaluate(() => globalThis.localStorage.clear());
  await page.setViewportSize(viewport);
}

async function provideNewPage({ browser }, provide) {
  const page = await browser.newPage();
  await spaceTaps(page);
  await provide(page);
  await page.close();
}

export const test = base.extend({
  workerPage: [provideNewPage, { scope: 'worker' }],

  async page({ workerPage, viewport }, provide) {
    await provide(workerPage);
    await resetPage(workerPage, viewport);
  },

  context: ({ page }, provide) => provide(page.context()),

  /** For a second phone, or for a change that `resetPage` cannot undo, such as the clock's. */
  freshPage: provideNewPage,
});
