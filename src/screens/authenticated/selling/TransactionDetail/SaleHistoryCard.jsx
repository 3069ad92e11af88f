import { useNavigation } from '@react-navigation/native';

import { ListRow, SectionCard } from '../../../../components';
import { listSaleEvents } from '../../../../domain/selling/saleHistory';
import { joinDetails } from '../../../../domain/text';
import { useRecordBranch } from '../../../../hooks/branches';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';

const EVENT_TILES = {
  correction: { icon: 'create-outline', tone: 'info' },
  refund: { icon: 'return-down-back-outline', tone: 'warning' },
  void: { icon: 'ban-outline', tone: 'danger' },
};

export function SaleHistoryCard({ sale }) {
  const { t } = useTranslation('corrections');
  const navigation = useNavigation();
  const { formatDateTime } = useDates();
  const { timeZone } = useRecordBranch(sale.branchId);
  const events = listSaleEvents(sale, t);

  function renderEvent({ id, kind, title, details = [], staffName, createdAt, reason, refundId }) {
    const author = joinDetails([staffName, formatDateTime(createdAt, timeZone), `“${reason}”`]);
    const openRefund = () =>
      navigation.navigate('RefundReceipt', { transactionId: sale.id, refundId });
    return (
      <ListRow
        key={id}
        {...EVENT_TILES[kind]}
        title={title}
        subtitle={[...details, author].join('\n')}
        onPress={refundId && openRefund}
      />
    );
  }

  if (events.length === 0) return null;
  return (
    <SectionCard rows title={t('history.title')} icon="time-outline">
      {events.map(renderEvent)}
    </SectionCard>
  );
}
