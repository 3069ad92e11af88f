import { BarChart, Card, Column, Text } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { buildCommissionBars } from '../../../../domain/team/commissionChart';
import { joinDetails } from '../../../../domain/text';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';

export function CommissionCard({ summary, range }) {
  const { t, i18n } = useTranslation('payroll');
  const { formatDateRange } = useDates();
  const hasChart = summary.amount > 0 && range.from !== range.to;

  return (
    <Card>
      <Column gap="none">
        <Text variant="meta">
          {joinDetails([
            t('lines.commission'),
            formatDateRange(range.from, range.to),
            t('commission.itemCount', { count: summary.itemCount }),
          ])}
        </Text>
        <Text variant="amount">{formatRupiah(summary.amount)}</Text>
      </Column>
      {hasChart && <BarChart bars={buildCommissionBars(summary.days, range, i18n.language)} />}
    </Card>
  );
}
