import { AmountRow, Card, Divider, Row, ShareBar, Text } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PAYMENT_METHOD_STYLES } from '../../selling/shared/paymentMethods';
import { ShiftStatusPill } from './ShiftStatusPill';
import { useOpeningLabel } from './useOpeningLabel';

export function SalesCard({ shift }) {
  const { t } = useTranslation('shifts');
  const { formatDay } = useDates();
  const openingLabel = useOpeningLabel(shift);
  const summary = shift.adjustedSummary;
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
            shift.status === 'open' ? openingLabel : formatDay(shift.businessDate),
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
