import paymentCases from '../../../test-cases/payment-cases.json';
import { buildCustomer, buildQueueTicket, buildVoucher } from '../../test/builders';
import {
  addServices,
  buildCart,
  CATALOG,
  DIMAS,
  EMPTY_CART,
  HAIRCUT,
  RIZKY,
  SHAVE,
} from '../../test/carts';
import { restoreLine, setLineBarber, setLineQuantity, updatePayment } from './cart';
import { addTicket } from './cartTickets';
import { revalidateCart } from './cartRevalidation';

const VOUCHER = buildVoucher({ minSpend: 50_000 });
const CUSTOMER = buildCustomer({ pointsBalance: 400 });
const POINTS = { customerId: CUSTOMER.id, pointsRedeemed: 400, pointValue: 100 };
const CONTEXT = {
  ...CATALOG,
  vouchers: [VOUCHER],
  customer: CUSTOMER,
  tickets: [],
  businessDate: '2027-01-09',
  isOnline: true,
};

function revalidateWith(cart, changes) {
  return revalidateCart(cart, { ...CONTEXT, ...changes });
}

test('returns the same object for a valid cart', () => {
  const cart = buildCart([HAIRCUT], { voucher: VOUCHER, ...POINTS });

  expect(revalidateCart(cart, CONTEXT)).toBe(cart);
});

test('applies a new price with a notice', () => {
  const cart = revalidateWith(buildCart([HAIRCUT]), { services: [{ ...HAIRCUT, price: 55_000 }] });

  expect(cart).toMatchObject({
    lines: [{ unitPrice: 55_000 }],
    notices: [{ code: 'price_changed', amount: 55_000 }],
  });
});

test('removes an archived service', () => {
  const cart = revalidateWith(buildCart([HAIRCUT, SHAVE]), {
    services: [{ ...HAIRCUT, archived: true }, SHAVE],
  });

  expect(cart).toMatchObject({
    lines: [{ name: 'Shave' }],
    notices: [{ code: 'service_removed', name: 'Haircut' }],
  });
});

test("never gives a deactivated barber's line to the remaining barber", () => {
  const cart = revalidateWith(buildCart([HAIRCUT]), { barbers: [RIZKY] });

  expect(cart).toMatchObject({
    barberId: null,
    lines: [{ barberId: null }],
    notices: [{ code: 'barber_removed' }],
  });
});

test("turns a deleted customer's sale into a walk-in", () => {
  const cart = revalidateWith(buildCart([HAIRCUT], { customerId: CUSTOMER.id }), {
    customer: null,
  });

  expect(cart).toMatchObject({ customerId: null, notices: [{ code: 'customer_removed' }] });
});

test('removes a ticket that was paid in another sale', () => {
  const ticket = buildQueueTicket({ serviceIds: [HAIRCUT.id] });

  const cart = revalidateWith(addTicket(EMPTY_CART, ticket, CATALOG), {
    tickets: [{ ...ticket, status: 'done' }],
  });

  expect(cart).toMatchObject({ lines: [], tickets: [], notices: [{ code: 'ticket_removed' }] });
});

test('removes the discounts of a cart without lines', () => {
  const cart = buildCart([], { manualDiscount: { kind: 'percent', value: 50 } });

  expect(revalidateCart(cart, CONTEXT).manualDiscount).toBeNull();
});

test.each([
  ['voucher_not_found', { vouchers: [] }],
  ['voucher_inactive', { vouchers: [{ ...VOUCHER, active: false }] }],
  ['voucher_expired', { businessDate: '2100-01-01' }],
])('removes the voucher for %s', (reason, changes) => {
  const cart = revalidateWith(buildCart([HAIRCUT], { voucher: VOUCHER }), changes);

  expect(cart).toMatchObject({ voucher: null, notices: [{ code: 'voucher_removed', reason }] });
});

test("applies a voucher's new value with a notice", () => {
  const cart = revalidateWith(buildCart([HAIRCUT], { voucher: VOUCHER }), {
    vouchers: [{ ...VOUCHER, value: 20 }],
  });

  expect(cart).toMatchObject({ voucher: { value: 20 }, notices: [{ code: 'voucher_changed' }] });
});

test.each([
  ['points_offline', HAIRCUT, { isOnline: false }],
  ['points_exceed_balance', HAIRCUT, { customer: { ...CUSTOMER, pointsBalance: 399 } }],
  ['points_exceed_total', SHAVE, {}],
])('removes the points for %s', (reason, service, changes) => {
  const cart = revalidateWith(buildCart([service], POINTS), changes);

  expect(cart).toMatchObject({ pointsRedeemed: 0, notices: [{ code: 'points_removed', reason }] });
});

test('applies a new point value with a notice', () => {
  const cart = revalidateWith(buildCart([HAIRCUT], POINTS), { pointValue: 50 });

  expect(cart).toMatchObject({ pointValue: 50, notices: [{ code: 'point_value_changed' }] });
});

test('removes the tip with the last line', () => {
  const tip = { amount: 10_000, barberId: RIZKY.id, isPreselected: true };

  const cart = revalidateCart({ ...EMPTY_CART, tip }, CONTEXT);

  expect(cart).toMatchObject({ tip: null, notices: [{ code: 'tip_removed' }] });
});

test('resets the payment method with the last line', () => {
  const cart = revalidateCart(updatePayment(EMPTY_CART, { method: 'qris' }), CONTEXT);

  expect(cart).toMatchObject({ payment: { method: 'cash' }, notices: [{ code: 'method_reset' }] });
});

test('leaves an empty cart that was read from storage unchanged', () => {
  const storedCart = JSON.parse(JSON.stringify(EMPTY_CART));

  expect(revalidateCart(storedCart, CONTEXT)).toBe(storedCart);
});

test('undoing the removal of the last line brings back the payment method', () => {
  const cart = updatePayment(buildCart([HAIRCUT]), { method: 'qris' });
  const emptiedCart = revalidateCart(setLineQuantity(cart, 0, 0), CONTEXT);

  expect(restoreLine(emptiedCart, cart, 0).payment.method).toBe('qris');
});

test.each(paymentCases.vouchers)('uses a voucher $expectedUseCount times for $name', (testCase) => {
  const voucher = buildVoucher(testCase.voucher);
  const manualDiscount = { kind: 'amount', value: testCase.manualDiscount };
  const expected =
    testCase.expectedUseCount === 1
      ? { voucher, notices: [] }
      : { voucher: null, notices: [{ reason: 'voucher_no_discount' }] };

  const cart = revalidateWith(buildCart([HAIRCUT], { manualDiscount, voucher }), {
    vouchers: [voucher],
  });

  expect(cart).toMatchObject(expected);
});

test('follows a merged customer to the survivor, and keeps the points', () => {
  const cart = revalidateCart(
    buildCart([HAIRCUT], { ...POINTS, customerId: 'duplicate' }),
    CONTEXT,
  );

  expect(cart).toMatchObject({ ...POINTS, notices: [{ code: 'customer_merged' }] });
});

describe("another phone's change to a ticket", () => {
  const ticket = buildQueueTicket({ barberId: DIMAS.id, serviceIds: [HAIRCUT.id] });
  const ticketCart = addTicket(EMPTY_CART, ticket, CATALOG);
  const reassignedTicket = { ...ticket, barberId: RIZKY.id };

  test('a new number replaces the one in the cart', () => {
    const cart = revalidateWith(ticketCart, { tickets: [{ ...ticket, number: 8 }] });

    expect(cart.tickets).toMatchObject([{ number: 8 }]);
  });

  test('a new barber gets its lines and those added by hand', () => {
    const cart = revalidateWith(addServices(ticketCart, [SHAVE]), { tickets: [reassignedTicket] });

    expect(cart).toMatchObject({
      barberId: RIZKY.id,
      lines: [{ barberId: RIZKY.id }, { barberId: RIZKY.id }],
      notices: [{ code: 'ticket_barber_changed', barberName: 'Rizky' }],
    });
  });

  test("a new barber does not get another ticket's lines", () => {
    const otherTicket = buildQueueTicket({ barberId: DIMAS.id, serviceIds: [SHAVE.id] });

    const cart = revalidateWith(addTicket(ticketCart, otherTicket, CATALOG), {
      tickets: [reassignedTicket, otherTicket],
    });

    expect(cart.lines).toMatchObject([{ barberId: RIZKY.id }, { barberId: DIMAS.id }]);
  });

  test("an unchanged ticket never reverts the cashier's choice of barber", () => {
    const cart = setLineBarber(ticketCart, 0, RIZKY.id);

    expect(revalidateWith(cart, { tickets: [ticket] })).toBe(cart);
  });

  test('a cancellation removes it', () => {
    const cart = revalidateWith(ticketCart, { tickets: [{ ...ticket, status: 'cancelled' }] });

    expect(cart).toMatchObject({ lines: [], tickets: [], notices: [{ code: 'ticket_cancelled' }] });
  });

  test('a ticket that has left the device is removed', () => {
    expect(revalidateWith(ticketCart, { tickets: [] }).tickets).toEqual([]);
  });
});
