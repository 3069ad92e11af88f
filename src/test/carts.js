import { addService, createCart, selectBarber } from '../domain/selling/cart';
import { BRANCH, buildService, buildStaff } from './builders';

export const DIMAS = buildStaff({ name: 'Dimas' });
export const RIZKY = buildStaff({ name: 'Rizky' });
export const HAIRCUT = buildService({ name: 'Haircut', price: 50_000 });
export const SHAVE = buildService({ name: 'Shave', category: 'Beard', price: 30_000 });
export const POMADE = buildService({
  name: 'Pomade',
  category: 'Products',
  type: 'product',
  price: 85_000,
});

export const CATALOG = {
  branchId: BRANCH.id,
  services: [HAIRCUT, SHAVE, POMADE],
  barbers: [DIMAS, RIZKY],
  vouchers: [],
  pointValue: 100,
};

export const EMPTY_CART = createCart('client-1');

export function addServices(cart, services, catalog = CATALOG) {
  return services.reduce((result, service) => addService(result, service.id, catalog), cart);
}

/** Returns a cart with one unit per entry of `services`, all by Dimas. `fields` override the cart's. */
export function buildCart(services, fields = {}) {
  return { ...addServices(selectBarber(EMPTY_CART, DIMAS.id), services), ...fields };
}
