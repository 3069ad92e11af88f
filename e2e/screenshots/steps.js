/**
 * The steps of a scenario. Each function returns a step, which takes `{ page, t }`. A `key` is a
 * translation key, so that one scenario serves both languages.
 */
import { expect } from '@playwright/test';

import demoAccounts from '../../dev/demo-accounts.json';
import { fillField, getButton, getText } from '../support/app';
import { createShop } from '../support/shop';

export function signInWith({ email, password }) {
  return ({ page }) =>
    page.evaluate((body) => globalThis.klimisDev.runtime.sessionActions.signIn(body), {
      email,
      password,
    });
}

export function signInToDemo(role) {
  return signInWith(demoAccounts.find((account) => account.role === role));
}

export function waitForTabs() {
  return ({ page }) => page.getByRole('tablist').waitFor();
}

/** The demo Admin has two branches, and chooses Kemang. */
export function signInAsDemoAdmin() {
  return async (app) => {
    await signInToDemo('admin')(app);
    await tapText('Kemang')(app);
    await waitForTabs()(app);
  };
}

/** Signs in as the Admin of the shop that `arrangeShop` returns. Later steps get it as `shop`. */
export function signInToNewShop(arrangeShop = createShop) {
  return async (app) => {
    app.shop = await arrangeShop();
    await signInWith(app.shop.admin)(app);
    await waitForTabs()(app);
  };
}

export function syncNow() {
  return ({ page }) => page.evaluate(() => globalThis.klimisDev.runtime.syncEngine.syncNow());
}

/** Opens a tab or a stacked screen in its initial state, and closes every other screen. */
export function openRoute(name, params) {
  return ({ page }) =>
    page.evaluate(
      (route) => {
        const { navigationRef } = globalThis.klimisDev;
        const { routeNames } = navigationRef.getRootState();
        const routes = routeNames.includes(route.name)
          ? [{ name: routeNames[0] }, route]
          : [{ name: 'Home', params: { screen: route.name } }];
        navigationRef.resetRoot({ routes });
      },
      { name, params },
    );
}

/** Taps the last match, since sheets and dialogs follow their screen in the document. */
export function tapText(text) {
  return ({ page }) => getText(page, text).last().tap();
}

export function tapLabel(key, values) {
  return ({ page, t }) => getText(page, t(key, values)).last().tap();
}

export function tapButton(key, values) {
  return ({ page, t }) => getButton(page, t(key, values)).last().tap();
}

/** On a tablet, the label continues with the cart's total. */
export function tapPay() {
  return ({ page, t }) =>
    getButton(page, new RegExp(`^${t('pos:pay')}( Rp|$)`))
      .last()
      .tap();
}

/** The label continues with the sale's amount and method. */
export function confirmPayment() {
  return ({ page, t }) => {
    const [verb] = t('pos:payment.confirm.cash').split(' ');
    return getButton(page, new RegExp(`^${verb} Rp`)).tap();
  };
}

export function tapFirstRow(pattern) {
  return ({ page }) => getButton(page, pattern).first().tap();
}

export function fillInput(key, text) {
  return ({ page, t }) => fillField(page, t(key), text);
}

export function waitForLabel(key, values) {
  return ({ page, t }) => expect(getText(page, t(key, values)).last()).toBeVisible();
}

export function scrollToLabel(key) {
  return ({ page, t }) =>
    getText(page, t(key))
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export function scrollToEnd() {
  return ({ page }) =>
    page.locator('div').evaluateAll((elements) => {
      elements
        .filter((element) => globalThis.getComputedStyle(element).overflowY === 'auto')
        .forEach((element) => element.scrollBy(0, element.scrollHeight));
    });
}

export function resizeWindow(width, height) {
  return ({ page }) => page.setViewportSize({ width, height });
}

export function chooseCsvFile(name, lines) {
  return async ({ page, t }) => {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      getButton(page, t('imports:chooseFile')).tap(),
    ]);
    const buffer = Buffer.from(lines.join('\n'));
    await fileChooser.setFiles({ name, mimeType: 'text/csv', buffer });
  };
}

export function setNetwork(switches) {
  return ({ page }) =>
    page.evaluate((values) => globalThis.klimisDev.network.setSwitches(values), switches);
}

/** Adds the fields that `getChanges(body)` returns to each response of `GET pathname`. */
export function changeResponses(pathname, getChanges) {
  return ({ page }) =>
    page.route(
      (url) => url.pathname === pathname,
      async (route) => {
        const response = await route.fetch();
        const body = await response.json();
        await route.fulfill({ response, json: { ...body, ...getChanges(body) } });
      },
    );
}

/** Sets fields of a stand-in, such as the `errorCode` of `printer` or `location`. */
export function configureAdapter(adapterName, fields) {
  return ({ page }) =>
    page.evaluate(
      ([name, values]) => {
        Object.assign(globalThis.klimisDev.adapters[name], values);
      },
      [adapterName, fields],
    );
}

export function setSessionStatus(status) {
  return ({ page }) =>
    page.evaluate((state) => globalThis.klimisDev.runtime.sessionStore.setState(state), { status });
}
