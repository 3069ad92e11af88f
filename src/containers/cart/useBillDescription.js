import { formatRupiah } from '../../domain/money';
import { calculateTotals } from '../../domain/selling/pricing';
import { useResolvedCustomer } from '../../hooks/customers';
import { useTranslation } from '../../i18n/useTranslation';

/** Returns the texts that identify `cart`. It goes by its customer's name, or else its ticket's. */
export function useBillDescription(cart) {
  const { t } = useTranslation('pos');
  const customer = useResolvedCustomer(cart.customerId);
  const [ticket] = cart.tickets;
  const ticketName = ticket && (ticket.name || t('cart.ticket', { number: ticket.number }));

  return {
    name: customer?.name ?? ticketName ?? t('cart.walkInShort'),
    itemNames: cart.lines.map((line) => line.name).join(', '),
    total: formatRupiah(calculateTotals(cart).total),
  };
}
