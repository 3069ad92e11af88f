import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, List, NoResults, SearchField, SectionLabel } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { formatNumber } from '../../../../domain/money';
import { useCustomers } from '../../../../hooks/customers';
import { useCustomerSearch } from '../../../../hooks/customerSearch';
import { usePullToRefresh } from '../../../../hooks/sync';
import { useScrollReset } from '../../../../hooks/useScrollReset';
import { CustomerMessageSheet } from '../shared/CustomerMessageSheet';
import { CustomerRow } from '../shared/CustomerRow';
import { AbsentCustomerRow } from './AbsentCustomerRow';
import { FILTERS } from './filters';
import { NoCustomers } from './NoCustomers';

export function CustomersScreen({ navigation }) {
  const { t } = useTranslation('customers');
  const isFocused = useIsFocused();
  const hasCustomers = useCustomers().length > 0;
  const refresh = usePullToRefresh();
  const [query, setQuery] = useState('');
  const [filterName, setFilterName] = useState('all');
  const [recipient, setRecipient] = useState(null);
  const filter = FILTERS[filterName];
  const customers = useCustomerSearch({ query, ...filter, isPaused: !isFocused });
  const listRef = useScrollReset(`${filterName} ${query}`);
  const count = customers.length;

  const filterOptions = Object.entries(FILTERS).map(([value, { kind, absentDayCount }]) => ({
    value,
    label: t(`filters.${kind}`, { dayCount: absentDayCount }),
  }));

  function renderCustomer({ item: customer }) {
    const openDetail = () => navigation.navigate('CustomerDetail', { customerId: customer.id });
    if (filter.kind !== 'absent') return <CustomerRow customer={customer} onPress={openDetail} />;
    return (
      <AbsentCustomerRow
        customer={customer}
        onMessage={() => setRecipient(customer)}
        onPress={openDetail}
      />
    );
  }

  function renderEmptyState() {
    const showAll = () => setFilterName('all');
    if (query.trim() === '') return <NoCustomers filter={filter} onShowAll={showAll} />;
    const action =
      filter.kind === 'all'
        ? {
            label: t('addCustomer'),
            icon: 'add',
            onPress: () => navigation.navigate('CustomerForm', { query }),
          }
        : { label: t('searchAll'), onPress: showAll };
    return <NoResults query={query} action={action} onClear={() => setQuery('')} />;
  }

  return (
    <AppScreen
      title={t('title')}
      scroll={false}
      action={{
        label: t('common:add'),
        icon: 'add',
        onPress: () => navigation.navigate('CustomerForm'),
      }}
      toolbar={
        hasCustomers && (
          <>
            <SearchField value={query} onChange={setQuery} placeholder={t('search')} />
            <ChipRow options={filterOptions} value={filterName} onChange={setFilterName} />
          </>
        )
      }
    >
      <List
        grouped
        ref={listRef}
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
    </AppScreen>
  );
}
