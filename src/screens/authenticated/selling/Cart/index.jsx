import { AppScreen } from '../../../../containers/layout/AppScreen';
import { isCartEmpty } from '../../../../domain/selling/cart';
import { useCart } from '../../../../hooks/cart';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CartContents } from './CartContents';
import { CartFooter } from './CartFooter';
import { ClearCartAction } from './ClearCartAction';

export function CartScreen({ navigation }) {
  const { t } = useTranslation('pos');
  const isEmpty = useCart(isCartEmpty);

  return (
    <AppScreen
      title={t('cart.title')}
      headerEnd={<ClearCartAction onCleared={navigation.goBack} />}
      footer={!isEmpty && <CartFooter onHeld={navigation.goBack} />}
    >
      <CartContents emptyAction={{ label: t('cart.chooseServices'), onPress: navigation.goBack }} />
    </AppScreen>
  );
}
