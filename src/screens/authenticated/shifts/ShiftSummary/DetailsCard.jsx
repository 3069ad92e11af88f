import { useTranslation } from 'react-i18next';

import { AmountRow, Notice, SectionCard } from '../../../../components';
import { useRecordBranch } from '../../../../hooks/branches';
import { useDates } from '../../../../hooks/useDates';

export function DetailsCard({ shift }) {
  const { t } = useTranslation('shifts');
  const { formatDateTime } = useDates();
  const { timeZone } = useRecordBranch(shift.branchId);

  return (
    <SectionCard title={t('summary.details')} icon="time-outline">
      <AmountRow label={t('common:roles.cashier')} value={shift.cashierName} />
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
