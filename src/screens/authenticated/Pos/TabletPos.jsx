import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { isCartEmpty } from '../../../domain/cart';
import { useCart, useCartActions } from '../../../stores/cartHooks';
import { CartContents } from '../Cart/CartContents';
import { ClearCartDialog } from '../Cart/ClearCartDialog';
import { PayButton } from '../Cart/PayButton';
import { AppScreen } from '../shared/AppScreen';
import { Catalog } from './Catalog';
import { useStyles } from './styles';

export function TabletPos() {
  const { t } = useTranslation('pos');
  const styles = useStyles();
  const isEmpty = useCart(isCartEmpty);
  const { clearCart } = useCartActions();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const clearAction = {
    label: t('cart.clear'),
    icon: 'trash-outline',
    onPress: () => setIsConfirmingClear(true),
  };

  return (
    <AppScreen
      fullWidth
      title={t('title')}
      scroll={false}
      action={isEmpty ? undefined : clearAction}
    >
      <View style={styles.columns}>
        <Catalog />
        <View style={styles.cartPanel}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.cartPanelContent}
          >
            <CartContents />
          </ScrollView>
          <View style={styles.cartPanelFooter}>
            <PayButton />
          </View>
        </View>
      </View>
      {isConfirmingClear && (
        <ClearCartDialog onConfirm={clearCart} onClose={() => setIsConfirmingClear(false)} />
      )}
    </AppScreen>
  );
}
