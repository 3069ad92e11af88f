import { EmptyState, QueryState, SummarySkeleton } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { PAYROLL_KEY, usePayslip } from '../../../../hooks/payroll';
import { usePullToRefresh } from '../../../../hooks/sync';
import { useRefetchAfterSync } from '../../../../hooks/useRefetchAfterSync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PaymentFooter } from './PaymentFooter';
import { PayslipContents } from './PayslipContents';
import { ShareFooter } from './ShareFooter';

const FOOTERS = { draft: PaymentFooter, paid: ShareFooter };

export function PayslipDetailScreen({ navigation, route }) {
  const { t } = useTranslation('payroll');
  const query = usePayslip(route.params.payslipId);
  const refresh = usePullToRefresh(query.refetch);
  useRefetchAfterSync(PAYROLL_KEY);
  const isDeleted = query.error?.status === 404;
  const Footer = FOOTERS[query.data?.status];

  return (
    <AppScreen
      businessWide
      title={t('payslip.title')}
      refresh={refresh}
      footer={Footer && !isDeleted && <Footer payslip={query.data} onOutdated={query.refetch} />}
    >
      {isDeleted ? (
        <EmptyState
          icon="document-outline"
          title={t('delete.done')}
          message={t('delete.message')}
          action={{ label: t('common:close'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryState query={query} skeleton={<SummarySkeleton />}>
          {(payslip) => <PayslipContents payslip={payslip} />}
        </QueryState>
      )}
    </AppScreen>
  );
}
