import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, SegmentedControl } from '../../../../components';
import { DocumentActions } from '../../../../containers/documents/DocumentActions/DocumentActions';
import { DocumentPreview } from '../../../../containers/documents/DocumentPreview/DocumentPreview';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { LoadingScreen } from '../../../../containers/layout/LoadingScreen';
import { useBranchSubtitle } from '../../../../containers/layout/useBranchSubtitle';
import { usePermission } from '../../../../hooks/session';
import { usePullToRefresh } from '../../../../hooks/sync';
import { SaleLinesCard } from '../shared/SaleLinesCard';
import { useSaleReceipt } from '../shared/useSaleReceipt';
import { OutdatedPriceNotice } from './OutdatedPriceNotice';
import { OverviewCard } from './OverviewCard';
import { PaymentCard } from './PaymentCard';
import { SellAgainButton } from './SellAgainButton';
import { useSaleDetail } from '../shared/useSaleDetail';
import { CorrectAction } from './CorrectAction';
import { SaleHistoryCard } from './SaleHistoryCard';

const VIEWS = ['details', 'receipt'];

function SaleCards({ sale }) {
  return (
    <>
      <OverviewCard sale={sale} />
      {sale.hasOutdatedPrice && <OutdatedPriceNotice lines={sale.lines} />}
      <SaleHistoryCard sale={sale} />
      <SaleLinesCard lines={sale.lines} />
      <PaymentCard sale={sale} />
    </>
  );
}

function TransactionDetail({ query }) {
  const { t } = useTranslation('transactions');
  const sale = query.data;
  const subtitle = useBranchSubtitle(sale.branchId);
  const receipt = useSaleReceipt(sale, { isCopy: true });
  const refresh = usePullToRefresh(query.refetch);
  const [view, setView] = useState('details');
  const viewOptions = VIEWS.map((value) => ({ value, label: t(`detail.views.${value}`) }));
  const canCorrect = usePermission('correctRecords') && sale.status === 'paid' && sale.id !== null;

  return (
    <AppScreen
      title={t('detail.title')}
      subtitle={subtitle}
      refresh={refresh}
      footer={
        <>
          <DocumentActions {...receipt} />
          {canCorrect && <CorrectAction sale={sale} />}
          {sale.status === 'void' && <SellAgainButton sale={sale} />}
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
