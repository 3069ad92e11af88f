import { getBusinessId } from './entryOwnership';
import { ENTRY_TYPES } from './entryTypes';

/** Covers a difference between the clocks of the API's hosts and the database's. */
const CLOCK_TOLERANCE_MS = 60_000;

const getLastId = (restores) => restores[restores.length - 1]?.id ?? 'none';

/** Returns the `X-Restore-Id` of an entry. The server stores nothing while it is out of date. */
export function getKnownRestoreId({ restoresStore, session }) {
  return getLastId(restoresStore.getState().getRestores(getBusinessId(session)));
}

function mayBeLost({ acknowledgedAt }, { backupAt, restoredAt }) {
  return (
    acknowledgedAt >= Date.parse(backupAt) - CLOCK_TOLERANCE_MS &&
    acknowledgedAt <= Date.parse(restoredAt) + CLOCK_TOLERANCE_MS
  );
}

function buildResentEntry(entry) {
  return {
    ...entry,
    ...ENTRY_TYPES[entry.type]?.buildResentFields?.(entry),
    status: 'pending',
    serverErrorCount: 0,
    error: null,
  };
}

/** Stores `entry` in the form in which a restore would put it back in the outbox. */
export function keepAcknowledgedEntry({ acknowledgedEntries }, entry, acknowledgedAt) {
  return acknowledgedEntries.addEntry({ ...buildResentEntry(entry), acknowledgedAt });
}

/** Puts the lost entries of every user of the business back, ahead of the newer ones. */
async function requeueLostEntries({ acknowledgedEntries, outboxStore, session }, restores) {
  const outbox = outboxStore.getState();
  const isOfBusiness = (entry) => entry.businessId === getBusinessId(session);
  for (const entry of outbox.entries.filter(isOfBusiness)) {
    if (entry.status === 'synced') await outbox.updateEntry(entry.id, buildResentEntry(entry));
  }

  const lostEntries = (await acknowledgedEntries.listEntries())
    .filter(isOfBusiness)
    .filter((entry) => restores.some((restore) => mayBeLost(entry, restore)));
  // Newest first, so that the order also holds if the app is killed and this is repeated.
  for (const entry of lostEntries.reverse()) {
    await outbox.prependEntry(entry);
    await acknowledgedEntries.removeEntry(entry);
  }
}

/** Acts on the `restores` of a sync page, unless the device has handled them before. */
export async function handleRestores(context, restores = []) {
  const { queryClient, recordsStore, restoresStore, session } = context;
  if (getLastId(restores) === getKnownRestoreId(context)) return;

  const { getRestores, saveRestores } = restoresStore.getState();
  const knownIds = getRestores(getBusinessId(session)).map(({ id }) => id);
  const newRestores = restores.filter(({ id }) => !knownIds.includes(id));
  await requeueLostEntries(context, newRestores);
  // A resent sale gets a new `id`, and a saved receipt may show a void that is now undone.
  await recordsStore.getState().clearCollection('receipts');
  queryClient.invalidateQueries();
  await saveRestores(getBusinessId(session), restores);
}
