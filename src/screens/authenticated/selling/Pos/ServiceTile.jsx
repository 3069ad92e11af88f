import { View } from 'react-native';

import { Card, FittedText, Row, Text } from '../../../../components';
import { ItemPicture } from '../../../../containers/pictures/ItemPicture';
import { formatDuration } from '../../../../domain/dates';
import { formatNumber, formatRupiah } from '../../../../domain/money';
import { countServiceItems } from '../../../../domain/selling/cart';
import { isLowOnStock } from '../../../../domain/selling/catalog';
import { useCart } from '../../../../hooks/cart';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useStyles } from './styles';

function describeItem(item, t, language) {
  if (item.stockCount === null) {
    const hasDuration = item.type === 'service' && item.durationMin > 0;
    return hasDuration ? formatDuration(item.durationMin, language) : null;
  }
  if (item.stockCount <= 0) return t('grid.outOfStock');
  const quantity = formatNumber(item.stockCount);
  return t(isLowOnStock(item) ? 'grid.lowStock' : 'grid.inStock', { quantity });
}

function getStockColor(item) {
  if (item.stockCount <= 0) return 'danger';
  return isLowOnStock(item) ? 'warning' : 'textSecondary';
}

/** Subscribes to its own quantity and price, so a cart change re-renders only the tiles it affects. */
export function ServiceTile({ item, selectPrice, onPress }) {
  const { t, i18n } = useTranslation('pos');
  const styles = useStyles();
  const quantity = useCart((cart) => countServiceItems(cart.lines, item.id));
  const price = useCart((cart) => selectPrice(cart, item));
  const describePrice = (amount) => (item.isOpenPrice ? t('openPrice.from', { amount }) : amount);
  const detail = describeItem(item, t, i18n.language);
  const labelParts = [
    item.name,
    describePrice(formatRupiah(price)),
    detail,
    quantity > 0 && t('grid.inCart', { quantity }),
  ];
  const priceText = (
    <FittedText variant="meta" weight="medium" style={styles.tilePrice}>
      {describePrice(formatNumber(price))}
    </FittedText>
  );

  return (
    <Card
      repeatable
      selected={quantity > 0}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(item)}
      style={[styles.tile, styles.gridTile]}
    >
      <ItemPicture item={item} style={styles.picture} />
      <View style={styles.tileTexts}>
        <Text variant="label" numberOfLines={2} style={styles.tileName}>
          {item.name}
        </Text>
        {item.stockCount === null ? (
          priceText
        ) : (
          <Row wrap gap="none" justify="space-between" style={styles.tileFigures}>
            {priceText}
            <Text variant="caption" color={getStockColor(item)}>
              {detail}
            </Text>
          </Row>
        )}
      </View>
      {quantity > 0 && (
        <View style={styles.quantity}>
          <Text variant="meta" weight="bold" color="onPrimary">
            {quantity}
          </Text>
        </View>
      )}
    </Card>
  );
}
