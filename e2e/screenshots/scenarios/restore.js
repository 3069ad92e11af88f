/** What an Admin sees after a restore from a backup, and the sync states around a rejection. */
import {
  changeResponses,
  openRoute,
  scrollToEnd,
  setNetwork,
  signInToNewShop,
  syncNow,
  tapButton,
  waitForLabel,
} from '../steps';

const HOUR_MS = 3_600_000;
const RESTORE = {
  id: crypto.randomUUID(),
  backupAt: new Date(Date.now() - 9 * HOUR_MS),
  restoredAt: new Date(Date.now() - HOUR_MS),
};

function addCustomer({ page }) {
  return page.evaluate(() =>
    globalThis.klimisDev.runtime.outboxActions.createCustomer({ name: 'Budi Santoso' }),
  );
}

/** Other scenarios share the database, so the restore is only added to this page's responses. */
const reportRestore = changeResponses('/sync', () => ({ restores: [RESTORE] }));

export const RESTORE_SCENARIO = [
  {
    route: 'SyncStatus',
    state: 'nothing-to-send',
    steps: [signInToNewShop(), setNetwork({ isOffline: true }), openRoute('SyncStatus')],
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
  { route: 'Queue', state: 'restored', steps: [reportRestore, syncNow(), openRoute('Queue')] },
  { route: 'SyncStatus', state: 'restored' },
  { route: 'SyncStatus', state: 'restored-end', steps: [scrollToEnd()] },
];
