import { expect } from '@playwright/test';

import { MAILBOX_URL } from './addresses';

const CODE_LINE = /^[A-Z0-9-]{6,}$/m;

async function fetchMails(recipient) {
  const response = await fetch(`${MAILBOX_URL}/?${new URLSearchParams({ to: recipient })}`);
  return response.json();
}

/** Waits for a mail to `recipient`, and returns the one-time code in the latest one. */
export async function readMailedCode(recipient) {
  await expect.poll(() => fetchMails(recipient)).not.toHaveLength(0);
  const mails = await fetchMails(recipient);
  return mails.at(-1).text.match(CODE_LINE)[0];
}
