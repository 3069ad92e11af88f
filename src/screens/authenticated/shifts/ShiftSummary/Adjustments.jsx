import { useTranslation } from 'react-i18next';

import { Column, ListRow, Text } from '../../../../components';
import { ExcerptCard } from '../../../../containers/lists/ExcerptCard';
import { getEnumStyle } from '../../../../domain/enums';
import { describeAdjustment } from '../../../../domain/shifts/shiftAdjustments';
import { joinDetails } from '../../../../domain/text';

const KIND_STYLES = {
  sale: { icon: 'receipt-outline', tone: 'success' },
  void: { icon: 'ban-outline', tone: 'danger' },
  cash_movement: { icon: 'swap-vertical-outline', tone: 'info' },
  recount: { icon: 'calculator-outline', tone: 'warning' },
};

function AdjustmentRow({ item: adjustment }) {
  const { t } = useTranslation('shifts');

  return (
    <ListRow
      {...getEnumStyle(KIND_STYLES, adjustment.kind)}
      {...describeAdjustment(adjustment, t)}
      subtitle={joinDetails([adjustment.receiptNo, adjustment.note])}
    />
  );
}

export function Adjustments({ adjustments }) {
  const { t } = useTranslation('shifts');

  if (adjustments.length === 0) return null;
  return (
    <Column gap="sm">
      <ExcerptCard
        title={t('adjustments.title')}
        icon="create-outline"
        items={adjustments}
        RowComponent={AdjustmentRow}
      />
      <Text variant="meta">{t('adjustments.explanation')}</Text>
    </Column>
  );
}
