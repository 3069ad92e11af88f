import { sumBy } from '../src/domain/money';
import { listPaidRefunds, listRefundableLines } from './corrections';
import { findShiftDevice } from './device';
import { describeShift, listCountedAmounts } from './drawer';
import { listMissingEvents, runSimulation } from './runSimulation';
import { createServerProcess } from './serverProcess';

jest.mock('react-native', () => ({}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

const SALE_COUNT = Number(process.env.SIMULATION_SALE_COUNT ?? 110);
const SEED = process.env.SIMULATION_SEED ?? '1';
const POINTS_PER_AMOUNT = 10_000;

/** The only causes of a review when correct devices compete, or an opening or operator is rejected. */
const CONFLICT_CODES = [
  'shift_closed',
  'shift_not_found',
  'voucher_used_up',
  'points_exceed_balance',
  'ticket_already_paid',
  'author_inactive',
  'no_error',
];

let server, confirmedSales, tickets, ticketMoves, stored, devices, eventCounts;
/** The ids of entries that an Admin discarded or has yet to review. */
let failedIds;

const mapBy = (records, key, getValue) =>
  Object.fromEntries(records.map((record) => [record[key], getValue(record)]));

const mapById = (records) => mapBy(records, 'id', (record) => record);
const mapShifts = (getValue) => mapBy(stored.shifts, 'id', getValue);

const getCountedCash = (shift) =>
  (shift.adjustments.find((item) => item.isLatestCount) ?? shift).countedCash;
const findDrawer = (shift) => findShiftDevice(devices, shift).drawer;
const listPaidSales = () => stored.sales.filter((sale) => sale.status === 'paid');
const listAcceptedSales = () => confirmedSales.filter((sale) => !failedIds.has(sale.clientId));

function countBy(records, getKey) {
  const counts = {};
  for (const key of records.map(getKey)) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}

beforeAll(async () => {
  server = await createServerProcess();
  const result = await runSimulation({ server, seed: SEED, saleCount: SALE_COUNT });
  ({ confirmedSales, tickets, ticketMoves, stored, devices, eventCounts } = result);
  const failedReviews = stored.reviews.filter((review) => review.status !== 'recorded');
  failedIds = new Set(failedReviews.map((review) => review.clientId));

  console.info({
    seed: SEED,
    confirmedSaleCount: confirmedSales.length,
    recordedSaleCount: stored.sales.length,
    ticketCount: tickets.length,
    shiftCount: stored.shifts.length,
    balancedShiftCount: stored.shifts.filter((shift) => shift.adjustedSummary.cashDifference === 0)
      .length,
    reviews: countBy(stored.reviews, (review) => `${review.entryType} ${review.status}`),
    failedRequests: countBy(
      devices.flatMap((device) => device.crashReporter.failedRequests),
      (request) => request.code,
    ),
    events: eventCounts,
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

test('a changed clock sends no entry to a closed shift', () => {
  const { failedRequests } = devices.find((device) => !device.hasReliableClock).crashReporter;

  expect(failedRequests.filter((request) => request.code === 'shift_closed')).toEqual([]);
});

test('each kind of event happened', () => {
  expect(listMissingEvents(eventCounts)).toEqual([]);
});

test("each shift's opening cash and difference are those of its physical drawer", () => {
  const mergedShiftIds = Object.assign({}, ...devices.map((device) => device.mergedShiftIds));
  const expectedFigures = mapShifts((shift) =>
    describeShift(findDrawer(shift), {
      shiftId: shift.id,
      countedCash: getCountedCash(shift),
      mergedShiftIds,
      failedIds,
    }),
  );

  expect(
    mapShifts(({ openingCash, adjustedSummary: { cashDifference } }) => ({
      openingCash,
      cashDifference,
    })),
  ).toEqual(expectedFigures);
});

test('no shift is closed with a count that nobody made', () => {
  const hasInventedCount = (shift) =>
    shift.status === 'closed' && !listCountedAmounts(findDrawer(shift)).includes(shift.countedCash);

  expect(stored.shifts.filter(hasInventedCount).map(({ id }) => id)).toEqual([]);
});

test("each shift's adjusted sales are its paid sales minus the refunds that it paid", () => {
  const refunds = stored.sales.flatMap(listPaidRefunds);
  const expectedTotals = mapShifts(
    ({ id }) =>
      sumBy(listPaidSales(), (sale) => (sale.shiftId === id ? sale.total : 0)) -
      sumBy(refunds, (refund) => (refund.shiftId === id ? refund.amount : 0)),
  );

  expect(mapShifts((shift) => shift.adjustedSummary.salesTotal)).toEqual(expectedTotals);
});

test("each shared shift's summary counts the paid sales of each person", () => {
  const sharedShifts = stored.shifts.filter((shift) => shift.isShared);
  const sellerIds = mapBy(confirmedSales, 'clientId', (sale) => sale.cashierId);
  const expectedCounts = sharedShifts.map(({ id }) =>
    countBy(
      listPaidSales().filter((sale) => sale.shiftId === id),
      (sale) => sellerIds[sale.clientId],
    ),
  );

  const counts = sharedShifts.map(({ adjustedSummary }) => {
    const totals = adjustedSummary.cashierSales.filter((total) => total.transactionCount > 0);
    return mapBy(totals, 'cashierId', (total) => total.transactionCount);
  });

  expect(counts).toEqual(expectedCounts);
  expect(counts.some((shiftCounts) => Object.keys(shiftCounts).length > 1)).toBe(true);
});

test.each([
  ['salesTotal', 'salesAmount'],
  ['expectedCash', 'cashAmount'],
])("each shift's adjustments explain the change to its %s", (totalName, amountName) => {
  expect(mapShifts(({ adjustments }) => sumBy(adjustments, (item) => item[amountName]))).toEqual(
    mapShifts(({ summary, adjustedSummary }) => adjustedSummary[totalName] - summary[totalName]),
  );
});

test("every sale is dated between its shift's opening and its arrival", () => {
  const openingTimes = mapShifts((shift) => Date.parse(shift.openedAt));
  const isMisdated = ({ shiftId, createdAt, receivedAt }) =>
    Date.parse(createdAt) < openingTimes[shiftId] || Date.parse(createdAt) > Date.parse(receivedAt);

  expect(stored.sales.filter(isMisdated)).toEqual([]);
});

test('the refunds of every unit of a sale return exactly its total', () => {
  const sales = stored.sales.filter((sale) => listRefundableLines(sale).length === 0);
  const sumRefunds = (sale) => sumBy(listPaidRefunds(sale), (refund) => refund.amount);

  expect(sales.map(sumRefunds)).toEqual(sales.map((sale) => sale.total));
});

test("each customer's balance equals the points earned minus those redeemed or refunded", () => {
  const expectedBalances = mapBy(stored.customers, 'id', ({ id }) =>
    sumBy(
      listPaidSales().filter((sale) => sale.customerId === id),
      (sale) =>
        Math.floor(sale.total / POINTS_PER_AMOUNT) -
        sale.pointsRedeemed +
        sumBy(listPaidRefunds(sale), (refund) => refund.pointsReturned - refund.pointsReversed),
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

describe('the queue', () => {
  const findStoredTicket = (id) => stored.tickets.find((ticket) => ticket.id === id);
  const hasNotice = (entry) =>
    devices.some(({ runtime }) =>
      runtime.entryNoticesStore.getState().notices.some(({ id }) => id === entry.id),
    );

  test('holds each ticket exactly once', () => {
    const listIds = (records) => records.map(({ id }) => id).sort();

    expect(listIds(stored.tickets)).toEqual(listIds(tickets));
  });

  test('has each number once per branch and date', () => {
    const keys = stored.tickets.map(({ branchId, date, number }) =>
      [branchId, date, number].join(),
    );

    expect([...new Set(keys)]).toEqual(keys);
  });

  test('has a notice for exactly the tickets that were renumbered', () => {
    const renumbered = tickets.filter(({ id, number }) => findStoredTicket(id).number !== number);

    expect(renumbered).not.toEqual([]);
    expect(tickets.filter(hasNotice)).toEqual(renumbered);
  });

  test('has a notice for each call, start or cancellation that was dropped', () => {
    const droppedMoves = ticketMoves.filter(({ ticketId, status }) => {
      const ticket = findStoredTicket(ticketId);
      if (status === 'cancelled') return ticket.status !== status;
      return (status === 'called' ? ticket.calledAt : ticket.startedAt) === null;
    });

    expect(droppedMoves).not.toEqual([]);
    expect(droppedMoves.filter(hasNotice)).toEqual(droppedMoves);
  });

  test('has ended each ticket that a recorded sale paid', () => {
    const paidTickets = stored.sales.flatMap((sale) => sale.queueTicketIds).map(findStoredTicket);

    expect(paidTickets.filter((ticket) => ticket.finishedAt === null)).toEqual([]);
  });

  test('creates no review', () => {
    const entryIds = [...tickets, ...ticketMoves].map(({ id }) => id);

    expect(stored.reviews.filter((review) => entryIds.includes(review.clientId))).toEqual([]);
  });
});

describe.each([0, 1, 2, 3, 4])('device %i', (deviceIndex) => {
  test("ends with the server's queue", () => {
    const { localRecordsStore, sessionStore } = devices[deviceIndex].runtime;
    const isOfBranch = (ticket) => ticket.branchId === sessionStore.getState().activeBranchId;

    expect(mapById(localRecordsStore.getState().queue)).toEqual(
      mapById(stored.tickets.filter(isOfBranch)),
    );
  });

  test("ends with the server's customers and balances", () => {
    const { customers } = devices[deviceIndex].runtime.recordsStore.getState();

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
