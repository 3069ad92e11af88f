import { fetchSyncPage } from '../api/sync';
import { getBusinessId, isSessionEntry } from './entryOwnership';
import { ENTRY_TYPES } from './entryTypes';
import { isUnsentEntry } from './localRecords';
import { handleRestores, keepAcknowledgedEntry } from './restores';

/** Moves the acknowledged entries out of the outbox, since the stored snapshot includes them. */
async function removeSyncedEntries(context, acknowledgedAt) {
  const { outboxStore, recordsStore, session } = context;
  const { entries, removeEntries } = outboxStore.getState();
  const synced = entries.filter(
    (entry) => entry.status === 'synced' && isSessionEntry(session, entry),
  );
  if (synced.length === 0) return;
  for (const [type, { retainedCollection }] of Object.entries(ENTRY_TYPES)) {
    if (!retainedCollection) continue;
    const records = synced.filter((entry) => entry.type === type).map((entry) => entry.record);
    await recordsStore.getState().saveRecords(retainedCollection, records);
  }
  for (const entry of synced) await keepAcknowledgedEntry(context, entry, acknowledgedAt);
  await removeEntries(synced.map((entry) => entry.id));
}

/** Deletes the failed entries that an Admin has recorded or discarded. */
async function removeReviewedEntries(context, acknowledgedAt) {
  const { apiClient, outboxStore, recordsStore, session, isCurrent } = context;
  const { entries, removeEntries } = outboxStore.getState();
  const { reviews, saveRecords } = recordsStore.getState();
  for (const entry of entries.filter(({ status }) => status === 'failed')) {
    const review = reviews.find(({ clientId }) => clientId === entry.id);
    if (!review || review.status === 'pending') continue;
    const { retainedCollection, fetchReviewedRecord } = ENTRY_TYPES[entry.type] ?? {};
    const reviewedRecord = await fetchReviewedRecord?.(apiClient, review);
    if (!isCurrent()) return;
    if (reviewedRecord && isSessionEntry(session, entry)) {
      await saveRecords(retainedCollection, [reviewedRecord]);
    }
    if (review.status === 'recorded') {
      const record = reviewedRecord ?? entry.record;
      await keepAcknowledgedEntry(context, { ...entry, record }, acknowledgedAt);
    }
    await removeEntries([entry.id]);
  }
}

/** A counter reports this with each pull, for the Admins' list of devices. */
function countUnsentEntries({ localRecordsStore, outboxStore, session }) {
  const { reviews } = localRecordsStore.getState();
  const { entries } = outboxStore.getState();
  return entries.filter(
    (entry) => entry.businessId === getBusinessId(session) && isUnsentEntry(entry, reviews),
  ).length;
}

/** Pulls and stores every page of changes. A page that arrives after sign-out is dropped. */
export async function pullChanges(context) {
  const { apiClient, clock, recordsStore, responsesStore, isCurrent } = context;
  // Only a pull that begins after a response is certain to include its change.
  const { responses, removeResponses } = responsesStore.getState();
  // Unreadable customers reset the cursor.
  await recordsStore.getState().customersLoad;
  let page;
  do {
    if (!isCurrent()) return;
    page = await fetchSyncPage(apiClient, {
      cursor: recordsStore.getState().getCursor(),
      unsentCount: context.session.counter && countUnsentEntries(context),
    });
    await clock.setServerTime(page.serverTime);
    if (!isCurrent()) return;
    // Before the page, so that a shift which the restore lost never leaves the screen.
    await handleRestores(context, page.restores);
    if (!isCurrent()) return;
    await recordsStore.getState().applyPage(page);
  } while (page.hasMore);

  if (!isCurrent()) return;
  removeResponses(responses);
  const { branches } = context.localRecordsStore.getState();
  const { updateAccess, updateCounter } = context.sessionStore.getState();
  await (page.counter ? updateCounter(page.counter) : updateAccess(page.currentStaff, branches));
  const serverTime = Date.parse(page.serverTime);
  if (isCurrent()) await removeSyncedEntries(context, serverTime);
  if (isCurrent()) await removeReviewedEntries(context, serverTime);
  await context.acknowledgedEntries.removeExpiredEntries(serverTime);
}
