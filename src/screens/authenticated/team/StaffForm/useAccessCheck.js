import { hasPermission } from '../../../../domain/permissions';
import { canSellInBranch } from '../../../../domain/team/staffBranches';
import { useCurrentStaff } from '../../../../hooks/session';
import { useShifts } from '../../../../hooks/shifts';

const ACCESS_FIELDS = ['active', 'role', 'branchIds'];
const OPEN_SHIFTS_QUERY = { status: 'open', limit: 200 };

/**
 * Returns `findAccessLoss(staff, changes)`, which resolves with null if `changes` need no warning.
 * Otherwise it gives `blockedShifts`, the open shifts that `staff` could no longer close, and
 * `isSelfDemotion`.
 */
export function useAccessCheck() {
  const currentStaffId = useCurrentStaff().id;
  const { refetch } = useShifts(OPEN_SHIFTS_QUERY, { enabled: false });

  return async function findAccessLoss(staff, changes) {
    if (!ACCESS_FIELDS.some((name) => name in changes)) return null;

    const changedStaff = { ...staff, ...changes };
    const { data } = await refetch({ throwOnError: true });
    const blockedShifts = data.pages[0].items.filter(
      (shift) =>
        !shift.isShared &&
        shift.cashierId === staff.id &&
        !canSellInBranch(changedStaff, shift.branchId),
    );
    const remainsAdmin = changedStaff.active && hasPermission(changedStaff, 'manageTeam');
    const isSelfDemotion = staff.id === currentStaffId && !remainsAdmin;
    return blockedShifts.length > 0 || isSelfDemotion ? { blockedShifts, isSelfDemotion } : null;
  };
}
