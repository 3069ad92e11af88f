import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { hasPermission } from '../domain/permissions';
import { useRuntime } from './runtime';
import { useNow } from './useNow';
import { useStore } from './useStore';

/** An Admin who first signs in on a device later than this is not told of the restore. */
const NOTICE_DURATION_MS = 30 * millisecondsInDay;

/** Returns `{backupAt, restoredAt, dismiss}` for an Admin after a restore, and otherwise null. */
export function useRestoreNotice() {
  const { restoresStore, sessionStore } = useRuntime();
  const staff = useStore(sessionStore, (state) => state.staff);
  const { restoresByBusinessId, dismissedIds, dismissRestores } = useStore(restoresStore);
  const now = useNow(millisecondsInHour);
  if (!staff || !hasPermission(staff, 'resolveReviews')) return null;

  const restores = (restoresByBusinessId[staff.businessId] ?? [])
    .filter(({ id }) => !dismissedIds.includes(id))
    .filter(({ restoredAt }) => now - Date.parse(restoredAt) < NOTICE_DURATION_MS);
  if (restores.length === 0) return null;
  return {
    backupAt: restores[0].backupAt,
    restoredAt: restores[restores.length - 1].restoredAt,
    dismiss: () => dismissRestores(restores),
  };
}
