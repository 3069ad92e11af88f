import { useState } from 'react';

import { Card, ListRow } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useBranchTime } from '../shared/useBranchTime';
import { BranchStatusSheet } from './BranchStatusSheet';

function BranchStatusRow({ status, onPress }) {
  const { t } = useTranslation('reports');
  const { formatMoment } = useBranchTime(status.branchId);
  const barberCount = status.presentStaff.filter((staff) => staff.performsServices).length;
  const rowProps = status.isSyncOld
    ? {
        icon: 'cloud-offline-outline',
        tone: 'warning',
        subtitle: t('today.lastSynced', { time: formatMoment(status.lastSyncedAt) }),
      }
    : {
        icon: 'storefront-outline',
        subtitle: joinDetails([
          t('today.barbersIn', { count: barberCount }),
          t('today.waiting', { waitingCount: status.waitingCount }),
        ]),
      };

  return (
    <ListRow
      {...rowProps}
      title={status.name}
      value={formatRupiah(status.salesTotal)}
      onPress={onPress}
    />
  );
}

export function BranchStatusCard({ statuses }) {
  const [selectedId, setSelectedId] = useState(null);
  const selectedStatus = statuses.find(({ branchId }) => branchId === selectedId);

  return (
    <>
      <Card rows>
        {statuses.map((status) => (
          <BranchStatusRow
            key={status.branchId}
            status={status}
            onPress={() => setSelectedId(status.branchId)}
          />
        ))}
      </Card>
      {selectedStatus && (
        <BranchStatusSheet status={selectedStatus} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}
