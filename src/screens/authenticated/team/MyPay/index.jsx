import { Button, QueryState, SummarySkeleton } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { PAYROLL_KEY, usePaySummary } from '../../../../hooks/payroll';
import { usePullToRefresh } from '../../../../hooks/sync';
import { useRefetchAfterSync } from '../../../../hooks/useRefetchAfterSync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PayRatesCard } from '../shared/PayRatesCard/PayRatesCard';
import { UnpaidPeriodsNotice } from '../shared/UnpaidPeriodsNotice';
import { usePayee } from '../shared/usePayee';
import { VoidedSalesCard } from '../shared/VoidedSalesCard';
import { AdminActions } from './AdminActions';
import { BalanceCard } from './BalanceCard';
import { PayHistory } from './PayHistory';

/** Shows the user's pay, or to an Admin that of the `staffId` route parameter. */
export function MyPayScreen({ navigation, route }) {
  const { t } = useTranslation('payroll');
  const { payee, isSelf } = usePayee(route.params?.staffId);
  const query = usePaySummary(payee.id);
  const refresh = usePullToRefresh(query.refetch);
  useRefetchAfterSync(PAYROLL_KEY);

  const openPayslipForm = () => navigation.navigate('PayslipForm', { staffId: payee.id });

  return (
    <AppScreen
      businessWide
      title={t(isSelf ? 'pay.ownTitle' : 'pay.title')}
      subtitle={isSelf ? undefined : payee.name}
      refresh={refresh}
      footer={!isSelf && <Button icon="add" label={t('form.title')} onPress={openPayslipForm} />}
    >
      <QueryState query={query} skeleton={<SummarySkeleton />}>
        {(summary) => (
          <>
            <BalanceCard summary={summary}>
              {!isSelf && <AdminActions payee={payee} summary={summary} />}
            </BalanceCard>
            <UnpaidPeriodsNotice periods={summary.unpaidPeriods} />
            <VoidedSalesCard sales={summary.voidedSales} />
            <PayRatesCard staffId={payee.id} staffName={payee.name} summary={summary} />
            <PayHistory payee={payee} />
          </>
        )}
      </QueryState>
    </AppScreen>
  );
}
