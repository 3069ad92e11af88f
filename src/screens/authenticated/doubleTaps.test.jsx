import { BARBER, buildCustomer } from '../../test/builders';
import { buildCart, DIMAS, HAIRCUT, SHAVE } from '../../test/carts';
import { doubleTapButton, fillFields, pressButton, tapControl } from '../../test/interactions';
import { buildDraft } from '../../test/payroll';
import { buildTicket } from '../../test/queue';
import { renderScreen } from '../../test/renderScreen';
import { renderSaleScreen } from '../../test/saleScreens';
import { QueueScreen } from './queue/Queue';
import { ShiftScreen } from './shifts/Shift';
import { PayslipDetailScreen } from './team/PayslipDetail';

const listLineNames = (cart) => cart.lines.map(({ name }) => name);

describe('POS', () => {
  test('choosing a customer does not add the service beneath the sheet', async () => {
    const customer = buildCustomer({ name: 'Budi' });
    const { getCart } = await renderSaleScreen('Pos', { records: { customers: [customer] } });
    await pressButton(/Walk-in/);

    await doubleTapButton(/Budi/, /^Haircut, /);

    expect(getCart()).toMatchObject({ customerId: customer.id, lines: [] });
  });

  test('three fast taps add three haircuts', async () => {
    const { getCart } = await renderSaleScreen('Pos');

    await tapControl('button', /^Haircut, /);
    await tapControl('button', /^Haircut, /, { delayMs: 120 });
    await tapControl('button', /^Haircut, /, { delayMs: 120 });

    expect(getCart().lines).toMatchObject([{ qty: 3 }]);
  });

  test('four fast taps complete a sale', async () => {
    const { getCurrentRoute } = await renderSaleScreen('Pos');

    await tapControl('radio', /Dimas/, { pageX: 60, pageY: 170 });
    await tapControl('button', /^Haircut, /, { delayMs: 150, pageX: 100, pageY: 340 });
    await tapControl('button', 'Pay', { delayMs: 150, pageX: 310, pageY: 730 });
    await tapControl('button', /^Confirm/, { delayMs: 150, pageX: 310, pageY: 800 });

    expect(getCurrentRoute().name).toBe('Receipt');
  });
});

describe('the cart', () => {
  test('Trash removes one line', async () => {
    const { getCart } = await renderSaleScreen('Cart', { cart: buildCart([HAIRCUT, SHAVE]) });

    await doubleTapButton('Remove Haircut', 'Remove Shave');

    expect(listLineNames(getCart())).toEqual(['Shave']);
  });

  test('Undo of the last line also puts the tip back', async () => {
    const tip = { amount: 10_000, barberId: DIMAS.id, isPreselected: false };
    const { getCart } = await renderSaleScreen('Cart', { cart: buildCart([HAIRCUT], { tip }) });
    await pressButton('Remove Haircut');

    await pressButton('Undo');

    expect(getCart()).toMatchObject({ tip, notices: [] });
  });

  test('Undo puts the line back at its index', async () => {
    const { getCart } = await renderSaleScreen('Cart', { cart: buildCart([HAIRCUT, SHAVE]) });
    await pressButton('Remove Haircut');

    await pressButton('Undo');

    expect(listLineNames(getCart())).toEqual(['Haircut', 'Shave']);
  });
});

describe('a payslip', () => {
  const BONUS = { id: 'bonus', label: 'Bonus', amount: 1_000_000 };
  const UNIFORM = { id: 'uniform', label: 'Uniform', amount: -75_000 };
  const ADD_ROUTE = 'POST /payslips/:id/adjustments';
  const REMOVE_ROUTE = 'DELETE /payslips/:id/adjustments/:adjustmentId';

  function renderPayslip() {
    const draft = buildDraft({ adjustments: [UNIFORM, BONUS] });
    return renderScreen(PayslipDetailScreen, {
      params: { payslipId: draft.id },
      stubs: { 'GET /payslips/:id': draft, [ADD_ROUTE]: {}, [REMOVE_ROUTE]: {} },
    });
  }

  test('Trash removes one adjustment', async () => {
    const { server } = await renderPayslip();

    await doubleTapButton('Remove Uniform', 'Remove Bonus');

    expect(server.getRequests(REMOVE_ROUTE)).toMatchObject([
      { params: { adjustmentId: UNIFORM.id } },
    ]);
  });

  test('Undo adds the adjustment again', async () => {
    const { server } = await renderPayslip();
    await pressButton('Remove Bonus');

    await pressButton('Undo');

    expect(server.getRequests(ADD_ROUTE)).toMatchObject([{ body: BONUS }]);
  });
});

test('Call does not start the ticket', async () => {
  const { server } = await renderScreen(QueueScreen, {
    records: { queue: [buildTicket({ barberId: BARBER.id })] },
  });

  await doubleTapButton(/^Call\b/, /^Start\b/);

  expect(server.getRecords('queue')).toMatchObject([{ status: 'called' }]);
});

test('Open shift does not open Close shift', async () => {
  const { getCurrentRoute } = await renderScreen(ShiftScreen, {
    name: 'Shift',
    role: 'cashier',
    stubs: { 'GET /shifts': { items: [] } },
  });
  await fillFields({ 'Opening cash': '150.000' });

  await doubleTapButton('Open shift', 'Close shift');

  expect(getCurrentRoute().name).toBe('Shift');
});
