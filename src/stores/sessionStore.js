import { createStore } from 'zustand/vanilla';

import { listAvailableBranches } from '../domain/team/staffBranches';

const TOKEN_KEY = 'klimis.accessToken';
const SESSION_KEY = 'klimis.session';
const BRANCH_KEY_PREFIX = 'klimis.activeBranch.';

const NO_SESSION = { accessToken: null, tokenIssuedAt: null, staff: null, activeBranchId: null };

/** Returns `preferredId` if it is available, else the only branch, else null: the user must pick. */
function chooseBranchId(staff, branches, preferredId) {
  const branchIds = listAvailableBranches(staff, branches).map((branch) => branch.id);
  if (branchIds.includes(preferredId)) return preferredId;
  return branchIds.length === 1 ? branchIds[0] : null;
}

/**
 * Who is signed in, and in which branch. `status` is `loading`, `outboxUnreadable`, `signedOut` or
 * `signedIn`.
 */
export function createSessionStore({ storage, secureStorage }) {
  /** `{staff, business, branches, tokenIssuedAt}`: enough to open the app without a snapshot. */
  let storedAccount = null;

  async function writeAccount(account) {
    await storage.writeValue(SESSION_KEY, account);
    storedAccount = account;
  }

  return createStore((set, get) => ({
    ...NO_SESSION,
    status: 'loading',
    isExpired: false,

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

    async activateSession({ accessToken, tokenIssuedAt, staff, branches }) {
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
      set({ ...NO_SESSION, status, isExpired });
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
  }));
}
