import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BaseList, ChipRow, Column, NoResults, SearchField } from '../../../../components';
import {
  filterCatalogItems,
  listCatalogItems,
  listCategories,
} from '../../../../domain/selling/catalog';
import { useActiveBranch } from '../../../../hooks/branches';
import { useCartActions } from '../../../../hooks/cart';
import { useAdapters } from '../../../../hooks/runtime';
import { useServices } from '../../../../hooks/services';
import { useStockLevels } from '../../../../hooks/stock';
import { usePullToRefresh } from '../../../../hooks/sync';
import { OpenPriceSheet } from '../Cart/OpenPriceSheet';
import { BarberStrip } from './BarberStrip';
import { ServiceTile } from './ServiceTile';
import { useStyles } from './styles';
import { useCatalogFilter } from './useCatalogFilter';
import { useItemPrice } from './useItemPrice';

const MIN_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 180;

function ItemPriceSheet({ item, onClose }) {
  const { t } = useTranslation('pos');
  const { addService } = useCartActions();

  return (
    <OpenPriceSheet
      name={item.name}
      minPrice={useItemPrice(item)}
      submitLabel={t('openPrice.add')}
      onSubmit={(price) => addService(item.id, price)}
      onClose={onClose}
    />
  );
}

function ServiceGrid({ items, empty }) {
  const styles = useStyles();
  const { haptics } = useAdapters();
  const { addService } = useCartActions();
  const refresh = usePullToRefresh();
  const [columnCount, setColumnCount] = useState(MIN_COLUMN_COUNT);
  const [openPriceItem, setOpenPriceItem] = useState(null);

  const handlePress = useCallback(
    (item) => {
      haptics.signalSelection();
      if (item.isOpenPrice) setOpenPriceItem(item);
      else addService(item.id);
    },
    [addService, haptics],
  );

  function handleLayout({ nativeEvent: { layout } }) {
    setColumnCount(Math.max(MIN_COLUMN_COUNT, Math.floor(layout.width / MIN_COLUMN_WIDTH)));
  }

  return (
    <View onLayout={handleLayout} style={styles.fill}>
      <BaseList
        data={items}
        numColumns={columnCount}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <ServiceTile item={item} onPress={handlePress} />}
        ListEmptyComponent={empty}
        refresh={refresh}
        contentContainerStyle={styles.grid}
      />
      {openPriceItem && (
        <ItemPriceSheet item={openPriceItem} onClose={() => setOpenPriceItem(null)} />
      )}
    </View>
  );
}

/** The barber strip, the filters and the grid of what the branch sells. */
export const Catalog = memo(function Catalog() {
  const { t } = useTranslation('pos');
  const styles = useStyles();
  const services = useServices();
  const stockLevels = useStockLevels();
  const branchId = useActiveBranch().id;
  const items = useMemo(
    () => listCatalogItems({ services, stockLevels, branchId }),
    [services, stockLevels, branchId],
  );
  const categories = listCategories(items);
  const { query, category, setQuery, setCategory, clearFilter } = useCatalogFilter(categories);
  const categoryOptions = [
    { value: null, label: t('common:all') },
    ...categories.map((name) => ({ value: name, label: name })),
  ];

  return (
    <View style={styles.fill}>
      <BarberStrip />
      <Column style={styles.filters}>
        <SearchField value={query} onChange={setQuery} placeholder={t('grid.search')} />
        {categories.length > 1 && (
          <ChipRow options={categoryOptions} value={category} onChange={setCategory} />
        )}
      </Column>
      <ServiceGrid
        items={filterCatalogItems(items, { query, category })}
        empty={<NoResults query={query} onClear={clearFilter} />}
      />
    </View>
  );
});
