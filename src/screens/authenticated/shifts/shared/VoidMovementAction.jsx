import { useToast } from '../../../../components';
import { ConfirmedAction } from '../../../../containers/forms/ConfirmedAction';
import { formatRupiah } from '../../../../domain/money';
import { useVoidCashMovement } from '../../../../hooks/corrections';
import { useTranslation } from '../../../../i18n/useTranslation';

export function VoidMovementAction({ movement, recipientName, onVoided }) {
  const { t } = useTranslation('corrections');
  const toast = useToast();
  const voidCashMovement = useVoidCashMovement(movement.id);
  const isPayslipPayment = movement.category === 'payslip_payment';

  async function confirmVoid(reason) {
    await voidCashMovement.mutateAsync({ reason });
    toast.showSuccess(t('movementVoid.done'));
    onVoided();
  }

  return (
    <ConfirmedAction
      tone="danger"
      icon="ban-outline"
      label={t('movementVoid.action')}
      title={t('movementVoid.title', { amount: formatRupiah(movement.amount) })}
      message={
        recipientName
          ? t('movementVoid.payoutMessage', { name: recipientName })
          : t(isPayslipPayment ? 'movementVoid.payslipMessage' : 'movementVoid.message')
      }
      reasonLabel={t('common:reason')}
      cancelLabel={t('keep')}
      onConfirm={confirmVoid}
    />
  );
}
