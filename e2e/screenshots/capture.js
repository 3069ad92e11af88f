import { expect } from '@playwright/test';

import { openApp } from '../support/app';
import { openRoute } from './steps';

/** Covers a sheet's entrance, a search's debounce and a list's layout pass. */
const SETTLE_DELAY_MS = 400;

/**
 * @typedef {object} Capture
 * @property {string} [route] The expected route. A screen outside the navigator has none.
 * @property {string} [state] Tells the file from the other captures of its route.
 * @property {Function[]} [steps] Continue from the previous capture. By default, `route` is opened.
 * @property {boolean} [isPending] The capture shows a request in flight, and does not await it.
 * @property {boolean} [isPage] The capture shows one of the server's pages, at its full height.
 * @property {Capture} [tablet] The properties that differ in the tablet variant.
 */

function getRouteName(page) {
  return page.evaluate(() => {
    const { navigationRef } = globalThis.klimisDev;
    return navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;
  });
}

async function waitUntilIdle(page) {
  await page.waitForFunction(() => {
    const { queryClient, syncStore } = globalThis.klimisDev.runtime;
    return (
      !queryClient.isFetching() && !queryClient.isMutating() && !syncStore.getState().isSyncing
    );
  });
  await expect(page.getByRole('status'), 'the toast covers the header').toBeHidden();
}

export async function loadApp(page) {
  await openApp(page);
  await page.waitForFunction(() => globalThis.klimisDev?.navigationRef.isReady());
}

/** Returns the screens that the mounted navigators offer, with the tabs in place of `Home`. */
export function listRouteNames(page) {
  return page.evaluate(() => {
    const navigationRef = globalThis.klimisDev?.navigationRef;
    if (!navigationRef?.isReady()) return [];
    const { routeNames, routes } = navigationRef.getRootState();
    const tabNames = routes[0].state?.routeNames ?? [];
    return [...routeNames, ...tabNames].filter((name) => name !== 'Home');
  });
}

/** @param {Capture} capture */
export async function saveCapture(app, capture, filePath) {
  const { page } = app;
  const { route, steps = [openRoute(route)], isPending, isPage } = capture;
  for (const runStep of steps) {
    await runStep(app);
  }
  if (route) await expect.poll(() => getRouteName(page)).toBe(route);
  if (!isPending && !isPage) await waitUntilIdle(page);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: filePath, fullPage: isPage });
}
