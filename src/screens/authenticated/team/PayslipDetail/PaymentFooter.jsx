import { useState } from 'react';

import { Button, Notice, OfflineNotice, useToast } from '../../../../components';
import { usePayPayslip } from '../../../../hooks/payroll';
import { useIsOnline } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PaymentDialog } from './PaymentDialog';

const isNetPayChange = (error) => error?.code === 'net_pay_changed';

export function PaymentFooter({ payslip, onOutdated }) {
  const { t } = useTranslation('payroll');
  const toast = useToast();
  const isOnline = useIsOnline();
  const payPayslip = usePayPayslip(payslip.id);
  // Fixed when the dialog opens, so that a refetch cannot change the amount being confirmed.
  const [expectedNetPay, setExpectedNetPay] = useState(null);
  const name = payslip.staffName;
  const needsAnswer = payslip.earlierAmounts !== null && payslip.earlierPay === null;

  function showOutcome(paid, shiftId) {
    if (paid.shiftId === shiftId) toast.showSuccess(t('payment.done', { name }));
    else toast.showInfo(t(paid.shiftId ? 'payment.storedDrawer' : 'payment.storedOutside'));
  }

  async function confirmPayment(shiftId) {
    try {
      showOutcome(await payPayslip.mutateAsync({ expectedNetPay, shiftId }), shiftId);
    } catch (error) {
      if (!isNetPayChange(error)) throw error;
      await onOutdated();
    }
  }

  return (
    <>
      {!isOnline && <OfflineNotice />}
      {isNetPayChange(payPayslip.error) && (
        <Notice tone="danger" title={t('payment.rejected')} message={payPayslip.error.message} />
      )}
      {needsAnswer && <Notice tone="warning" message={t('earlierPay.required')} />}
      <Button
        icon="checkmark-circle-outline"
        label={t('payment.button')}
        disabled={!isOnline || needsAnswer}
        onPress={() => setExpectedNetPay(payslip.breakdown.netPay)}
      />
      {expectedNetPay !== null && (
        <PaymentDialog
          payslip={payslip}
          netPay={expectedNetPay}
          onConfirm={confirmPayment}
          onClose={() => setExpectedNetPay(null)}
        />
      )}
    </>
  );
}
