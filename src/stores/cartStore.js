import { createStore } from 'zustand/vanilla';

import { createCart } from '../domain/selling/cart';
import { addHeldBill, findHeldBill } from '../domain/selling/heldBills';

const CART_KEY = 'cart';

/**
 * The sale in progress, with its `clientId`. It belongs to one person in one branch, its `owner`,
 * and outlasts their sign-out. A failed read or write leaves the cart usable in memory. Confirm
 * reports a failing storage.
 *
 * `heldBills` belong to the device. They share the cart's storage value, so a bill moves between
 * the two in one write, and a kill can neither lose nor copy it.
 */
export function createCartStore({ storage, createId, clock }) {
  return createStore((set, get) => {
    /** Resolves with whether the write succeeded. */
    function saveState(changes) {
      const { cart, owner, heldBills, resumedId } = { ...get(), ...changes };
      const write = storage.writeValue(CART_KEY, { cart, owner, heldBills, resumedId });
      set(changes);
      return write.then(() => true).catch(() => false);
    }

    function addCartTo(heldBills) {
      const { cart, owner } = get();
      const heldAt = clock.getNow().toISOString();
      return addHeldBill(heldBills, { cart, branchId: owner.branchId, heldAt });
    }

    return {
      cart: createCart(createId()),
      owner: { staffId: null, branchId: null },
      heldBills: [],
      /** The `clientId` of the bill that was resumed last. */
      resumedId: null,

      /** Release 1.0 stored no owner. Its cart belongs to the stored `session`, or to nobody. */
      async load(session) {
        const stored = await storage.readValue(CART_KEY).catch(() => null);
        const owner = stored?.owner ?? { staffId: session?.staff?.id ?? null, branchId: null };
        set({ ...stored, owner });
        if (stored?.owner === null) saveState({ owner });
      },

      /**
       * Empties the cart of another person or branch, or holds it again if it was a held bill. A
       * null `branchId` is not yet chosen.
       */
      claimCart({ staffId, branchId }) {
        const { cart, owner, heldBills, resumedId } = get();
        const isOtherBranch = branchId && owner.branchId && branchId !== owner.branchId;
        if (owner.staffId !== staffId || isOtherBranch) {
          saveState({
            cart: createCart(createId()),
            owner: { staffId, branchId },
            heldBills: cart.clientId === resumedId ? addCartTo(heldBills) : heldBills,
          });
        } else if (!owner.branchId) {
          set({ owner: { staffId, branchId } });
        }
      },

      updateCart(getNextCart) {
        const cart = getNextCart(get().cart);
        if (cart !== get().cart) saveState({ cart });
      },

      clearCart: () => get().updateCart(() => createCart(createId())),

      /** Resolves with whether the bill was stored. If not, it is held until the app closes. */
      holdCart: () =>
        saveState({ cart: createCart(createId()), heldBills: addCartTo(get().heldBills) }),

      /** Holds the sale in progress, if there is one, in exchange. */
      resumeBill(clientId) {
        const bill = findHeldBill(get().heldBills, clientId);
        if (!bill) return;
        const otherBills = get().heldBills.filter((other) => other !== bill);
        saveState({ cart: bill.cart, heldBills: addCartTo(otherBills), resumedId: clientId });
      },

      removeBills(isMatch) {
        const heldBills = get().heldBills.filter((bill) => !isMatch(bill));
        if (heldBills.length < get().heldBills.length) saveState({ heldBills });
      },
    };
  });
}
