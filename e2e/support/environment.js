/** The browser options and the servers that the Playwright configurations share. */
import { execSync } from 'node:child_process';
import path from 'node:path';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  MAILBOX_PORT,
  MAILBOX_URL,
  SMTP_PORT,
} from './addresses';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** The headless shell comes first, since a full browser builds a window for each test. */
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const command = CHROMIUM_NAMES.map((name) => `command -v ${name}`).join(' || ');
  return process.env.CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim();
}

export const PHONE_BROWSER = {
  baseURL: APP_URL,
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'Asia/Jakarta',
  actionTimeout: 30_000,
  launchOptions: { executablePath: findChromium() },
};

/** Describes the mail server, the API started with `apiArguments`, and the exported app. */
export function buildWebServers(apiArguments) {
  return [
    {
      command: `node e2e/support/mailServer.mjs ${SMTP_PORT} ${MAILBOX_PORT}`,
      cwd: PROJECT_DIRECTORY,
      url: MAILBOX_URL,
    },
    {
      command: `.venv/bin/python -m dev.serve --port ${API_PORT} --smtp ${apiArguments}`,
      cwd: path.join(PROJECT_DIRECTORY, 'server'),
      env: {
        LOG_LEVEL: 'WARNING',
        SMTP_HOST: '127.0.0.1',
        SMTP_PORT: String(SMTP_PORT),
        SMTP_SECURITY: 'none',
      },
      url: `${API_URL}/health`,
      timeout: 300_000,
    },
    {
      command: `server/.venv/bin/python -m http.server ${APP_PORT} --bind 127.0.0.1 --directory dev/dist`,
      cwd: PROJECT_DIRECTORY,
      url: APP_URL,
      stderr: 'ignore',
    },
  ];
}
