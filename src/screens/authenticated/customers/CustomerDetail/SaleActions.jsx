import { useNavigation } from '@react-navigation/native';

import { Button, Row } from '../../../../components';
import { StartSaleButton } from '../../../../containers/cart/StartSaleButton';
import { filterByStatus } from '../../../../domain/queue/queue';
import { isCartEmpty } from '../../../../domain/selling/cart';
import { findVisitTicket } from '../../../../domain/selling/cartRefill';
import { useCart, useCartActions } from '../../../../hooks/cart';
import { useQueueTickets, useTicketIdsInReview } from '../../../../hooks/queue';
import { useTranslation } from '../../../../i18n/useTranslation';

function useUnpaidTicket(customerId) {
  const ticketIdsInReview = useTicketIdsInReview();
  return filterByStatus(useQueueTickets(), 'in_service').find(
    (ticket) => ticket.customerId === customerId && !ticketIdsInReview.includes(ticket.id),
  );
}

function RepeatVisitButton({ customer: { id: customerId, name }, lines, ...buttonProps }) {
  const { t } = useTranslation('customers');
  const cart = useCart();
  const { repeatVisit } = useCartActions();
  const queueTicket = useUnpaidTicket(customerId);

  function getWarning() {
    const ticket = findVisitTicket(cart, customerId);
    if (!ticket) return isCartEmpty(cart) ? null : t('replaceCart.message', { name });
    const replacesItems = cart.lines.length > 0 && lines.length > 0;
    return replacesItems ? t('replaceCart.ticketMessage', { name, number: ticket.number }) : null;
  }

  const message = getWarning();
  return (
    <StartSaleButton
      {...buttonProps}
      fillCart={() => repeatVisit({ customerId, lines, queueTicket })}
      dialog={message && { message }}
    />
  );
}

/** Without a known last visit, as when offline, the sale starts with the customer alone. */
export function SaleActions({ customer, visits }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const [lastVisit] = visits.items;
  const isLoadingLastVisit = visits.isLoading && customer.visitCount > 0;

  return (
    <Row align="stretch">
      <Button
        flex
        variant="outline"
        label={t('detail.addToQueue')}
        onPress={() => navigation.navigate('QueueTicketForm', { customerId: customer.id })}
      />
      <RepeatVisitButton
        flex
        customer={customer}
        lines={lastVisit?.lines ?? []}
        label={t(lastVisit || isLoadingLastVisit ? 'detail.repeatLastVisit' : 'detail.startSale')}
        disabled={isLoadingLastVisit}
      />
    </Row>
  );
}
