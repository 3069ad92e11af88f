import { readSession } from '../api/sessions';
import { createTaskQueue } from '../stores/taskQueue';
import { removePersonalEntries } from './personalEntries';

export const TOKEN_RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Signs in and out, and keeps one user's data from reaching the next. The outbox survives both. */
export function createSessionActions({
  acknowledgedEntries,
  apiClient,
  cartStore,
  outboxStore,
  pictureCache,
  pinFailuresStore,
  queryClient,
  recordsStore,
  responsesStore,
  sessionStore,
}) {
  const enqueueTask = createTaskQueue();
  let sessionRequestCount = 0;

  async function endSession(nextState) {
    queryClient.clear();
    responsesStore.getState().clearResponses();
    await Promise.all([
      sessionStore.getState().endSession(nextState),
      recordsStore.getState().reset(null),
      pinFailuresStore.getState().clearAllFailures(),
    ]);
    await pictureCache.removeUnreferenced();
  }

  function removeBusinessBills() {
    const branchIds = recordsStore.getState().branches.map((branch) => branch.id);
    cartStore.getState().removeBills((bill) => branchIds.includes(bill.branchId));
  }

  /** The previous session is removed first, so a crash never pairs its user with the new token. */
  async function startSession(session) {
    const { status, writeSession, activateSession } = sessionStore.getState();
    try {
      await endSession({ status: status === 'signedIn' ? 'loading' : 'signedOut' });
      await recordsStore.getState().reset(session);
      await writeSession(session);
      await activateSession(session);
    } catch (error) {
      await endSession({ status: 'signedOut' });
      throw error;
    }
  }

  /** Ignores a token that arrives after its user has signed out. */
  async function replaceToken(session) {
    const current = sessionStore.getState();
    if (current.staff?.id === session.staff.id) await current.replaceToken(session);
  }

  async function changeSession(fetchSession, applySession) {
    sessionRequestCount += 1;
    try {
      const session = await fetchSession();
      await enqueueTask(() => applySession({ ...session, tokenIssuedAt: Date.now() }));
    } finally {
      sessionRequestCount -= 1;
    }
  }

  function requestSession(path, body, applySession) {
    return changeSession(() => apiClient.post(path, body).then(readSession), applySession);
  }

  return {
    register: (body) => requestSession('/auth/register', body, startSession),
    signIn: (body) => requestSession('/auth/login', body, startSession),
    acceptInvitation: (body) => requestSession('/auth/accept', body, startSession),
    resetPassword: (body) => requestSession('/auth/reset-password', body, startSession),
    switchBusiness: (staffId) => requestSession('/auth/switch', { staffId }, startSession),
    changePassword: (body) => requestSession('/auth/change-password', body, replaceToken),
    /** Starts the session that `fetchSession` resolves with. It may revoke the current token. */
    replaceSession: (fetchSession) => changeSession(fetchSession, startSession),
    selectBranch: (branchId) => sessionStore.getState().selectBranch(branchId),

    /** Renews a personal token once a day. A device clock that was set back also counts as due. */
    async renewToken() {
      if (sessionStore.getState().counter) return;
      const tokenAgeMs = Date.now() - sessionStore.getState().tokenIssuedAt;
      if (tokenAgeMs >= 0 && tokenAgeMs < TOKEN_RENEWAL_INTERVAL_MS) return;
      await requestSession('/auth/refresh', undefined, replaceToken);
    },

    /** Signs out at once, without waiting for the server to revoke the token. */
    signOut() {
      Promise.allSettled([apiClient.post('/auth/logout')]);
      return enqueueTask(() => endSession({ status: 'signedOut' }));
    },

    /** The deletion revokes the token, so a 401 during it is not an expired session. */
    async deleteAccount(body) {
      sessionRequestCount += 1;
      try {
        const { data: memberships } = await apiClient.get('/auth/memberships');
        const staffIds = memberships.items.map((membership) => membership.staffId);
        await apiClient.post('/auth/delete-account', body);
        cartStore.getState().clearCart();
        if (body.businessName) removeBusinessBills();
        await enqueueTask(() => endSession({ status: 'signedOut' }));
        await removePersonalEntries({ acknowledgedEntries, outboxStore }, staffIds);
      } finally {
        sessionRequestCount -= 1;
      }
    },

    /** Handles a 401, unless `rejectedToken` has been replaced or is being replaced. */
    expireSession(rejectedToken) {
      return enqueueTask(async () => {
        if (sessionRequestCount > 0 || rejectedToken !== sessionStore.getState().accessToken)
          return;
        await endSession({ status: 'signedOut', isExpired: true });
      });
    },
  };
}
