import { useState } from 'react';

import {
  EmptyState,
  NoResults,
  SearchField,
  SearchResultList,
  SectionLabel,
  Sheet,
} from '../../../../components';
import { isOnServer, listLikelyDuplicates } from '../../../../domain/customers/customers';
import { useCustomers } from '../../../../hooks/customers';
import { useCustomerSearch } from '../../../../hooks/customerSearch';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CustomerRow } from '../shared/CustomerRow';

/** Chooses the duplicate of `customer`. Until the Admin searches, it lists the likely ones. */
export function DuplicateSheet({ customer, onSelect, onClose }) {
  const { t } = useTranslation('customers');
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const customers = useCustomers();
  const matches = useCustomerSearch({ query });
  const likelyDuplicates = listLikelyDuplicates(customers, customer);
  const candidates = (query ? matches : likelyDuplicates).filter(
    (candidate) => candidate.id !== customer.id && isOnServer(candidate),
  );

  return (
    <Sheet
      title={t('merge.chooseTitle')}
      subtitle={t('merge.chooseSubtitle', { name: customer.name })}
      scroll={false}
      onClose={onClose}
      toolbar={
        <SearchField value={searchText} onChange={setSearchText} placeholder={t('search')} />
      }
    >
      <SearchResultList
        searchKey={query}
        data={candidates}
        header={!query && candidates.length > 0 && <SectionLabel>{t('merge.likely')}</SectionLabel>}
        empty={
          query ? (
            <NoResults query={query} onClear={() => setSearchText('')} />
          ) : (
            <EmptyState
              compact
              icon="search-outline"
              title={t('merge.emptyTitle')}
              message={t('merge.emptyMessage')}
            />
          )
        }
        renderItem={({ item }) => <CustomerRow customer={item} onPress={() => onSelect(item)} />}
      />
    </Sheet>
  );
}
