import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { findLimitError } from '../../../../domain/selling/cart';
import { listDoneTickets, revalidateDiscounts } from '../../../../domain/selling/cartRevalidation';
import { useCartActions } from '../../../../hooks/cart';
import { useCartMessages } from '../Cart/useCartMessages';
import { useRevalidationContext } from '../Cart/useCartRevalidation';

/**
 * Returns `Notice` props for the reason why `cart` must not be charged, or null. A discount that
 * became invalid changes the total only when the cashier accepts that.
 */
export function useBlockingNotice(cart) {
  const { t } = useTranslation('pos');
  const navigation = useNavigation();
  const { replaceCart } = useCartActions();
  const { describeNotices } = useCartMessages();
  const context = useRevalidationContext();

  const doneTickets = listDoneTickets(cart, context);
  if (doneTickets.length > 0) {
    const number = doneTickets.map((ticket) => ticket.number).join(', ');
    return {
      message: t('payment.ticketDone', { number }),
      // POS revalidates the cart, which removes the ticket and its lines.
      action: {
        label: t('payment.backToPos'),
        onPress: () => navigation.popTo('Home', { screen: 'Pos' }),
      },
    };
  }

  const limitError = findLimitError(cart.lines);
  if (limitError) return { message: describeNotices([{ code: limitError }]) };

  const validCart = revalidateDiscounts({ ...cart, notices: [] }, context);
  if (validCart.notices.length === 0) return null;
  return {
    message: describeNotices(validCart.notices),
    action: {
      label: t('payment.updateTotal'),
      onPress: () => replaceCart(cart, { ...validCart, notices: [] }),
    },
  };
}
