import { defineConfig } from '@playwright/test';

import { buildWebServers, PHONE_BROWSER } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  outputDir: 'build/e2e',
  reporter: 'list',
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: { ...PHONE_BROWSER, screenshot: 'only-on-failure' },
  webServer: buildWebServers('--fresh-database klimis_e2e'),
});
