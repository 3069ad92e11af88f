import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../../../theme';
import { Column } from '../../atoms/Column/Column';
import { Divider } from '../../atoms/Divider/Divider';
import { BaseList } from './BaseList';
import { useStyles } from './styles';

// React skips an element that it has already rendered.
const DIVIDER = <Divider />;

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
        {!isFirst && DIVIDER}
        {renderItem(cell)}
      </View>
    );
  }

  return (
    <BaseList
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
      onEndReachedThreshold={0.5}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}
