/** Returns the active cashiers and barbers of the branch. */
export function listAssignedStaff(staffList, branchId) {
  return staffList.filter(
    (staff) => staff.active && staff.role !== 'admin' && staff.branchIds.includes(branchId),
  );
}
