import { describePayCorrection } from '../../../../domain/team/payCorrections';
import { useNavigation } from '@react-navigation/native';

import { ListRow, Pill } from '../../../../components';
import { translateEnum } from '../../../../domain/enums';
import { formatRupiah, formatSignedRupiah } from '../../../../domain/money';
import { formatPayPeriod } from '../../../../domain/team/payslip';
import { joinDetails } from '../../../../domain/text';
import { useRecordBranch } from '../../../../hooks/branches';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PayslipStatusPill } from '../shared/PayslipStatusPill';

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
      title={translateEnum(t, 'pay.categories', payout.category)}
      subtitle={joinDetails([formatDay(payout.wageDate ?? payout.businessDate), payout.note])}
      value={formatRupiah(payout.amount)}
      trailing={payout.payslipId && <SettledPill />}
    />
  );
}

export function PayCorrectionRow({ item: correction }) {
  const { t } = useTranslation();
  const { label, detail, amount } = describePayCorrection(correction, t);

  return (
    <ListRow
      icon="create-outline"
      tone="info"
      title={label}
      subtitle={detail}
      hasLongSubtitle
      value={formatSignedRupiah(amount)}
      valueColor={amount > 0 ? 'success' : 'danger'}
      trailing={correction.payslipId && <SettledPill />}
    />
  );
}
