import { useTranslation } from 'react-i18next';

import { SHIFTS_KEY, useShifts } from '../../../api/shifts';
import { Card, Column, SectionLabel } from '../../../components';
import { useDates } from '../../../hooks/useDates';
import { useRefetchAfterSync } from '../../../hooks/useRefetchAfterSync';
import { useLocalShifts } from '../../../stores/recordHooks';
import { useActiveBranch } from '../../../stores/sessionHooks';
import { sortNewestFirst } from '../../../sync/localRecords';
import { useIsOnline } from '../../../sync/syncHooks';
import { ShiftRow } from '../shared/sales/ShiftCards/ShiftRow';

/** Shows nothing while loading or after an error, because opening a shift does not depend on it. */
export function LastShift() {
  const { t } = useTranslation('shifts');
  const { formatDay } = useDates();
  const isOnline = useIsOnline();
  const branch = useActiveBranch();
  const query = useShifts({ branch: branch.id, status: 'closed', limit: 1 }, { enabled: isOnline });
  useRefetchAfterSync(SHIFTS_KEY);
  const localShifts = useLocalShifts().filter(
    ({ status, branchId }) => status === 'closed' && branchId === branch.id,
  );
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
