import { createApiClient } from '../api/client';
import { createQueryClient } from '../api/queryClient';
import { createI18n } from '../i18n/createI18n';
import { resolveLanguage } from '../i18n/languages';
import { createAcknowledgedEntries } from '../stores/acknowledgedEntries';
import { createCartStore } from '../stores/cartStore';
import { createDeviceStorage } from '../stores/deviceStorage';
import { createEntryNoticesStore } from '../stores/entryNoticesStore';
import { createMirroredStorage } from '../stores/mirroredStorage';
import { createOutboxStore } from '../stores/outboxStore';
import { createPinFailuresStore } from '../stores/pinFailuresStore';
import { createPreferencesStore } from '../stores/preferencesStore';
import { createRecordsStore } from '../stores/recordsStore';
import { createResponsesStore } from '../stores/responsesStore';
import { createRestoresStore } from '../stores/restoresStore';
import { createSessionStore } from '../stores/sessionStore';
import { createClock } from '../sync/clock';
import { findLocalSale } from '../sync/localRecords';
import { createLocalRecordsStore } from '../sync/localRecordsStore';
import { createOutboxActions } from '../sync/outboxActions';
import { createPictureCache } from '../sync/pictureCache';
import { createSyncEngine, createSyncStore } from '../sync/syncEngine';
import { bindCartToSession } from './cartOwnership';
import { createCounterActions } from './counterActions';
import { createSessionActions } from './sessionActions';

function createState(adapters) {
  const { crashReporter, fileStorage, secureStorage, createId } = adapters;
  const storage = createDeviceStorage(adapters);
  const mirror = createDeviceStorage({ keyValueStorage: fileStorage, crashReporter });
  const clock = createClock(storage, adapters.getDeviceTimeMs);
  const sourceStores = {
    sessionStore: createSessionStore({ storage, secureStorage }),
    recordsStore: createRecordsStore(storage),
    responsesStore: createResponsesStore(),
    outboxStore: createOutboxStore(
      createMirroredStorage({ primary: storage, mirror, crashReporter }),
    ),
  };
  return {
    ...sourceStores,
    localRecordsStore: createLocalRecordsStore(sourceStores),
    acknowledgedEntries: createAcknowledgedEntries(storage),
    restoresStore: createRestoresStore(storage),
    entryNoticesStore: createEntryNoticesStore(storage),
    clock,
    queryClient: createQueryClient(),
    syncStore: createSyncStore(),
    cartStore: createCartStore({ storage, createId, clock }),
    pinFailuresStore: createPinFailuresStore(storage),
    preferencesStore: createPreferencesStore(storage),
  };
}

/** The app may have been killed after storing a sale, with a write of the cart outstanding. */
function removePaidCarts({ cartStore, localRecordsStore, outboxStore }) {
  const { cart, clearCart, removeBills } = cartStore.getState();
  const isPaid = ({ clientId }) =>
    outboxStore.getState().entries.some(({ id }) => id === clientId) ||
    findLocalSale(localRecordsStore.getState(), clientId) !== null;
  if (isPaid(cart)) clearCart();
  removeBills((bill) => isPaid(bill.cart));
}

async function openSession(state, session) {
  removePaidCarts(state);
  if (!session) return;
  const { branches } = state.localRecordsStore.getState();
  await state.sessionStore.getState().activateSession({ ...session, branches });
}

/** Restores the stored state once the outbox is loaded. It needs no connection. */
async function loadState(state, captureError) {
  const { cartStore, clock, recordsStore, restoresStore, sessionStore } = state;
  await Promise.all([
    clock.load(),
    state.pinFailuresStore.getState().load(),
    restoresStore.getState().load(),
    state.entryNoticesStore.getState().load(),
  ]);
  const session = await sessionStore.getState().readSession();
  await Promise.all([cartStore.getState().load(session), recordsStore.getState().load(session)]);

  // No `await` may separate these calls, or a screen would take the unread customers for none.
  const sessionOpening = openSession(state, session);
  recordsStore.getState().loadCustomers(session, sessionOpening).catch(captureError);
  await sessionOpening;
}

/** Creates the state and services of one device from its `adapters`. */
export function createRuntime(adapters) {
  const state = createState(adapters);
  const { outboxStore, pinFailuresStore, preferencesStore, sessionStore } = state;
  const { captureError } = adapters.crashReporter;
  const getLanguage = () => resolveLanguage(preferencesStore.getState().language);
  const translate = (key, values) => createI18n(getLanguage()).t(key, values);
  const apiClient = createApiClient({
    adapters,
    getLanguage,
    getAccessToken: () => sessionStore.getState().accessToken,
    getOperatorId() {
      const { staff } = sessionStore.getState();
      return staff?.isOperator ? staff.id : null;
    },
    onUnauthorized: (accessToken) => sessionActions.expireSession(accessToken).catch(captureError),
  });
  const pictureCache = createPictureCache({ ...state, adapters, apiClient });
  const dependencies = { ...state, adapters, apiClient, pictureCache, getLanguage, translate };
  const sessionActions = createSessionActions(dependencies);
  const syncEngine = createSyncEngine({ ...dependencies, renewToken: sessionActions.renewToken });
  const outboxActions = createOutboxActions({ ...dependencies, syncEngine });
  const counterActions = createCounterActions({ ...dependencies, sessionActions, syncEngine });
  let loading = null;
  let isStarted = false;

  bindCartToSession(state);

  /**
   * No session opens without the outbox: its sales would be missing from the shift's totals, and
   * new entries would be sent ahead of them. The next `start` tries again.
   */
  async function loadDevice() {
    await preferencesStore.getState().load();
    await pictureCache.load().catch(captureError);
    try {
      await outboxStore.getState().load();
    } catch (error) {
      captureError(error);
      loading = null;
      sessionStore.setState({ status: 'outboxUnreadable' });
      return;
    }
    await loadState(state, captureError).catch(captureError);
    if (sessionStore.getState().status !== 'signedIn') {
      // If AsyncStorage lost the session, Sign in must say that the entries are still there.
      const isExpired = outboxStore.getState().entries.some(({ status }) => status === 'pending');
      sessionStore.setState({ status: 'signedOut', isExpired });
      // The app may have been killed during a sign-out.
      await pictureCache.removeUnreferenced();
    }
  }

  /** The session opens, and the app shows, before the customers have loaded and this resolves. */
  async function start() {
    isStarted = true;
    loading ??= loadDevice();
    await loading;
    if (!isStarted) return;
    syncEngine.start();
    pinFailuresStore.getState().startCountdown();
    await state.recordsStore.getState().customersLoad;
  }

  function stop() {
    isStarted = false;
    syncEngine.stop();
    pinFailuresStore.getState().stopCountdown();
  }

  return {
    ...dependencies,
    sessionActions,
    counterActions,
    outboxActions,
    syncEngine,
    start,
    stop,
  };
}
