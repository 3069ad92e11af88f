import { Card, Column, SectionLabel } from '../../../../components';
import { hasPermission } from '../../../../domain/permissions';
import { useActiveBranch } from '../../../../hooks/branches';
import { useCurrentStaff } from '../../../../hooks/session';
import { SHIFTS_KEY, useOpenShift, useShifts } from '../../../../hooks/shifts';
import { useIsOnline } from '../../../../hooks/sync';
import { useRefetchAfterSync } from '../../../../hooks/useRefetchAfterSync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ShiftRow } from '../shared/ShiftRow';

/** Shows an Admin the branch's open shifts of any date, so that a forgotten one can be closed. */
export function OtherOpenShifts() {
  const { t } = useTranslation('shifts');
  const isOnline = useIsOnline();
  const staff = useCurrentStaff();
  const branch = useActiveBranch();
  const ownShift = useOpenShift();
  const query = useShifts(
    { branch: branch.id, status: 'open' },
    { enabled: isOnline && hasPermission(staff, 'closeOtherShifts') },
  );
  useRefetchAfterSync(SHIFTS_KEY);
  // The shared shift is listed only while the user still sells in a personal one.
  const hasPersonalShift = ownShift !== null && !ownShift.isShared;
  const shifts = query.items.filter((shift) =>
    shift.isShared ? hasPersonalShift : shift.cashierId !== staff.id,
  );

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
