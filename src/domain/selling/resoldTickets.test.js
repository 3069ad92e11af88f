import { buildTransaction } from '../../test/builders';
import { CATALOG, EMPTY_CART } from '../../test/carts';
import { refillCart } from './cartRefill';
import { buildSale } from './sale';

test('selling a voided sale again pays its tickets', () => {
  const voidedSale = buildTransaction({ status: 'void', queueTicketIds: ['ticket-7'] });
  const cart = refillCart(EMPTY_CART, voidedSale, CATALOG);

  const { payload } = buildSale({ cart, payment: { method: 'cash' }, services: [], staffList: [] });

  expect(payload.queueTicketIds).toEqual(['ticket-7']);
});
