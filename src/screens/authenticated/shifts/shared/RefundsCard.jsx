import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../../components';
import { ExcerptCard } from '../../../../containers/lists/ExcerptCard';
import { translateEnum } from '../../../../domain/enums';
import { sortNewestFirst } from '../../../../domain/history';
import { formatRupiah } from '../../../../domain/money';
import { listPaidRefunds } from '../../../../domain/selling/refunds';
import { describeLines } from '../../../../domain/selling/transactions';
import { usePermission } from '../../../../hooks/session';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CASH_CATEGORY_STYLES } from './cashCategories';

function RefundRow({ item: refund }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canOpenSale = usePermission('viewAllSales');
  const params = { transactionId: refund.transactionId, refundId: refund.id };

  return (
    <ListRow
      {...CASH_CATEGORY_STYLES.refund}
      title={describeLines(refund.lines)}
      subtitle={[translateEnum(t, 'methods', refund.method), refund.receiptNo].join('\n')}
      hasLongSubtitle
      value={formatRupiah(-refund.amount)}
      valueColor="danger"
      onPress={canOpenSale ? () => navigation.navigate('RefundReceipt', params) : undefined}
    />
  );
}

export function RefundsCard({ shift }) {
  const { t } = useTranslation('corrections');
  const refunds = listPaidRefunds(shift);

  if (refunds.length === 0) return null;
  return (
    <ExcerptCard
      title={t('refund.listTitle')}
      icon="return-down-back-outline"
      items={sortNewestFirst(refunds)}
      RowComponent={RefundRow}
    />
  );
}
