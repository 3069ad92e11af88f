import { Card, Column, Divider, Notice, Row, Text } from '../../../../components';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { formatRupiah } from '../../../../domain/money';
import { formatPayPeriod } from '../../../../domain/team/payslip';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PayslipStatusPill } from '../shared/PayslipStatusPill';

export function NetPayCard({ payslip }) {
  const { t, i18n } = useTranslation('payroll');
  const { formatDateTime } = useDates();
  const { staffName, status, paidAt, paidByName } = payslip;
  const { netPay, carriedForward } = payslip.breakdown;

  return (
    <Card>
      <Column>
        <Row gap="md">
          <StaffAvatar staffId={payslip.staffId} name={staffName} size={46} />
          <Column flex gap="none">
            <Text variant="title">{staffName}</Text>
            <Text variant="meta">{formatPayPeriod(payslip, i18n.language)}</Text>
          </Column>
          <PayslipStatusPill status={status} />
        </Row>
        <Divider />
        <Column gap="none">
          <Text variant="meta">{t('payslip.netPay')}</Text>
          <Text variant="amount">{formatRupiah(netPay)}</Text>
          {paidAt && (
            <Text variant="meta">
              {t('payslip.payment', { date: formatDateTime(paidAt), name: paidByName })}
            </Text>
          )}
          {payslip.shiftId !== null && <Text variant="meta">{t('wages.fromDrawer')}</Text>}
        </Column>
      </Column>
      {carriedForward > 0 && (
        <Notice
          tone="warning"
          message={t('payslip.carriedForwardNotice', { amount: formatRupiah(carriedForward) })}
        />
      )}
    </Card>
  );
}
