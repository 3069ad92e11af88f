import { useRecordBranch } from '../../hooks/branches';
import { useBusiness } from '../../hooks/business';

/** Returns the header subtitle for a record, whose branch may differ from the active one. */
export function useBranchSubtitle(branchId) {
  const business = useBusiness();
  const branch = useRecordBranch(branchId);
  return [branch.name, business.name];
}
