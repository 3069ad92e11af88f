import { ListRow } from '../../../../components';
import { ItemThumbnail } from '../../../../containers/pictures/ItemPicture';
import { formatPercent, formatRupiah } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useRecordBranch } from '../../../../hooks/branches';
import { useServices } from '../../../../hooks/services';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';

export function CommissionRow({ line }) {
  const { t, i18n } = useTranslation('payroll');
  const dates = useDates();
  const branch = useRecordBranch(line.branchId);
  const service = useServices().find(({ id }) => id === line.serviceId);
  const qty = Math.abs(line.qty);
  const name = qty > 1 ? `${line.name} × ${qty}` : line.name;
  const rate =
    line.commissionPerUnit == null
      ? t('commission.rate', {
          percent: formatPercent(line.commissionPct, i18n.language),
          amount: formatRupiah(line.netAmount),
        })
      : t('services:perUnit', { amount: formatRupiah(line.commissionPerUnit) });

  return (
    <ListRow
      leading={<ItemThumbnail item={service ?? { name: line.name }} />}
      title={line.isRefund ? t('corrections:pay.refunded', { name }) : name}
      subtitle={joinDetails([dates.formatTime(line.createdAt, branch.timeZone), rate])}
      value={formatRupiah(line.commissionAmount)}
      valueColor={line.isRefund ? 'danger' : 'success'}
    />
  );
}
