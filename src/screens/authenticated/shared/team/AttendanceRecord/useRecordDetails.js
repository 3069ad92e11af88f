import { getClockTimes } from '../../../../../domain/attendance';
import { useDates } from '../../../../../hooks/useDates';
import { useBranches } from '../../../../../stores/recordHooks';
import { useStaffName } from '../useStaffName';

/** Returns the names of an attendance record, and its times in the zone of its own branch. */
export function useRecordDetails(record) {
  const dates = useDates();
  const staffName = useStaffName(record.staffId);
  // The device may lack a branch that the user has left.
  const branch = useBranches().find(({ id }) => id === record.branchId);
  const timeZone = branch?.timeZone ?? dates.timeZone;

  return { staffName, branchName: branch?.name, timeZone, times: getClockTimes(record, timeZone) };
}
