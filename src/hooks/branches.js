import { pickLinkedChanges } from '../domain/changes';
import { listAvailableBranches } from '../domain/team/staffBranches';
import { compareNames } from '../domain/text';
import { useLocalRecords } from './records';
import { useRuntime } from './runtime';
import { useCurrentStaff, useSessionField } from './session';
import { useSaveRecord } from './useSaveRecord';
import { useStore } from './useStore';

/** @typedef {import('../api/schema').components['schemas']['BranchRead']} Branch */
/** @typedef {import('../api/schema').components['schemas']['BranchUpdate']} BranchValues */

/** @returns {import('@tanstack/react-query').UseMutationResult<Branch, Error, BranchValues>} */
export function useSaveBranch(branchId, initialValues) {
  return useSaveRecord('branches', branchId, {
    initialValues,
    pickChanges: (values, earlierValues) =>
      pickLinkedChanges(values, earlierValues, ['lat', 'lng']),
  });
}

export const useBranches = () => useLocalRecords('branches');

/** Returns every branch by name, for a choice between them. */
export function useSortedBranches() {
  return [...useBranches()].sort(compareNames);
}

/** Returns null while the user has yet to pick a branch. */
export function useActiveBranch() {
  const activeBranchId = useSessionField('activeBranchId');
  return useStore(
    useRuntime().localRecordsStore,
    ({ branches }) => branches.find((branch) => branch.id === activeBranchId) ?? null,
  );
}

/** Returns the branches that the user can work in, by name. */
export function useAvailableBranches() {
  const staff = useCurrentStaff();
  const branches = useBranches();
  const available = staff ? listAvailableBranches(staff, branches) : [];
  return available.sort(compareNames);
}

/** The active branch substitutes for a `branchId` that is not on the device. */
export function useRecordBranch(branchId) {
  const activeBranch = useActiveBranch();
  return useBranches().find(({ id }) => id === branchId) ?? activeBranch;
}
