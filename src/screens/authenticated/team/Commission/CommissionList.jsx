import { EmptyState, SectionLabel } from '../../../../components';
import { PagedDayList } from '../../../../containers/lists/PagedDayList';
import { formatRupiah } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CommissionCard } from './CommissionCard';
import { CommissionRow } from './CommissionRow';

export function CommissionList({ summary, range, linesQuery }) {
  const { t } = useTranslation('payroll');
  const { formatDay } = useDates();

  function renderDayLabel(date) {
    // The lines can arrive before the summary that includes their day.
    const day = summary.days.find(({ businessDate }) => businessDate === date);
    return (
      <SectionLabel trailing={day && formatRupiah(day.amount)}>
        {joinDetails([formatDay(date), day && t('commission.itemCount', { count: day.itemCount })])}
      </SectionLabel>
    );
  }

  return (
    <PagedDayList
      query={linesQuery}
      header={<CommissionCard summary={summary} range={range} />}
      getSectionDate={(line) => line.businessDate}
      renderLabel={renderDayLabel}
      renderRecord={(line) => <CommissionRow line={line} />}
      empty={
        <EmptyState
          icon="cut-outline"
          title={t('commission.emptyTitle')}
          message={t('commission.emptyMessage')}
        />
      }
    />
  );
}
