import { useTranslation } from '../../../../i18n/useTranslation';
import { RefundsCard } from '../shared/RefundsCard';

import { AmountRow, Button, Notice, QueryState } from '../../../../components';
import { DocumentActions } from '../../../../containers/documents/DocumentActions/DocumentActions';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { LoadingScreen } from '../../../../containers/layout/LoadingScreen';
import { useBranchSubtitle } from '../../../../containers/layout/useBranchSubtitle';
import { getCountedCash } from '../../../../domain/shifts/shiftFigures';
import { isSummaryProvisional } from '../../../../domain/shifts/shiftSummary';
import { SHIFTS_KEY, useShiftDetail } from '../../../../hooks/shifts';
import { usePullToRefresh } from '../../../../hooks/sync';
import { useRefetchAfterSync } from '../../../../hooks/useRefetchAfterSync';
import { CashierSalesCard } from '../shared/CashierSalesCard';
import { DifferenceRow } from '../shared/DifferenceRow';
import { DrawerCard } from '../shared/DrawerCard';
import { MovementsCard } from '../shared/MovementsCard';
import { ReviewNotice } from '../shared/ReviewNotice';
import { SalesCard } from '../shared/SalesCard';
import { useStartClosing } from '../shared/useStartClosing';
import { Adjustments } from './Adjustments';
import { CommissionCard } from './CommissionCard';
import { ComparisonCard } from './ComparisonCard';
import { DetailsCard } from './DetailsCard';
import { DifferenceBanner } from './DifferenceBanner';
import { useShiftSummaryDocument } from './useShiftSummaryDocument';

function SummaryCards({ shift }) {
  const { t } = useTranslation('shifts');
  const summary = shift.adjustedSummary;

  return (
    <>
      {shift.status !== 'open' && <DifferenceBanner shift={shift} />}
      {isSummaryProvisional(shift) && <Notice message={t('summary.provisionalMessage')} />}
      <ReviewNotice amount={shift.pendingReviewCash} />
      <ComparisonCard shift={shift} />
      <Adjustments adjustments={shift.adjustments} />
      <SalesCard shift={shift} />
      <DrawerCard shift={shift}>
        {shift.status === 'closed' && (
          <>
            <AmountRow total label={t('drawer.countedCash')} amount={getCountedCash(summary)} />
            <DifferenceRow cashDifference={summary.cashDifference} />
          </>
        )}
      </DrawerCard>
      <CashierSalesCard shift={shift} />
      <CommissionCard commissions={summary.commissions} />
      <RefundsCard shift={shift} />
      <MovementsCard cashMovements={shift.cashMovements} />
      <DetailsCard shift={shift} />
    </>
  );
}

function ShiftSummary({ query }) {
  const { t } = useTranslation('shifts');
  const startClosing = useStartClosing();
  const shift = query.data;
  const subtitle = useBranchSubtitle(shift.branchId);
  const document = useShiftSummaryDocument(shift);
  const refresh = usePullToRefresh(query.refetch);

  const footer = (
    <>
      <DocumentActions document={document} />
      {shift.status !== 'closed' && (
        <Button
          variant="outline"
          icon="lock-closed-outline"
          label={t(shift.status === 'open' ? 'close.title' : 'close.enterCount')}
          onPress={() => startClosing(shift.id)}
        />
      )}
    </>
  );

  return (
    <AppScreen title={t('summary.title')} subtitle={subtitle} refresh={refresh} footer={footer}>
      <QueryState query={query}>{() => <SummaryCards shift={shift} />}</QueryState>
    </AppScreen>
  );
}

export function ShiftSummaryScreen({ route }) {
  const { t } = useTranslation('shifts');
  const query = useShiftDetail(route.params.shiftId);
  useRefetchAfterSync(SHIFTS_KEY);

  if (!query.data) return <LoadingScreen title={t('summary.title')} query={query} />;
  return <ShiftSummary query={query} />;
}
