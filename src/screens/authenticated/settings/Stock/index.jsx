import { useState } from 'react';

import { ChipRow, EmptyState, NoResults, SearchField } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { RecordSections } from '../../../../containers/lists/RecordSections';
import { filterCatalogItems, isLowOnStock } from '../../../../domain/selling/catalog';
import { useActiveBranch, useAvailableBranches } from '../../../../hooks/branches';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useStockItems } from '../shared/useStockItems';
import { StockRow } from './StockRow';

export function StockScreen({ navigation }) {
  const { t } = useTranslation('stock');
  const branches = useAvailableBranches();
  const activeBranch = useActiveBranch();
  const [branchId, setBranchId] = useState(activeBranch.id);
  const [query, setQuery] = useState('');
  const items = useStockItems(branchId);
  const matches = filterCatalogItems(items, { query, category: null });
  const openDetail = (serviceId) => navigation.navigate('StockDetail', { serviceId, branchId });

  const toolbar = (
    <>
      <SearchField value={query} onChange={setQuery} placeholder={t('search')} />
      {branches.length > 1 && (
        <ChipRow
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
          value={branchId}
          onChange={setBranchId}
        />
      )}
    </>
  );
  const noProducts = (
    <EmptyState
      icon="cube-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: () => navigation.navigate('Services') }}
    />
  );

  return (
    <AppScreen businessWide title={t('title')} scroll={false} toolbar={items.length > 0 && toolbar}>
      <RecordSections
        grouped
        sections={[
          { title: t('sections.low'), records: matches.filter(isLowOnStock) },
          { title: t('sections.stocked'), records: matches.filter((item) => !isLowOnStock(item)) },
        ]}
        renderRecord={(item) => <StockRow item={item} onPress={() => openDetail(item.id)} />}
        empty={query ? <NoResults query={query} onClear={() => setQuery('')} /> : noProducts}
      />
    </AppScreen>
  );
}
