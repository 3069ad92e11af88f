import { useTranslation } from 'react-i18next';

import { AppScreen } from '../../../../containers/layout/AppScreen';
import { isCartEmpty } from '../../../../domain/selling/cart';
import { useCart } from '../../../../hooks/cart';
import { CartContents } from './CartContents';
import { ClearCartAction } from './ClearCartAction';
import { PayButton } from './PayButton';

export function CartScreen({ navigation }) {
  const { t } = useTranslation('pos');
  const isEmpty = useCart(isCartEmpty);

  return (
    <AppScreen
      title={t('cart.title')}
      headerEnd={<ClearCartAction onCleared={navigation.goBack} />}
      footer={!isEmpty && <PayButton />}
    >
      <CartContents emptyAction={{ label: t('cart.chooseServices'), onPress: navigation.goBack }} />
    </AppScreen>
  );
}
