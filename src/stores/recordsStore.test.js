import { syncRoutes } from '../../dev/memoryServer/syncRoutes';
import {
  buildCustomer,
  buildQueueTicket,
  buildShift,
  buildTransaction,
  buildTransactionLine,
} from '../test/builders';
import { OPEN_SHIFT, recordSale, startCashierDevice } from '../test/sales';
import { MAX_CLOSED_SHIFT_COUNT, MAX_RECEIPT_COUNT } from './recordRetention';

const getRecords = ({ runtime }) => runtime.recordsStore.getState();
const buildMany = (length, buildRecord) => Array.from({ length }, (_, index) => buildRecord(index));

/** Responds to the next pulls with `pages`, each merged over the server's own response. */
function stubPages(server, pages) {
  server.stubRoute('GET /sync', (request) => ({
    ...syncRoutes['GET /sync'](request),
    ...pages.shift(),
  }));
}

test('follows the cursor through every page', async () => {
  const device = await startCashierDevice();
  const customers = [buildCustomer(), buildCustomer()];
  stubPages(device.server, [
    { customers: [customers[0]], hasMore: true, cursor: '900' },
    { customers: [customers[1]] },
  ]);

  await device.sync();

  expect(device.server.getRequests('GET /sync').at(-1).query.since).toBe('900');
  expect(getRecords(device).customers).toEqual(customers);
});

test('drops a record that has a tombstone', async () => {
  const customer = buildCustomer();
  const device = await startCashierDevice({ customers: [customer] });
  device.server.deleteRecord('customers', customer.id);

  await device.sync();
  await device.restart();

  expect(getRecords(device).customers).toEqual([]);
});

test('drops the snapshot on a reset', async () => {
  const device = await startCashierDevice({ customers: [buildCustomer()] });
  stubPages(device.server, [{ reset: true }]);

  await device.sync();

  expect(getRecords(device).customers).toEqual([]);
});

test('keeps the previous snapshot when an outage interrupts a reset', async () => {
  const device = await startCashierDevice();
  device.server.stubRoute('GET /sync', (request) => {
    device.network.setSwitches({ isOffline: true });
    return { ...syncRoutes['GET /sync'](request), reset: true, hasMore: true };
  });

  await device.sync();
  await device.restart();

  expect(getRecords(device).shifts).toEqual([OPEN_SHIFT]);
});

test('rewrites one chunk and then the cursor when one of many customers changes', async () => {
  const customers = buildMany(1_000, () => buildCustomer());
  const device = await startCashierDevice({ customers });
  const setItem = jest.spyOn(device.adapters.keyValueStorage, 'setItem');
  device.server.saveRecord('customers', { ...customers[450], visitCount: 1 });

  await device.sync();

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([
    'klimis.lastServerTimeMs',
    'klimis.records.customers.2',
    'klimis.snapshot',
  ]);
});

test('pulls a change again when the app was killed before storing it', async () => {
  const device = await startCashierDevice();
  const customer = device.server.saveRecord('customers', buildCustomer());
  jest.spyOn(device.adapters.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('Killed'));
  await device.sync();

  await device.restart();
  await device.sync();

  expect(getRecords(device).customers).toEqual([customer]);
});

test('pulls everything again when a stored chunk is corrupt', async () => {
  const customer = buildCustomer();
  const device = await startCashierDevice({ customers: [customer] });
  await device.adapters.keyValueStorage.setItem('klimis.records.customers.0', '{"formatV');

  await device.restart();
  await device.sync();

  expect(getRecords(device).customers).toEqual([customer]);
});

test('stores sales of the largest allowed size in values under 1 MB', async () => {
  const name = '髪'.repeat(100);
  const lines = buildMany(100, () => buildTransactionLine({ name, barberName: name }));
  const transactions = buildMany(20, () => buildTransaction({ shiftId: OPEN_SHIFT.id, lines }));

  const { adapters } = await startCashierDevice({ transactions });

  const byteCounts = [...adapters.keyValueStorage.values.values()].map((text) =>
    Buffer.byteLength(text),
  );
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

describe('retention', () => {
  test('keeps only the latest closed shifts and their sales', async () => {
    const shifts = buildMany(MAX_CLOSED_SHIFT_COUNT + 1, (index) =>
      buildShift({ status: 'closed', closedAt: `2025-03-0${index + 1}T12:00:00Z` }),
    );
    const transactions = shifts.map((shift) => buildTransaction({ shiftId: shift.id }));

    const device = await startCashierDevice({ shifts, transactions });

    expect(getRecords(device)).toMatchObject({
      shifts: shifts.slice(1),
      transactions: transactions.slice(1),
    });
  });

  test('drops the tickets of past days once they are finished', async () => {
    const queue = [
      buildQueueTicket({ date: '2025-03-01', status: 'done', finishedAt: '2025-03-01T05:00:00Z' }),
      buildQueueTicket({ date: '2025-03-01' }),
    ];

    const device = await startCashierDevice({ queue });

    expect(getRecords(device).queue).toEqual([queue[1]]);
  });

  test('keeps the receipt of a sale that has left the snapshot', async () => {
    const device = await startCashierDevice();
    const { clientId } = await recordSale(device);
    await device.sync();
    device.server.deleteRecord('shifts', OPEN_SHIFT.id);

    await device.sync();
    await device.restart();

    expect(getRecords(device)).toMatchObject({ transactions: [], receipts: [{ clientId }] });
  });

  test('drops the oldest receipt past the limit', async () => {
    const device = await startCashierDevice();
    const oldest = buildTransaction({ createdAt: '2025-03-01T12:00:00Z' });
    const newer = buildMany(MAX_RECEIPT_COUNT, () => buildTransaction());
    await getRecords(device).saveRecords('receipts', [oldest, ...newer]);

    await device.sync();

    expect(getRecords(device).receipts).toEqual(newer);
  });
});
