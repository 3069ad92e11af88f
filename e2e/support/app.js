/** Drives the app. Locators keep to visible elements, since covered screens stay mounted. */
import { expect } from '@playwright/test';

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
