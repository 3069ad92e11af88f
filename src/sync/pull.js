import { fetchSyncPage } from '../api/sync';

/** Deletes the entries whose outcome the stored snapshot now holds. */
async function removeSettledEntries({ outboxStore, recordsStore, staff }) {
  const { reviews, saveReceipts } = recordsStore.getState();
  const { entries, removeEntries } = outboxStore.getState();
  const resolvedIds = new Set(
    reviews.filter((review) => review.status !== 'pending').map((review) => review.clientId),
  );
  const synced = entries.filter((entry) => entry.status === 'synced' && entry.staffId === staff.id);
  const resolved = entries.filter(
    (entry) => entry.status === 'failed' && resolvedIds.has(entry.id),
  );
  if (synced.length === 0 && resolved.length === 0) return;

  await saveReceipts(synced.filter((entry) => entry.type === 'sale').map((entry) => entry.record));
  await removeEntries([...synced, ...resolved].map((entry) => entry.id));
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
  if (isCurrent()) await removeSettledEntries(context);
}
