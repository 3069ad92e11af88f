import { useCurrentStaff } from '../../../../hooks/session';
import { useStaffList } from '../../../../hooks/staff';

/** Returns the person whose pay a screen shows, who is the user when `staffId` is undefined. */
export function usePayee(staffId) {
  const currentStaff = useCurrentStaff();
  const staffList = useStaffList();
  const isSelf = staffId === undefined;
  return { payee: isSelf ? currentStaff : staffList.find(({ id }) => id === staffId), isSelf };
}
