import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../../components';
import { ExcerptCard } from '../../../../containers/lists/ExcerptCard';
import { SyncPill } from '../../../../containers/sync/SyncPill';
import { getEnumStyle, translateEnum } from '../../../../domain/enums';
import { sortNewestFirst } from '../../../../domain/history';
import { formatSignedRupiah } from '../../../../domain/money';
import { getSignedAmount } from '../../../../domain/shifts/cashMovements';
import { joinDetails } from '../../../../domain/text';
import { useRecordBranch } from '../../../../hooks/branches';
import { useStaffName } from '../../../../hooks/staff';
import { useDates } from '../../../../hooks/useDates';
import { CASH_CATEGORY_STYLES } from './cashCategories';

function MovementRow({ item: movement }) {
  const { t } = useTranslation('shifts');
  const { formatTime } = useDates();
  const { timeZone } = useRecordBranch(movement.branchId);
  const recipientName = useStaffName(movement.staffId);
  const { category, createdAt, note, syncStatus = 'synced' } = movement;

  return (
    <ListRow
      {...getEnumStyle(CASH_CATEGORY_STYLES, category)}
      title={translateEnum(t, 'categories', category)}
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
