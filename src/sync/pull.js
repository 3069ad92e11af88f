import { fetchSyncPage, fetchTransaction } from '../api/sync';

/** Deletes the acknowledged entries, which the stored snapshot now includes. */
async function removeSyncedEntries({ outboxStore, recordsStore, staff }) {
  const { entries, removeEntries } = outboxStore.getState();
  const synced = entries.filter((entry) => entry.status === 'synced' && entry.staffId === staff.id);
  if (synced.length === 0) return;
  const sales = synced.filter((entry) => entry.type === 'sale').map((entry) => entry.record);
  await recordsStore.getState().saveReceipts(sales);
  await removeEntries(synced.map((entry) => entry.id));
}

/** Deletes the failed entries that an Admin has recorded or discarded. */
async function removeReviewedEntries({ apiClient, outboxStore, recordsStore, staff, isCurrent }) {
  const { entries, removeEntries } = outboxStore.getState();
  const { reviews, saveReceipts } = recordsStore.getState();
  for (const entry of entries.filter(({ status }) => status === 'failed')) {
    const review = reviews.find(({ clientId }) => clientId === entry.id);
    if (!review || review.status === 'pending') continue;
    if (review.transactionId && entry.staffId === staff.id) {
      // A sale that was recorded on a closed shift is not part of a pull.
      const sale = await fetchTransaction(apiClient, review.transactionId);
      if (!isCurrent()) return;
      if (sale) await saveReceipts([sale]);
    }
    await removeEntries([entry.id]);
  }
}

/** Pulls and stores every page of changes. A page that arrives after sign-out is dropped. */
export async function pullChanges(context) {
  const { apiClient, clock, recordsStore, sessionStore, isCurrent } = context;
  let page;
  do {
    if (!isCurrent()) return;
    page = await fetchSyncPage(apiClient, recordsStore.getState().getCursor());
    await clock.setServerTime(page.serverTime);
    if (!isCurrent()) return;
    await recordsStore.getState().applyPage(page);
  } while (page.hasMore);

  if (!isCurrent()) return;
  await sessionStore.getState().updateAccess(page.currentStaff, recordsStore.getState().branches);
  if (isCurrent()) await removeSyncedEntries(context);
  if (isCurrent()) await removeReviewedEntries(context);
}
