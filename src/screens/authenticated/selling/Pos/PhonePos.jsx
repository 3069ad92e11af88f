import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderAction } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { useCartCustomer } from '../../../../hooks/cart';
import { CartCustomerPicker } from '../Cart/CartCustomerPicker';
import { CartBar } from './CartBar';
import { Catalog } from './Catalog';
import { HeldBillsAction } from './HeldBillsAction';

export function PhonePos() {
  const { t } = useTranslation('pos');
  const name = useCartCustomer()?.name ?? t('cart.walkInShort');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const customerAction = {
    label: name,
    icon: 'person-outline',
    accessibilityLabel: t('cart.customer', { name }),
    onPress: () => setIsPickerOpen(true),
  };

  return (
    <AppScreen
      title={t('title')}
      scroll={false}
      headerEnd={
        <>
          <HeldBillsAction />
          <HeaderAction {...customerAction} />
        </>
      }
      footer={<CartBar />}
    >
      <Catalog />
      {isPickerOpen && <CartCustomerPicker onClose={() => setIsPickerOpen(false)} />}
    </AppScreen>
  );
}
