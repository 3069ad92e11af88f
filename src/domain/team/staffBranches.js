import { hasPermission } from '../permissions';

/** Returns the active cashiers and barbers of the branch. */
export function listAssignedStaff(staffList, branchId) {
  return staffList.filter(
    (staff) =>
      staff.active &&
      !hasPermission(staff, 'accessAllBranches') &&
      staff.branchIds.includes(branchId),
  );
}

export function canWorkInBranch(staff, branchId) {
  return hasPermission(staff, 'accessAllBranches') || staff.branchIds.includes(branchId);
}

export function listAvailableBranches(staff, branches) {
  return branches
    .filter((branch) => !branch.archived)
    .filter((branch) => canWorkInBranch(staff, branch.id));
}

export function canSellInBranch(staff, branchId) {
  return staff.active && hasPermission(staff, 'sell') && canWorkInBranch(staff, branchId);
}
