import { Card, Column, Row, Text, TrendChart } from '../../../../components';
import { formatTime as formatClockTime } from '../../../../domain/dates';
import { formatRupiah } from '../../../../domain/money';
import { buildTodayTrend } from '../../../../domain/reports/todayTrend';
import { joinDetails } from '../../../../domain/text';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ChangePill } from '../Reports/ChangePill';
import { formatReceiptCount } from '../Reports/formatReceiptCount';
import { useBranchTime } from '../shared/useBranchTime';

export function TodaySalesCard({ today }) {
  const { t } = useTranslation('reports');
  const dates = useDates();
  const { timeZone, formatTime } = useBranchTime(today.branches[0]?.branchId);

  return (
    <Card>
      <Column gap="xs">
        <Row>
          <Text flex variant="meta">
            {joinDetails([
              t('today.salesUntil', { time: formatTime(today.asOf) }),
              formatReceiptCount(today.transactionCount, t),
            ])}
          </Text>
          <ChangePill value={today.salesTotal} previousValue={today.lastWeekSalesTotal} />
        </Row>
        <Text variant="amount">{formatRupiah(today.salesTotal)}</Text>
        <Text variant="meta">
          {t('today.lastWeek', {
            weekday: dates.formatDate(today.businessDate, 'weekdayName'),
            amount: formatRupiah(today.lastWeekSalesTotal),
          })}
        </Text>
      </Column>
      <TrendChart {...buildTodayTrend(today.hours, formatClockTime(today.asOf, timeZone))} />
    </Card>
  );
}
