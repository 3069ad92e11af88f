import { LoadingScreen } from '../../../../containers/layout/LoadingScreen';
import { usePaySummary } from '../../../../hooks/payroll';
import { useTranslation } from '../../../../i18n/useTranslation';
import { usePayee } from '../shared/usePayee';
import { PeriodForm } from './PeriodForm';

export function PayslipFormScreen({ navigation, route }) {
  const { t } = useTranslation('payroll');
  const { payee } = usePayee(route.params.staffId);
  const query = usePaySummary(payee.id);
  const { data: summary, isFetchedAfterMount } = query;

  // A cached summary could suggest a period that has been paid since.
  if (!summary || !isFetchedAfterMount) {
    return <LoadingScreen businessWide title={t('form.title')} query={query} />;
  }
  return (
    <PeriodForm
      payee={payee}
      summary={summary}
      onOpenDraft={(payslipId) => navigation.replace('PayslipDetail', { payslipId })}
    />
  );
}
