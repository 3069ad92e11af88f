import { BarChart, SectionCard } from '../../../../components';
import { useTranslation } from '../../../../i18n/useTranslation';
import { listHourBars } from './chartBars';
import { formatReceiptCount } from './formatReceiptCount';

export function BusiestHoursCard({ hours }) {
  const { t } = useTranslation('reports');

  return (
    <SectionCard title={t('busiestHours')} icon="time-outline">
      <BarChart
        bars={listHourBars(hours, 'transactionCount')}
        formatValue={(count) => formatReceiptCount(count, t)}
      />
    </SectionCard>
  );
}
