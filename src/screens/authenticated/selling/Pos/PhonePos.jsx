import { Suspense, useState } from 'react';

import { HeaderAction } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { useCartCustomer } from '../../../../hooks/cart';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CartCustomerPicker } from '../Cart/CartCustomerPicker';
import { CartBar } from './CartBar';
import { Catalog } from './Catalog';
import { HeldBillsAction } from './HeldBillsAction';

function CustomerAction({ onPress }) {
  const { t } = useTranslation('pos');
  const name = useCartCustomer()?.name ?? t('cart.walkInShort');

  return (
    <HeaderAction
      icon="person-outline"
      label={name}
      accessibilityLabel={t('cart.customer', { name })}
      onPress={onPress}
    />
  );
}

export function PhonePos() {
  const { t } = useTranslation('pos');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <AppScreen
      title={t('title')}
      scroll={false}
      headerEnd={
        <>
          <HeldBillsAction />
          <Suspense fallback={<HeaderAction icon="person-outline" label={t('common:loading')} />}>
            <CustomerAction onPress={() => setIsPickerOpen(true)} />
          </Suspense>
        </>
      }
      footer={<CartBar />}
    >
      <Catalog />
      {isPickerOpen && <CartCustomerPicker onClose={() => setIsPickerOpen(false)} />}
    </AppScreen>
  );
}
