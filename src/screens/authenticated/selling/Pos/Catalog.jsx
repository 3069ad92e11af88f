import { useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { ChipRow, NoResults, RefreshControl, Row } from '../../../../components';
import {
  filterCatalogItems,
  listCatalogItems,
  listCategories,
} from '../../../../domain/selling/catalog';
import { useActiveBranch } from '../../../../hooks/branches';
import { useCart, useCartActions } from '../../../../hooks/cart';
import { useAdapters } from '../../../../hooks/runtime';
import { useServices } from '../../../../hooks/services';
import { useStockLevels } from '../../../../hooks/stock';
import { usePullToRefresh } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useTheme } from '../../../../theme';
import { OpenPriceSheet } from '../Cart/OpenPriceSheet';
import { BarberStrip } from './BarberStrip';
import { CatalogSearch } from './CatalogSearch';
import { useStyles } from './styles';
import { splitIntoRows, TileRow } from './TileRow';
import { useCatalogFilter } from './useCatalogFilter';
import { usePriceSelector } from './usePriceSelector';

const MIN_COLUMN_COUNT = 2;
const MIN_PHONE_COLUMN_WIDTH = 112;
const MIN_TABLET_COLUMN_WIDTH = 135;
/** Applies until the grid has been measured. */
const DEFAULT_GRID_WIDTH = 390;
const FIRST_SCREEN_ROW_COUNT = 5;
/** The visible screen, one above it and one below it. */
const MOUNTED_SCREEN_COUNT = 3;

function useColumnCount(gridWidth) {
  const { fontScale } = useWindowDimensions();
  const minWidth = useTheme().isTablet ? MIN_TABLET_COLUMN_WIDTH : MIN_PHONE_COLUMN_WIDTH;
  return Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / (minWidth * fontScale)));
}

function ItemPriceSheet({ item, onClose }) {
  const { t } = useTranslation('pos');
  const { addService } = useCartActions();
  const selectPrice = usePriceSelector();
  const minPrice = useCart((cart) => selectPrice(cart, item));

  return (
    <OpenPriceSheet
      name={item.name}
      minPrice={minPrice}
      submitLabel={t('openPrice.add')}
      onSubmit={(price) => addService(item.id, price)}
      onClose={onClose}
    />
  );
}

/**
 * A FlatList draws its first screen in one pass, where the other lists' FlashList takes three. A
 * catalog is too short to need recycling. Rows are keyed by index, so a filter reuses them.
 */
function ServiceGrid({ items, empty }) {
  const styles = useStyles();
  const { haptics } = useAdapters();
  const { addService } = useCartActions();
  const refresh = usePullToRefresh();
  const [gridWidth, setGridWidth] = useState(DEFAULT_GRID_WIDTH);
  const columnCount = useColumnCount(gridWidth);
  const [openPriceItem, setOpenPriceItem] = useState(null);

  const handlePress = (item) => {
    haptics.signalSelection();
    if (item.isOpenPrice) setOpenPriceItem(item);
    else addService(item.id);
  };

  return (
    <View onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)} style={styles.fill}>
      <FlatList
        data={splitIntoRows(items, columnCount)}
        renderItem={({ item: rowItems }) => <TileRow items={rowItems} onPress={handlePress} />}
        ListEmptyComponent={empty}
        refreshControl={<RefreshControl {...refresh} />}
        initialNumToRender={FIRST_SCREEN_ROW_COUNT}
        windowSize={MOUNTED_SCREEN_COUNT}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grid}
      />
      {openPriceItem && (
        <ItemPriceSheet item={openPriceItem} onClose={() => setOpenPriceItem(null)} />
      )}
    </View>
  );
}

function useCatalogItems() {
  const services = useServices();
  const stockLevels = useStockLevels();
  const branchId = useActiveBranch().id;
  const items = listCatalogItems({ services, stockLevels, branchId });
  return { items, categories: listCategories(items) };
}

/** The barber strip, the filters and the grid of what the branch sells. */
export function Catalog() {
  const { t } = useTranslation('pos');
  const styles = useStyles();
  const { items, categories } = useCatalogItems();
  const { query, category, setQuery, setCategory, clearFilter } = useCatalogFilter(categories);
  const hasCategories = categories.length > 1;
  const categoryOptions = [
    { value: null, label: t('common:all') },
    ...categories.map((name) => ({ value: name, label: name })),
  ];

  return (
    <View style={styles.fill}>
      <BarberStrip />
      <Row gap="none" style={styles.filters}>
        <CatalogSearch value={query} onChange={setQuery} fullWidth={!hasCategories} />
        {hasCategories && (
          <View style={styles.categories}>
            <ChipRow options={categoryOptions} value={category} onChange={setCategory} />
          </View>
        )}
      </Row>
      <ServiceGrid
        items={filterCatalogItems(items, { query, category })}
        empty={<NoResults query={query} onClear={clearFilter} />}
      />
    </View>
  );
}
