import { ConfirmDialog } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { classifyCashDifference } from '../../../../domain/shifts/shiftSummary';
import { useTranslation } from '../../../../i18n/useTranslation';

/** A closed shift is final, so a count that may be mistyped is confirmed first. */
export function DifferenceDialog({ cashDifference, onConfirm, onClose }) {
  const { t } = useTranslation('shifts');
  const amount = formatRupiah(Math.abs(cashDifference));

  return (
    <ConfirmDialog
      tone="warning"
      icon="wallet-outline"
      title={t(`close.confirmTitles.${classifyCashDifference(cashDifference)}`, { amount })}
      message={t('close.confirmMessage')}
      cancelLabel={t('close.recount')}
      confirmLabel={t('close.title')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
