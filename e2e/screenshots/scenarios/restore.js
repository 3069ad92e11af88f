/** What an Admin sees after a restore from a backup, and the sync states around a rejection. */
import { API_URL } from '../../support/addresses';
import { createShop } from '../../support/shop';
import { openRoute, scrollToEnd, setNetwork, signInWith, tapButton, waitForLabel } from '../steps';

const HOUR_MS = 3_600_000;

async function signInToNewShop(app) {
  const { admin } = await createShop();
  await signInWith(admin)(app);
}

function addCustomer({ page }) {
  return page.evaluate(() =>
    globalThis.klimisDev.runtime.outboxActions.createCustomer({ name: 'Budi Santoso' }),
  );
}

/** Other scenarios share the database, so the restore is only added to this page's responses. */
async function reportRestore({ page }) {
  const restore = {
    id: crypto.randomUUID(),
    backupAt: new Date(Date.now() - 9 * HOUR_MS),
    restoredAt: new Date(Date.now() - HOUR_MS),
  };
  await page.route(`${API_URL}/sync*`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), restores: [restore] } });
  });
  await page.evaluate(() => globalThis.klimisDev.runtime.syncEngine.syncNow());
}

export const RESTORE_SCENARIO = [
  {
    route: 'SyncStatus',
    state: 'nothing-to-send',
    steps: [
      signInToNewShop,
      waitForLabel('activity:noFlags.title'),
      setNetwork({ isOffline: true }),
      openRoute('SyncStatus'),
    ],
  },
  {
    route: 'More',
    state: 'sign-out-in-review',
    steps: [
      setNetwork({ isOffline: false, isRejectingWrites: true }),
      addCustomer,
      waitForLabel('sync:status.openReview'),
      openRoute('More'),
      tapButton('account:signOut.action'),
    ],
  },
  { route: 'Queue', state: 'restored', steps: [reportRestore, openRoute('Queue')] },
  { route: 'SyncStatus', state: 'restored' },
  { route: 'SyncStatus', state: 'restored-end', steps: [scrollToEnd()] },
];
