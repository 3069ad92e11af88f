import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ListRow } from '../../../../components';
import { ExcerptCard } from '../../../../containers/lists/ExcerptCard';
import { getEnumStyle } from '../../../../domain/enums';
import { formatRupiah } from '../../../../domain/money';
import { describeAdjustment } from '../../../../domain/shifts/shiftAdjustments';
import { joinDetails } from '../../../../domain/text';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PAYMENT_METHOD_STYLES } from '../../selling/shared/paymentMethods';
import { CASH_CATEGORY_STYLES } from '../shared/cashCategories';
import { CashMovementSheet } from '../shared/CashMovementSheet';

const VOID_STYLE = { icon: 'ban-outline', tone: 'danger' };
const KIND_STYLES = {
  void: VOID_STYLE,
  refund_void: VOID_STYLE,
  cash_movement_void: VOID_STYLE,
  correction: { icon: 'create-outline', tone: 'info' },
  refund: CASH_CATEGORY_STYLES.refund,
  recount: { icon: 'calculator-outline', tone: 'warning' },
  opening: { icon: 'wallet-outline', tone: 'info' },
};

function getAdjustmentStyle({ kind, method, category }) {
  if (kind === 'sale') return getEnumStyle(PAYMENT_METHOD_STYLES, method);
  if (kind === 'cash_movement') return getEnumStyle(CASH_CATEGORY_STYLES, category);
  return getEnumStyle(KIND_STYLES, kind);
}

function AdjustmentRow({ item: adjustment }) {
  const { t } = useTranslation('shifts');
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { transactionId, reviewId, cashMovement } = adjustment;
  const { title, amount, effect, detail } = describeAdjustment(adjustment, t);
  const hasRecord = Boolean(transactionId ?? reviewId ?? cashMovement);

  function openRecord() {
    if (transactionId) navigation.navigate('TransactionDetail', { transactionId });
    else if (reviewId) navigation.navigate('ReviewDetail', { reviewId });
    else setIsSheetOpen(true);
  }

  return (
    <>
      <ListRow
        {...getAdjustmentStyle(adjustment)}
        title={title}
        subtitle={detail ? `${effect}\n${detail}` : effect}
        hasLongSubtitle
        value={amount === null ? null : formatRupiah(amount)}
        valueColor={amount < 0 ? 'danger' : 'title'}
        onPress={hasRecord ? openRecord : undefined}
      />
      {isSheetOpen && (
        <CashMovementSheet movement={cashMovement} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

export function Adjustments({ adjustments }) {
  const { t } = useTranslation('shifts');

  if (adjustments.length === 0) return null;
  return (
    <ExcerptCard
      title={joinDetails([t('adjustments.title'), adjustments.length])}
      icon="time-outline"
      items={adjustments}
      RowComponent={AdjustmentRow}
    />
  );
}
