import { useShallow } from 'zustand/react/shallow';

import { getBusinessId, isSessionEntry } from '../sync/entryOwnership';
import { isUnsentEntry } from '../sync/localRecords';
import { useLocalRecords } from './records';
import { useRuntime } from './runtime';
import { useRefresh } from './useRefresh';
import { useStore } from './useStore';

export function useIsOnline() {
  return useStore(useRuntime().syncStore, (state) => state.isOnline);
}

/** Returns `online`, `offline`, or `serverUnavailable` when only the API's proxy responds. */
export function useConnectionStatus() {
  return useStore(useRuntime().syncStore, ({ isOnline, error }) => {
    if (isOnline) return 'online';
    return error?.code === 'server_unavailable' ? 'serverUnavailable' : 'offline';
  });
}

export function useHasSyncError() {
  return useStore(useRuntime().syncStore, (state) => state.error !== null);
}

/** Returns a function that runs a sync, and resolves with `{error, failedCount}` for the user. */
export function useRunSync() {
  const { outboxStore, sessionStore, syncEngine, syncStore } = useRuntime();
  return async () => {
    const session = sessionStore.getState();
    await syncEngine.syncNow();
    const isOwnFailure = (entry) => isSessionEntry(session, entry) && entry.status === 'failed';
    const failedCount = outboxStore.getState().entries.filter(isOwnFailure).length;
    return { error: syncStore.getState().error, failedCount };
  };
}

export function useSyncState() {
  return useStore(useRuntime().syncStore);
}

export function useOutboxActions() {
  return useRuntime().outboxActions;
}

/** Returns the entries that match `predicate(entry, session)`, oldest first. */
function useFilteredEntries(predicate) {
  const { outboxStore, sessionStore } = useRuntime();
  const staff = useStore(sessionStore, (state) => state.staff);
  const counter = useStore(sessionStore, (state) => state.counter);
  return useStore(
    outboxStore,
    useShallow(({ entries }) => entries.filter((entry) => predicate(entry, { staff, counter }))),
  );
}

/** Returns the pending and failed entries of the user, or of all a counter's operators, oldest first. */
export function useOutboxEntries() {
  return useFilteredEntries(
    (entry, session) => isSessionEntry(session, entry) && entry.status !== 'synced',
  );
}

/** Returns the current user's entries that the server has neither recorded nor holds for review. */
export function useUnsentEntries() {
  const reviews = useLocalRecords('reviews');
  return useOutboxEntries().filter((entry) => isUnsentEntry(entry, reviews));
}

/** Returns a list's `refreshing` and `onRefresh` props. They sync, and call `refetch` if given. */
export function usePullToRefresh(refetch) {
  const { syncEngine } = useRuntime();
  return useRefresh(() => Promise.all([syncEngine.syncNow(), refetch?.()]));
}

/** Returns the unsent entries that other staff of this business left on the device. */
export function useOtherStaffEntries() {
  const reviews = useLocalRecords('reviews');
  return useFilteredEntries(
    (entry, session) =>
      entry.businessId === getBusinessId(session) &&
      !isSessionEntry(session, entry) &&
      isUnsentEntry(entry, reviews),
  );
}

/** Returns everyone's unsent entries that belong to this business's other branches. */
export function useUnsentEntriesOutsideBranch(branchId) {
  const reviews = useLocalRecords('reviews');
  return useFilteredEntries(
    (entry, session) =>
      entry.businessId === getBusinessId(session) &&
      entry.branchId !== branchId &&
      isUnsentEntry(entry, reviews),
  );
}

/** Returns the pending entries that were made while the device was a counter. */
export function usePendingCounterEntries() {
  return useFilteredEntries((entry) => entry.deviceId && entry.status === 'pending');
}

/** `notice` is set after the user's offline shift was merged into one that was already open. */
export function useMergeNotice() {
  const { outboxStore, sessionStore } = useRuntime();
  const staffId = useStore(sessionStore, (state) => state.staff?.id);
  const notice = useStore(outboxStore, (state) => state.mergeNotice);
  return {
    notice: notice?.staffId === staffId ? notice : null,
    dismissNotice: outboxStore.getState().dismissMergeNotice,
  };
}

/** Returns the user's notices about dropped or changed entries, oldest first. */
export function useEntryNotices() {
  const { entryNoticesStore, sessionStore } = useRuntime();
  const staff = useStore(sessionStore, (state) => state.staff);
  const { notices, dismissNotices } = useStore(entryNoticesStore);
  const isForUser = ({ businessId, staffId }) =>
    businessId === staff?.businessId && (staffId === null || staffId === staff.id);
  return { notices: notices.filter(isForUser), dismissNotices };
}

/** `count` is the number of stored entries that could not be read. */
export function useCorruptionNotice() {
  const { outboxStore } = useRuntime();
  return {
    count: useStore(outboxStore, (state) => state.corruptEntryCount),
    dismissNotice: outboxStore.getState().dismissCorruptionNotice,
  };
}
