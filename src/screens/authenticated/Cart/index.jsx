import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isCartEmpty } from '../../../domain/cart';
import { useCart, useCartActions } from '../../../stores/cartHooks';
import { AppScreen } from '../shared/AppScreen';
import { CartContents } from './CartContents';
import { ClearCartDialog } from './ClearCartDialog';
import { PayButton } from './PayButton';

export function CartScreen({ navigation }) {
  const { t } = useTranslation('pos');
  const isEmpty = useCart(isCartEmpty);
  const { clearCart } = useCartActions();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const clearAction = {
    label: t('cart.clear'),
    icon: 'trash-outline',
    onPress: () => setIsConfirmingClear(true),
  };

  function handleClear() {
    clearCart();
    navigation.goBack();
  }

  return (
    <AppScreen
      title={t('cart.title')}
      action={isEmpty ? undefined : clearAction}
      footer={!isEmpty && <PayButton />}
    >
      <CartContents emptyAction={{ label: t('cart.chooseServices'), onPress: navigation.goBack }} />
      {isConfirmingClear && (
        <ClearCartDialog onConfirm={handleClear} onClose={() => setIsConfirmingClear(false)} />
      )}
    </AppScreen>
  );
}
