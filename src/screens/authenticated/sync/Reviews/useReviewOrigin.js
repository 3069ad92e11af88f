import { useBranches } from '../../../../hooks/branches';
import { useDates } from '../../../../hooks/useDates';

/** Returns where and when the entry was made. `branchName` is null in a business of one branch. */
export function useReviewOrigin({ branchId, createdAt }) {
  const dates = useDates();
  const branches = useBranches();
  const branch = branches.find(({ id }) => id === branchId);

  return {
    branchName: branches.length > 1 ? branch?.name : null,
    day: dates.formatDay(dates.getBusinessDate(createdAt, branch?.timeZone)),
    time: dates.formatTime(createdAt, branch?.timeZone),
  };
}
