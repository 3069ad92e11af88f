import { useNavigation } from '@react-navigation/native';

import { findLimitError } from '../../../../domain/selling/cart';
import { revalidateDuringPayment } from '../../../../domain/selling/cartRevalidation';
import { listFinishedTickets } from '../../../../domain/selling/cartTickets';
import { useCartActions } from '../../../../hooks/cart';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useCartMessages } from '../Cart/useCartMessages';
import { useRevalidationContext } from '../Cart/useRevalidationContext';

/**
 * Returns `Notice` props for the reason why `cart` must not be charged, or null. A discount that
 * became invalid, or a ticket's new barber, changes the sale only when the cashier accepts that.
 */
export function useBlockingNotice(cart) {
  const { t } = useTranslation('pos');
  const navigation = useNavigation();
  const { replaceCart } = useCartActions();
  const { describeNotices } = useCartMessages();
  const context = useRevalidationContext();

  const finishedTickets = listFinishedTickets(cart, context);
  if (finishedTickets.length > 0) {
    return {
      message: finishedTickets
        .map(({ status, number }) => t(`payment.ticketFinished.${status}`, { number }))
        .join('\n'),
      // POS revalidates the cart, which removes the ticket and its lines.
      action: {
        label: t('payment.backToPos'),
        onPress: () => navigation.popTo('Home', { screen: 'Pos' }),
      },
    };
  }

  const limitError = findLimitError(cart.lines);
  if (limitError) return { message: describeNotices([{ code: limitError }]) };

  const validCart = revalidateDuringPayment({ ...cart, notices: [] }, context);
  if (validCart.notices.length === 0) return null;
  return {
    message: describeNotices(validCart.notices),
    action: {
      label: t(validCart.tickets === cart.tickets ? 'payment.updateTotal' : 'payment.updateSale'),
      onPress: () => replaceCart(cart, { ...validCart, notices: [] }),
    },
  };
}
