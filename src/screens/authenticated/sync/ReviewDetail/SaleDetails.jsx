import { AmountRow, Divider, SectionCard } from '../../../../components';
import { translateEnum } from '../../../../domain/enums';
import { formatNumber, sumBy } from '../../../../domain/money';
import { calculateSubtotal } from '../../../../domain/selling/pricing';
import { useCustomer } from '../../../../hooks/customers';
import { useServices } from '../../../../hooks/services';
import { useStaffList } from '../../../../hooks/staff';
import { useVouchers } from '../../../../hooks/vouchers';
import { useTranslation } from '../../../../i18n/useTranslation';
import { SaleLinesCard } from '../../selling/shared/SaleLinesCard';

const findById = (records, id) => records.find((record) => record.id === id);
const hasLostRecord = (line, lostNames) =>
  line?.serviceId in lostNames || line?.barberId in lostNames;

/** `sale` is the body of a `POST /transactions`, so names come from the synced records. */
export function SaleDetails({ sale, lostNames, commissionAmounts }) {
  const { t } = useTranslation('sync');
  const services = useServices();
  const staffList = useStaffList();
  const customer = useCustomer(sale.customerId);
  const voucher = findById(useVouchers(), sale.voucherId);
  const subtotal = calculateSubtotal(sale.lines);
  const lines = sale.lines.map((line) => ({
    ...line,
    name:
      findById(services, line.serviceId)?.name ??
      lostNames[line.serviceId] ??
      t('detail.deletedService'),
    barberName: findById(staffList, line.barberId)?.name ?? lostNames[line.barberId],
  }));
  const lostCommission = sumBy(
    commissionAmounts.filter((_, index) => hasLostRecord(sale.lines[index], lostNames)),
    Number,
  );

  return (
    <>
      <SaleLinesCard lines={lines} />
      <SectionCard title={t('detail.payment')} icon="card-outline">
        <AmountRow label={t('detail.subtotal')} amount={subtotal} />
        {sale.total < subtotal && (
          <AmountRow label={t('detail.discounts')} amount={sale.total - subtotal} />
        )}
        <AmountRow total label={t('common:total')} amount={sale.total} />
        <Divider />
        <AmountRow
          label={t('detail.method')}
          value={translateEnum(t, 'common:methods', sale.method)}
        />
        {sale.splitCashAmount > 0 && (
          <AmountRow label={t('detail.cashPart')} amount={sale.splitCashAmount} />
        )}
        {sale.tipAmount > 0 && <AmountRow label={t('detail.tip')} amount={sale.tipAmount} />}
        {lostCommission > 0 && (
          <AmountRow label={t('detail.lostCommission')} amount={lostCommission} />
        )}
        {customer && <AmountRow label={t('detail.customer')} value={customer.name} />}
        {voucher && <AmountRow label={t('detail.voucher')} value={voucher.code} />}
        {sale.pointsRedeemed > 0 && (
          <AmountRow label={t('detail.pointsRedeemed')} value={formatNumber(sale.pointsRedeemed)} />
        )}
      </SectionCard>
    </>
  );
}
