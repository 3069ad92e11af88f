import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, SegmentedControl } from '../../../components';
import { useOpenShift } from '../../../stores/recordHooks';
import { useCurrentStaff } from '../../../stores/sessionHooks';
import { usePullToRefresh } from '../../../sync/syncHooks';
import { DocumentActions } from '../shared/documents/DocumentActions/DocumentActions';
import { DocumentPreview } from '../shared/documents/DocumentPreview/DocumentPreview';
import { useSaleReceipt } from '../shared/documents/useSaleReceipt';
import { AppScreen } from '../shared/layout/AppScreen';
import { LoadingScreen } from '../shared/layout/LoadingScreen';
import { useBranchSubtitle } from '../shared/layout/useBranchSubtitle';
import { SaleLinesCard } from '../shared/sales/SaleLinesCard';
import { OverviewCard } from './OverviewCard';
import { PaymentCard } from './PaymentCard';
import { SellAgainButton } from './SellAgainButton';
import { useSaleDetail } from './useSaleDetail';
import { VoidAction } from './VoidAction';

const VIEWS = ['details', 'receipt'];

function SaleCards({ sale }) {
  const isAdmin = useCurrentStaff().role === 'admin';
  const canVoid = isAdmin && sale.status === 'paid' && sale.id !== null;

  return (
    <>
      <OverviewCard sale={sale} />
      <SaleLinesCard lines={sale.lines} />
      <PaymentCard sale={sale} />
      {canVoid && <VoidAction sale={sale} />}
    </>
  );
}

function TransactionDetail({ query }) {
  const { t } = useTranslation('transactions');
  const sale = query.data;
  const openShift = useOpenShift();
  const subtitle = useBranchSubtitle(sale.branchId);
  const receipt = useSaleReceipt(sale, { isCopy: true });
  const refresh = usePullToRefresh(query.refetch);
  const [view, setView] = useState('details');
  const viewOptions = VIEWS.map((value) => ({ value, label: t(`detail.views.${value}`) }));
  const canSellAgain = sale.status === 'void' && sale.shiftId === openShift?.id;

  return (
    <AppScreen
      title={t('detail.title')}
      subtitle={subtitle}
      refresh={refresh}
      footer={
        <>
          <DocumentActions {...receipt} />
          {canSellAgain && <SellAgainButton sale={sale} />}
        </>
      }
    >
      <SegmentedControl options={viewOptions} value={view} onChange={setView} />
      <QueryState query={query}>
        {() =>
          view === 'details' ? (
            <SaleCards sale={sale} />
          ) : (
            <DocumentPreview document={receipt.document} />
          )
        }
      </QueryState>
    </AppScreen>
  );
}

export function TransactionDetailScreen({ navigation, route }) {
  const { t } = useTranslation('transactions');
  const query = useSaleDetail(route.params);

  if (query.data) return <TransactionDetail query={query} />;
  if (!query.isMissing) return <LoadingScreen title={t('detail.title')} query={query} />;
  return (
    <AppScreen title={t('detail.title')}>
      <EmptyState
        icon="receipt-outline"
        title={t('detail.missingTitle')}
        message={t('detail.missingMessage')}
        action={{ label: t('sync:status.title'), onPress: () => navigation.popTo('SyncStatus') }}
      />
    </AppScreen>
  );
}
