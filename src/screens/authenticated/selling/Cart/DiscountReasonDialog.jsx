import { ConfirmDialog } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { calculateTotals } from '../../../../domain/selling/pricing';
import { useCart, useCartActions } from '../../../../hooks/cart';
import { useReasonSuggestions } from '../../../../hooks/useReasonSuggestions';
import { useTranslation } from '../../../../i18n/useTranslation';

/** For a discount that passed the limit after it was applied, as when an item was removed. */
export function DiscountReasonDialog({ onAnswered, onClose }) {
  const { t } = useTranslation('activity');
  const cart = useCart();
  const { setManualDiscount } = useCartActions();
  const reasons = useReasonSuggestions('discount');
  const { manualDiscount, subtotal } = calculateTotals(cart);

  function saveReason(reason) {
    setManualDiscount({ ...cart.manualDiscount, reason });
    onAnswered();
  }

  return (
    <ConfirmDialog
      tone="warning"
      icon="pricetag-outline"
      title={t('types.large_discount')}
      message={t('discountReason.message', {
        discount: formatRupiah(manualDiscount),
        subtotal: formatRupiah(subtotal),
      })}
      reasonLabel={t('common:reason')}
      reasonSuggestions={reasons}
      confirmLabel={t('discountReason.confirm')}
      onConfirm={saveReason}
      onClose={onClose}
    />
  );
}
