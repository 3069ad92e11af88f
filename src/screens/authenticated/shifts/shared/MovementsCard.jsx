import { useState } from 'react';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CashMovementSheet } from './CashMovementSheet';

import { ListRow, Pill } from '../../../../components';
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

function StatusPill({ movement: { voidedAt, syncStatus = 'synced' } }) {
  const { t } = useTranslation('transactions');

  if (voidedAt) return <Pill tone="danger" icon="ban-outline" label={t('statuses.void')} />;
  return syncStatus === 'synced' ? null : <SyncPill status={syncStatus} />;
}

function getAmountColor({ voidedAt, direction }) {
  if (voidedAt) return 'textSecondary';
  return direction === 'in' ? 'success' : 'danger';
}

function MovementRow({ item: movement }) {
  const { t } = useTranslation('shifts');
  const { formatTime } = useDates();
  const { timeZone } = useRecordBranch(movement.branchId);
  const recipientName = useStaffName(movement.staffId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { category, createdAt, note } = movement;
  const isVoidedSale = movement.paymentPurpose === 'voided_sale';

  return (
    <>
      <ListRow
        {...getEnumStyle(CASH_CATEGORY_STYLES, category)}
        title={isVoidedSale ? t('corrections:void.done') : translateEnum(t, 'categories', category)}
        subtitle={joinDetails([formatTime(createdAt, timeZone), recipientName, note])}
        value={formatSignedRupiah(getSignedAmount(movement))}
        valueColor={getAmountColor(movement)}
        trailing={<StatusPill movement={movement} />}
        onPress={isVoidedSale ? undefined : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CashMovementSheet movement={movement} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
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
