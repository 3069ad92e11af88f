import { syncRoutes } from '../../dev/memoryServer/syncRoutes';
import { buildCustomer, createErrorResponse, HttpResponse } from '../test/builders';
import { holdRoute } from '../test/holdRoute';
import { getEntries, recordSale, startCashierDevice, startOfflineDevice } from '../test/sales';
import { calculateBackoffMs, MAX_BACKOFF_MS } from './backoff';
import { LIVE_POLL_INTERVAL_MS, POLL_INTERVAL_MS } from './syncEngine';

const DAY_MS = 24 * 60 * 60 * 1000;
const UNAVAILABLE = createErrorResponse(503, 'unavailable', 'Try again.');

const countPulls = ({ server }) => server.getRequests('GET /sync').length;
const getSyncState = ({ runtime }) => runtime.syncStore.getState();
const getCustomers = ({ runtime }) => runtime.recordsStore.getState().customers;

async function connectSocket({ adapters }) {
  const socket = adapters.webSockets.at(-1);
  socket.open();
  socket.receive({ type: 'ready' });
  await jest.advanceTimersByTimeAsync(0);
  return socket;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('runs', () => {
  test('sends an entry once when two triggers fire while it is in flight', async () => {
    const device = await startCashierDevice();
    const response = holdRoute(device.server, 'POST /transactions');
    await recordSale(device);
    await response.received;

    const runs = [device.sync(), device.sync()];
    await jest.advanceTimersByTimeAsync(0);
    response.release();
    await Promise.all(runs);

    expect(device.server.getRequests('POST /transactions')).toHaveLength(1);
  });

  test('pulls again for a trigger that fires during a pull', async () => {
    const device = await startCashierDevice();
    const response = holdRoute(device.server, 'GET /sync');
    device.sync();
    await response.received;
    const customer = device.server.saveRecord('customers', buildCustomer());

    const run = device.sync();
    response.release();
    await run;

    expect(getCustomers(device)).toEqual([customer]);
  });

  test('keeps an acknowledged entry until a pull succeeds', async () => {
    const device = await startCashierDevice();
    device.server.stubRoute('GET /sync', UNAVAILABLE);

    await recordSale(device);
    await device.sync();

    expect(getEntries(device)).toMatchObject([{ status: 'synced' }]);
  });

  test('keeps an acknowledged entry when the pull cannot be stored', async () => {
    const device = await startCashierDevice();
    const response = holdRoute(device.server, 'GET /sync');
    await recordSale(device);
    await response.received;

    device.adapters.keyValueStorage.failsWrites = true;
    response.release();
    await device.sync();

    expect(getEntries(device)).toMatchObject([{ status: 'synced' }]);
  });

  test('pulls while an entry waits for a retry', async () => {
    const device = await startCashierDevice();
    device.server.stubRoute('POST /transactions', UNAVAILABLE);
    const customer = device.server.saveRecord('customers', buildCustomer());

    await recordSale(device);
    await device.sync();

    expect(getCustomers(device)).toEqual([customer]);
  });

  test('goes offline when a captive portal responds 200', async () => {
    const device = await startCashierDevice();
    device.server.stubRoute('GET /sync', new HttpResponse(200, '<h1>Login</h1>', 'text/html'));

    await device.sync();

    expect(getSyncState(device).isOnline).toBe(false);
  });
});

describe('triggers', () => {
  test('syncs when connectivity returns', async () => {
    const device = await startOfflineDevice();
    await recordSale(device);
    await device.sync();

    device.network.setSwitches({ isOffline: false });
    await jest.advanceTimersByTimeAsync(0);

    expect(getEntries(device)).toEqual([]);
  });

  test('syncs when the server returns without a connectivity event', async () => {
    const device = await startCashierDevice();
    const restoreServer = device.server.stubRoute('.*', new HttpResponse(502, '', 'text/html'));
    await recordSale(device);
    await jest.advanceTimersByTimeAsync(10 * MAX_BACKOFF_MS);

    restoreServer();
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

    expect(getEntries(device)).toEqual([]);
    expect(getSyncState(device).isOnline).toBe(true);
  });

  test.each([
    [1, 2_000],
    [2, 4_000],
    [2_000, MAX_BACKOFF_MS],
  ])('after %i failures waits between half of %i ms and all of it', (failureCount, ceilingMs) => {
    const delayMs = calculateBackoffMs(failureCount);

    expect(delayMs).toBeGreaterThanOrEqual(ceilingMs / 2);
    expect(delayMs).toBeLessThanOrEqual(ceilingMs);
  });

  test('pulls when a push message arrives', async () => {
    const device = await startCashierDevice();
    const pullCount = countPulls(device);

    device.adapters.push.emitQueueCall({ ticketId: 'ticket', number: 1 });
    await jest.advanceTimersByTimeAsync(0);

    expect(countPulls(device)).toBe(pullCount + 1);
  });
});

describe('live connection', () => {
  test('sends the token in the first message instead of the URL', async () => {
    const device = await startCashierDevice();

    const socket = await connectSocket(device);

    const { accessToken } = device.runtime.sessionStore.getState();
    expect(socket.url).toBe('ws://localhost:8000/live');
    expect(socket.sentMessages).toEqual([JSON.stringify({ accessToken })]);
  });

  test('pulls when the server reports a change', async () => {
    const device = await startCashierDevice();
    const socket = await connectSocket(device);
    const customer = device.server.saveRecord('customers', buildCustomer());

    socket.receive({ type: 'changed' });
    await jest.advanceTimersByTimeAsync(0);

    expect(getCustomers(device)).toEqual([customer]);
  });

  test('reconnects after the socket closes', async () => {
    const device = await startCashierDevice();
    const socket = await connectSocket(device);

    socket.close(1006);
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

    expect(device.adapters.webSockets).toHaveLength(2);
  });

  test('replaces the socket when the app resumes', async () => {
    const device = await startCashierDevice();
    await connectSocket(device);

    device.runtime.syncEngine.handleAppResume();

    expect(device.adapters.webSockets).toHaveLength(2);
  });

  test('polls while disconnected', async () => {
    const device = await startCashierDevice();
    const pullCount = countPulls(device);

    await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

    expect(countPulls(device)).toBe(pullCount + 2);
  });

  test('polls while connected, for the changes that are not announced', async () => {
    const device = await startCashierDevice();
    await connectSocket(device);
    const pullCount = countPulls(device);

    await jest.advanceTimersByTimeAsync(2 * LIVE_POLL_INTERVAL_MS);

    expect(countPulls(device)).toBe(pullCount + 2);
  });

  test('leaves no socket or timer after sign-out', async () => {
    const device = await startCashierDevice();
    const socket = await connectSocket(device);

    await device.runtime.sessionActions.signOut();
    await jest.advanceTimersByTimeAsync(0);

    expect(socket.readyState).toBe(3);
    expect(jest.getTimerCount()).toBe(0);
  });
});

test("dates an offline sale by the server's clock when the device's is a day wrong", async () => {
  const serverTime = new Date(Date.now() - DAY_MS).toISOString();
  const device = await startCashierDevice({ shifts: [] });
  device.server.stubRoute('GET /sync', (request) => ({
    ...syncRoutes['GET /sync'](request),
    serverTime,
  }));
  await device.sync();
  await device.goOffline();
  await device.restart();

  const sale = await recordSale(device);

  expect(sale.createdAt).toBe(serverTime);
});

test('a request overrules a false report of having no network', async () => {
  const device = await startCashierDevice();

  device.adapters.connectivity.setConnected(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(device.runtime.syncStore.getState().isOnline).toBe(true);
});

test('retries soon when the first request after a long outage fails', async () => {
  const device = await startOfflineDevice();
  await recordSale(device);
  await jest.advanceTimersByTimeAsync(10 * MAX_BACKOFF_MS);

  device.network.setSwitches({ isOffline: false, isLosingResponses: true });
  await jest.advanceTimersByTimeAsync(0);
  device.network.setSwitches({ isLosingResponses: false });
  await jest.advanceTimersByTimeAsync(2_000);

  expect(getEntries(device)).toEqual([]);
});
