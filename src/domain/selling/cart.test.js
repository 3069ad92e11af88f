import { BRANCH, buildQueueTicket, buildTransaction, buildVoucher } from '../../test/builders';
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
  addTicket,
  refillCart,
  removeTicket,
  selectBarber,
  selectCustomer,
  setLineBarber,
  setLineQuantity,
} from './cart';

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

  test('a walk-in ticket replaces a customer left on an empty cart', () => {
    const cart = addTicket(selectCustomer(EMPTY_CART, 'budi'), buildQueueTicket(), CATALOG);

    expect(cart.customerId).toBeNull();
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

describe('refillCart', () => {
  const lines = [{ serviceId: HAIRCUT.id, unitPrice: 40_000, qty: 2, barberId: RIZKY.id }];

  test("replaces the lines, at today's prices", () => {
    const cart = refillCart(buildCart([SHAVE]), { lines }, CATALOG);

    expect(cart.lines).toMatchObject([
      { name: 'Haircut', unitPrice: 50_000, qty: 2, barberId: RIZKY.id },
    ]);
  });

  test("restores a voided sale's customer and discounts", () => {
    const voucher = buildVoucher();
    const sale = buildTransaction({
      lines,
      customerId: 'budi',
      manualDiscount: 5_000,
      voucherId: voucher.id,
      pointsRedeemed: 3,
    });

    const cart = refillCart(EMPTY_CART, sale, { ...CATALOG, vouchers: [voucher] });

    expect(cart).toMatchObject({
      customerId: 'budi',
      manualDiscount: { kind: 'amount', value: 5_000 },
      voucher,
      pointsRedeemed: 3,
    });
  });

  test("never reuses the earlier sale's clientId", () => {
    expect(refillCart(EMPTY_CART, buildTransaction({ lines }), CATALOG).clientId).toBe(
      EMPTY_CART.clientId,
    );
  });

  test('leaves out an archived service with a notice', () => {
    const cart = refillCart(
      EMPTY_CART,
      { lines },
      { ...CATALOG, services: [{ ...HAIRCUT, archived: true }] },
    );

    expect(cart).toMatchObject({ lines: [], notices: [{ code: 'service_skipped' }] });
  });
});
