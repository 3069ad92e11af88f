import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, Notice, OfflineNotice, useToast } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { usePayPayslip } from '../../../../hooks/payroll';
import { useIsOnline } from '../../../../hooks/sync';

const isNetPayChange = (error) => error?.code === 'net_pay_changed';

export function PaymentFooter({ payslip, onOutdated }) {
  const { t } = useTranslation('payroll');
  const toast = useToast();
  const isOnline = useIsOnline();
  const payPayslip = usePayPayslip(payslip.id);
  // Fixed when the dialog opens, so that a refetch cannot change the amount being confirmed.
  const [expectedNetPay, setExpectedNetPay] = useState(null);
  const name = payslip.staffName;

  async function confirmPayment() {
    try {
      await payPayslip.mutateAsync({ expectedNetPay });
      toast.showSuccess(t('payment.done', { name }));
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
      <Button
        icon="checkmark-circle-outline"
        label={t('payment.button')}
        disabled={!isOnline}
        onPress={() => setExpectedNetPay(payslip.breakdown.netPay)}
      />
      {expectedNetPay !== null && (
        <ConfirmDialog
          tone="success"
          icon="cash-outline"
          title={t('payment.title', { name, amount: formatRupiah(expectedNetPay) })}
          message={t('payment.message')}
          confirmLabel={t('payment.confirm')}
          onConfirm={confirmPayment}
          onClose={() => setExpectedNetPay(null)}
        />
      )}
    </>
  );
}
