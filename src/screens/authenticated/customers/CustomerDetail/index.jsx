import { useNavigation } from '@react-navigation/native';

import { EmptyState, Notice } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { HistoryCard } from '../../../../containers/lists/HistoryCard';
import { isOnServer } from '../../../../domain/customers/customers';
import { useShowsBookings } from '../../../../hooks/bookings';
import { usePointsLedger, useResolvedCustomer, useVisits } from '../../../../hooks/customers';
import { usePermission } from '../../../../hooks/session';
import { usePullToRefresh } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { BookingsCard } from './BookingsCard';
import { CustomerStats } from './CustomerStats';
import { LedgerRow, VisitRow } from './historyRows';
import { MergeAction } from './MergeAction';
import { ProfileCard } from './ProfileCard';
import { RestoreButton } from './RestoreButton';
import { SaleActions } from './SaleActions';

/** `Frame` is AppScreen, or DetailPane beside the list. */
export function CustomerDetail({ customer, Frame }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const canMerge = usePermission('mergeCustomers');
  const showsBookings = useShowsBookings();
  const isSynced = isOnServer(customer);
  const visits = useVisits(customer, { enabled: isSynced });
  const ledger = usePointsLedger(customer, { enabled: isSynced });
  const refresh = usePullToRefresh(
    () => isSynced && Promise.all([visits.refetch(), ledger.refetch()]),
  );
  const openForm = () => navigation.navigate('CustomerForm', { customerId: customer.id });

  return (
    <Frame
      title={t('detail.title')}
      refresh={refresh}
      action={isSynced && { label: t('common:edit'), icon: 'create-outline', onPress: openForm }}
      footer={
        customer.archived ? (
          <RestoreButton customer={customer} />
        ) : (
          <SaleActions customer={customer} visits={visits} />
        )
      }
    >
      {!isSynced && <Notice icon="cloud-upload-outline" message={t('detail.unsyncedNotice')} />}
      {customer.archived && (
        <Notice tone="warning" icon="archive-outline" message={t('detail.archivedNotice')} />
      )}
      <ProfileCard customer={customer} />
      <CustomerStats customer={customer} />
      {customer.pointsBalance < 0 && <Notice message={t('detail.negativeBalanceNotice')} />}
      {showsBookings && <BookingsCard customer={customer} />}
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
      {canMerge && isSynced && <MergeAction customer={customer} />}
    </Frame>
  );
}

export function CustomerDetailScreen({ navigation, route }) {
  const { t } = useTranslation('customers');
  const customer = useResolvedCustomer(route.params.customerId);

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
  return <CustomerDetail key={customer.id} customer={customer} Frame={AppScreen} />;
}
