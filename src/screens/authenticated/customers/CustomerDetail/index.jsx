import { useTranslation } from 'react-i18next';

import { EmptyState, Notice } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { HistoryCard } from '../../../../containers/lists/HistoryCard';
import { useCustomer, usePointsLedger, useVisits } from '../../../../hooks/customers';
import { usePullToRefresh } from '../../../../hooks/sync';
import { CustomerStats } from './CustomerStats';
import { LedgerRow, VisitRow } from './historyRows';
import { ProfileCard } from './ProfileCard';
import { RestoreButton } from './RestoreButton';
import { SaleActions } from './SaleActions';

function CustomerDetail({ customer, onEdit }) {
  const { t } = useTranslation('customers');
  // Only a customer who is still in the outbox has a `syncStatus`.
  const isOnServer = (customer.syncStatus ?? 'synced') === 'synced';
  const visits = useVisits(customer, { enabled: isOnServer });
  const ledger = usePointsLedger(customer, { enabled: isOnServer });
  const refresh = usePullToRefresh(
    () => isOnServer && Promise.all([visits.refetch(), ledger.refetch()]),
  );

  return (
    <AppScreen
      title={t('detail.title')}
      refresh={refresh}
      action={isOnServer && { label: t('common:edit'), icon: 'create-outline', onPress: onEdit }}
      footer={
        customer.archived ? (
          <RestoreButton customer={customer} />
        ) : (
          <SaleActions customer={customer} visits={visits} />
        )
      }
    >
      {!isOnServer && <Notice icon="cloud-upload-outline" message={t('detail.unsyncedNotice')} />}
      {customer.archived && (
        <Notice tone="warning" icon="archive-outline" message={t('detail.archivedNotice')} />
      )}
      <ProfileCard customer={customer} />
      <CustomerStats customer={customer} />
      {customer.pointsBalance < 0 && <Notice message={t('detail.negativeBalanceNotice')} />}
      <HistoryCard
        title={t('visits.title')}
        icon="time-outline"
        query={visits}
        RowComponent={VisitRow}
        emptyTitle={t('visits.emptyTitle')}
        emptyMessage={t('visits.emptyMessage')}
      />
      <HistoryCard
        title={t('ledger.title')}
        icon="star-outline"
        query={ledger}
        RowComponent={LedgerRow}
        emptyTitle={t('ledger.emptyTitle')}
        emptyMessage={t('ledger.emptyMessage')}
      />
    </AppScreen>
  );
}

export function CustomerDetailScreen({ navigation, route }) {
  const { t } = useTranslation('customers');
  const { customerId } = route.params;
  const customer = useCustomer(customerId);

  if (!customer) {
    return (
      <AppScreen title={t('detail.title')}>
        <EmptyState
          icon="person-remove-outline"
          title={t('detail.missingTitle')}
          message={t('detail.missingMessage')}
          action={{
            label: t('empty.showAll'),
            onPress: () => navigation.popTo('Home', { screen: 'Customers' }),
          }}
        />
      </AppScreen>
    );
  }
  return (
    <CustomerDetail
      key={customerId}
      customer={customer}
      onEdit={() => navigation.navigate('CustomerForm', { customerId })}
    />
  );
}
