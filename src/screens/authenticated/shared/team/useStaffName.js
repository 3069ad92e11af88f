import { useStaffList } from '../../../../stores/recordHooks';

export function useStaffName(staffId) {
  return useStaffList().find((staff) => staff.id === staffId)?.name;
}
