import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, Pill } from '../../../components';
import { formatRupiah } from '../../../domain/money';
import { formatPayPeriod } from '../../../domain/payslip';
import { joinDetails } from '../../../domain/text';
import { useDates } from '../../../hooks/useDates';
import { useRecordBranch } from '../shared/sales/useRecordBranch';
import { PayslipStatusPill } from '../shared/team/PayslipStatusPill';

function SettledPill() {
  const { t } = useTranslation('payroll');
  return <Pill tone="neutral" icon="checkmark" label={t('pay.settled')} />;
}

export function PayslipRow({ item: payslip }) {
  const { i18n } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="document-text-outline"
      title={formatPayPeriod(payslip, i18n.language)}
      value={payslip.netPay === null ? null : formatRupiah(payslip.netPay)}
      trailing={<PayslipStatusPill status={payslip.status} />}
      onPress={() => navigation.navigate('PayslipDetail', { payslipId: payslip.id })}
    />
  );
}

export function TipRow({ item: tip }) {
  const dates = useDates();
  const branch = useRecordBranch(tip.branchId);

  return (
    <ListRow
      icon="heart-outline"
      tone="success"
      title={dates.formatDay(tip.businessDate)}
      subtitle={dates.formatTime(tip.createdAt, branch.timeZone)}
      value={formatRupiah(tip.amount)}
      valueColor="success"
      trailing={tip.payslipId && <SettledPill />}
    />
  );
}

export function PayoutRow({ item: payout }) {
  const { t } = useTranslation('payroll');
  const { formatDay } = useDates();

  return (
    <ListRow
      icon="cash-outline"
      tone="warning"
      title={t(`pay.categories.${payout.category}`)}
      subtitle={joinDetails([formatDay(payout.businessDate), payout.note])}
      value={formatRupiah(payout.amount)}
      trailing={payout.payslipId && <SettledPill />}
    />
  );
}
