import { useTranslation } from 'react-i18next';

import { AmountRow, Card, Divider, Row, ShareBar, Text } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useDates } from '../../../../hooks/useDates';
import { PAYMENT_METHOD_STYLES } from '../paymentMethods';
import { useRecordBranch } from '../useRecordBranch';
import { ShiftStatusPill } from './ShiftStatusPill';

function usePeriodLabel({ status, branchId, businessDate, openedAt }) {
  const { t } = useTranslation('shifts');
  const dates = useDates();
  const time = dates.formatTime(openedAt, useRecordBranch(branchId).timeZone);

  if (status === 'closed') return dates.formatDay(businessDate);
  if (businessDate === dates.today) return t('since', { time });
  return t('since', { time: `${dates.formatDate(businessDate, 'short')}, ${time}` });
}

export function SalesCard({ shift }) {
  const { t } = useTranslation('shifts');
  const periodLabel = usePeriodLabel(shift);
  const { summary } = shift;
  const salesTotal = formatRupiah(summary.salesTotal);
  const totalsByMethod = {
    cash: summary.cashTotal,
    qris: summary.qrisTotal,
    transfer: summary.transferTotal,
  };
  const shares = Object.entries(totalsByMethod).map(([method, value]) => ({
    key: method,
    label: t(`common:methods.${method}`),
    tone: PAYMENT_METHOD_STYLES[method].tone,
    value,
  }));

  return (
    <Card>
      <Row>
        <Text flex variant="meta">
          {joinDetails([
            shift.cashierName,
            periodLabel,
            t('saleCount', { count: summary.transactionCount }),
          ])}
        </Text>
        <ShiftStatusPill shift={shift} />
      </Row>
      <Text variant="amount" accessibilityLabel={`${t('sales')}: ${salesTotal}`}>
        {salesTotal}
      </Text>
      <ShareBar items={shares} />
      {summary.tipTotal > 0 && (
        <>
          <Divider />
          <AmountRow label={t('tips')} amount={summary.tipTotal} />
        </>
      )}
    </Card>
  );
}
