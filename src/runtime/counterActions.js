import { isDuplicateResponse } from '../api/client';
import { ApiError } from '../api/errors';
import { buildTokenConfig, readSession } from '../api/sessions';
import { hasPermission } from '../domain/permissions';
import { verifyPin } from '../domain/team/pins';
import { getPinFailures } from '../stores/pinFailuresStore';

/** Turns the device into a branch's counter and back, and unlocks it for an operator. */
export function createCounterActions({
  apiClient,
  localRecordsStore,
  pinFailuresStore,
  queryClient,
  sessionActions,
  sessionStore,
  syncEngine,
  translate,
}) {
  function revokeToken(accessToken) {
    Promise.allSettled([apiClient.post('/auth/logout', undefined, buildTokenConfig(accessToken))]);
  }

  async function registerDevice({ id, ...settings }) {
    const branchId = sessionStore.getState().activeBranchId;
    const response = await apiClient.post('/devices', { id, branchId, ...settings });
    const { accessToken, ...device } = readSession(response);
    // The form may have been changed since an attempt whose response was lost.
    if (isDuplicateResponse(response)) await apiClient.patch(`/devices/${id}`, settings);
    const { business, branches } = localRecordsStore.getState();
    return { accessToken, business, branches, counter: { device, operators: null } };
  }

  /** A sign-in opens the user's most recent business, which need not be the counter's. */
  async function fetchAdminSession(credentials) {
    const adminIds = localRecordsStore
      .getState()
      .staff.filter((staff) => hasPermission(staff, 'manageSettings'))
      .map((staff) => staff.id);
    const session = readSession(
      await apiClient.post('/auth/login', credentials, buildTokenConfig(null)),
    );
    if (adminIds.includes(session.staff.id)) return session;

    const config = buildTokenConfig(session.accessToken);
    try {
      const { data } = await apiClient.get('/auth/memberships', config);
      const staffId = adminIds.find((id) => data.items.some((item) => item.staffId === id));
      if (staffId) return readSession(await apiClient.post('/auth/switch', { staffId }, config));
    } finally {
      revokeToken(session.accessToken);
    }
    const message = translate('counter:adminSignIn.notAdmin');
    throw new ApiError({ status: 403, code: 'forbidden', message });
  }

  return {
    /** Registers the device with `{id, name, idleLockMinutes}`, and signs the Admin out of it. */
    async becomeCounter(values) {
      const { accessToken } = sessionStore.getState();
      await sessionActions.replaceSession(() => registerDevice(values));
      revokeToken(accessToken);
    },

    /** Sends what it can, revokes the counter, and signs in the Admin who has `credentials`. */
    async leaveCounter(credentials) {
      const { device } = sessionStore.getState().counter;
      await syncEngine.syncNow();
      await sessionActions.replaceSession(async () => {
        const session = await fetchAdminSession(credentials);
        await apiClient.delete(`/devices/${device.id}`, buildTokenConfig(session.accessToken));
        return session;
      });
    },

    lockCounter: () => sessionStore.getState().lockCounter(),

    /** Resolves with whether `pin` was accepted. During a lockout, not even the right one is. */
    async unlockCounter({ id, pinHash }, pin) {
      const pinFailures = pinFailuresStore.getState();
      if (getPinFailures(pinFailures, pinHash).lockoutMs > 0) return false;
      if (!verifyPin(pin, pinHash)) {
        await pinFailures.addFailure(pinHash);
        return false;
      }
      if (sessionStore.getState().staff?.id !== id) queryClient.clear();
      sessionStore.getState().unlockCounter(id);
      await pinFailures.clearFailures(pinHash);
      return true;
    },
  };
}
