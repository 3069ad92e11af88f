import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { createCart } from '../domain/cart';

const FORMAT_VERSION = 1;

/** The sale in progress, with its `clientId`. `persist.rehydrate()` loads the stored one. */
export function createCartStore({ keyValueStorage, createId }) {
  return createStore(
    persist(
      (set, get) => ({
        cart: createCart(createId()),
        updateCart: (getNextCart) => {
          const cart = getNextCart(get().cart);
          if (cart === get().cart) return;
          // A failed write leaves the cart usable in memory. Confirm reports a failing storage.
          set({ cart }).catch(() => {});
        },
        clearCart: () => get().updateCart(() => createCart(createId())),
      }),
      {
        name: 'cart',
        version: FORMAT_VERSION,
        storage: createJSONStorage(() => keyValueStorage),
        skipHydration: true,
      },
    ),
  );
}
