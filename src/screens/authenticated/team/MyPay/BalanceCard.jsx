import { AmountRow, Card, Column, Divider, Text } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { useTranslation } from '../../../../i18n/useTranslation';

export function BalanceCard({ summary, children }) {
  const { t } = useTranslation('payroll');
  const { netBalance, rates, topUpBalance, wagePayoutBalance } = summary;
  const { advanceInstalment } = summary.settings;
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
      {topUpBalance !== 0 && <AmountRow label={t('lines.topUp')} amount={topUpBalance} />}
      <AmountRow
        label={t(wagePayoutBalance === 0 ? 'pay.tipBalance' : 'lines.tips')}
        amount={summary.tipBalance}
      />
      {wagePayoutBalance !== 0 && (
        <AmountRow label={t('lines.wagePayouts')} amount={-wagePayoutBalance} />
      )}
      <AmountRow label={t('pay.advanceBalance')} amount={-summary.advanceBalance} />
      {advanceInstalment !== null && summary.advanceBalance > advanceInstalment && (
        <Text variant="meta">
          {t('pay.instalmentHint', { amount: formatRupiah(advanceInstalment) })}
        </Text>
      )}
      {children}
    </Card>
  );
}
