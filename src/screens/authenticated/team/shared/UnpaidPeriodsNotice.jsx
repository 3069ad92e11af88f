import { Notice } from '../../../../components';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';

export function UnpaidPeriodsNotice({ periods }) {
  const { t } = useTranslation('payroll');
  const { formatDateRange } = useDates();
  const ranges = periods.map(({ periodFrom, periodTo }) => formatDateRange(periodFrom, periodTo));

  if (periods.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t('unpaid.title', { periods: ranges.join(', ') })}
      message={t('unpaid.message')}
    />
  );
}
