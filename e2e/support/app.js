/** Drives the app. Locators keep to visible elements, since covered screens stay mounted. */
import { expect } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/atoms/Touchable/tapFilter';

/** Runs in the page. Adds `intervalMs` between the timestamps of any two taps. */
function spaceTapTimestamps(intervalMs) {
  let offsetMs = 0;
  const shiftTimestamp = (event) =>
    Object.defineProperty(event, 'timeStamp', {
      value: event.timeStamp + offsetMs,
      configurable: true,
    });
  globalThis.addEventListener('pointerdown', () => (offsetMs += intervalMs), { capture: true });
  globalThis.addEventListener('touchstart', shiftTimestamp, { capture: true });
  globalThis.addEventListener('click', shiftTimestamp, { capture: true });
}

/** Playwright taps faster than a finger, so the app would take two of its steps for a double tap. */
export function spaceTaps(page) {
  return page.addInitScript(spaceTapTimestamps, DOUBLE_TAP_INTERVAL_MS);
}

export async function openApp(page) {
  await spaceTaps(page);
  await page.goto('/');
}

export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true });
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).tap();
}

export async function signIn(page, { email, password }) {
  await page.goto('/');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await getButton(page, 'Sign in').tap();
  await expect(getText(page, 'Forgot password?')).toBeHidden();
}

/** Ends the browser's offline mode. The headless shell sends no event for that, as a phone does. */
export async function goOnline(page) {
  await page.context().setOffline(false);
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}
