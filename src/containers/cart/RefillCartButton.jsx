import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog } from '../../components';
import { isCartEmpty } from '../../domain/selling/cart';
import { useCart, useCartActions } from '../../hooks/cart';

/** Fills the cart from `sale` and opens POS. It asks before it replaces a sale in progress. */
export function RefillCartButton({ sale, customerName, ...buttonProps }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const { refillCart } = useCartActions();
  const hasSaleInProgress = !useCart(isCartEmpty);
  const [isConfirming, setIsConfirming] = useState(false);

  function startSale() {
    refillCart(sale);
    navigation.popTo('Home', { screen: 'Pos' });
  }

  return (
    <>
      <Button
        {...buttonProps}
        onPress={hasSaleInProgress ? () => setIsConfirming(true) : startSale}
      />
      <ConfirmDialog
        visible={isConfirming}
        tone="warning"
        icon="cart-outline"
        title={t('replaceCart.title')}
        message={t('replaceCart.message', { name: customerName })}
        confirmLabel={t('replaceCart.confirm')}
        onConfirm={startSale}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
