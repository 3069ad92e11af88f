import { useState } from 'react';

import { Icon, Row, Text, Touchable } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { hasOpenPrice, needsPrice } from '../../../../domain/selling/linePrices';
import { useTranslation } from '../../../../i18n/useTranslation';
import { LinePriceSheet } from './OpenPriceSheet';

/** A cart line's price. An open price is a button that changes it. */
export function LinePrice({ line, index }) {
  const { t } = useTranslation('pos');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const amount = formatRupiah(line.unitPrice);
  const price = needsPrice(line) ? t('openPrice.from', { amount }) : amount;
  const label = line.qty > 1 ? `${line.qty} × ${price}` : price;
  const color = needsPrice(line) ? 'warning' : 'primary';

  if (!hasOpenPrice(line)) return <Text variant="meta">{label}</Text>;
  return (
    <>
      <Touchable
        accessibilityLabel={`${t('openPrice.change', { name: line.name })}, ${label}`}
        hitSlop={{ top: 20, bottom: 10 }}
        onPress={() => setIsSheetOpen(true)}
      >
        <Row wrap gap="xs">
          <Text variant="meta" weight="bold" color={color}>
            {label}
          </Text>
          <Icon name="create-outline" size={15} color={color} />
        </Row>
      </Touchable>
      {isSheetOpen && (
        <LinePriceSheet line={line} index={index} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
