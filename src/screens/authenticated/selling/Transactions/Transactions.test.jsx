import { fireEvent, screen } from '@testing-library/react-native';

import { addDaysToDate } from '../../../../domain/dates';
import {
  BARBER,
  BRANCH,
  buildTransaction,
  CASHIER,
  createErrorResponse,
} from '../../../../test/builders';
import { fillFields, pressButton, pressControl } from '../../../../test/interactions';
import {
  CASH_SALE,
  recordFailedSale,
  recordPendingSale,
  renderShiftScreen,
} from '../../../../test/shifts';
import { TransactionsScreen } from '.';

const TODAY = CASH_SALE.businessDate;
const EARLIER_SALE = buildTransaction({ total: 65_000, businessDate: addDaysToDate(TODAY, -1) });

const listStoredSales = ({ server }) => ({
  items: server.getRecords('transactions'),
  nextCursor: null,
});
const getLastQuery = (server) => server.getRequests('GET /transactions').at(-1).query;

function renderTransactions(transactions, options) {
  return renderShiftScreen(TransactionsScreen, {
    role: 'admin',
    records: { transactions },
    stubs: { 'GET /transactions': listStoredSales },
    ...options,
  });
}

test('groups sales by day', async () => {
  await renderTransactions([CASH_SALE, EARLIER_SALE]);

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

test('names the barber of a sale', async () => {
  const lines = [{ ...CASH_SALE.lines[0], barberName: 'Dimas' }];

  await renderTransactions([{ ...CASH_SALE, lines }]);

  expect(await screen.findByText(/ · Dimas$/)).toBeOnTheScreen();
});

test('marks a voided sale', async () => {
  await renderTransactions([{ ...CASH_SALE, status: 'void' }]);

  expect(await screen.findByText('Voided')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  const listPage = ({ query }) =>
    query.cursor
      ? { items: [EARLIER_SALE], nextCursor: null }
      : { items: [CASH_SALE], nextCursor: 'next' };
  await renderTransactions([], { stubs: { 'GET /transactions': listPage } });

  fireEvent(await screen.findByText('Rp50.000'), 'endReached');

  expect(await screen.findByText('Rp65.000')).toBeOnTheScreen();
});

test('opens a sale', async () => {
  const { getCurrentRoute } = await renderTransactions([CASH_SALE]);

  await pressButton(/Haircut/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'TransactionDetail',
    params: { transactionId: CASH_SALE.id },
  });
});

test('filters by date', async () => {
  const { server } = await renderTransactions([]);

  await pressControl('radio', 'Today');

  await screen.findByText('No sales yet');
  expect(getLastQuery(server)).toMatchObject({ from: TODAY, to: TODAY });
});

test.each([
  ['QRIS', { method: 'qris' }],
  ['Voided', { status: 'void' }],
  ['Discounted', { discounted: true }],
  ['Agus', { barber: BARBER.id }],
  ['Sari', { cashier: CASHIER.id }],
])('filters by %s', async (label, expectedQuery) => {
  const { server } = await renderTransactions([]);

  await pressButton('Filter');
  await pressControl('radio', label);
  await pressButton('Done');

  await screen.findByText('No matching sales');
  expect(getLastQuery(server)).toMatchObject(expectedQuery);
});

test('clears filters that match nothing', async () => {
  await renderTransactions([]);
  await pressButton('Filter');
  await pressControl('radio', 'QRIS');
  await pressButton('Done');

  await pressButton('Clear filters');

  expect(await screen.findByText('No sales yet')).toBeOnTheScreen();
});

test('searches without the date filter', async () => {
  const { server } = await renderTransactions([]);

  await fillFields({ 'Number or customer': ' 9f3a11c2 ' });

  await screen.findByText('No results for “9f3a11c2”');
  expect(getLastQuery(server).search).toBe('9f3a11c2');
  expect(getLastQuery(server).from).toBeUndefined();
});

test("requests a cashier's branch without dates, which would cut off an overnight shift", async () => {
  const { server } = await renderTransactions([], { role: 'cashier' });

  expect(getLastQuery(server).branch).toBe(BRANCH.id);
  expect(getLastQuery(server).from).toBeUndefined();
});

test('lists a failed sale that the server does not have', async () => {
  await renderTransactions([], { role: 'cashier', prepare: recordFailedSale });

  expect(await screen.findByText('Failed')).toBeOnTheScreen();
});

test("lists the device's synced and pending sales offline", async () => {
  await renderTransactions([CASH_SALE], { role: 'cashier', prepare: recordPendingSale });

  expect(screen.getAllByText('Haircut')).toHaveLength(2);
  expect(screen.getByText('Waiting')).toBeOnTheScreen();
});

test('lists an offline sale once after it syncs', async () => {
  const { goOnline } = await renderTransactions([], {
    role: 'cashier',
    prepare: recordPendingSale,
  });

  await goOnline();

  await screen.findByText(/#0001/);
  expect(screen.getAllByText('Haircut')).toHaveLength(1);
});

test('loads the list on Retry after an error', async () => {
  const { server } = await renderTransactions([EARLIER_SALE], {
    stubs: { 'GET /transactions': createErrorResponse(500, 'internal_error', 'Server error.') },
  });
  await screen.findByText('Server error.');
  server.stubRoute('GET /transactions', listStoredSales);

  await pressButton('Retry');

  expect(await screen.findByText('Rp65.000')).toBeOnTheScreen();
});
