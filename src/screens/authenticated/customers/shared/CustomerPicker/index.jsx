import { Suspense, useState } from 'react';

import {
  Card,
  EmptyState,
  ListRow,
  ListSkeleton,
  NoResults,
  SearchField,
  SearchResultList,
  Sheet,
} from '../../../../../components';
import { useCustomerSearch } from '../../../../../hooks/customerSearch';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { CustomerRow } from '../CustomerRow';
import { QuickAddSheet } from './QuickAddSheet';
import { RestoreDialog } from './RestoreDialog';

function NoCustomers({ query, onClear }) {
  const { t } = useTranslation('customers');

  if (query) return <NoResults query={query} onClear={onClear} />;
  return (
    <EmptyState
      compact
      icon="people-outline"
      title={t('empty.all.title')}
      message={t('empty.all.message')}
    />
  );
}

function WaitingSheet({ onClose }) {
  const { t } = useTranslation('customers');

  return (
    <Sheet title={t('picker.title')} onClose={onClose}>
      <ListSkeleton />
    </Sheet>
  );
}

function PickerSheet({ noCustomerRow, onSelect, onClose }) {
  const { t } = useTranslation('customers');
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const [archivedChoice, setArchivedChoice] = useState(null);
  const query = searchText.trim();
  const customers = useCustomerSearch({ query });

  if (isAdding) {
    return <QuickAddSheet query={query} onSelect={onSelect} onClose={() => setIsAdding(false)} />;
  }
  return (
    <Sheet
      title={t('picker.title')}
      scroll={false}
      onClose={onClose}
      toolbar={
        <SearchField value={searchText} onChange={setSearchText} placeholder={t('search')} />
      }
    >
      <SearchResultList
        searchKey={query}
        data={customers}
        header={
          <Card rows>
            {/* During a search, the keyboard leaves room for only a few rows. */}
            {!query && (
              <ListRow
                icon="walk-outline"
                tone="neutral"
                title={t('common:walkIn')}
                subtitle={t('picker.walkInHint')}
                {...noCustomerRow}
                onPress={() => onSelect(null)}
              />
            )}
            <ListRow
              icon="person-add-outline"
              title={t('newCustomer')}
              subtitle={query ? t('picker.addQuery', { query }) : t('picker.addHint')}
              onPress={() => setIsAdding(true)}
            />
          </Card>
        }
        empty={<NoCustomers query={query} onClear={() => setSearchText('')} />}
        renderItem={({ item }) => (
          <CustomerRow
            customer={item}
            onPress={() => (item.archived ? setArchivedChoice(item) : onSelect(item))}
          />
        )}
      />
      {archivedChoice && (
        <RestoreDialog
          customer={archivedChoice}
          onSelect={onSelect}
          onClose={() => setArchivedChoice(null)}
        />
      )}
    </Sheet>
  );
}

/**
 * A choice calls `onClose`, then `onSelect` with the customer, or with null for a walk-in.
 * `noCustomerRow` has `ListRow` props that relabel the walk-in choice.
 */
export function CustomerPicker({ visible = true, noCustomerRow, onSelect, onClose }) {
  function handleSelect(customer) {
    onClose();
    onSelect(customer);
  }

  return visible ? (
    <Suspense fallback={<WaitingSheet onClose={onClose} />}>
      <PickerSheet noCustomerRow={noCustomerRow} onSelect={handleSelect} onClose={onClose} />
    </Suspense>
  ) : null;
}
