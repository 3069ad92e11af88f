import { screen } from '@testing-library/react-native';

import {
  BARBER,
  buildCustomer,
  buildQueueTicket,
  createErrorResponse,
} from '../../../../test/builders';
import { buildCart, DIMAS, HAIRCUT, SHAVE } from '../../../../test/carts';
import { pressButton } from '../../../../test/interactions';
import { createRecordStubs } from '../../../../test/recordStubs';
import { renderScreen } from '../../../../test/renderScreen';
import { CustomerDetailScreen } from '.';

const VISITS_ROUTE = 'GET /customers/:id/visits';
const LEDGER_ROUTE = 'GET /customers/:id/points-ledger';
const BUDI = buildCustomer({
  phone: '+6281200000001',
  notes: 'Low fade',
  pointsBalance: 30,
  visitCount: 9,
});
const VISIT = {
  id: 'visit-1',
  businessDate: '2020-12-12',
  branchName: 'Denpasar',
  lines: [
    { serviceId: HAIRCUT.id, name: 'Haircut', qty: 1, barberId: DIMAS.id, barberName: 'Dimas' },
  ],
  total: 40_000,
  refundTotal: 0,
  pointsEarned: 4,
};

const buildPage = (items) => ({ items, nextCursor: null });
const getCart = (runtime) => runtime.cartStore.getState().cart;

function renderDetail({ customer = BUDI, stubs, cart } = {}) {
  return renderScreen(CustomerDetailScreen, {
    role: 'cashier',
    params: { customerId: customer.id },
    records: { customers: [customer], services: [HAIRCUT, SHAVE] },
    stubs: { [VISITS_ROUTE]: buildPage([VISIT]), [LEDGER_ROUTE]: buildPage([]), ...stubs },
    prepare: ({ runtime, server }) => {
      server.saveRecord('staff', DIMAS);
      if (cart) runtime.cartStore.getState().updateCart(() => cart);
    },
  });
}

async function repeatLastVisit() {
  await screen.findByText('Rp40.000');
  await pressButton('Repeat last visit');
}

test('shows the phone, the notes and the points balance', async () => {
  await renderDetail();

  expect(screen.getByText('0812-0000-0001')).toBeOnTheScreen();
  expect(screen.getByText('Low fade')).toBeOnTheScreen();
  expect(screen.getByText('30')).toBeOnTheScreen();
});

test("shows a visit's date, barber and other branch", async () => {
  await renderDetail();

  expect(await screen.findByText('12 Dec 2020 · Dimas · Denpasar')).toBeOnTheScreen();
});

test.each([
  [15_000, 'Rp25.000', 'Part refunded'],
  [40_000, 'Rp0', 'Refunded'],
])('shows a visit with a refund of %d as %s, %s', async (refundTotal, amount, status) => {
  await renderDetail({ stubs: { [VISITS_ROUTE]: buildPage([{ ...VISIT, refundTotal }]) } });

  expect(await screen.findByText(status)).toBeOnTheScreen();
  expect(screen.getAllByText(/^Rp/).at(-1)).toHaveTextContent(amount);
});

test('opens older visits in a sheet', async () => {
  const visits = [1, 2, 3, 4, 5].map((number) => ({
    ...VISIT,
    id: `visit-${number}`,
    total: number * 1_000,
  }));
  await renderDetail({ stubs: { [VISITS_ROUTE]: buildPage(visits) } });

  await pressButton('See all');

  expect(screen.getByText('Rp5.000')).toBeOnTheScreen();
});

test('reloads the ledger after a pull changes the balance', async () => {
  const { server, sync } = await renderDetail();
  await screen.findByText('No points yet');
  const entry = { id: 'entry-1', reason: 'void_reversal', delta: -5, createdAt: BUDI.createdAt };
  server.stubRoute(LEDGER_ROUTE, buildPage([entry]));

  server.saveRecord('customers', { ...BUDI, pointsBalance: 25 });
  await sync();

  expect(await screen.findByText('Sale voided')).toBeOnTheScreen();
});

test("repeats the last visit with its barber at today's price", async () => {
  const { runtime } = await renderDetail();

  await repeatLastVisit();

  expect(getCart(runtime)).toMatchObject({
    customerId: BUDI.id,
    lines: [{ serviceId: HAIRCUT.id, barberId: DIMAS.id, unitPrice: 50_000 }],
  });
});

test("a repeated visit pays the customer's ticket and credits its barber", async () => {
  const { runtime, server, sync } = await renderDetail();
  const ticket = buildQueueTicket({
    status: 'in_service',
    customerId: BUDI.id,
    barberId: BARBER.id,
  });
  server.saveRecord('queue', ticket);
  await sync();

  await repeatLastVisit();

  expect(getCart(runtime)).toMatchObject({
    tickets: [{ id: ticket.id }],
    lines: [{ serviceId: HAIRCUT.id, barberId: BARBER.id }],
  });
});

test('asks before it replaces a sale in progress', async () => {
  const { runtime } = await renderDetail({ cart: buildCart([SHAVE]) });

  await repeatLastVisit();

  expect(screen.getByRole('button', { name: 'Replace' })).toBeOnTheScreen();
  expect(getCart(runtime).lines).toMatchObject([{ serviceId: SHAVE.id }]);
});

test('starts an empty sale for a customer without visits', async () => {
  const { runtime } = await renderDetail({ stubs: { [VISITS_ROUTE]: buildPage([]) } });

  await pressButton('Start a sale');

  expect(getCart(runtime)).toMatchObject({ customerId: BUDI.id, lines: [] });
});

test('adds the customer to the queue', async () => {
  const { getCurrentRoute } = await renderDetail();

  await pressButton('Add to queue');

  expect(getCurrentRoute()).toMatchObject({
    name: 'QueueTicketForm',
    params: { customerId: BUDI.id },
  });
});

test('retries a visit history that failed to load', async () => {
  const errorResponse = createErrorResponse(503, 'database_unavailable', 'The server is busy.');
  const { server } = await renderDetail({ stubs: { [VISITS_ROUTE]: errorResponse } });
  await screen.findByText('The server is busy.');
  server.stubRoute(VISITS_ROUTE, buildPage([VISIT]));

  await pressButton('Retry');

  expect(await screen.findByText('Rp40.000')).toBeOnTheScreen();
});

test('restores an archived customer', async () => {
  await renderDetail({
    customer: { ...BUDI, archived: true },
    stubs: createRecordStubs('customers', buildCustomer),
  });

  await pressButton('Restore customer');

  expect(await screen.findByText('Add to queue')).toBeOnTheScreen();
});

test('says so when another device deletes the customer', async () => {
  const { server, sync } = await renderDetail();

  server.deleteRecord('customers', BUDI.id);
  await sync();

  expect(screen.getByText('Customer not found')).toBeOnTheScreen();
});
