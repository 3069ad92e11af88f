import { useTranslation } from 'react-i18next';

import { SHIFTS_KEY, useShifts } from '../../../api/shifts';
import { Card, Column, SectionLabel } from '../../../components';
import { useRefetchAfterSync } from '../../../hooks/useRefetchAfterSync';
import { useActiveBranch, useCurrentStaff } from '../../../stores/sessionHooks';
import { useIsOnline } from '../../../sync/syncHooks';
import { ShiftRow } from '../shared/sales/ShiftCards/ShiftRow';

/** Shows an Admin the branch's open shifts of any date, so that a forgotten one can be closed. */
export function OtherOpenShifts() {
  const { t } = useTranslation('shifts');
  const isOnline = useIsOnline();
  const staff = useCurrentStaff();
  const branch = useActiveBranch();
  const query = useShifts(
    { branch: branch.id, status: 'open' },
    { enabled: isOnline && staff.role === 'admin' },
  );
  useRefetchAfterSync(SHIFTS_KEY);
  const shifts = query.items.filter((shift) => shift.cashierId !== staff.id);

  if (shifts.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionLabel>{t('open.otherShifts')}</SectionLabel>
      <Card rows>
        {shifts.map((shift) => (
          <ShiftRow key={shift.id} shift={shift} />
        ))}
      </Card>
    </Column>
  );
}
