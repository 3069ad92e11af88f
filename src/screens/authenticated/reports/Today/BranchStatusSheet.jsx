import { Card, ListRow, Notice, SectionLabel, Sheet, StatTiles } from '../../../../components';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { formatNumber, formatRupiah } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useTranslation } from '../../../../i18n/useTranslation';
import { formatReceiptCount } from '../Reports/formatReceiptCount';
import { useBranchTime } from '../shared/useBranchTime';

export function BranchStatusSheet({ status, onClose }) {
  const { t } = useTranslation('reports');
  const { formatMoment } = useBranchTime(status.branchId);
  const sales = [formatRupiah(status.salesTotal), formatReceiptCount(status.transactionCount, t)];

  return (
    <Sheet title={status.name} subtitle={joinDetails(sales)} onClose={onClose}>
      {status.isSyncOld && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t('today.lastSynced', { time: formatMoment(status.lastSyncedAt) })}
          message={t('today.oldSyncMessage')}
        />
      )}
      <StatTiles
        items={['waitingCount', 'inServiceCount'].map((field) => ({
          label: t(`today.${field}`),
          value: formatNumber(status[field]),
        }))}
      />
      <SectionLabel>{t('today.whoIsIn')}</SectionLabel>
      <Card rows>
        {status.presentStaff.map(({ staffId, name, clockIn }) => (
          <ListRow
            key={staffId}
            leading={<StaffAvatar staffId={staffId} name={name} />}
            title={name}
            subtitle={t('today.since', { time: formatMoment(clockIn) })}
          />
        ))}
        {status.presentStaff.length === 0 && (
          <ListRow icon="time-outline" tone="neutral" title={t('today.nobodyIn')} />
        )}
      </Card>
    </Sheet>
  );
}
