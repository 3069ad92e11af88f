import { calculateKeptPoints, sumRefunds } from '../../../../domain/selling/refunds';

import { AmountRow, Divider, SectionCard } from '../../../../components';
import { formatNumber } from '../../../../domain/money';
import { listSaleDiscounts, listSalePayments } from '../../../../domain/selling/receipt';
import { useTranslation } from '../../../../i18n/useTranslation';

const renderAmountRow = (row) => <AmountRow key={row.label} {...row} />;

export function PaymentCard({ sale }) {
  const { t } = useTranslation('transactions');
  const refundTotal = sumRefunds(sale);
  const pointsEarned = calculateKeptPoints(sale);

  return (
    <SectionCard title={t('detail.payment')} icon="card-outline">
      <AmountRow label={t('receipt:subtotal')} amount={sale.subtotal} />
      {listSaleDiscounts(sale, t).map(renderAmountRow)}
      <AmountRow total label={t('common:total')} amount={sale.total} />
      {sale.tipAmount > 0 && (
        <AmountRow
          label={t('pos:tip.named', { name: sale.tipBarberName })}
          amount={sale.tipAmount}
        />
      )}
      <Divider />
      {listSalePayments(sale, t).map(renderAmountRow)}
      {refundTotal > 0 && (
        <>
          <AmountRow label={t('corrections:statuses.refunded')} amount={-refundTotal} />
          <AmountRow
            total
            label={t('corrections:refund.netTotal')}
            amount={sale.total - refundTotal}
          />
        </>
      )}
      {pointsEarned > 0 && sale.status === 'paid' && (
        <AmountRow
          label={t('receipt:pointsEarned')}
          value={`+${formatNumber(pointsEarned)}`}
          color="warning"
        />
      )}
    </SectionCard>
  );
}
