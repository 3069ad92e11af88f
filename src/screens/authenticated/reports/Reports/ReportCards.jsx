import { useNavigation } from '@react-navigation/native';

import { EmptyState, TwoColumns } from '../../../../components';
import { useTranslation } from '../../../../i18n/useTranslation';
import { BusiestHoursCard } from './BusiestHoursCard';
import { CashierLossesCard } from './CashierLossesCard';
import { CashMovementTotalsCard } from './CashMovementTotalsCard';
import { CustomerMixCard } from './CustomerMixCard';
import { PaymentMethodsCard } from './PaymentMethodsCard';
import { BarbersCard, BranchesCard, TopServicesCard } from './RankingCards';
import { SalesCard } from './SalesCard';
import { TotalTiles } from './TotalTiles';

export function ReportCards({ report, branchId }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  // A period without paid sales can still have voids and cash movements.
  const outflowCards = (
    <>
      {report.salesByCashier.length > 0 && <CashierLossesCard cashiers={report.salesByCashier} />}
      {report.cashMovements.length > 0 && <CashMovementTotalsCard totals={report.cashMovements} />}
    </>
  );

  if (report.transactionCount === 0 && report.refundCount === 0) {
    return (
      <>
        <EmptyState
          icon="bar-chart-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: () => navigation.navigate('Pos') }}
        />
        {outflowCards}
      </>
    );
  }
  return (
    <>
      <SalesCard report={report} />
      <TotalTiles report={report} />
      <TwoColumns
        left={
          <>
            <TopServicesCard services={report.topServices} />
            {report.salesByBranch.length > 1 && <BranchesCard branches={report.salesByBranch} />}
            <BarbersCard barbers={report.salesByBarber} />
            <PaymentMethodsCard methods={report.salesByMethod} tipTotal={report.tipTotal} />
          </>
        }
        right={
          <>
            <CustomerMixCard report={report} branchId={branchId} />
            <BusiestHoursCard hours={report.salesByHour} />
            {outflowCards}
          </>
        }
      />
    </>
  );
}
