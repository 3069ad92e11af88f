import { useState } from 'react';

import { AmountRow, Column, ListRow, Notice, Pill, Sheet, useToast } from '../../../../components';
import { ConfirmedAction } from '../../../../containers/forms/ConfirmedAction';
import { formatRupiah } from '../../../../domain/money';
import { useVoidAdvance } from '../../../../hooks/payroll';
import { usePermission } from '../../../../hooks/session';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';

function AdvanceDetailSheet({ advance, onClose }) {
  const { t } = useTranslation('payroll');
  const toast = useToast();
  const { formatDate, formatDateTime } = useDates();
  const voidAdvance = useVoidAdvance(advance.id);
  const { amount, instalment, note, voidedAt, voidedByName } = advance;
  const canVoid = usePermission('manageTeam') && !voidedAt;

  async function confirmVoid(reason) {
    await voidAdvance.mutateAsync({ reason });
    toast.showSuccess(t('advance.voided'));
    onClose();
  }

  return (
    <Sheet
      title={t('pay.categories.salary_advance')}
      subtitle={formatDate(advance.businessDate)}
      onClose={onClose}
    >
      <Column gap="sm">
        <AmountRow total label={t('adjustment.amount')} amount={amount} />
        {instalment !== null && (
          <AmountRow label={t('settings.advanceInstalment')} amount={instalment} />
        )}
        <AmountRow label={t('advance.recordedBy')} value={advance.createdByName} />
        {Boolean(note) && <AmountRow label={t('common:note')} value={note} />}
      </Column>
      {Boolean(voidedAt) && (
        <Notice
          tone="danger"
          icon="ban-outline"
          title={t('transactions:void.by', { name: voidedByName, time: formatDateTime(voidedAt) })}
          message={advance.voidReason}
        />
      )}
      {canVoid && (
        <ConfirmedAction
          tone="danger"
          icon="ban-outline"
          label={t('advance.void')}
          title={t('advance.voidTitle', { amount: formatRupiah(amount) })}
          message={t('advance.voidMessage')}
          reasonLabel={t('common:reason')}
          cancelLabel={t('corrections:keep')}
          onConfirm={confirmVoid}
        />
      )}
    </Sheet>
  );
}

export function AdvanceRow({ item: advance }) {
  const { t } = useTranslation('transactions');
  const { formatDay } = useDates();
  const [isOpen, setIsOpen] = useState(false);
  const isVoided = advance.voidedAt !== null;

  return (
    <>
      <ListRow
        icon="card-outline"
        tone="warning"
        title={formatDay(advance.businessDate)}
        subtitle={advance.note}
        value={formatRupiah(advance.amount)}
        valueColor={isVoided ? 'textSecondary' : undefined}
        trailing={isVoided && <Pill tone="danger" icon="ban-outline" label={t('statuses.void')} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AdvanceDetailSheet advance={advance} onClose={() => setIsOpen(false)} />}
    </>
  );
}
