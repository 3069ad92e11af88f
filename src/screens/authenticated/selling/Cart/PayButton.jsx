import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, OptionSheet } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { needsBarber } from '../../../../domain/selling/cart';
import { calculateTotals } from '../../../../domain/selling/pricing';
import { useCart, useCartActions } from '../../../../hooks/cart';
import { useBarbers } from '../../../../hooks/staff';
import { listBarberOptions } from './barberOptions';

/** Opens Payment. If a service has no barber yet, it first asks for one. */
export function PayButton(buttonProps) {
  const { t } = useTranslation('pos');
  const navigation = useNavigation();
  const cart = useCart();
  const barbers = useBarbers();
  const { selectBarber } = useCartActions();
  const [isAskingForBarber, setIsAskingForBarber] = useState(false);
  const unassignedNames = cart.lines.filter(needsBarber).map((line) => line.name);
  const lacksBarber = unassignedNames.length > 0;

  function handlePress() {
    if (lacksBarber) setIsAskingForBarber(true);
    else navigation.navigate('Payment');
  }

  function handleSelectBarber(barberId) {
    selectBarber(barberId);
    navigation.navigate('Payment');
  }

  return (
    <>
      <Button
        label={t('payAmount', { amount: formatRupiah(calculateTotals(cart).total) })}
        disabled={cart.lines.length === 0 || (lacksBarber && barbers.length === 0)}
        onPress={handlePress}
        {...buttonProps}
      />
      <OptionSheet
        visible={isAskingForBarber}
        title={t('cart.whichBarber')}
        subtitle={unassignedNames.join(', ')}
        options={listBarberOptions(barbers)}
        onSelect={handleSelectBarber}
        onClose={() => setIsAskingForBarber(false)}
      />
    </>
  );
}
