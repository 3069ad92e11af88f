import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, Notice } from '../../components';
import { isCartEmpty } from '../../domain/selling/cart';
import { useCart, useCartActions } from '../../hooks/cart';

/**
 * Fills the cart from `sale` and opens POS. It asks first if that replaces a sale in progress, or if
 * there are `changes`: sentences on how the new sale differs.
 */
export function RefillCartButton({ sale, customerName, changes = [], ...buttonProps }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const { refillCart } = useCartActions();
  const hasSaleInProgress = !useCart(isCartEmpty);
  const [isConfirming, setIsConfirming] = useState(false);
  const needsConfirmation = hasSaleInProgress || changes.length > 0;
  const dialogTexts = hasSaleInProgress
    ? {
        title: t('replaceCart.title'),
        message: t('replaceCart.message', { name: customerName }),
        confirmLabel: t('replaceCart.confirm'),
      }
    : { title: t('corrections:sellAgain.title'), confirmLabel: t('corrections:sellAgain.confirm') };

  function startSale() {
    refillCart(sale);
    navigation.popTo('Home', { screen: 'Pos' });
  }

  return (
    <>
      <Button
        {...buttonProps}
        onPress={needsConfirmation ? () => setIsConfirming(true) : startSale}
      />
      <ConfirmDialog
        visible={isConfirming}
        tone="warning"
        icon="cart-outline"
        {...dialogTexts}
        onConfirm={startSale}
        onClose={() => setIsConfirming(false)}
      >
        {changes.length > 0 && <Notice tone="warning" message={changes.join('\n')} />}
      </ConfirmDialog>
    </>
  );
}
