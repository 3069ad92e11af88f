import { useState } from 'react';

import { Button, ChipRow, EmptyState, NoResults, SearchField } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { RecordSections } from '../../../../containers/lists/RecordSections';
import { normalizeEnumValue, translateEnum } from '../../../../domain/enums';
import { filterCatalogItems, listCategories } from '../../../../domain/selling/catalog';
import { useServices } from '../../../../hooks/services';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ServiceRow } from './ServiceRow';

const SECTION_NAMES = ['service', 'product', 'unknown', 'archived'];

const getSectionName = (service) =>
  service.archived ? 'archived' : normalizeEnumValue('ServiceType', service.type);

export function ServicesScreen({ navigation }) {
  const { t } = useTranslation('services');
  const services = useServices();
  const [query, setQuery] = useState('');
  const [selectedCategory, setSelectedCategory] = useState(null);
  const categories = listCategories(services).sort();
  const category = categories.includes(selectedCategory) ? selectedCategory : null;
  const matches = filterCatalogItems(services, { query, category });
  const hasServices = services.length > 0;
  const addAction = { icon: 'add', onPress: () => navigation.navigate('ServiceForm') };

  const categoryOptions = [
    { value: null, label: t('common:all') },
    ...categories.map((value) => ({ value, label: value })),
  ];
  const sections = SECTION_NAMES.map((sectionName) => ({
    title: translateEnum(t, 'sections', sectionName),
    records: matches.filter((service) => getSectionName(service) === sectionName),
  }));

  function clearFilters() {
    setQuery('');
    setSelectedCategory(null);
  }

  const importButton = (
    <Button
      variant="text"
      icon="document-text-outline"
      label={t('import')}
      onPress={() => navigation.navigate('Import', { importType: 'services' })}
    />
  );
  const emptyState = hasServices ? (
    <NoResults query={query} onClear={clearFilters} />
  ) : (
    <EmptyState
      icon="cut-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ ...addAction, label: t('empty.action') }}
    >
      {importButton}
    </EmptyState>
  );

  return (
    <AppScreen
      businessWide
      title={t('title')}
      scroll={false}
      action={{ ...addAction, label: t('common:add') }}
      toolbar={
        hasServices && (
          <>
            <SearchField value={query} onChange={setQuery} placeholder={t('search')} />
            {categories.length > 0 && (
              <ChipRow options={categoryOptions} value={category} onChange={setSelectedCategory} />
            )}
          </>
        )
      }
    >
      <RecordSections
        grouped
        sections={sections}
        renderRecord={(service) => (
          <ServiceRow
            service={service}
            onPress={() => navigation.navigate('ServiceForm', { serviceId: service.id })}
          />
        )}
        empty={emptyState}
        footer={matches.length > 0 && importButton}
      />
    </AppScreen>
  );
}
