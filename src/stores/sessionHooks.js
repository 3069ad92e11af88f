import { useMemo } from 'react';
import { useStore } from 'zustand';

import { compareNames } from '../domain/text';
import { useRuntime } from '../runtime/RuntimeContext';
import { listAvailableBranches } from './sessionStore';

function useSessionField(name) {
  return useStore(useRuntime().sessionStore, (state) => state[name]);
}

/** Returns true when a 401 ended the last session. */
export function useIsSessionExpired() {
  return useSessionField('isExpired');
}

export function useCurrentStaff() {
  return useSessionField('staff');
}

export function useSessionActions() {
  return useRuntime().sessionActions;
}

/** Returns null while the user has yet to pick a branch. */
export function useActiveBranch() {
  const activeBranchId = useSessionField('activeBranchId');
  return useStore(
    useRuntime().recordsStore,
    ({ branches }) => branches.find((branch) => branch.id === activeBranchId) ?? null,
  );
}

/** Returns the branches that the user can work in, by name. */
export function useAvailableBranches() {
  const staff = useCurrentStaff();
  const branches = useStore(useRuntime().recordsStore, (state) => state.branches);
  return useMemo(() => {
    const available = staff ? listAvailableBranches(staff, branches) : [];
    return available.sort(compareNames);
  }, [staff, branches]);
}
