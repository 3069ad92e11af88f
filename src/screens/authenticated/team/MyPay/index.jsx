import { useTranslation } from 'react-i18next';

import { Button, QueryState, SummarySkeleton } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { PAYROLL_KEY, usePaySummary } from '../../../../hooks/payroll';
import { usePullToRefresh } from '../../../../hooks/sync';
import { useRefetchAfterSync } from '../../../../hooks/useRefetchAfterSync';
import { PayRatesCard } from '../shared/PayRatesCard/PayRatesCard';
import { usePayee } from '../shared/usePayee';
import { BalanceCard } from './BalanceCard';
import { PayHistory } from './PayHistory';

/** Shows the user's pay, or to an Admin that of the `staffId` route parameter. */
export function MyPayScreen({ navigation, route }) {
  const { t } = useTranslation('payroll');
  const { payee, isSelf } = usePayee(route.params?.staffId);
  const query = usePaySummary(payee.id);
  const refresh = usePullToRefresh(query.refetch);
  useRefetchAfterSync(PAYROLL_KEY);

  const openCommission = () => navigation.navigate('Commission', { staffId: payee.id });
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
              {!isSelf && payee.performsServices && (
                <Button
                  size="small"
                  variant="soft"
                  icon="bar-chart-outline"
                  label={t('pay.openCommission')}
                  onPress={openCommission}
                />
              )}
            </BalanceCard>
            <PayRatesCard staffId={payee.id} staffName={payee.name} rates={summary.rates} />
            <PayHistory payee={payee} />
          </>
        )}
      </QueryState>
    </AppScreen>
  );
}
