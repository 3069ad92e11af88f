import { isCartEmpty } from './cart';

// A held bill is `{cart, branchId, heldAt}`. Its cart's `clientId` identifies it, and later its sale.

export function findHeldBill(heldBills, clientId) {
  return heldBills.find(({ cart }) => cart.clientId === clientId) ?? null;
}

export function findTicketBill(heldBills, ticketId) {
  return heldBills.find(({ cart }) => cart.tickets.some(({ id }) => id === ticketId)) ?? null;
}

/** Returns `heldBills` itself if the bill's cart is empty. */
export function addHeldBill(heldBills, bill) {
  return isCartEmpty(bill.cart) ? heldBills : [...heldBills, bill];
}
