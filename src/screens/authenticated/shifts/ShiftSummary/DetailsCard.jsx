import { AmountRow, Notice, SectionCard } from '../../../../components';
import { useRecordBranch } from '../../../../hooks/branches';
import { useStaffName } from '../../../../hooks/staff';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';

export function DetailsCard({ shift }) {
  const { t } = useTranslation('shifts');
  const { formatDateTime } = useDates();
  const { timeZone } = useRecordBranch(shift.branchId);
  const closerName = useStaffName(shift.closedById);

  return (
    <SectionCard title={t('summary.details')} icon="time-outline">
      <AmountRow
        label={t(shift.isShared ? 'shared.openedBy' : 'common:roles.cashier')}
        value={shift.cashierName}
      />
      {shift.isShared && Boolean(closerName) && (
        <AmountRow label={t('shared.closedBy')} value={closerName} />
      )}
      <AmountRow label={t('summary.opened')} value={formatDateTime(shift.openedAt, timeZone)} />
      {shift.closedAt && (
        <AmountRow label={t('summary.closed')} value={formatDateTime(shift.closedAt, timeZone)} />
      )}
      {Boolean(shift.closeReason) && (
        <Notice tone="neutral" title={t('summary.closeReason')} message={shift.closeReason} />
      )}
    </SectionCard>
  );
}
