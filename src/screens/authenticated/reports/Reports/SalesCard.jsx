import { BarChart, Card, Column, Row, Text } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ChangePill } from './ChangePill';
import { listSalesBars } from './chartBars';

export function SalesCard({ report }) {
  const { t } = useTranslation('reports');
  const { formatDate, formatDateRange } = useDates();
  const { previousPeriod } = report;

  return (
    <Card>
      <Column gap="xs">
        <Row>
          <Text flex variant="meta">
            {joinDetails([t('netSales'), formatDateRange(report.fromDate, report.toDate)])}
          </Text>
          <ChangePill value={report.salesTotal} previousValue={previousPeriod.salesTotal} />
        </Row>
        <Text variant="amount">{formatRupiah(report.salesTotal)}</Text>
        {report.refundCount > 0 && (
          <Text variant="meta">
            {t('corrections:reportRefunds', {
              count: report.refundCount,
              amount: formatRupiah(report.refundTotal),
            })}
          </Text>
        )}
        {previousPeriod.salesTotal > 0 && (
          <Text variant="meta">
            {t(report.isPreviousPeriodPartial ? 'previousSalesByNow' : 'previousSales', {
              amount: formatRupiah(previousPeriod.salesTotal),
              period: formatDateRange(previousPeriod.fromDate, previousPeriod.toDate),
            })}
          </Text>
        )}
      </Column>
      <BarChart bars={listSalesBars(report, formatDate)} />
    </Card>
  );
}
