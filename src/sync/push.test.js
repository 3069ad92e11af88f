import { syncRoutes } from '../../dev/memoryServer/syncRoutes';
import { buildTransaction, CASHIER, createErrorResponse, HttpResponse } from '../test/builders';
import {
  getEntries,
  HAIRCUT,
  OPEN_SHIFT,
  recordSale,
  startCashierDevice,
  startOfflineDevice,
} from '../test/sales';

const ERROR_RESPONSE = createErrorResponse(422, 'total_mismatch', 'The total is wrong.');
const SERVER_ERROR = createErrorResponse(500, 'internal_error', 'Something went wrong.');

const getStatuses = (device) => getEntries(device).map((entry) => entry.status);
const getRecordedIds = ({ server }) =>
  server.getRecords('transactions').map((sale) => sale.clientId);

/** Rejects the sale with `clientId`, and passes the others to the server's own handler. */
function rejectSale(server, clientId) {
  server.stubRoute('POST /transactions', (request) =>
    request.body.clientId === clientId ? ERROR_RESPONSE : syncRoutes['POST /transactions'](request),
  );
}

async function syncRepeatedly(device, runCount) {
  for (let index = 0; index < runCount; index += 1) await device.sync();
}

describe('sending', () => {
  test('acceptance check 8: an offline sale is recorded once when synced twice', async () => {
    const device = await startOfflineDevice();
    const sale = await recordSale(device);

    await device.goOnline();
    await device.sync();

    expect(getRecordedIds(device)).toEqual([sale.clientId]);
    expect(getEntries(device)).toEqual([]);
  });

  test('sends a whole offline day in the order it happened', async () => {
    const device = await startOfflineDevice({ shifts: [] });
    const actions = device.runtime.outboxActions;
    const { id: shiftId } = await actions.openShift({ openingCash: 100_000 });
    const { id: customerId } = await actions.createCustomer({ name: 'Rudi' });
    await recordSale(device, { shiftId, customerId });
    await actions.addCashMovement({
      shiftId,
      direction: 'out',
      amount: 5_000,
      category: 'expense',
    });
    await actions.closeShift({ shiftId, countedCash: 145_000 });

    await device.goOnline();

    expect(device.server.getRequests('POST /(?!auth).*').map(({ path }) => path)).toEqual([
      '/shifts/open',
      '/customers',
      '/transactions',
      `/shifts/${shiftId}/cash-movements`,
      '/shifts/close',
    ]);
  });

  test('records a sale once when its response is lost after the commit', async () => {
    const device = await startCashierDevice();
    device.network.setSwitches({ isLosingResponses: true });
    const sale = await recordSale(device);
    await device.sync();

    device.network.setSwitches({ isLosingResponses: false });
    await device.sync();

    expect(device.server.getRequests('POST /transactions').length).toBeGreaterThan(1);
    expect(getRecordedIds(device)).toEqual([sale.clientId]);
    expect(getEntries(device)).toEqual([]);
  });

  test('sends every stored sale while the storage is full', async () => {
    const device = await startOfflineDevice();
    await recordSale(device);
    await recordSale(device);
    await device.sync();
    device.adapters.keyValueStorage.failsWrites = true;

    await device.goOnline();

    expect(getRecordedIds(device)).toHaveLength(2);
  });

  test('sends the price that was charged when the price is raised before the sync', async () => {
    const device = await startOfflineDevice();
    await recordSale(device);
    device.server.saveRecord('services', { ...HAIRCUT, price: 60_000 });

    await device.goOnline();

    expect(device.server.getRecords('transactions')).toMatchObject([{ total: 50_000 }]);
  });
});

describe('retryable errors', () => {
  test.each([
    ['429', createErrorResponse(429, 'rate_limited', 'Slow down.')],
    ['503', createErrorResponse(503, 'unavailable', 'Try again.')],
    ["a proxy's 502", new HttpResponse(502, '<h1>Bad Gateway</h1>', 'text/html')],
    ["a captive portal's 200", new HttpResponse(200, '<h1>Wi-Fi login</h1>', 'text/html')],
    ["a captive portal's 200 with JSON", new HttpResponse(200, { isCaptive: true })],
    ["a captive portal's 403", new HttpResponse(403, '<h1>Forbidden</h1>', 'text/html')],
  ])('keeps an entry pending after %s', async (_, response) => {
    const device = await startCashierDevice();
    device.server.stubRoute('POST /transactions', response);

    await recordSale(device);
    await syncRepeatedly(device, 6);

    expect(getStatuses(device)).toEqual(['pending']);
  });

  test('holds later entries back while an earlier one waits for a retry', async () => {
    const device = await startOfflineDevice();
    await recordSale(device);
    await device.runtime.outboxActions.closeShift({ shiftId: OPEN_SHIFT.id, countedCash: 0 });
    device.server.stubRoute('POST /transactions', SERVER_ERROR);

    await device.goOnline();

    expect(device.server.getRequests('POST /shifts/close')).toEqual([]);
  });

  test('marks an entry failed after five 500s in a row', async () => {
    const device = await startCashierDevice();
    device.server.stubRoute('POST /transactions', SERVER_ERROR);

    await recordSale(device);
    await syncRepeatedly(device, 7);

    expect(device.server.getRequests('POST /transactions')).toHaveLength(5);
    expect(getStatuses(device)).toEqual(['failed']);
  });

  test('restarts the count of 500s after another outcome', async () => {
    const device = await startCashierDevice();
    device.server.stubRoute('POST /transactions', SERVER_ERROR);
    await recordSale(device);
    await device.sync();

    await device.goOffline();

    expect(getEntries(device)).toMatchObject([{ serverErrorCount: 0 }]);
  });
});

describe('rejections', () => {
  test('records the first and third of three entries when the second is rejected', async () => {
    const device = await startOfflineDevice();
    const sales = [await recordSale(device), await recordSale(device), await recordSale(device)];
    rejectSale(device.server, sales[1].clientId);

    await device.goOnline();

    expect(getRecordedIds(device)).toEqual([sales[0].clientId, sales[2].clientId]);
    expect(getEntries(device)).toMatchObject([
      { id: sales[1].clientId, status: 'failed', error: { message: 'The total is wrong.' } },
    ]);
  });

  test('uploads a rejected sale for review once', async () => {
    const device = await startCashierDevice();
    device.server.stubRoute('POST /transactions', ERROR_RESPONSE);

    const { clientId } = await recordSale(device);
    await syncRepeatedly(device, 3);

    expect(device.server.getRequests('POST /reviews')).toMatchObject([
      {
        body: {
          clientId,
          staffId: CASHIER.id,
          errorCode: 'total_mismatch',
          payload: { total: 50_000 },
        },
      },
    ]);
  });

  test.each([
    ['shift', 'POST /shifts/open', 'shiftId', (actions) => actions.openShift({ openingCash: 0 })],
    [
      'customer',
      'POST /customers',
      'customerId',
      (actions) => actions.createCustomer({ name: 'Rudi' }),
    ],
  ])('sends a sale to review when its %s was rejected', async (_, route, field, createRecord) => {
    const device = await startOfflineDevice();
    const record = await createRecord(device.runtime.outboxActions);
    await recordSale(device, { [field]: record.id });
    device.server.stubRoute(route, ERROR_RESPONSE);
    device.server.stubRoute(
      'POST /transactions',
      createErrorResponse(404, 'not_found', 'Not found.'),
    );

    await device.goOnline();

    expect(device.server.getRecords('reviews')[1]).toMatchObject({
      errorCode: 'dependency_failed',
    });
  });

  test('keeps a failed entry whose upload is rejected too', async () => {
    const device = await startCashierDevice();
    device.server.stubRoute('POST /(transactions|reviews)', ERROR_RESPONSE);

    await recordSale(device);
    await device.sync();

    expect(getStatuses(device)).toEqual(['failed']);
  });

  test.each(['recorded', 'discarded'])('deletes a failed entry once it is %s', async (status) => {
    const device = await startCashierDevice();
    device.server.stubRoute('POST /transactions', ERROR_RESPONSE);
    await recordSale(device);
    await device.sync();

    device.server.saveRecord('reviews', { ...device.server.getRecords('reviews')[0], status });
    await device.sync();

    expect(getEntries(device)).toEqual([]);
  });

  test('stores the receipt of a sale that an Admin recorded on a closed shift', async () => {
    const device = await startCashierDevice();
    device.server.stubRoute('POST /transactions', ERROR_RESPONSE);
    const { clientId } = await recordSale(device);
    await device.sync();
    const transaction = buildTransaction({ clientId, isAdjustment: true });
    const [review] = device.server.getRecords('reviews');
    device.server.stubRoute(`GET /transactions/${transaction.id}`, transaction);

    device.server.saveRecord('reviews', {
      ...review,
      status: 'recorded',
      transactionId: transaction.id,
    });
    await device.sync();

    expect(device.runtime.recordsStore.getState().receipts).toEqual([transaction]);
  });
});
