import { isCartEmpty } from '../domain/selling/cart';

/**
 * Keeps the cart with the session that may use it. A counter's cart belongs to the device, so the
 * next operator can finish it, and each new cart there starts with the operator as its barber.
 */
export function bindCartToSession({ cartStore, sessionStore }) {
  function preselectOperator() {
    const { staff } = sessionStore.getState();
    if (!staff?.isOperator) return;
    const barberId = staff.performsServices ? staff.id : null;
    cartStore.getState().updateCart((cart) => (isCartEmpty(cart) ? { ...cart, barberId } : cart));
  }

  sessionStore.subscribe(({ staff, counter, activeBranchId }, previous) => {
    const owner = counter?.device ?? staff;
    if (owner) cartStore.getState().claimCart({ staffId: owner.id, branchId: activeBranchId });
    if (staff?.id !== previous.staff?.id) preselectOperator();
  });
  cartStore.subscribe(({ cart }, previous) => {
    if (cart.clientId !== previous.cart.clientId) preselectOperator();
  });
}
