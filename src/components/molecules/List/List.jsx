import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../../../theme';
import { Column } from '../../atoms/Column/Column';
import { Divider } from '../../atoms/Divider/Divider';
import { RefreshControl } from '../../atoms/RefreshControl/RefreshControl';
import { useStyles } from './styles';

// By default FlashList anchors the visible rows, which leaves a prepended row off screen.
const NO_SCROLL_ANCHORING = { disabled: true };

const getId = (item) => item.id;

/**
 * A virtualized list. With `grouped`, consecutive rows are drawn as one card, and the items for
 * which `isSectionLabel` returns true stand between the cards.
 */
export function List({
  data,
  renderItem,
  keyExtractor = getId,
  header,
  footer,
  empty,
  refresh,
  isLoadingMore,
  grouped,
  isSectionLabel,
  ...listProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isRow = (index) => index in data && !isSectionLabel?.(data[index]);

  function renderCell(cell) {
    if (!isRow(cell.index)) {
      return (
        <View style={[styles.item, cell.index > 0 && styles.nextSection]}>{renderItem(cell)}</View>
      );
    }
    if (!grouped) {
      return <View style={styles.item}>{renderItem(cell)}</View>;
    }
    const isFirst = !isRow(cell.index - 1);
    const isLast = !isRow(cell.index + 1);
    return (
      <View style={[styles.groupedRow, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {!isFirst && <Divider />}
        {renderItem(cell)}
      </View>
    );
  }

  return (
    <FlashList
      data={data}
      renderItem={renderCell}
      keyExtractor={keyExtractor}
      getItemType={(item) => (isSectionLabel?.(item) ? 'sectionLabel' : 'row')}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListEmptyComponent={empty}
      ListFooterComponent={
        <Column style={styles.footer}>
          {isLoadingMore && <ActivityIndicator color={colors.primary} />}
          {footer}
        </Column>
      }
      refreshControl={refresh && <RefreshControl {...refresh} />}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}
