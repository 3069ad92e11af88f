import { CartScreen } from '../screens/authenticated/selling/Cart';
import { PaymentScreen } from '../screens/authenticated/selling/Payment';
import { PosScreen } from '../screens/authenticated/selling/Pos';
import { ADMIN, buildShift, CASHIER } from './builders';
import { CATALOG, DIMAS, RIZKY } from './carts';
import { renderScreen } from './renderScreen';

const SALE_SCREENS = { Pos: PosScreen, Cart: CartScreen, Payment: PaymentScreen };

export const SHOP_RECORDS = {
  staff: [ADMIN, CASHIER, DIMAS, RIZKY],
  services: CATALOG.services,
  shifts: [buildShift({ openingCash: 100_000 }), buildShift({ cashierId: ADMIN.id })],
};

/** Renders the sale screen `name` for a cashier with an open shift and the contents of `cart`. */
export async function renderSaleScreen(name, { cart, records, ...options } = {}) {
  const device = await renderScreen(SALE_SCREENS[name], {
    name,
    role: 'cashier',
    screens: SALE_SCREENS,
    records: { ...SHOP_RECORDS, ...records },
    prepare: ({ runtime }) =>
      runtime.cartStore
        .getState()
        .updateCart((empty) => ({ ...empty, ...cart, clientId: empty.clientId })),
    ...options,
  });
  return { ...device, getCart: () => device.runtime.cartStore.getState().cart };
}
