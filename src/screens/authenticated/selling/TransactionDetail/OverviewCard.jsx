import { describeVoidedMoney } from '../../../../domain/selling/saleHistory';

import { AmountRow, Card, Divider, Notice, Row, Text } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { getReceiptNumber, getSaleReference } from '../../../../domain/selling/receiptNumber';
import { useRecordBranch } from '../../../../hooks/branches';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { SaleStatusPill } from '../shared/SaleStatusPill';

export function OverviewCard({ sale }) {
  const { t } = useTranslation('transactions');
  const dates = useDates();
  const branch = useRecordBranch(sale.branchId);
  const formatInstant = (instant) => dates.formatDateTime(instant, branch.timeZone);
  const isVoid = sale.status === 'void';

  return (
    <Card>
      <Row>
        <Text flex selectable variant="meta">
          {sale.receiptNo ??
            t('detail.provisionalNumber', { number: getReceiptNumber(sale, branch) })}
        </Text>
        <SaleStatusPill sale={sale} />
      </Row>
      <Text variant="amount" color={isVoid ? 'textSecondary' : 'title'}>
        {formatRupiah(sale.total)}
      </Text>
      {isVoid && (
        <Notice
          tone="danger"
          icon="ban-outline"
          title={t('void.by', { name: sale.voidedByName, time: formatInstant(sale.voidedAt) })}
          message={[sale.voidReason, describeVoidedMoney(sale, t)].filter(Boolean).join('\n')}
        />
      )}
      {sale.syncStatus === 'failed' && (
        <Notice
          tone="warning"
          title={t('receipt:rejected.title')}
          message={t('receipt:rejected.message')}
        />
      )}
      {sale.isAdjustment && <Notice message={t('detail.adjustment')} />}
      <Divider />
      <AmountRow label={t('detail.time')} value={formatInstant(sale.createdAt)} />
      <AmountRow label={t('receipt:customer')} value={sale.customerName ?? t('common:walkIn')} />
      <AmountRow label={t('receipt:cashier')} value={sale.cashierName} />
      {sale.discountReason && (
        <AmountRow label={t('activity:discountReason.label')} value={sale.discountReason} />
      )}
      <AmountRow label={t('detail.reference')} value={getSaleReference(sale)} />
    </Card>
  );
}
