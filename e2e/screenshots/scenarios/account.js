/** An owner with an unverified address, up to the deletion of their business and its cancellation. */
import { randomInt } from 'node:crypto';

import { API_URL } from '../../support/addresses';
import { readMailedCode, readMailedLink } from '../../support/mailbox';
import { buildCredentials, createApi } from '../../support/shop';
import {
  fillInput,
  openRoute,
  scrollToEnd,
  signInToDemo,
  signInWith,
  tapButton,
  waitForLabel,
} from '../steps';

const credentials = { ...buildCredentials(), email: `raka${randomInt(1e6)}@example.com` };
const { email, password } = credentials;
const BUSINESS_NAME = 'Pangkas Senja';

async function registerAndRequestReset() {
  const names = { name: 'Raka', businessName: BUSINESS_NAME, branchName: 'Kemang' };
  await createApi().post('/auth/register', { ...credentials, ...names });
  await createApi().post('/auth/forgot-password', { email });
}

async function fillResetCode(app) {
  await fillInput('auth:reset.code', await readMailedCode(email, { mailCount: 2 }))(app);
}

async function openCancellationLink({ page }) {
  await page.goto(await readMailedLink(email, { mailCount: 3 }));
}

function openPage(path) {
  return ({ page }) => page.goto(API_URL + path);
}

export const ACCOUNT_SCENARIO = [
  {
    route: 'Register',
    state: 'end',
    steps: [openRoute('Register'), waitForLabel('account:pages.privacy'), scrollToEnd()],
  },
  {
    route: 'ResetPassword',
    state: 'ownership',
    steps: [
      registerAndRequestReset,
      openRoute('ResetPassword', { email }),
      fillResetCode,
      fillInput('auth:newPassword', password),
      tapButton('auth:reset.submit'),
      waitForLabel('auth:ownership.title'),
    ],
  },
  { route: 'Queue', steps: [signInToDemo('barber')] },
  { route: 'DeleteAccount' },
  { route: 'Pos', steps: [signInWith(credentials)] },
  { route: 'More', state: 'unverified' },
  { route: 'More', state: 'privacy', steps: [scrollToEnd()] },
  { route: 'VerifyEmail' },
  { route: 'ChangeEmail' },
  { route: 'DeleteAccount', state: 'last-admin' },
  {
    route: 'DeleteAccount',
    state: 'wrong-name',
    steps: [
      fillInput('auth:businessName', 'Pangkas'),
      fillInput('auth:password', password),
      tapButton('account:deletion.submitWithBusiness'),
      scrollToEnd(),
    ],
  },
  {
    route: 'SignIn',
    state: 'deleted',
    steps: [
      fillInput('auth:businessName', BUSINESS_NAME),
      tapButton('account:deletion.submitWithBusiness'),
    ],
  },
  { isPage: true, state: 'cancel-deletion', steps: [openCancellationLink] },
  {
    isPage: true,
    state: 'deletion-cancelled',
    steps: [({ page }) => page.getByRole('button').tap()],
  },
  { isPage: true, state: 'invalid-link', steps: [({ page }) => page.goto(page.url())] },
  { isPage: true, state: 'privacy', steps: [openPage('/privacy')] },
  { isPage: true, state: 'account-deletion', steps: [openPage('/account-deletion')] },
];
