/** Saves every capture of every scenario as `build/screenshots/<variant>/<scenario>/<number>-<name>.png`. */
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { createI18n } from '../../src/i18n/createI18n';
import { PROJECT_DIRECTORY } from '../support/environment';
import { listRouteNames, loadApp, saveCapture } from './capture';
import { SCENARIOS } from './scenarios';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/screenshots');
const CAPTURED_ROUTES = Object.values(SCENARIOS).flatMap((scenario) =>
  scenario.map(({ route }) => route),
);

function buildFileName({ route, state }, index) {
  const number = String(index + 1).padStart(2, '0');
  return `${[number, route, state].filter(Boolean).join('-')}.png`;
}

async function listUncapturedRoutes(page) {
  const routeNames = await listRouteNames(page);
  return routeNames.filter((name) => !CAPTURED_ROUTES.includes(name));
}

for (const [scenarioName, captures] of Object.entries(SCENARIOS)) {
  test(scenarioName, async ({ page, locale }, { project }) => {
    const app = { page, t: createI18n(new Intl.Locale(locale).language).t };
    const directory = path.join(OUTPUT_DIRECTORY, project.name, scenarioName);
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await rm(directory, { recursive: true, force: true });
    await loadApp(page);

    for (const [index, capture] of captures.entries()) {
      const fileName = buildFileName(capture, index);
      await test.step(fileName, async () => {
        const overrides = project.name === 'tablet' && capture.tablet;
        await saveCapture(app, { ...capture, ...overrides }, path.join(directory, fileName));

        expect(pageErrors, 'page errors').toEqual([]);
        expect.soft(await listUncapturedRoutes(page), 'routes without a capture').toEqual([]);
      });
    }
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}
