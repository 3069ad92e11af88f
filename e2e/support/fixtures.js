/**
 * A new page spends longer compiling the app than most tests run, so each worker keeps its pages
 * and resets them after every test.
 */
import { test as base } from '@playwright/test';

import { spaceTaps } from './app';

/** Unloads the app, and removes its storage and the test's changes to the browser. */
async function resetPage(page, viewport) {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(false);
  // Any document of the app's origin that runs no script gives access to its storage.
  await page.goto('/metadata.json');
  await page.evaluate(() => globalThis.localStorage.clear());
  await page.setViewportSize(viewport);
}

async function provideWorkerPage({ browser }, provide) {
  const page = await browser.newPage();
  await spaceTaps(page);
  await provide(page);
  await page.close();
}

export const test = base.extend({
  workerPage: [provideWorkerPage, { scope: 'worker' }],
  secondWorkerPage: [provideWorkerPage, { scope: 'worker' }],

  async page({ workerPage, viewport }, provide) {
    await provide(workerPage);
    await resetPage(workerPage, viewport);
  },

  /** Another phone, which shares no storage with `page`. */
  async secondPage({ secondWorkerPage, viewport }, provide) {
    await provide(secondWorkerPage);
    await resetPage(secondWorkerPage, viewport);
  },

  /** For a change that `resetPage` cannot undo, such as the clock's. Its taps are not spaced. */
  async freshPage({ browser }, provide) {
    const page = await browser.newPage();
    await provide(page);
    await page.close();
  },

  context: ({ page }, provide) => provide(page.context()),
});
