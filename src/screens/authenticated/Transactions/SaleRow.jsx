import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { formatRupiah } from '../../../domain/money';
import { joinDetails } from '../../../domain/text';
import { formatTimeZone } from '../../../domain/timeZones';
import { describeLines, formatShortReceiptNumber } from '../../../domain/transactions';
import { useDates } from '../../../hooks/useDates';
import { PAYMENT_METHOD_STYLES } from '../shared/sales/paymentMethods';
import { SaleStatusPill } from '../shared/sales/SaleStatusPill';
import { useRecordBranch } from '../shared/sales/useRecordBranch';

export function SaleRow({ sale, showBranch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const branch = useRecordBranch(sale.branchId);
  const { icon, tone } = PAYMENT_METHOD_STYLES[sale.method];
  const time = dates.formatTime(sale.createdAt, branch.timeZone);
  const isVoid = sale.status === 'void';
  const params = { transactionId: sale.id, clientId: sale.clientId };

  return (
    <ListRow
      icon={icon}
      tone={isVoid ? 'neutral' : tone}
      title={describeLines(sale.lines)}
      subtitle={joinDetails([
        branch.timeZone === dates.timeZone ? time : `${time} ${formatTimeZone(branch.timeZone)}`,
        formatShortReceiptNumber(sale),
        showBranch ? branch.name : sale.customerName,
      ])}
      value={formatRupiah(sale.total)}
      valueColor={isVoid ? 'textSecondary' : 'title'}
      trailing={<SaleStatusPill hidePaid sale={sale} />}
      accessibilityHint={t(`methods.${sale.method}`)}
      onPress={() => navigation.navigate('TransactionDetail', params)}
    />
  );
}
