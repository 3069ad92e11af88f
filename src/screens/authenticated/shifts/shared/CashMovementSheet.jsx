import { usePermission } from '../../../../hooks/session';
import { useTranslation } from '../../../../i18n/useTranslation';
import { VoidMovementAction } from './VoidMovementAction';

import { AmountRow, Column, Notice, Sheet } from '../../../../components';
import { translateEnum } from '../../../../domain/enums';
import { getSignedAmount } from '../../../../domain/shifts/cashMovements';
import { useRecordBranch } from '../../../../hooks/branches';
import { useStaffName } from '../../../../hooks/staff';
import { useDates } from '../../../../hooks/useDates';

export function CashMovementSheet({ movement, onClose }) {
  const { t } = useTranslation('shifts');
  const { formatDateTime } = useDates();
  const { timeZone } = useRecordBranch(movement.branchId);
  const recipientName = useStaffName(movement.staffId);
  const authorName = useStaffName(movement.cashierId);
  const { voidedAt, syncStatus = 'synced' } = movement;
  const canVoid = usePermission('correctRecords') && syncStatus === 'synced' && !voidedAt;

  return (
    <Sheet
      title={translateEnum(t, 'categories', movement.category)}
      subtitle={formatDateTime(movement.createdAt, timeZone)}
      onClose={onClose}
    >
      <Column gap="sm">
        <AmountRow
          total
          label={t(`directions.${movement.direction}`)}
          amount={getSignedAmount(movement)}
        />
        {Boolean(recipientName) && (
          <AmountRow label={t('movement.recipient')} value={recipientName} />
        )}
        {Boolean(movement.note) && <AmountRow label={t('movement.note')} value={movement.note} />}
        {Boolean(authorName) && <AmountRow label={t('movement.author')} value={authorName} />}
      </Column>
      {Boolean(voidedAt) && (
        <Notice
          tone="danger"
          icon="ban-outline"
          title={t('transactions:void.by', {
            name: movement.voidedByName,
            time: formatDateTime(voidedAt, timeZone),
          })}
          message={movement.voidReason}
        />
      )}
      {canVoid && (
        <VoidMovementAction movement={movement} recipientName={recipientName} onVoided={onClose} />
      )}
    </Sheet>
  );
}
