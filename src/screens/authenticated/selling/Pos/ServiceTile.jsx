import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, IconTile, Pill, Row, Text } from '../../../../components';
import { formatNumber, formatRupiah } from '../../../../domain/money';
import { countServiceItems } from '../../../../domain/selling/cart';
import { isLowOnStock } from '../../../../domain/selling/catalog';
import { useCart } from '../../../../hooks/cart';
import { SERVICE_ICONS } from '../shared/serviceIcons';
import { useStyles } from './styles';
import { useItemPrice } from './useItemPrice';

function describeItem(item, t) {
  if (item.stockCount === null) {
    const hasDuration = item.type === 'service' && item.durationMin > 0;
    return hasDuration ? t('grid.duration', { minutes: item.durationMin }) : null;
  }
  if (item.stockCount <= 0) return t('grid.outOfStock');
  const quantity = formatNumber(item.stockCount);
  return t(isLowOnStock(item) ? 'grid.lowStock' : 'grid.inStock', { quantity });
}

function QuantityBadge({ quantity }) {
  const styles = useStyles();

  return (
    <View style={[styles.quantity, quantity > 0 && styles.selectedQuantity]}>
      {quantity > 0 ? (
        <Text variant="label" color="onPrimary">
          {quantity}
        </Text>
      ) : (
        <Icon name="add" size={18} color="primary" />
      )}
    </View>
  );
}

/** Subscribes to its own quantity and price, so a cart change re-renders only the tiles it affects. */
export const ServiceTile = memo(function ServiceTile({ item, onPress }) {
  const { t } = useTranslation('pos');
  const styles = useStyles();
  const quantity = useCart((cart) => countServiceItems(cart.lines, item.id));
  const amount = formatRupiah(useItemPrice(item));
  const price = item.isOpenPrice ? t('openPrice.from', { amount }) : amount;
  const detail = describeItem(item, t);
  const labelParts = [item.name, price, detail, quantity > 0 && t('grid.inCart', { quantity })];

  return (
    <View style={styles.cell}>
      <Card
        repeatable
        selected={quantity > 0}
        accessibilityLabel={labelParts.filter(Boolean).join(', ')}
        onPress={() => onPress(item)}
        style={styles.tile}
      >
        <Row align="flex-start" justify="space-between">
          <IconTile {...SERVICE_ICONS[item.kind]} />
          <QuantityBadge quantity={quantity} />
        </Row>
        <Text variant="label" numberOfLines={4} style={styles.tileName}>
          {item.name}
        </Text>
        <Row wrap gap="xs" justify="space-between" style={styles.tileDetails}>
          <Text variant="meta" weight="bold" color="primary">
            {price}
          </Text>
          {isLowOnStock(item) ? (
            <Pill label={detail} tone={item.stockCount > 0 ? 'warning' : 'danger'} />
          ) : (
            <Text variant="meta">{detail}</Text>
          )}
        </Row>
      </Card>
    </View>
  );
});
