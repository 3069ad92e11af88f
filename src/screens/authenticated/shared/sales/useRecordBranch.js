import { useBranches } from '../../../../stores/recordHooks';
import { useActiveBranch } from '../../../../stores/sessionHooks';

/** The active branch substitutes for a `branchId` that is not on the device. */
export function useRecordBranch(branchId) {
  const activeBranch = useActiveBranch();
  return useBranches().find(({ id }) => id === branchId) ?? activeBranch;
}
