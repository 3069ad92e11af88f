import { BRANCH, buildQueueTicket, buildService } from '../../test/builders';
import { CATALOG, DIMAS, EMPTY_CART, RIZKY } from '../../test/carts';
import { addService, selectBarber, setLineBarber, setLinePrice, setLineQuantity } from './cart';
import { refillCart } from './cartRefill';
import { revalidateCart } from './cartRevalidation';
import { addTicket } from './cartTickets';
import { needsPrice } from './linePrices';

const buildDimasPrices = (price) => [{ staffId: DIMAS.id, price, commissionAmount: null }];

const FADE = buildService({
  name: 'Fade',
  price: 50_000,
  branchPrices: [{ branchId: BRANCH.id, price: 60_000 }],
  barberPrices: buildDimasPrices(75_000),
});
const COLOR = buildService({
  price: 120_000,
  isOpenPrice: true,
  barberPrices: buildDimasPrices(160_000),
});
const SHOP = { ...CATALOG, services: [FADE, COLOR], tickets: [] };

const addFade = (barber) => addService(selectBarber(EMPTY_CART, barber.id), FADE.id, SHOP);
const addColor = (price, cart = selectBarber(EMPTY_CART, RIZKY.id)) =>
  addService(cart, COLOR.id, SHOP, price);
const listPrices = (cart) => cart.lines.map((line) => line.unitPrice);

describe("a barber's price", () => {
  test("outranks the branch's", () => {
    expect(listPrices(addFade(DIMAS))).toEqual([75_000]);
  });

  test("leaves other barbers at the branch's", () => {
    expect(listPrices(addFade(RIZKY))).toEqual([60_000]);
  });

  test('applies when the barber is tapped after the service', () => {
    const cart = selectBarber(addService(EMPTY_CART, FADE.id, SHOP), DIMAS.id);

    expect(listPrices(cart)).toEqual([75_000]);
  });

  test('ends when the line moves to another barber', () => {
    expect(listPrices(setLineBarber(addFade(DIMAS), 0, RIZKY.id))).toEqual([60_000]);
  });

  test('that changed reaches the cart with a notice', () => {
    const services = [{ ...FADE, barberPrices: buildDimasPrices(80_000) }];

    const cart = revalidateCart(addFade(DIMAS), { ...SHOP, services });

    expect(cart.notices).toEqual([{ code: 'price_changed', name: 'Fade', amount: 80_000 }]);
  });

  test('that did not change leaves a stored cart as it is', () => {
    const cart = JSON.parse(JSON.stringify(addFade(DIMAS)));

    expect(revalidateCart(cart, SHOP)).toBe(cart);
  });
});

describe('an open price', () => {
  test('gets one line per amount', () => {
    const cart = addColor(150_000, addColor(200_000, addColor(150_000)));

    expect(cart.lines).toMatchObject([
      { unitPrice: 150_000, qty: 2 },
      { unitPrice: 200_000, qty: 1 },
    ]);
  });

  test('keeps its amount through revalidation', () => {
    expect(listPrices(revalidateCart(addColor(150_000), SHOP))).toEqual([150_000]);
  });

  test('is missing on a line that a ticket added', () => {
    const ticket = buildQueueTicket({ barberId: RIZKY.id, serviceIds: [COLOR.id] });

    expect(addTicket(EMPTY_CART, ticket, SHOP).lines.map(needsPrice)).toEqual([true]);
  });

  test("is asked again if it is below the new barber's minimum", () => {
    expect(setLineBarber(addColor(150_000), 0, DIMAS.id).lines.map(needsPrice)).toEqual([true]);
  });

  test('returns to the listed price when the service stops allowing it', () => {
    const services = [{ ...COLOR, isOpenPrice: false }];

    expect(listPrices(revalidateCart(addColor(150_000), { ...SHOP, services }))).toEqual([120_000]);
  });

  test('keeps its amount when a sale is sold again', () => {
    const lines = [{ serviceId: COLOR.id, barberId: RIZKY.id, unitPrice: 150_000, qty: 1 }];

    expect(listPrices(refillCart(EMPTY_CART, { lines }, SHOP))).toEqual([150_000]);
  });

  test('cannot take the subtotal past the limit', () => {
    const cart = setLinePrice(setLineQuantity(addColor(150_000), 0, 2), 0, 600_000_000);

    expect(cart).toMatchObject({
      lines: [{ unitPrice: 150_000 }],
      notices: [{ code: 'amount_limit' }],
    });
  });
});
