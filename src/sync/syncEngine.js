import { createStore } from 'zustand/vanilla';

import { ApiError, isTransportError } from '../api/errors';
import { calculateBackoffMs } from './backoff';
import { createLiveConnection } from './liveConnection';
import { pullChanges } from './pull';
import { pushPendingEntries, uploadFailedEntries } from './push';
import { getKnownRestoreId } from './restores';

export const POLL_INTERVAL_MS = 15_000;

/**
 * Polling continues at a low rate while connected. The socket announces only urgent changes, not
 * another branch's points, and reports no error when it is half-open.
 */
export const LIVE_POLL_INTERVAL_MS = 60_000;

/** `isOnline` is the latest evidence about the server, from a sync run or from `connectivity`. */
export function createSyncStore() {
  return createStore(() => ({
    isOnline: true,
    isSyncing: false,
    isLive: false,
    lastSyncedAt: null,
    error: null,
  }));
}

async function pushThenPull(context) {
  const restoreId = getKnownRestoreId(context);
  let pushError = null;
  try {
    await pushPendingEntries(context);
    await uploadFailedEntries(context);
  } catch (error) {
    if (isTransportError(error)) throw error;
    pushError = error;
  }
  // An entry that waits for a retry must not keep prices and the queue from updating.
  await pullChanges(context);
  // A pull that reported a restore has put the lost entries back in the outbox.
  if (getKnownRestoreId(context) !== restoreId) await pushThenPull(context);
  else if (pushError) throw pushError;
}

/** Decides when to sync. `push.js` and `pull.js` hold what a run does. */
export function createSyncEngine({ adapters, syncStore, renewToken, ...dependencies }) {
  const { clock, sessionStore } = dependencies;
  /** By entry id: functions that take over a rejection, which otherwise marks the entry failed. */
  const rejectionHandlers = new Map();
  let subscriptions = null;
  let lastRun = Promise.resolve();
  let queuedRun = null;
  let timer = null;
  let failureCount = 0;
  let sessionNumber = 0;
  let hasNetwork = true;

  const liveConnection = createLiveConnection({
    adapters,
    getAccessToken: () => sessionStore.getState().accessToken,
    onChange: syncNow,
    onStatusChange(isLive) {
      const wasLive = syncStore.getState().isLive;
      syncStore.setState({ isLive });
      // Only a request can tell an outage from a revoked token.
      if (wasLive && !isLive) syncNow();
    },
  });

  function isActive() {
    return subscriptions !== null && sessionStore.getState().status === 'signedIn';
  }

  function scheduleRun() {
    const intervalMs = syncStore.getState().isLive ? LIVE_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
    timer = setTimeout(syncNow, failureCount > 0 ? calculateBackoffMs(failureCount) : intervalMs);
  }

  function markOnline() {
    if (!syncStore.getState().isOnline) syncStore.setState({ isOnline: true });
  }

  function finishRun(error) {
    failureCount = error ? failureCount + 1 : 0;
    syncStore.setState({
      isSyncing: false,
      isOnline: !isTransportError(error),
      error,
      ...(!error && { lastSyncedAt: clock.getNow().toISOString() }),
    });
    scheduleRun();
  }

  async function runSync() {
    if (!isActive()) return;
    const runSessionNumber = sessionNumber;
    const isCurrent = () => sessionNumber === runSessionNumber;
    const session = sessionStore.getState();
    let runError = null;
    clearTimeout(timer);
    syncStore.setState({ isSyncing: true });
    try {
      await pushThenPull({ ...dependencies, rejectionHandlers, session, isCurrent, markOnline });
      if (isCurrent()) await renewToken();
    } catch (error) {
      runError = error;
      if (!(error instanceof ApiError)) adapters.crashReporter.captureError(error);
    }
    if (isCurrent()) finishRun(runError);
  }

  /**
   * Resolves after a run that began after this call, and never rejects. One run is active at a
   * time, and all calls made meanwhile share the next one.
   */
  function syncNow() {
    queuedRun ??= lastRun.then(() => {
      queuedRun = null;
      return runSync();
    });
    lastRun = queuedRun;
    return queuedRun;
  }

  /** Abandons the previous user's run, timer and socket, and starts those of the current user. */
  function restartSync() {
    sessionNumber += 1;
    failureCount = 0;
    clearTimeout(timer);
    liveConnection.disconnect();
    // Without a session, no run could correct the result of the last one.
    syncStore.setState({ isOnline: hasNetwork, isSyncing: false });
    if (!isActive()) return;
    syncStore.setState({ isLive: false, lastSyncedAt: null, error: null });
    adapters.push.register();
    liveConnection.connect();
    syncNow();
  }

  /** A gained or lost network shows at once, but every report starts a run, which decides. */
  function handleConnectivityChange(isConnected) {
    const wasOnline = syncStore.getState().isOnline;
    if (isConnected !== hasNetwork) syncStore.setState({ isOnline: isConnected });
    hasNetwork = isConnected;
    if (!isActive()) return;
    if (isConnected && !wasOnline) {
      // The first request on a new network often fails, and must not inherit the outage's backoff.
      failureCount = 0;
      liveConnection.reconnect();
    }
    syncNow();
  }

  function handleAppResume() {
    if (!isActive()) return;
    liveConnection.reconnect();
    syncNow();
  }

  function start() {
    if (subscriptions) return;
    subscriptions = [
      adapters.connectivity.subscribe(handleConnectivityChange),
      adapters.push.onMessage(syncNow),
      sessionStore.subscribe((session, previous) => {
        if (session.status !== previous.status) restartSync();
      }),
    ];
    restartSync();
  }

  function stop() {
    subscriptions?.forEach((unsubscribe) => unsubscribe());
    subscriptions = null;
    restartSync();
  }

  return { start, stop, syncNow, handleAppResume, rejectionHandlers };
}
