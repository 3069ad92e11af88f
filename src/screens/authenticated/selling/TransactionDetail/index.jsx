import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { EmptyState, QueryState, SegmentedControl } from '../../../../components';
import { DocumentActions } from '../../../../containers/documents/DocumentActions/DocumentActions';
import { DocumentPreview } from '../../../../containers/documents/DocumentPreview/DocumentPreview';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { LoadingScreen } from '../../../../containers/layout/LoadingScreen';
import { useBranchSubtitle } from '../../../../containers/layout/useBranchSubtitle';
import { usePermission } from '../../../../hooks/session';
import { usePullToRefresh } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';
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

function LoadedSale({ query, Frame }) {
  const { t } = useTranslation('transactions');
  const sale = query.data;
  const subtitle = useBranchSubtitle(sale.branchId);
  const receipt = useSaleReceipt(sale, { isCopy: true });
  const refresh = usePullToRefresh(query.refetch);
  const [view, setView] = useState('details');
  const viewOptions = VIEWS.map((value) => ({ value, label: t(`detail.views.${value}`) }));
  const canCorrect = usePermission('correctRecords') && sale.status === 'paid' && sale.id !== null;

  return (
    <Frame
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
    </Frame>
  );
}

/** `Frame` is AppScreen, or DetailPane beside the list. */
export function TransactionDetail({ saleIds, Frame }) {
  const { t } = useTranslation('transactions');
  const navigation = useNavigation();
  const query = useSaleDetail(saleIds);

  if (query.data) return <LoadedSale query={query} Frame={Frame} />;
  if (!query.isMissing)
    return <LoadingScreen title={t('detail.title')} query={query} Frame={Frame} />;
  return (
    <Frame title={t('detail.title')}>
      <EmptyState
        icon="receipt-outline"
        title={t('detail.missingTitle')}
        message={t('detail.missingMessage')}
        action={{ label: t('sync:status.title'), onPress: () => navigation.popTo('SyncStatus') }}
      />
    </Frame>
  );
}

export function TransactionDetailScreen({ route }) {
  return <TransactionDetail saleIds={route.params} Frame={AppScreen} />;
}
