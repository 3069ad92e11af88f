import { fetchSyncPage } from '../api/sync';
import { ENTRY_TYPES } from './entryTypes';

/** Deletes the acknowledged entries, which the stored snapshot now includes. */
async function removeSyncedEntries({ outboxStore, recordsStore, staff }) {
  const { entries, removeEntries } = outboxStore.getState();
  const synced = entries.filter((entry) => entry.status === 'synced' && entry.staffId === staff.id);
  if (synced.length === 0) return;
  for (const [type, { retainedCollection }] of Object.entries(ENTRY_TYPES)) {
    if (!retainedCollection) continue;
    const records = synced.filter((entry) => entry.type === type).map((entry) => entry.record);
    await recordsStore.getState().saveRecords(retainedCollection, records);
  }
  await removeEntries(synced.map((entry) => entry.id));
}

/** Deletes the failed entries that an Admin has recorded or discarded. */
async function removeReviewedEntries({ apiClient, outboxStore, recordsStore, staff, isCurrent }) {
  const { entries, removeEntries } = outboxStore.getState();
  const { reviews, saveRecords } = recordsStore.getState();
  for (const entry of entries.filter(({ status }) => status === 'failed')) {
    const review = reviews.find(({ clientId }) => clientId === entry.id);
    if (!review || review.status === 'pending') continue;
    const { retainedCollection, fetchReviewedRecord } = ENTRY_TYPES[entry.type] ?? {};
    if (fetchReviewedRecord && entry.staffId === staff.id) {
      const record = await fetchReviewedRecord(apiClient, review);
      if (!isCurrent()) return;
      if (record) await saveRecords(retainedCollection, [record]);
    }
    await removeEntries([entry.id]);
  }
}

/** Pulls and stores every page of changes. A page that arrives after sign-out is dropped. */
export async function pullChanges(context) {
  const { apiClient, clock, recordsStore, responsesStore, isCurrent } = context;
  // Only a pull that begins after a response is certain to include its change.
  const { responses, removeResponses } = responsesStore.getState();
  let page;
  do {
    if (!isCurrent()) return;
    page = await fetchSyncPage(apiClient, recordsStore.getState().getCursor());
    await clock.setServerTime(page.serverTime);
    if (!isCurrent()) return;
    await recordsStore.getState().applyPage(page);
  } while (page.hasMore);

  if (!isCurrent()) return;
  removeResponses(responses);
  const { branches } = context.localRecordsStore.getState();
  await context.sessionStore.getState().updateAccess(page.currentStaff, branches);
  if (isCurrent()) await removeSyncedEntries(context);
  if (isCurrent()) await removeReviewedEntries(context);
}
