import { useState } from 'react';

import { ConfirmDialog, HeaderAction } from '../../../../components';
import { isCartEmpty } from '../../../../domain/selling/cart';
import { useCart, useCartActions } from '../../../../hooks/cart';
import { useTranslation } from '../../../../i18n/useTranslation';

export function ClearCartAction({ onCleared }) {
  const { t } = useTranslation('pos');
  const isEmpty = useCart(isCartEmpty);
  const { clearCart } = useCartActions();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    clearCart();
    onCleared?.();
  }

  return (
    <>
      {!isEmpty && (
        <HeaderAction
          icon="trash-outline"
          label={t('cart.clear')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        visible={isConfirming}
        icon="trash-outline"
        title={t('cart.clearTitle')}
        message={t('cart.clearMessage')}
        confirmLabel={t('cart.clearConfirm')}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
