import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, OptionSheet } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { isSelectedBarberUncredited, needsBarber } from '../../../../domain/selling/cart';
import { lacksDiscountReason } from '../../../../domain/selling/discountLimit';
import { needsPrice } from '../../../../domain/selling/linePrices';
import { calculateTotals } from '../../../../domain/selling/pricing';
import { useFlagLimits } from '../../../../hooks/business';
import {
  useCart,
  useCartActions,
  useCartGetter,
  useIsCartCustomerLoading,
} from '../../../../hooks/cart';
import { useBarbers } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { listBarberOptions } from './barberOptions';
import { DiscountReasonDialog } from './DiscountReasonDialog';
import { LinePriceSheet } from './OpenPriceSheet';
import { WhoServedSheet } from './WhoServedSheet';

/**
 * Opens Payment. It first asks about a service without a barber, or a barber without a line, and
 * then for each open price and discount reason that is missing.
 */
export function PayButton(buttonProps) {
  const { t } = useTranslation('pos');
  const navigation = useNavigation();
  const cart = useCart();
  const getCart = useCartGetter();
  // The cart is not revalidated until its customer has loaded.
  const isCustomerLoading = useIsCartCustomerLoading();
  const barbers = useBarbers();
  const { selectBarber } = useCartActions();
  const { discountLimitPct } = useFlagLimits();
  const [question, setQuestion] = useState(null);
  const unassignedNames = cart.lines.filter(needsBarber).map((line) => line.name);
  const lacksBarber = unassignedNames.length > 0;
  const unpricedIndex = cart.lines.findIndex(needsPrice);

  function openPayment() {
    if (getCart().lines.some(needsPrice)) setQuestion('price');
    else if (lacksDiscountReason(getCart(), discountLimitPct)) setQuestion('discountReason');
    else navigation.navigate('Payment');
  }

  function handlePress() {
    if (lacksBarber) setQuestion('whichBarber');
    else if (isSelectedBarberUncredited(cart)) setQuestion('whoServed');
    else openPayment();
  }

  function handleSelectBarber(barberId) {
    selectBarber(barberId);
    openPayment();
  }

  return (
    <>
      <Button
        label={t('payAmount', { amount: formatRupiah(calculateTotals(cart).total) })}
        disabled={
          cart.lines.length === 0 || isCustomerLoading || (lacksBarber && barbers.length === 0)
        }
        onPress={handlePress}
        {...buttonProps}
      />
      {question === 'whichBarber' && (
        <OptionSheet
          title={t('cart.whichBarber')}
          subtitle={unassignedNames.join(', ')}
          options={listBarberOptions(barbers)}
          onSelect={handleSelectBarber}
          onClose={() => setQuestion(null)}
        />
      )}
      {question === 'whoServed' && isSelectedBarberUncredited(cart) && (
        <WhoServedSheet onAnswered={openPayment} onClose={() => setQuestion(null)} />
      )}
      {question === 'price' && unpricedIndex !== -1 && (
        <LinePriceSheet
          key={unpricedIndex}
          line={cart.lines[unpricedIndex]}
          index={unpricedIndex}
          onApplied={openPayment}
          onClose={() => setQuestion(null)}
        />
      )}
      {question === 'discountReason' && cart.manualDiscount && (
        <DiscountReasonDialog onAnswered={openPayment} onClose={() => setQuestion(null)} />
      )}
    </>
  );
}
