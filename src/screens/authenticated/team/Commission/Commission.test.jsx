import { screen } from '@testing-library/react-native';

import { BARBER, BRANCH, createErrorResponse } from '../../../../test/builders';
import { pressButton, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { CommissionScreen } from '.';

const SUMMARY_ROUTE = 'GET /staff/:id/commission';
const LINES_ROUTE = 'GET /staff/:id/commission-lines';

const LINE = {
  id: 'line-1',
  branchId: BRANCH.id,
  businessDate: '2025-03-03',
  createdAt: '2025-03-03T07:32:00Z',
  name: 'Haircut',
  qty: 1,
  netAmount: 39_375,
  commissionPct: 40,
  commissionAmount: 15_750,
};

function renderCommission({ stubs, ...options } = {}) {
  return renderScreen(CommissionScreen, {
    role: 'barber',
    stubs: {
      [SUMMARY_ROUTE]: { amount: 1_284_000, itemCount: 58, days: [] },
      [LINES_ROUTE]: { items: [LINE] },
      ...stubs,
    },
    ...options,
  });
}

test('shows the total of the period', async () => {
  await renderCommission();

  expect(await screen.findByText('Rp1.284.000')).toBeOnTheScreen();
  expect(screen.getByText(/58 items$/)).toBeOnTheScreen();
});

test('shows the rate and the amount of each line', async () => {
  await renderCommission();

  expect(await screen.findByText('14:32 · 40% of Rp39.375')).toBeOnTheScreen();
  expect(screen.getByText('Rp15.750')).toBeOnTheScreen();
});

test('marks refunded units', async () => {
  const line = { ...LINE, isRefund: true, qty: -2, commissionAmount: -15_750 };
  await renderCommission({ stubs: { [LINES_ROUTE]: { items: [line] } } });

  expect(await screen.findByText('Refund: Haircut × 2')).toBeOnTheScreen();
});

test('loads the chosen period', async () => {
  const { server } = await renderCommission();

  await pressControl('radio', 'Today');

  await screen.findByText('Haircut');
  const { query } = server.getRequests(SUMMARY_ROUTE).at(-1);
  expect(query.from).toBe(query.to);
});

test('explains a period without commission', async () => {
  await renderCommission({ stubs: { [LINES_ROUTE]: { items: [] } } });

  expect(await screen.findByText('No commission in this period')).toBeOnTheScreen();
});

test('retries after a failure', async () => {
  function rejectRequest() {
    throw createErrorResponse(503, 'database_unavailable', 'The server is busy.');
  }
  const { server } = await renderCommission({ stubs: { [LINES_ROUTE]: rejectRequest } });
  await screen.findByText('The server is busy.');
  server.stubRoute(LINES_ROUTE, { items: [LINE] });

  await pressButton('Retry');

  expect(await screen.findByText('Haircut')).toBeOnTheScreen();
});

test("loads a barber's commission for an Admin", async () => {
  const { server } = await renderCommission({ role: 'admin', params: { staffId: BARBER.id } });

  await screen.findByText('Haircut');
  expect(server.getRequests(SUMMARY_ROUTE)[0].params.id).toBe(BARBER.id);
});

test('leads to My pay', async () => {
  const { getCurrentRoute } = await renderCommission();
  await screen.findByText('Haircut');

  await pressButton(/My pay/);

  expect(getCurrentRoute().name).toBe('MyPay');
});
