import { useState } from 'react';

import {
  ChipRow,
  NoResults,
  ScreenToolbar,
  SearchField,
  SearchResultList,
  SectionLabel,
} from '../../../../components';
import { formatNumber } from '../../../../domain/money';
import { useCustomerSearch } from '../../../../hooks/customerSearch';
import { usePullToRefresh } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CustomerMessageSheet } from '../shared/CustomerMessageSheet';
import { CustomerRow } from '../shared/CustomerRow';
import { AbsentCustomerRow } from './AbsentCustomerRow';
import { FILTERS } from './filters';
import { NoCustomers } from './NoCustomers';

/** Holds the query and the filter, so that a keystroke does not render the screen around it. */
export function CustomerList({ hasToolbar, selectedId, onOpen, onAdd }) {
  const { t } = useTranslation('customers');
  const refresh = usePullToRefresh();
  const [query, setQuery] = useState('');
  const [filterName, setFilterName] = useState('all');
  const [recipient, setRecipient] = useState(null);
  const filter = FILTERS[filterName];
  const customers = useCustomerSearch({ query, ...filter });
  const count = customers.length;

  const filterOptions = Object.entries(FILTERS).map(([value, { kind, absentDayCount }]) => ({
    value,
    label: t(`filters.${kind}`, { dayCount: absentDayCount }),
  }));
  const filterChips = (
    <ChipRow options={filterOptions} value={filterName} onChange={setFilterName} />
  );

  function renderCustomer({ item: customer }) {
    const rowProps = {
      customer,
      selected: customer.id === selectedId,
      onPress: () => onOpen(customer.id),
    };
    if (filter.kind !== 'absent') return <CustomerRow {...rowProps} />;
    return <AbsentCustomerRow {...rowProps} onMessage={() => setRecipient(customer)} />;
  }

  function renderEmptyState() {
    const showAll = () => setFilterName('all');
    if (query.trim() === '') return <NoCustomers filter={filter} onShowAll={showAll} />;
    const action =
      filter.kind === 'all'
        ? { label: t('addCustomer'), icon: 'add', onPress: () => onAdd(query) }
        : { label: t('searchAll'), onPress: showAll };
    return <NoResults query={query} action={action} onClear={() => setQuery('')} />;
  }

  return (
    <>
      {hasToolbar && (
        <ScreenToolbar>
          <SearchField value={query} onChange={setQuery} placeholder={t('search')} />
          {filterChips}
        </ScreenToolbar>
      )}
      <SearchResultList
        searchKey={`${filterName} ${query}`}
        data={customers}
        renderItem={renderCustomer}
        refresh={refresh}
        header={
          count > 0 && (
            <SectionLabel>
              {t('customerCount', { count, formattedCount: formatNumber(count) })}
            </SectionLabel>
          )
        }
        empty={renderEmptyState()}
      />
      {recipient && (
        <CustomerMessageSheet customer={recipient} onClose={() => setRecipient(null)} />
      )}
    </>
  );
}
