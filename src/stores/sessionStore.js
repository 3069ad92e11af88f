import { createStore } from 'zustand/vanilla';

import { listAvailableBranches } from '../domain/team/staffBranches';

const TOKEN_KEY = 'klimis.accessToken';
const SESSION_KEY = 'klimis.session';
const BRANCH_KEY_PREFIX = 'klimis.activeBranch.';

const NO_SESSION = {
  accessToken: null,
  tokenIssuedAt: null,
  staff: null,
  activeBranchId: null,
  /** `{device, operators}` on a counter device. `operators` is null until its first pull. */
  counter: null,
  isLocked: false,
};

const findOperator = (counter, staffId) => counter.operators?.find(({ id }) => id === staffId);

function convertToStaff({ pinHash, ...operator }, device) {
  return { ...operator, branchIds: [device.branchId], isOperator: true };
}

/** Returns `preferredId` if it is available, else the only branch, else null: the user must pick. */
function chooseBranchId(staff, branches, preferredId) {
  const branchIds = listAvailableBranches(staff, branches).map((branch) => branch.id);
  if (branchIds.includes(preferredId)) return preferredId;
  return branchIds.length === 1 ? branchIds[0] : null;
}

/**
 * Who is signed in, and in which branch. `status` is `loading`, `outboxUnreadable`, `signedOut` or
 * `signedIn`. On a counter, `staff` is the last person who unlocked it, also while it `isLocked`.
 */
export function createSessionStore({ storage, secureStorage }) {
  /** `{staff or counter, business, branches, tokenIssuedAt}`: enough to open without a snapshot. */
  let storedAccount = null;

  async function writeAccount(account) {
    await storage.writeValue(SESSION_KEY, account);
    storedAccount = account;
  }

  return createStore((set, get) => ({
    ...NO_SESSION,
    status: 'loading',
    isExpired: false,
    /** Whether the session that expired was a counter's. */
    wasCounter: false,

    /** Returns the stored session or null. The iOS keychain outlives a reinstall, so both must exist. */
    async readSession() {
      storedAccount = await storage.readValue(SESSION_KEY);
      if (!storedAccount) {
        await secureStorage.removeItem(TOKEN_KEY);
        return null;
      }
      const accessToken = await secureStorage.getItem(TOKEN_KEY);
      return accessToken ? { ...storedAccount, accessToken } : null;
    },

    async writeSession({ accessToken, ...account }) {
      await secureStorage.setItem(TOKEN_KEY, accessToken);
      await writeAccount(account);
    },

    async activateSession({ accessToken, tokenIssuedAt, staff, counter, branches }) {
      if (counter) {
        const activeBranchId = counter.device.branchId;
        set({ status: 'signedIn', accessToken, counter, isLocked: true, activeBranchId });
        return;
      }
      const rememberedId = await storage.readValue(BRANCH_KEY_PREFIX + staff.id);
      const activeBranchId = chooseBranchId(staff, branches, rememberedId);
      set({
        status: 'signedIn',
        isExpired: false,
        accessToken,
        tokenIssuedAt,
        staff,
        activeBranchId,
      });
      if (activeBranchId !== rememberedId) await get().selectBranch(activeBranchId);
    },

    async replaceToken(session) {
      set({ accessToken: session.accessToken, tokenIssuedAt: session.tokenIssuedAt });
      await get().writeSession(session);
    },

    async endSession({ status, isExpired = false }) {
      set({ ...NO_SESSION, status, isExpired, wasCounter: get().counter !== null });
      await storage.removeValue(SESSION_KEY);
      await secureStorage.removeItem(TOKEN_KEY);
    },

    async selectBranch(activeBranchId) {
      set({ activeBranchId });
      await storage.writeValue(BRANCH_KEY_PREFIX + get().staff.id, activeBranchId);
    },

    /** Applies the role and branches that a pull reported. */
    async updateAccess(staff, branches) {
      const activeBranchId = chooseBranchId(staff, branches, get().activeBranchId);
      const writes = [];
      if (activeBranchId !== get().activeBranchId) writes.push(get().selectBranch(activeBranchId));
      if (JSON.stringify(staff) !== JSON.stringify(get().staff)) {
        set({ staff });
        writes.push(writeAccount({ ...storedAccount, staff, branches }));
      }
      await Promise.all(writes);
    },

    /** Applies a pull's `counter`. An operator whose PIN was changed or withdrawn is locked out. */
    async updateCounter(counter) {
      const { counter: previousCounter, staff } = get();
      if (JSON.stringify(counter) === JSON.stringify(storedAccount.counter)) return;
      const operator = findOperator(counter, staff?.id);
      if (operator && operator.pinHash === findOperator(previousCounter, staff.id).pinHash) {
        set({ counter, staff: convertToStaff(operator, counter.device) });
      } else {
        set({ counter, staff: null, isLocked: true });
      }
      await writeAccount({ ...storedAccount, counter });
    },

    lockCounter: () => set({ isLocked: true }),

    /** Does nothing if a pull has just withdrawn the PIN of `staffId`, or revoked the device. */
    unlockCounter(staffId) {
      const { counter } = get();
      const operator = counter && findOperator(counter, staffId);
      if (operator) set({ staff: convertToStaff(operator, counter.device), isLocked: false });
    },
  }));
}
