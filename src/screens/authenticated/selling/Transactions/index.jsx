import { useState } from 'react';

import {
  Column,
  DateRangeChips,
  DetailPane,
  IconButton,
  Row,
  SearchField,
  Text,
} from '../../../../components';
import { HistoryList } from '../../../../containers/lists/HistoryList';
import { HistoryScreen, useBranchFilter } from '../../../../containers/lists/HistoryScreen';
import { useListSelection } from '../../../../containers/lists/useListSelection';
import { LIMITS } from '../../../../domain/limits';
import { usePermission } from '../../../../hooks/session';
import { useDateRange } from '../../../../hooks/useDateRange';
import { useDates } from '../../../../hooks/useDates';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue';
import { useScrollReset } from '../../../../hooks/useScrollReset';
import { useTranslation } from '../../../../i18n/useTranslation';
import { TransactionDetail } from '../TransactionDetail';
import { ActiveFilters, FilterSheet, NO_FILTERS } from './filters';
import { NoSales } from './NoSales';
import { SaleRow } from './SaleRow';
import { useSaleList } from './useSaleList';

export function TransactionsScreen() {
  const { t } = useTranslation('transactions');
  const { today } = useDates();
  const canViewAllSales = usePermission('viewAllSales');
  const branchFilter = useBranchFilter();
  const [range, setRange] = useDateRange('last7Days');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const { selection, isDetailVisible, openDetail } = useListSelection('TransactionDetail');
  const search = useDebouncedValue(searchText.trim());

  // The server sets a cashier's dates, and a search covers all of them.
  const hasDateFilter = canViewAllSales && search === '';
  const dateParams = hasDateFilter ? { from: range.from, to: range.to } : {};
  const params = { ...dateParams, ...filters, branch: branchFilter.branchId, search };
  const saleList = useSaleList(params);
  const listRef = useScrollReset(JSON.stringify(params));
  // The panes stay during a search, so that its field does not move while the user types.
  const isListEmpty =
    searchText === '' && saleList.query.isSuccess && saleList.records.length === 0;

  const renderSale = (sale) => (
    <SaleRow
      sale={sale}
      showBranch={branchFilter.spansBranches}
      selected={isDetailVisible && sale.clientId === selection?.clientId}
      onPress={() => openDetail({ transactionId: sale.id, clientId: sale.clientId })}
    />
  );

  const toolbar = (
    <>
      <Row>
        <Column flex>
          <SearchField
            value={searchText}
            onChange={setSearchText}
            placeholder={t('search')}
            maxLength={LIMITS.maxNameLength}
          />
        </Column>
        <IconButton
          icon="funnel-outline"
          accessibilityLabel={t('filter.title')}
          onPress={() => setIsFilterOpen(true)}
        />
      </Row>
      {hasDateFilter && <DateRangeChips value={range} onChange={setRange} today={today} />}
      {canViewAllSales && !hasDateFilter && <Text variant="meta">{t('searchScope')}</Text>}
      <ActiveFilters filters={filters} onChange={setFilters} />
    </>
  );

  return (
    <HistoryScreen
      title={t('title')}
      branchFilter={branchFilter}
      toolbar={toolbar}
      detail={
        selection && (
          <TransactionDetail key={selection.clientId} saleIds={selection} Frame={DetailPane} />
        )
      }
      detailPlaceholder={{
        icon: 'receipt-outline',
        title: t('noSelection.title'),
        message: t('noSelection.message'),
      }}
      isListEmpty={isListEmpty}
    >
      <HistoryList
        {...saleList}
        ref={listRef}
        deviceOnlyText={t('deviceOnly')}
        getRecordKey={(sale) => sale.clientId}
        renderRecord={renderSale}
        empty={
          <NoSales
            search={search}
            filters={filters}
            onClearSearch={() => setSearchText('')}
            onClearFilters={() => setFilters(NO_FILTERS)}
          />
        }
      />
      <FilterSheet
        visible={isFilterOpen}
        filters={filters}
        onChange={setFilters}
        onClose={() => setIsFilterOpen(false)}
      />
    </HistoryScreen>
  );
}
