import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { isCartEmpty } from '../../domain/selling/cart';
import { findTicketBill } from '../../domain/selling/heldBills';
import { useCartActions, useCartGetter } from '../../hooks/cart';
import { useHeldBillActions, useHeldBills } from '../../hooks/heldBills';
import { BillChoiceSheet } from './BillChoiceSheet';
import { useHoldCart } from './useHoldCart';

/**
 * `sendTicket(ticket)` opens POS with the ticket's bill. The caller renders `billChoiceSheet`, which
 * asks first when another sale is in progress.
 */
export function useSendTicketToPos() {
  const navigation = useNavigation();
  const getCart = useCartGetter();
  const heldBills = useHeldBills();
  const { addTicket } = useCartActions();
  const { resumeBill } = useHeldBillActions();
  const holdCart = useHoldCart();
  const [undecidedTicket, setUndecidedTicket] = useState(null);

  function addToCart(ticket) {
    addTicket(ticket);
    navigation.navigate('Pos');
  }

  function sendTicket(ticket) {
    const cart = getCart();
    const heldBill = findTicketBill(heldBills, ticket.id);
    const isInCart = cart.tickets.some(({ id }) => id === ticket.id);
    if (heldBill) resumeBill(heldBill);
    if (heldBill || isInCart || isCartEmpty(cart)) addToCart(ticket);
    else setUndecidedTicket(ticket);
  }

  function handleChoice(choice) {
    if (choice === 'newBill') holdCart();
    addToCart(undecidedTicket);
  }

  const billChoiceSheet = undecidedTicket && (
    <BillChoiceSheet
      ticket={undecidedTicket}
      onSelect={handleChoice}
      onClose={() => setUndecidedTicket(null)}
    />
  );
  return { sendTicket, billChoiceSheet };
}
