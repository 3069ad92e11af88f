import { buildQueueTicket, buildTransaction, buildVoucher } from '../../test/builders';
import { buildCart, CATALOG, DIMAS, EMPTY_CART, HAIRCUT, RIZKY, SHAVE } from '../../test/carts';
import { selectBarber } from './cart';
import { addTicket } from './cartTickets';
import { refillCart, repeatVisit } from './cartRefill';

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

  test("restores a voided sale's method and cash part", () => {
    const sale = buildTransaction({ lines, method: 'qris', splitCashAmount: 20_000 });

    expect(refillCart(EMPTY_CART, sale, CATALOG).payment).toMatchObject({
      method: 'qris',
      isSplit: true,
      splitCashAmount: 20_000,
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

describe('repeatVisit', () => {
  const visit = {
    customerId: 'budi',
    lines: [{ serviceId: HAIRCUT.id, qty: 1, barberId: DIMAS.id }],
  };
  const ticket = buildQueueTicket({
    customerId: 'budi',
    barberId: RIZKY.id,
    serviceIds: [SHAVE.id],
  });
  const otherTicket = buildQueueTicket({
    customerId: 'andi',
    barberId: DIMAS.id,
    serviceIds: [SHAVE.id],
  });
  const expectedCart = {
    customerId: 'budi',
    tickets: [{ id: ticket.id }],
    lines: [{ name: 'Haircut', barberId: RIZKY.id, ticketId: ticket.id }],
  };

  test.each(['budi', null])(
    'keeps a ticket with customerId=%p, and credits its barber',
    (customerId) => {
      const cart = addTicket(EMPTY_CART, { ...ticket, customerId }, CATALOG);

      expect(repeatVisit(cart, visit, CATALOG)).toMatchObject(expectedCart);
    },
  );

  test("takes the customer's ticket from the queue", () => {
    expect(repeatVisit(EMPTY_CART, { ...visit, queueTicket: ticket }, CATALOG)).toMatchObject(
      expectedCart,
    );
  });

  test('keeps the lines of another ticket on the same bill', () => {
    const cart = addTicket(addTicket(EMPTY_CART, ticket, CATALOG), otherTicket, CATALOG);

    expect(repeatVisit(cart, visit, CATALOG).lines).toMatchObject([
      { ticketId: otherTicket.id },
      ...expectedCart.lines,
    ]);
  });

  test("replaces another customer's sale", () => {
    const cart = repeatVisit(addTicket(EMPTY_CART, otherTicket, CATALOG), visit, CATALOG);

    expect(cart).toMatchObject({ customerId: 'budi', tickets: [], lines: [{ name: 'Haircut' }] });
  });

  test('credits a barber who was selected on the empty cart', () => {
    const cart = repeatVisit(selectBarber(EMPTY_CART, RIZKY.id), visit, CATALOG);

    expect(cart.lines).toMatchObject([{ barberId: RIZKY.id }]);
  });
});
