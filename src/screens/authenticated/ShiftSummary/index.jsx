import { useTranslation } from 'react-i18next';

import { SHIFTS_KEY } from '../../../api/shifts';
import { AmountRow, Button, Notice, QueryState } from '../../../components';
import { isSummaryProvisional } from '../../../domain/shiftSummary';
import { useRefetchAfterSync } from '../../../hooks/useRefetchAfterSync';
import { useShiftDetail } from '../../../stores/shiftHooks';
import { usePullToRefresh } from '../../../sync/syncHooks';
import { DocumentActions } from '../shared/documents/DocumentActions/DocumentActions';
import { useShiftSummaryDocument } from '../shared/documents/useShiftSummaryDocument';
import { AppScreen } from '../shared/layout/AppScreen';
import { LoadingScreen } from '../shared/layout/LoadingScreen';
import { useBranchSubtitle } from '../shared/layout/useBranchSubtitle';
import { DifferenceRow } from '../shared/sales/ShiftCards/DifferenceRow';
import { DrawerCard } from '../shared/sales/ShiftCards/DrawerCard';
import { MovementsCard } from '../shared/sales/ShiftCards/MovementsCard';
import { ReviewNotice } from '../shared/sales/ShiftCards/ReviewNotice';
import { SalesCard } from '../shared/sales/ShiftCards/SalesCard';
import { Adjustments } from './Adjustments';
import { CommissionCard } from './CommissionCard';
import { DetailsCard } from './DetailsCard';

function SummaryCards({ shift }) {
  const { t } = useTranslation('shifts');

  return (
    <>
      {isSummaryProvisional(shift) && <Notice message={t('summary.provisionalMessage')} />}
      <SalesCard shift={shift} />
      <ReviewNotice amount={shift.pendingReviewAmount} />
      <DrawerCard shift={shift}>
        {shift.status === 'closed' && (
          <>
            <AmountRow total label={t('drawer.countedCash')} amount={shift.countedCash} />
            <DifferenceRow cashDifference={shift.summary.cashDifference} />
          </>
        )}
      </DrawerCard>
      <CommissionCard commissions={shift.summary.commissions} />
      <MovementsCard cashMovements={shift.cashMovements} />
      <Adjustments adjustments={shift.adjustments} />
      <DetailsCard shift={shift} />
    </>
  );
}

function ShiftSummary({ query, navigation }) {
  const { t } = useTranslation('shifts');
  const shift = query.data;
  const subtitle = useBranchSubtitle(shift.branchId);
  const document = useShiftSummaryDocument(shift, shift.summary);
  const refresh = usePullToRefresh(query.refetch);

  const footer = (
    <>
      <DocumentActions document={document} />
      {shift.status === 'open' && (
        <Button
          variant="outline"
          icon="lock-closed-outline"
          label={t('close.title')}
          onPress={() => navigation.navigate('CloseShift', { shiftId: shift.id })}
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

export function ShiftSummaryScreen({ navigation, route }) {
  const { t } = useTranslation('shifts');
  const query = useShiftDetail(route.params.shiftId);
  useRefetchAfterSync(SHIFTS_KEY);

  if (!query.data) return <LoadingScreen title={t('summary.title')} query={query} />;
  return <ShiftSummary query={query} navigation={navigation} />;
}
