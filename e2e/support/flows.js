/** Sequences of taps that several specs share. */
import { expect } from '@playwright/test';

import { getButton, getText, openTab } from './app';

export function chooseOption(page, name) {
  return page.getByRole('radio', { name }).filter({ visible: true }).last().tap();
}

export async function openMenuItem(page, tabName, title) {
  await openTab(page, tabName);
  await getText(page, title).tap();
}

export async function saveForm(page) {
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Save')).toBeHidden();
}
