import { useTranslation } from 'react-i18next';

import { AmountRow, Divider, ListRow, SectionCard } from '../../../components';
import { formatNumber, formatRupiah } from '../../../domain/money';
import { calculateSubtotal } from '../../../domain/pricing';
import { joinDetails } from '../../../domain/text';
import { useCustomer, useServices, useStaffList, useVouchers } from '../../../stores/recordHooks';

const findById = (records, id) => records.find((record) => record.id === id);

/** `sale` is the body of a `POST /transactions`, so names come from the synced records. */
export function SaleDetails({ sale }) {
  const { t } = useTranslation('sync');
  const services = useServices();
  const staffList = useStaffList();
  const customer = useCustomer(sale.customerId);
  const voucher = findById(useVouchers(), sale.voucherId);
  const subtotal = calculateSubtotal(sale.lines);

  return (
    <>
      <SectionCard rows title={t('detail.items')} icon="cut-outline">
        {sale.lines.map((line, index) => (
          <ListRow
            key={index}
            title={findById(services, line.serviceId)?.name ?? t('detail.deletedService')}
            subtitle={joinDetails([
              `${line.qty} × ${formatRupiah(line.unitPrice)}`,
              findById(staffList, line.barberId)?.name,
            ])}
            value={formatRupiah(calculateSubtotal([line]))}
          />
        ))}
      </SectionCard>
      <SectionCard title={t('detail.payment')} icon="card-outline">
        <AmountRow label={t('detail.subtotal')} amount={subtotal} />
        {sale.total < subtotal && (
          <AmountRow label={t('detail.discounts')} amount={sale.total - subtotal} />
        )}
        <AmountRow total label={t('common:total')} amount={sale.total} />
        <Divider />
        <AmountRow label={t('detail.method')} value={t(`common:methods.${sale.method}`)} />
        {sale.splitCashAmount > 0 && (
          <AmountRow label={t('detail.cashPart')} amount={sale.splitCashAmount} />
        )}
        {sale.tipAmount > 0 && <AmountRow label={t('detail.tip')} amount={sale.tipAmount} />}
        {customer && <AmountRow label={t('detail.customer')} value={customer.name} />}
        {voucher && <AmountRow label={t('detail.voucher')} value={voucher.code} />}
        {sale.pointsRedeemed > 0 && (
          <AmountRow label={t('detail.pointsRedeemed')} value={formatNumber(sale.pointsRedeemed)} />
        )}
      </SectionCard>
    </>
  );
}
