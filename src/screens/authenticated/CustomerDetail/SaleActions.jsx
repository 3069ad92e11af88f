import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, Row } from '../../../components';
import { isCartEmpty } from '../../../domain/cart';
import { useCart, useCartActions } from '../../../stores/cartHooks';

/** Without a known last visit, as when offline, the sale starts with the customer alone. */
export function SaleActions({ customer, visits }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const { refillCart } = useCartActions();
  const hasSaleInProgress = !useCart(isCartEmpty);
  const [isConfirming, setIsConfirming] = useState(false);
  const [lastVisit] = visits.items;
  const isLoadingLastVisit = visits.isLoading && customer.visitCount > 0;

  function startSale() {
    refillCart({ customerId: customer.id, lines: lastVisit?.lines ?? [] });
    navigation.popTo('Home', { screen: 'Pos' });
  }

  return (
    <Row align="stretch">
      <Button
        flex
        variant="outline"
        label={t('detail.addToQueue')}
        onPress={() => navigation.navigate('QueueTicketForm', { customerId: customer.id })}
      />
      <Button
        flex
        label={t(lastVisit || isLoadingLastVisit ? 'detail.repeatLastVisit' : 'detail.startSale')}
        disabled={isLoadingLastVisit}
        onPress={hasSaleInProgress ? () => setIsConfirming(true) : startSale}
      />
      <ConfirmDialog
        visible={isConfirming}
        tone="warning"
        icon="cart-outline"
        title={t('replaceCart.title')}
        message={t('replaceCart.message', { name: customer.name })}
        confirmLabel={t('replaceCart.confirm')}
        onConfirm={startSale}
        onClose={() => setIsConfirming(false)}
      />
    </Row>
  );
}
