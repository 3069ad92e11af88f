import { defineConfig } from '@playwright/test';

import { buildWebServers, PHONE_BROWSER } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  outputDir: 'build/e2e',
  reporter: 'list',
  forbidOnly: true,
  workers: '100%',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE_BROWSER,
    // A page lives for seconds, too briefly for V8's optimizing compilers to pay off.
    launchOptions: { ...PHONE_BROWSER.launchOptions, args: ['--js-flags=--no-opt --no-maglev'] },
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  webServer: buildWebServers('--fresh-database klimis_e2e'),
});
