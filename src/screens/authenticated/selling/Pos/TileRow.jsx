import { View } from 'react-native';

import { ServiceTile } from './ServiceTile';
import { useStyles } from './styles';
import { usePriceSelector } from './usePriceSelector';

/** Every row has `columnCount` entries. Those past the last item are undefined. */
export function splitIntoRows(items, columnCount) {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    Array.from({ length: columnCount }, (_, index) => items[rowIndex * columnCount + index]),
  );
}

/**
 * The list lays out whole rows, which costs it less than a grid of single tiles. A row also makes
 * the subscriptions that its tiles share. Their keys are indexes, so a filter reuses them.
 */
export function TileRow({ items, onPress }) {
  const styles = useStyles();
  const selectPrice = usePriceSelector();

  return (
    <View style={styles.tileRow}>
      {items.map((item, index) =>
        item ? (
          <ServiceTile key={index} item={item} selectPrice={selectPrice} onPress={onPress} />
        ) : (
          <View key={index} style={styles.emptyColumn} />
        ),
      )}
    </View>
  );
}
