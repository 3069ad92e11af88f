import {
  addService,
  replaceBarber,
  restoreLine,
  selectBarber,
  selectCustomer,
  setLineBarber,
  setLinePrice,
  setLineQuantity,
  setPoints,
  setVoucher,
  updatePayment,
} from '../domain/selling/cart';
import { addTicket, removeTicket } from '../domain/selling/cartTickets';
import { refillCart, repeatVisit } from '../domain/selling/cartRefill';
import { useActiveBranch } from './branches';
import { useBusiness } from './business';
import { useIsCustomerLoading, useResolvedCustomer } from './customers';
import { useRuntime } from './runtime';
import { useServices } from './services';
import { useBarbers } from './staff';
import { useStore } from './useStore';
import { useVouchers } from './vouchers';

const selectWholeCart = (cart) => cart;

/** Returns `selector(cart)`, and re-renders only when that value changes. */
export function useCart(selector = selectWholeCart) {
  return useStore(useRuntime().cartStore, (state) => selector(state.cart));
}

/** Returns a function that reads the current cart, without subscribing the caller to it. */
export function useCartGetter() {
  const { cartStore } = useRuntime();
  return () => cartStore.getState().cart;
}

export function useCartCustomer() {
  return useResolvedCustomer(useCart((cart) => cart.customerId));
}

/** Returns whether `useCartCustomer` would suspend. */
export function useIsCartCustomerLoading() {
  return useIsCustomerLoading(useCart((cart) => cart.customerId));
}

/** The vouchers change with every sale, so the actions that need none do not subscribe to them. */
function useCatalogWithoutVouchers() {
  const branchId = useActiveBranch()?.id;
  const services = useServices();
  const barbers = useBarbers();
  const pointValue = useBusiness()?.pointValue;
  return { branchId, services, barbers, pointValue };
}

/** Returns the `catalog` argument of the functions in `domain/selling/cart`. */
export function useCatalog() {
  const catalog = useCatalogWithoutVouchers();
  const vouchers = useVouchers({ excludedClientId: useCart((cart) => cart.clientId) });
  return { ...catalog, vouchers };
}

/** Returns a function that fills the cart with the lines and discounts of a sale. */
export function useRefillCart() {
  const { cartStore } = useRuntime();
  const catalog = useCatalog();
  return (sale) => cartStore.getState().updateCart((cart) => refillCart(cart, sale, catalog));
}

/** The actions keep their identity while the cart changes, so they re-render no tile. */
export function useCartActions() {
  const { cartStore } = useRuntime();
  const catalog = useCatalogWithoutVouchers();
  const { updateCart, clearCart } = cartStore.getState();
  return {
    addService: (serviceId, enteredPrice) =>
      updateCart((cart) => addService(cart, serviceId, catalog, enteredPrice)),
    addTicket: (ticket) => updateCart((cart) => addTicket(cart, ticket, catalog)),
    removeTicket: (ticketId) => updateCart((cart) => removeTicket(cart, ticketId)),
    repeatVisit: (visit) => updateCart((cart) => repeatVisit(cart, visit, catalog)),
    replaceBarber: (previousBarberId, barberId) =>
      updateCart((cart) => replaceBarber(cart, previousBarberId, barberId)),
    selectBarber: (barberId) => updateCart((cart) => selectBarber(cart, barberId)),
    selectCustomer: (customerId) => updateCart((cart) => selectCustomer(cart, customerId)),
    setLineBarber: (index, barberId) => updateCart((cart) => setLineBarber(cart, index, barberId)),
    setLinePrice: (index, price) => updateCart((cart) => setLinePrice(cart, index, price)),
    setLineQuantity: (index, qty) => updateCart((cart) => setLineQuantity(cart, index, qty)),
    restoreLine: (previousCart, index) =>
      updateCart((cart) => restoreLine(cart, previousCart, index)),
    setManualDiscount: (manualDiscount) => updateCart((cart) => ({ ...cart, manualDiscount })),
    setVoucher: (voucher) => updateCart((cart) => setVoucher(cart, voucher)),
    setPoints: (pointCount) => updateCart((cart) => setPoints(cart, pointCount, catalog)),
    setTip: (tip) => updateCart((cart) => ({ ...cart, tip })),
    updatePayment: (changes) => updateCart((cart) => updatePayment(cart, changes)),
    dismissNotices: () => updateCart((cart) => ({ ...cart, notices: [] })),
    /** Does nothing if the cart is no longer `expectedCart`, so a newer change is never lost. */
    replaceCart: (expectedCart, nextCart) =>
      updateCart((cart) => (cart === expectedCart ? nextCart : cart)),
    clearCart,
  };
}
