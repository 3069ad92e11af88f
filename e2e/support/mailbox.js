import { expect } from '@playwright/test';

import { MAILBOX_URL } from './addresses';

const CODE_LINE = /^[A-Z0-9-]{6,}$/m;
const LINK_LINE = /^http\S+$/m;

async function fetchMails(recipient) {
  const response = await fetch(`${MAILBOX_URL}/?${new URLSearchParams({ to: recipient })}`);
  return response.json();
}

/** Waits until `recipient` has `mailCount` mails, and returns the text of the latest one. */
async function readLatestMail(recipient, { mailCount = 1 } = {}) {
  await expect
    .poll(async () => (await fetchMails(recipient)).length)
    .toBeGreaterThanOrEqual(mailCount);
  return (await fetchMails(recipient)).at(-1).text;
}

export async function readMailedCode(recipient, options) {
  return (await readLatestMail(recipient, options)).match(CODE_LINE)[0];
}

export async function readMailedLink(recipient, options) {
  return (await readLatestMail(recipient, options)).match(LINK_LINE)[0];
}
