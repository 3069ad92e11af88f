import { BRANCH, buildQueueTicket } from '../../test/builders';
import {
  addServices,
  buildCart,
  CATALOG,
  DIMAS,
  EMPTY_CART,
  HAIRCUT,
  POMADE,
  RIZKY,
  SHAVE,
} from '../../test/carts';
import {
  isSelectedBarberUncredited,
  restoreLine,
  selectBarber,
  selectCustomer,
  setLineBarber,
  setLineQuantity,
} from './cart';
import { addTicket, removeTicket } from './cartTickets';

describe('lines', () => {
  test('adding a service again raises its quantity', () => {
    expect(buildCart([HAIRCUT, HAIRCUT]).lines).toMatchObject([{ qty: 2 }]);
  });

  test('the same service by another barber gets its own line', () => {
    const cart = addServices(selectBarber(buildCart([HAIRCUT]), RIZKY.id), [HAIRCUT]);

    expect(cart.lines).toMatchObject([{ barberId: DIMAS.id }, { barberId: RIZKY.id }]);
  });

  test('selecting the barber last gives the same cart as selecting it first', () => {
    const cart = selectBarber(addServices(EMPTY_CART, [HAIRCUT, POMADE]), DIMAS.id);

    expect(cart).toEqual(buildCart([HAIRCUT, POMADE]));
  });

  test('a product set to no barber stays so when another barber is selected', () => {
    const cart = setLineBarber(buildCart([POMADE]), 0, null);

    expect(selectBarber(cart, RIZKY.id).lines).toMatchObject([{ barberId: null }]);
  });

  test("the branch's only barber needs no selection", () => {
    const cart = addServices(EMPTY_CART, [HAIRCUT], { ...CATALOG, barbers: [RIZKY] });

    expect(cart.lines).toMatchObject([{ barberId: RIZKY.id }]);
  });

  test("a line takes the branch's price", () => {
    const services = [{ ...HAIRCUT, branchPrices: [{ branchId: BRANCH.id, price: 75_000 }] }];

    const cart = addServices(EMPTY_CART, services, { ...CATALOG, services });

    expect(cart.lines).toMatchObject([{ unitPrice: 75_000 }]);
  });

  test('a quantity of 0 removes the line', () => {
    expect(setLineQuantity(buildCart([HAIRCUT, SHAVE]), 0, 0).lines).toMatchObject([
      { name: 'Shave' },
    ]);
  });
});

describe('limits', () => {
  const [line] = buildCart([HAIRCUT]).lines;

  test.each([
    ['quantity_limit', [{ ...line, qty: 999 }]],
    ['line_limit', Array(100).fill({ ...line, barberId: RIZKY.id })],
    ['amount_limit', [{ ...line, unitPrice: 600_000_000 }]],
  ])('rejects one more item with %s', (code, lines) => {
    const cart = addServices(buildCart([], { lines }), [HAIRCUT]);

    expect(cart).toMatchObject({ lines, notices: [{ code }] });
  });

  test('a cart above the amount limit can still shrink', () => {
    const cart = buildCart([], { lines: [{ ...line, unitPrice: 600_000_000, qty: 3 }] });

    expect(setLineQuantity(cart, 0, 2).lines).toMatchObject([{ qty: 2 }]);
  });
});

test("changing the customer never spends the new customer's points", () => {
  const cart = buildCart([HAIRCUT], { customerId: 'budi', pointsRedeemed: 10 });

  expect(selectCustomer(cart, 'andi')).toMatchObject({
    pointsRedeemed: 0,
    notices: [{ reason: 'points_customer_changed' }],
  });
});

describe('tickets', () => {
  const parentTicket = buildQueueTicket({
    customerId: 'parent',
    barberId: DIMAS.id,
    serviceIds: [HAIRCUT.id],
  });
  const childTicket = buildQueueTicket({
    customerId: 'child',
    barberId: RIZKY.id,
    serviceIds: [HAIRCUT.id],
  });
  const parentCart = addTicket(EMPTY_CART, parentTicket, CATALOG);
  const familyCart = addTicket(parentCart, childTicket, CATALOG);

  test('each ticket adds its services for its own barber', () => {
    expect(familyCart.lines).toMatchObject([{ barberId: DIMAS.id }, { barberId: RIZKY.id }]);
  });

  test("the first ticket's customer pays", () => {
    expect(familyCart.customerId).toBe('parent');
  });

  test('a walk-in ticket keeps the chosen customer', () => {
    const cart = addTicket(selectCustomer(EMPTY_CART, 'budi'), buildQueueTicket(), CATALOG);

    expect(cart.customerId).toBe('budi');
  });

  test("a ticket's customer replaces one left on an empty cart, with a notice", () => {
    const cart = addTicket(selectCustomer(EMPTY_CART, 'budi'), parentTicket, CATALOG);

    expect(cart).toMatchObject({ customerId: 'parent', notices: [{ code: 'customer_changed' }] });
  });

  test('removing a ticket removes its customer', () => {
    expect(removeTicket(addServices(parentCart, [POMADE]), parentTicket.id)).toMatchObject({
      customerId: null,
      notices: [{ code: 'ticket_customer_removed' }],
    });
  });

  test("removing the payer's ticket makes the next ticket's customer pay", () => {
    expect(removeTicket(familyCart, parentTicket.id).customerId).toBe('child');
  });

  test('removing a ticket keeps a chosen customer who still has items', () => {
    expect(removeTicket(selectCustomer(familyCart, 'budi'), parentTicket.id).customerId).toBe(
      'budi',
    );
  });

  test('the same ticket is never added twice', () => {
    expect(addTicket(parentCart, parentTicket, CATALOG)).toBe(parentCart);
  });

  test('removing a ticket removes only its lines', () => {
    expect(removeTicket(familyCart, childTicket.id)).toMatchObject({
      lines: parentCart.lines,
      tickets: parentCart.tickets,
    });
  });
});

describe('a selected barber without a line', () => {
  test('results from a chip after an item', () => {
    expect(isSelectedBarberUncredited(selectBarber(buildCart([HAIRCUT]), RIZKY.id))).toBe(true);
  });

  test.each([
    ['changing the barber of the line', HAIRCUT, RIZKY.id],
    ['selling a product with no barber', POMADE, null],
  ])('does not result from %s', (_, service, barberId) => {
    expect(isSelectedBarberUncredited(setLineBarber(buildCart([service]), 0, barberId))).toBe(
      false,
    );
  });
});

test.each([
  ['a preselected tip follows a change of barber', [HAIRCUT], true, RIZKY],
  ['a tip stays with a barber who still has a line', [HAIRCUT, SHAVE], true, DIMAS],
  ['a tip stays with a recipient whom the cashier chose', [HAIRCUT], false, DIMAS],
])('%s', (_, services, isPreselected, expectedBarber) => {
  const cart = buildCart(services, { tip: { amount: 5_000, barberId: DIMAS.id, isPreselected } });

  expect(setLineBarber(cart, 0, RIZKY.id).tip.barberId).toBe(expectedBarber.id);
});

test('a removed line is not restored into the next sale', () => {
  const nextCart = { ...EMPTY_CART, clientId: 'next-sale' };

  expect(restoreLine(nextCart, buildCart([HAIRCUT]), 0).lines).toEqual([]);
});
