import { sumBy } from '../src/domain/money';
import { runSimulation } from './runSimulation';
import { createServerProcess } from './serverProcess';

jest.mock('react-native', () => ({}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

const SALE_COUNT = Number(process.env.SIMULATION_SALE_COUNT ?? 400);
const SEED = process.env.SIMULATION_SEED ?? '1';
const POINTS_PER_AMOUNT = 10_000;

/** The only rejections that correct devices can cause, by competing with each other. */
const CONFLICT_CODES = ['shift_closed', 'voucher_used_up', 'points_exceed_balance', 'no_error'];

let server, confirmed, stored, devices;
/** The ids of entries that an Admin discarded or has yet to review. */
let failedIds;

const mapBy = (records, key, getValue) =>
  Object.fromEntries(records.map((record) => [record[key], getValue(record)]));

const listAcceptedSales = () => confirmed.sales.filter((sale) => !failedIds.has(sale.clientId));

function countBy(records, getKey) {
  const counts = {};
  for (const key of records.map(getKey)) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}

beforeAll(async () => {
  server = await createServerProcess();
  const result = await runSimulation({ server, seed: SEED, saleCount: SALE_COUNT });
  ({ confirmed, stored, devices } = result);
  const failedReviews = stored.reviews.filter((review) => review.status !== 'recorded');
  failedIds = new Set(failedReviews.map((review) => review.clientId));

  console.info({
    seed: SEED,
    confirmedSaleCount: confirmed.sales.length,
    recordedSaleCount: stored.sales.length,
    shiftCount: stored.shifts.length,
    reviews: countBy(stored.reviews, (review) => `${review.entryType} ${review.status}`),
    failedRequests: countBy(
      devices.flatMap((device) => device.crashReporter.failedRequests),
      (request) => request.code,
    ),
    events: result.eventCounts,
  });
});

afterAll(() => server?.destroy());

test('every confirmed sale is recorded exactly once or visibly failed', () => {
  const listClientIds = (sales) => sales.map((sale) => sale.clientId).sort();

  expect(listClientIds(stored.sales)).toEqual(listClientIds(listAcceptedSales()));
});

test('every recorded sale has the total and the cashier that were confirmed', () => {
  const describeSales = (sales) => mapBy(sales, 'clientId', (sale) => [sale.total, sale.cashierId]);

  expect(describeSales(stored.sales)).toEqual(describeSales(listAcceptedSales()));
});

test('no entry fails because of an outage, a raised price or a deactivated barber', () => {
  expect(stored.reviews.filter((review) => !CONFLICT_CODES.includes(review.errorCode))).toEqual([]);
});

test('a cashier with one device never sends an entry to a closed shift', () => {
  const { failedRequests } = devices[2].crashReporter;

  expect(failedRequests.filter((request) => request.code === 'shift_closed')).toEqual([]);
});

test("each shift's summary and adjustments add up to its sales", () => {
  const reportedTotals = mapBy(
    stored.shifts,
    'id',
    (shift) => shift.summary.salesTotal + sumBy(shift.adjustments, (item) => item.salesAmount),
  );

  expect(reportedTotals).toEqual(
    mapBy(stored.shifts, 'id', ({ id }) =>
      sumBy(stored.sales, (sale) => (sale.shiftId === id ? sale.total : 0)),
    ),
  );
});

test("each cashier's expected cash equals the cash that they handled", () => {
  const sumByCashier = (records, getAmount) =>
    mapBy(stored.shifts, 'cashierId', ({ cashierId }) =>
      sumBy(
        records.filter((record) => record.cashierId === cashierId),
        getAmount,
      ),
    );
  const cashFlows = [
    ...listAcceptedSales().map(({ cashierId, method, total, tipAmount, splitCashAmount }) => ({
      cashierId,
      amount: method === 'cash' ? total + tipAmount : splitCashAmount,
    })),
    ...confirmed.expenses
      .filter((expense) => !failedIds.has(expense.id))
      .map(({ cashierId, amount }) => ({ cashierId, amount: -amount })),
  ];

  const reportedCash = sumByCashier(
    stored.shifts,
    ({ summary, openingCash, adjustments }) =>
      summary.expectedCash - openingCash + sumBy(adjustments, (item) => item.cashAmount),
  );

  expect(reportedCash).toEqual(sumByCashier(cashFlows, (cashFlow) => cashFlow.amount));
});

test("each customer's balance equals the points earned minus those redeemed", () => {
  const expectedBalances = mapBy(stored.customers, 'id', ({ id }) =>
    sumBy(
      stored.sales.filter((sale) => sale.customerId === id),
      (sale) => Math.floor(sale.total / POINTS_PER_AMOUNT) - sale.pointsRedeemed,
    ),
  );

  expect(mapBy(stored.customers, 'id', (customer) => customer.pointsBalance)).toEqual(
    expectedBalances,
  );
});

test.each(['B1', 'B2'])('the receipt numbers of branch %s have no gap or repeat', (branchCode) => {
  const counters = stored.sales
    .filter((sale) => sale.receiptNo.startsWith(`${branchCode}-`))
    .map((sale) => Number(sale.receiptNo.split('-')[2]))
    .sort((first, second) => first - second);

  expect(counters).toEqual(counters.map((_, index) => index + 1));
});

describe.each([0, 1, 2])('device %i', (deviceIndex) => {
  test("ends with the server's customers and balances", () => {
    const { customers } = devices[deviceIndex].runtime.recordsStore.getState();
    const mapById = (records) => mapBy(records, 'id', (record) => record);

    expect(mapById(customers)).toEqual(mapById(stored.customers));
  });

  test('ends with only entries that await review in its outbox', () => {
    const { entries } = devices[deviceIndex].runtime.outboxStore.getState();
    const reviewStatuses = mapBy(stored.reviews, 'clientId', (review) => review.status);

    expect(entries.filter((entry) => reviewStatuses[entry.id] !== 'pending')).toEqual([]);
  });

  test('reports no crash and no server error', () => {
    const { errors, failedRequests } = devices[deviceIndex].crashReporter;

    expect([...errors, ...failedRequests.filter((request) => request.status >= 500)]).toEqual([]);
  });
});
