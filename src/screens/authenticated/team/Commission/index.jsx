import { DateRangeChips, QueryState, SummarySkeleton } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { PAYROLL_KEY, useCommissionLines, useCommissionSummary } from '../../../../hooks/payroll';
import { useDateRange } from '../../../../hooks/useDateRange';
import { useDates } from '../../../../hooks/useDates';
import { useRefetchAfterSync } from '../../../../hooks/useRefetchAfterSync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { usePayee } from '../shared/usePayee';
import { CommissionList } from './CommissionList';

/** Shows the user's commission, or to an Admin that of the `staffId` route parameter. */
export function CommissionScreen({ navigation, route }) {
  const { t } = useTranslation('payroll');
  const { today } = useDates();
  const { payee, isSelf } = usePayee(route.params?.staffId);
  const [range, setRange] = useDateRange('last7Days');
  const summaryQuery = useCommissionSummary(payee.id, range);
  const linesQuery = useCommissionLines(payee.id, range);
  useRefetchAfterSync(PAYROLL_KEY);

  const combinedQuery = {
    data: linesQuery.data && summaryQuery.data,
    error: summaryQuery.error ?? linesQuery.error,
    refetch: () => Promise.all([summaryQuery.refetch(), linesQuery.refetch()]),
  };
  const payAction = { label: t('pay.ownTitle'), onPress: () => navigation.navigate('MyPay') };

  return (
    <AppScreen
      title={t(isSelf ? 'common:tabs.MyCommission' : 'lines.commission')}
      subtitle={isSelf ? undefined : payee.name}
      action={isSelf && payAction}
      scroll={false}
      toolbar={<DateRangeChips value={range} onChange={setRange} today={today} />}
    >
      <QueryState padded query={combinedQuery} skeleton={<SummarySkeleton />}>
        {(summary) => <CommissionList summary={summary} range={range} linesQuery={linesQuery} />}
      </QueryState>
    </AppScreen>
  );
}
