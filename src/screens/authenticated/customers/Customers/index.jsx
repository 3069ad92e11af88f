import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChipRow,
  DetailPane,
  List,
  NoResults,
  SearchField,
  SectionLabel,
} from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { useListSelection } from '../../../../containers/lists/useListSelection';
import { formatNumber } from '../../../../domain/money';
import { useCustomers, useResolvedCustomer } from '../../../../hooks/customers';
import { useCustomerSearch } from '../../../../hooks/customerSearch';
import { usePullToRefresh } from '../../../../hooks/sync';
import { useScrollReset } from '../../../../hooks/useScrollReset';
import { CustomerDetail } from '../CustomerDetail';
import { CustomerMessageSheet } from '../shared/CustomerMessageSheet';
import { CustomerRow } from '../shared/CustomerRow';
import { AbsentCustomerRow } from './AbsentCustomerRow';
import { FILTERS } from './filters';
import { NoCustomers } from './NoCustomers';

export function CustomersScreen({ navigation }) {
  const { t } = useTranslation('customers');
  const hasCustomers = useCustomers().length > 0;
  const refresh = usePullToRefresh();
  const [query, setQuery] = useState('');
  const [filterName, setFilterName] = useState('all');
  const [recipient, setRecipient] = useState(null);
  const [selection, openDetail] = useListSelection('CustomerDetail');
  // A merge moves the selection to the surviving customer, and a deletion clears it.
  const selectedCustomer = useResolvedCustomer(selection?.customerId);
  const filter = FILTERS[filterName];
  const customers = useCustomerSearch({ query, ...filter });
  const listRef = useScrollReset(`${filterName} ${query}`);
  const count = customers.length;

  const filterOptions = Object.entries(FILTERS).map(([value, { kind, absentDayCount }]) => ({
    value,
    label: t(`filters.${kind}`, { dayCount: absentDayCount }),
  }));

  function renderCustomer({ item: customer }) {
    const rowProps = {
      customer,
      selected: customer.id === selectedCustomer?.id,
      onPress: () => openDetail({ customerId: customer.id }),
    };
    if (filter.kind !== 'absent') return <CustomerRow {...rowProps} />;
    return <AbsentCustomerRow {...rowProps} onMessage={() => setRecipient(customer)} />;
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
      detail={
        selectedCustomer && (
          <CustomerDetail
            key={selectedCustomer.id}
            customer={selectedCustomer}
            Frame={DetailPane}
          />
        )
      }
      detailPlaceholder={
        hasCustomers && {
          icon: 'person-outline',
          title: t('noSelection.title'),
          message: t('noSelection.message'),
        }
      }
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
