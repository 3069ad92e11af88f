import { Notice } from '../../../../components';
import { countFutureDays } from '../../../../domain/team/payslip';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';

export function FuturePeriodNotice({ period }) {
  const { t } = useTranslation('payroll');
  const count = countFutureDays(period, useDates().today);

  return count > 0 && <Notice tone="warning" message={t('payslip.futureDays', { count })} />;
}
