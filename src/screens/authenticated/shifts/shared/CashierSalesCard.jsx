import { RankedBars, SectionCard } from '../../../../components';
import { useTranslation } from '../../../../i18n/useTranslation';

/** Shows nothing for a personal shift, whose summary lists nobody. */
export function CashierSalesCard({ shift }) {
  const { t } = useTranslation('shifts');
  const { cashierSales = [] } = shift.adjustedSummary;
  const items = cashierSales.map(({ cashierId, name, transactionCount, salesTotal }) => ({
    key: cashierId,
    label: name,
    value: salesTotal,
    detail: t('shared.saleCount', { count: transactionCount }),
  }));

  if (items.length === 0) return null;
  return (
    <SectionCard title={t('shared.salesTitle')} icon="people-outline">
      <RankedBars items={items} />
    </SectionCard>
  );
}
