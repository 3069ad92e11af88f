/** The moment after a start, when POS is shown and the stored customers are still being read. */
import { fillInput, openRoute, signInToDemo, tapFirstRow, tapLabel, tapText } from '../steps';

/** Sets `customersLoad` as a start does, to a promise that never resolves. */
function holdCustomersLoad({ page }) {
  return page.evaluate(() => {
    globalThis.klimisDev.runtime.recordsStore.setState({ customersLoad: new Promise(() => {}) });
  });
}

function clearCart({ page }) {
  return page.evaluate(() => globalThis.klimisDev.runtime.cartStore.getState().clearCart());
}

export const LOADING_CUSTOMERS_SCENARIO = [
  {
    route: 'Pos',
    state: 'cart-customer',
    steps: [
      signInToDemo('cashier'),
      tapText('Dimas'),
      tapFirstRow(/^Haircut, /),
      tapLabel('pos:cart.walkInShort'),
      fillInput('customers:search', 'Budi'),
      tapText('Budi Santoso'),
      holdCustomersLoad,
    ],
  },
  { route: 'Customers' },
  {
    route: 'Pos',
    state: 'customer-picker',
    steps: [clearCart, openRoute('Pos'), tapLabel('pos:cart.walkInShort')],
  },
];
