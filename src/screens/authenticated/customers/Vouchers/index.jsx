import { useState } from 'react';

import { EmptyState, List, NoResults, SearchField } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { getVoucherStatus } from '../../../../domain/customers/vouchers';
import { compareTexts, matchesSearch } from '../../../../domain/text';
import { usePullToRefresh } from '../../../../hooks/sync';
import { useDates } from '../../../../hooks/useDates';
import { useVouchers } from '../../../../hooks/vouchers';
import { useTranslation } from '../../../../i18n/useTranslation';
import { VoucherCard } from './VoucherCard';

const STATUS_ORDER = ['active', 'not_started', 'used_up', 'inactive', 'expired'];

function sortVouchers(vouchers, today) {
  const getRank = (voucher) => STATUS_ORDER.indexOf(getVoucherStatus(voucher, today));
  return [...vouchers].sort(
    (first, second) => getRank(first) - getRank(second) || compareTexts(first.code, second.code),
  );
}

export function VouchersScreen({ navigation }) {
  const { t } = useTranslation('vouchers');
  const { today } = useDates();
  const refresh = usePullToRefresh();
  const vouchers = useVouchers();
  const [query, setQuery] = useState('');
  const matches = vouchers.filter((voucher) => matchesSearch(voucher.code, query));
  const openForm = (voucherId) => navigation.navigate('VoucherForm', { voucherId });

  return (
    <AppScreen
      businessWide
      title={t('title')}
      scroll={false}
      action={{ label: t('common:add'), icon: 'add', onPress: () => openForm() }}
      toolbar={
        vouchers.length > 0 && (
          <SearchField value={query} onChange={setQuery} placeholder={t('search')} />
        )
      }
    >
      <List
        data={sortVouchers(matches, today)}
        refresh={refresh}
        renderItem={({ item }) => <VoucherCard voucher={item} onPress={() => openForm(item.id)} />}
        empty={
          query ? (
            <NoResults query={query} onClear={() => setQuery('')} />
          ) : (
            <EmptyState
              icon="ticket-outline"
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ label: t('addVoucher'), icon: 'add', onPress: () => openForm() }}
            />
          )
        }
      />
    </AppScreen>
  );
}
