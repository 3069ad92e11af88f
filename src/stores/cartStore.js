import { createStore } from 'zustand/vanilla';

import { createCart } from '../domain/selling/cart';

const CART_KEY = 'cart';

/**
 * The sale in progress, with its `clientId`. A failed read or write leaves the cart usable in
 * memory. Confirm reports a failing storage.
 */
export function createCartStore({ storage, createId }) {
  return createStore((set, get) => ({
    cart: createCart(createId()),

    async load() {
      const cart = await storage.readValue(CART_KEY).catch(() => null);
      if (cart) set({ cart });
    },

    updateCart(getNextCart) {
      const cart = getNextCart(get().cart);
      if (cart === get().cart) return;
      storage.writeValue(CART_KEY, cart).catch(() => {});
      set({ cart });
    },

    clearCart: () => get().updateCart(() => createCart(createId())),
  }));
}
