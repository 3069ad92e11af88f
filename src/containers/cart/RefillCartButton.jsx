import { Notice } from '../../components';
import { isCartEmpty } from '../../domain/selling/cart';
import { useCart, useRefillCart } from '../../hooks/cart';
import { useTranslation } from '../../i18n/useTranslation';
import { StartSaleButton } from './StartSaleButton';

/**
 * Fills the cart from `sale` and opens POS. It asks first if that replaces a sale in progress, or if
 * there are `changes`: sentences on how the new sale differs.
 */
export function RefillCartButton({ sale, customerName, changes = [], ...buttonProps }) {
  const { t } = useTranslation('customers');
  const refillCart = useRefillCart();
  const hasSaleInProgress = !useCart(isCartEmpty);
  const changesNotice = changes.length > 0 && (
    <Notice tone="warning" message={changes.join('\n')} />
  );
  const dialogTexts = hasSaleInProgress
    ? { message: t('replaceCart.message', { name: customerName }) }
    : { title: t('corrections:sellAgain.title'), confirmLabel: t('corrections:sellAgain.confirm') };

  return (
    <StartSaleButton
      {...buttonProps}
      fillCart={() => refillCart(sale)}
      dialog={(hasSaleInProgress || changesNotice) && { ...dialogTexts, children: changesNotice }}
    />
  );
}
