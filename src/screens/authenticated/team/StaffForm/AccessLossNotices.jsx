import { Notice } from '../../../../components';
import { useRecordBranch } from '../../../../hooks/branches';
import { useCurrentStaff } from '../../../../hooks/session';
import { useTranslation } from '../../../../i18n/useTranslation';

function BlockedShiftNotice({ shift }) {
  const { t } = useTranslation('staff');
  const branch = useRecordBranch(shift.branchId);
  const key = shift.cashierId === useCurrentStaff().id ? 'ownShift' : 'shift';

  return (
    <Notice
      tone="warning"
      icon="wallet-outline"
      title={t(`accessLoss.${key}Title`, { name: shift.cashierName, branch: branch.name })}
      message={t(`accessLoss.${key}Message`)}
    />
  );
}

/** Says what follows from a change of access. See `useAccessCheck`. */
export function AccessLossNotices({ blockedShifts, isSelfDemotion }) {
  const { t } = useTranslation('staff');

  return (
    <>
      {isSelfDemotion && (
        <Notice
          tone="warning"
          icon="shield-outline"
          title={t('accessLoss.selfTitle')}
          message={t('accessLoss.selfMessage')}
        />
      )}
      {blockedShifts.map((shift) => (
        <BlockedShiftNotice key={shift.id} shift={shift} />
      ))}
    </>
  );
}
