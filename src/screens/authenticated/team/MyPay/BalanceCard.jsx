import { useTranslation } from 'react-i18next';

import { AmountRow, Card, Column, Divider, Text } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';

export function BalanceCard({ summary, children }) {
  const { t } = useTranslation('payroll');
  const { netBalance, rates } = summary;
  const hasRates = rates.monthlyBasePay > 0 || rates.dailyAllowance > 0;

  return (
    <Card>
      <Column gap="none">
        <Text variant="meta">{t('pay.balance')}</Text>
        <Text variant="amount" color={netBalance < 0 ? 'danger' : 'title'}>
          {formatRupiah(netBalance)}
        </Text>
        {hasRates && <Text variant="meta">{t('pay.excludesRates')}</Text>}
      </Column>
      <Divider />
      <AmountRow label={t('lines.commission')} amount={summary.commissionBalance} />
      <AmountRow label={t('pay.tipBalance')} amount={summary.tipBalance} />
      <AmountRow label={t('pay.advanceBalance')} amount={-summary.advanceBalance} />
      {children}
    </Card>
  );
}
