/** Returns those of `branches` in which `staff` works. An Admin works in all of them. */
export function listStaffBranches(staff, branches) {
  return branches.filter((branch) => staff.role === 'admin' || staff.branchIds.includes(branch.id));
}

/** Returns the active cashiers and barbers of the branch. */
export function listAssignedStaff(staffList, branchId) {
  return staffList.filter(
    (staff) => staff.active && staff.role !== 'admin' && staff.branchIds.includes(branchId),
  );
}
