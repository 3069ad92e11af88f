import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../../components';
import { getEnumStyle, translateEnum } from '../../../../domain/enums';
import { formatNumber, formatSignedNumber } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useStaffName } from '../../../../hooks/staff';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';

const REASON_TILES = {
  receive: { icon: 'download-outline', tone: 'success' },
  count: { icon: 'clipboard-outline', tone: 'info' },
  sale: { icon: 'receipt-outline', tone: 'primary' },
  refund: { icon: 'return-down-back-outline', tone: 'warning' },
  refund_void: { icon: 'ban-outline', tone: 'danger' },
  void: { icon: 'arrow-undo-outline', tone: 'warning' },
};

export function MovementRow({ movement, timeZone }) {
  const { t } = useTranslation('stock');
  const navigation = useNavigation();
  const { formatTime } = useDates();
  const { reason, delta, countedQuantity, note, transactionId, staffId, createdAt } = movement;
  const staffName = useStaffName(staffId);
  const openSale = () => navigation.navigate('TransactionDetail', { transactionId });

  return (
    <ListRow
      {...getEnumStyle(REASON_TILES, reason)}
      title={joinDetails([
        translateEnum(t, 'reasons', reason),
        countedQuantity !== null && t('quantity', { quantity: formatNumber(countedQuantity) }),
      ])}
      subtitle={joinDetails([formatTime(createdAt, timeZone), staffName, note])}
      value={formatSignedNumber(delta)}
      valueColor={delta > 0 ? 'success' : 'title'}
      onPress={transactionId ? openSale : undefined}
    />
  );
}
