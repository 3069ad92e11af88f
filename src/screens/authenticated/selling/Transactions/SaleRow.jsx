import { ListRow } from '../../../../components';
import { getEnumStyle, translateEnum } from '../../../../domain/enums';
import { formatRupiah } from '../../../../domain/money';
import {
  describeLines,
  formatShortReceiptNumber,
  listBarberNames,
} from '../../../../domain/selling/transactions';
import { joinDetails } from '../../../../domain/text';
import { useRecordBranch } from '../../../../hooks/branches';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PAYMENT_METHOD_STYLES } from '../shared/paymentMethods';
import { SaleStatusPill } from '../shared/SaleStatusPill';

export function SaleRow({ sale, showBranch, selected, onPress }) {
  const { t } = useTranslation();
  const dates = useDates();
  const branch = useRecordBranch(sale.branchId);
  const { icon, tone } = getEnumStyle(PAYMENT_METHOD_STYLES, sale.method);
  const isVoid = sale.status === 'void';

  return (
    <ListRow
      hasLongSubtitle
      icon={icon}
      tone={isVoid ? 'neutral' : tone}
      title={joinDetails([sale.customerName, describeLines(sale.lines)])}
      subtitle={joinDetails([
        dates.formatTime(sale.createdAt, branch.timeZone),
        formatShortReceiptNumber(sale),
        listBarberNames(sale).join(', '),
        showBranch && branch.name,
      ])}
      value={formatRupiah(sale.total)}
      valueColor={isVoid ? 'textSecondary' : 'title'}
      trailing={<SaleStatusPill hidePaid sale={sale} />}
      accessibilityHint={translateEnum(t, 'methods', sale.method)}
      selected={selected}
      onPress={onPress}
    />
  );
}
