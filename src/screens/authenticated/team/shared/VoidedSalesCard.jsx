import { useState } from 'react';

import { AmountRow, Column, Divider, ListRow, Notice, Sheet } from '../../../../components';
import { ExcerptCard } from '../../../../containers/lists/ExcerptCard';
import { formatRupiah, sumBy } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useRecordBranch } from '../../../../hooks/branches';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';

const sumEarnings = (sale) => sumBy(sale.lines, (line) => line.commissionAmount) + sale.tipAmount;

function VoidedSaleSheet({ sale, onClose }) {
  const { t } = useTranslation('payroll');
  const { formatDateTime } = useDates();
  const { timeZone } = useRecordBranch(sale.branchId);
  const voidTime = formatDateTime(sale.voidedAt, timeZone);

  return (
    <Sheet
      title={sale.receiptNo}
      subtitle={formatDateTime(sale.createdAt, timeZone)}
      onClose={onClose}
    >
      <Column gap="sm">
        {sale.lines.map(({ name, qty, commissionAmount }, index) => (
          <AmountRow
            key={index}
            label={t('voidedSales.line', { name, qty })}
            amount={commissionAmount}
          />
        ))}
        {sale.tipAmount > 0 && (
          <AmountRow label={t('corrections:pay.balances.tip')} amount={sale.tipAmount} />
        )}
        <Divider />
        <AmountRow total label={t('voidedSales.total')} amount={-sumEarnings(sale)} />
      </Column>
      <Notice
        tone="danger"
        icon="ban-outline"
        title={t('transactions:void.by', { name: sale.voidedByName, time: voidTime })}
        message={sale.voidReason}
      />
    </Sheet>
  );
}

function VoidedSaleRow({ item: sale }) {
  const [isOpen, setIsOpen] = useState(false);
  const itemNames = sale.lines.map((line) => line.name).join(', ');

  return (
    <>
      <ListRow
        icon="ban-outline"
        tone="danger"
        title={sale.receiptNo}
        subtitle={joinDetails([itemNames, formatRupiah(sumEarnings(sale))])}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <VoidedSaleSheet sale={sale} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Lists the voided sales behind a deduction. Each opens with the person's part of it. */
export function VoidedSalesCard({ sales }) {
  const { t } = useTranslation('payroll');

  if (sales.length === 0) return null;
  return (
    <ExcerptCard
      title={t('voidedSales.title')}
      icon="ban-outline"
      items={sales}
      RowComponent={VoidedSaleRow}
    />
  );
}
