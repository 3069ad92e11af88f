import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { buildWebServers, PHONE_BROWSER, PROJECT_DIRECTORY } from '../support/environment';

export default defineConfig({
  testMatch: 'screenshots.js',
  outputDir: path.join(PROJECT_DIRECTORY, 'build/screenshot-failures'),
  reporter: 'list',
  fullyParallel: true,
  workers: 3,
  timeout: 600_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE_BROWSER,
    // Hinting rounds glyph widths to whole pixels, which makes word gaps uneven.
    launchOptions: { ...PHONE_BROWSER.launchOptions, args: ['--font-render-hinting=none'] },
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', use: { deviceScaleFactor: 2 } },
    { name: 'small', use: { viewport: { width: 360, height: 640 } } },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'indonesian', use: { locale: 'id-ID' } },
    { name: 'tablet', use: { viewport: { width: 1180, height: 820 } } },
  ],
  webServer: buildWebServers('--fresh-database klimis_screenshots --demo wait'),
});
