import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../../../components';
import { getSignedAmount } from '../../../../../domain/cashMovements';
import { formatSignedRupiah } from '../../../../../domain/money';
import { joinDetails } from '../../../../../domain/text';
import { useDates } from '../../../../../hooks/useDates';
import { sortNewestFirst } from '../../../../../sync/localRecords';
import { ExcerptCard } from '../../lists/ExcerptCard';
import { SyncPill } from '../../sync/SyncPill';
import { useStaffName } from '../../team/useStaffName';
import { CASH_CATEGORY_STYLES } from '../cashCategories';
import { useRecordBranch } from '../useRecordBranch';

function MovementRow({ item: movement }) {
  const { t } = useTranslation('shifts');
  const { formatTime } = useDates();
  const { timeZone } = useRecordBranch(movement.branchId);
  const recipientName = useStaffName(movement.staffId);
  const { category, createdAt, note, syncStatus = 'synced' } = movement;

  return (
    <ListRow
      {...CASH_CATEGORY_STYLES[category]}
      title={t(`categories.${category}`)}
      subtitle={joinDetails([formatTime(createdAt, timeZone), recipientName, note])}
      value={formatSignedRupiah(getSignedAmount(movement))}
      valueColor={movement.direction === 'in' ? 'success' : 'danger'}
      trailing={syncStatus !== 'synced' && <SyncPill status={syncStatus} />}
    />
  );
}

export function MovementsCard({ cashMovements }) {
  const { t } = useTranslation('shifts');

  if (cashMovements.length === 0) return null;
  return (
    <ExcerptCard
      title={t('movement.listTitle')}
      icon="swap-vertical-outline"
      items={sortNewestFirst(cashMovements)}
      RowComponent={MovementRow}
    />
  );
}
