import { Card, Column, SectionLabel } from '../../../../components';
import { sortNewestFirst } from '../../../../domain/history';
import { canUseShift } from '../../../../domain/shifts/sharedDrawer';
import { useActiveBranch } from '../../../../hooks/branches';
import { useCurrentStaff } from '../../../../hooks/session';
import { SHIFTS_KEY, useLocalShifts, useShifts } from '../../../../hooks/shifts';
import { useIsOnline } from '../../../../hooks/sync';
import { useDates } from '../../../../hooks/useDates';
import { useRefetchAfterSync } from '../../../../hooks/useRefetchAfterSync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ShiftRow } from '../shared/ShiftRow';

/** Shows nothing while loading or after an error, because opening a shift does not depend on it. */
export function LastShift() {
  const { t } = useTranslation('shifts');
  const { formatDay } = useDates();
  const isOnline = useIsOnline();
  const branch = useActiveBranch();
  const staff = useCurrentStaff();
  const query = useShifts({ branch: branch.id, status: 'closed', limit: 1 }, { enabled: isOnline });
  useRefetchAfterSync(SHIFTS_KEY);
  // A counter also holds the shifts of its other operators.
  const localShifts = useLocalShifts()
    .filter(({ status, branchId }) => status === 'closed' && branchId === branch.id)
    .filter((shift) => canUseShift(shift, staff.id));
  const [shift] = sortNewestFirst([...localShifts, ...query.items], 'closedAt');

  if (!shift) return null;
  return (
    <Column gap="sm">
      <SectionLabel trailing={formatDay(shift.businessDate)}>{t('open.lastShift')}</SectionLabel>
      <Card rows>
        <ShiftRow shift={shift} />
      </Card>
    </Column>
  );
}
