import { createStore } from 'zustand/vanilla';

import { createCart } from '../domain/selling/cart';

const CART_KEY = 'cart';

/**
 * The sale in progress, with its `clientId`. It belongs to one person in one branch, its `owner`,
 * and outlasts their sign-out. A failed read or write leaves the cart usable in memory. Confirm
 * reports a failing storage.
 */
export function createCartStore({ storage, createId }) {
  return createStore((set, get) => {
    function saveState({ cart = get().cart, owner = get().owner }) {
      storage.writeValue(CART_KEY, { cart, owner }).catch(() => {});
      set({ cart, owner });
    }

    return {
      cart: createCart(createId()),
      owner: { staffId: null, branchId: null },

      /** Release 1.0 stored no owner. Its cart belongs to the stored `session`, or to nobody. */
      async load(session) {
        const stored = await storage.readValue(CART_KEY).catch(() => null);
        const owner = stored?.owner ?? { staffId: session?.staff?.id ?? null, branchId: null };
        set({ ...stored, owner });
        if (stored?.owner === null) saveState({ owner });
      },

      /** Empties the cart of another person or branch. A null `branchId` is not yet chosen. */
      claimCart({ staffId, branchId }) {
        const { owner } = get();
        const isOtherBranch = branchId && owner.branchId && branchId !== owner.branchId;
        if (owner.staffId !== staffId || isOtherBranch) {
          saveState({ cart: createCart(createId()), owner: { staffId, branchId } });
        } else if (!owner.branchId) {
          set({ owner: { staffId, branchId } });
        }
      },

      updateCart(getNextCart) {
        const cart = getNextCart(get().cart);
        if (cart !== get().cart) saveState({ cart });
      },

      clearCart: () => get().updateCart(() => createCart(createId())),
    };
  });
}
