import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, ConfirmDialog } from '../../components';
import { useTranslation } from '../../i18n/useTranslation';

/** Calls `fillCart` and opens POS. With `dialog`, props for a ConfirmDialog, it asks first. */
export function StartSaleButton({ fillCart, dialog, ...buttonProps }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  function startSale() {
    fillCart();
    navigation.popTo('Home', { screen: 'Pos' });
  }

  return (
    <>
      <Button {...buttonProps} onPress={dialog ? () => setIsConfirming(true) : startSale} />
      <ConfirmDialog
        visible={isConfirming}
        tone="warning"
        icon="cart-outline"
        title={t('replaceCart.title')}
        confirmLabel={t('replaceCart.confirm')}
        {...dialog}
        onConfirm={startSale}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
