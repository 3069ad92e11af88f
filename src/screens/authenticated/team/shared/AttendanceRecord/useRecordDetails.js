import { getClockTimes } from '../../../../../domain/team/attendance';
import { useBranches } from '../../../../../hooks/branches';
import { useStaffName } from '../../../../../hooks/staff';
import { useDates } from '../../../../../hooks/useDates';

/** Returns the names of an attendance record, and its times in the zone of its own branch. */
export function useRecordDetails(record) {
  const dates = useDates();
  const staffName = useStaffName(record.staffId);
  // The device may lack a branch that the user has left.
  const branch = useBranches().find(({ id }) => id === record.branchId);
  const timeZone = branch?.timeZone ?? dates.timeZone;

  return { staffName, branchName: branch?.name, timeZone, times: getClockTimes(record, timeZone) };
}
