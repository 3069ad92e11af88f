import { findOpenShift, listLocalSales, listLocalShifts } from '../sync/localRecords';
import { buildCustomer } from '../test/builders';
import {
  getEntries,
  OPEN_SHIFT,
  recordSale,
  startCashierDevice,
  startOfflineDevice,
} from '../test/sales';
import { startDevice } from '../test/startDevice';
import { createRuntime } from './createRuntime';

const getCart = ({ runtime }) => runtime.cartStore.getState().cart;
const getRecords = ({ runtime }) => runtime.localRecordsStore.getState();

describe('a cold start', () => {
  test('offline restores the session and the open shift', async () => {
    const device = await startOfflineDevice();

    await device.restart();

    const { staff, activeBranchId } = device.runtime.sessionStore.getState();
    const shifts = listLocalShifts(getRecords(device).shifts);
    expect(findOpenShift(shifts, { staffId: staff.id, branchId: activeBranchId }).id).toBe(
      OPEN_SHIFT.id,
    );
  });

  test('opens the session before it reads any customer', async () => {
    const device = await startDevice({ records: { customers: [buildCustomer()] } });
    const runtime = createRuntime(device.runtime.adapters);
    const { keyValueStorage } = device.adapters;
    const readValues = keyValueStorage.multiGet.bind(keyValueStorage);
    const statusesAtRead = [];
    keyValueStorage.multiGet = (keys) => {
      const isCustomersRead = keys[0].startsWith('klimis.records.customers.');
      if (isCustomersRead) statusesAtRead.push(runtime.sessionStore.getState().status);
      return readValues(keys);
    };

    await runtime.start();
    runtime.stop();

    expect(statusesAtRead).toEqual(['signedIn']);
  });

  test('works with 20,000 customers and 500 pending sales on storage limited to 1 MB a value', async () => {
    const device = await startCashierDevice();
    device.adapters.keyValueStorage.maxValueLength = 1_000_000;
    for (let index = 0; index < 20_000; index += 1) {
      device.server.saveRecord('customers', buildCustomer({ notes: 'n'.repeat(500) }));
    }
    await device.sync();
    await device.goOffline();
    for (let index = 0; index < 500; index += 1) await recordSale(device);

    await device.restart();

    expect(getRecords(device).customers).toHaveLength(20_000);
    expect(listLocalSales(getRecords(device))).toHaveLength(500);
  });

  test('restores entries in their order, whatever the order of the storage keys', async () => {
    const device = await startOfflineDevice();
    const sales = [await recordSale(device), await recordSale(device)];
    const storage = device.adapters.keyValueStorage;
    storage.values = new Map([...storage.values].reverse());

    await device.restart();

    expect(getEntries(device).map(({ id }) => id)).toEqual(sales.map(({ clientId }) => clientId));
  });

  test('loads the other entries when one is corrupt', async () => {
    const device = await startOfflineDevice();
    await recordSale(device);
    await device.adapters.keyValueStorage.setItem('klimis.outbox.corrupt', '{"formatV');

    await device.restart();

    expect(getEntries(device)).toHaveLength(1);
  });

  test('ends at Sign in when the secure storage is unreadable', async () => {
    const device = await startDevice();
    jest.spyOn(device.adapters.secureStorage, 'getItem').mockRejectedValue(new Error('Locked'));

    await device.restart();

    expect(device.runtime.sessionStore.getState().status).toBe('signedOut');
  });
});

describe('the app is killed after Confirm', () => {
  test('the sale is sent after the restart', async () => {
    const device = await startOfflineDevice();
    const { clientId } = await recordSale(device);

    await device.restart();
    await device.goOnline();

    expect(device.server.getRecords('transactions')).toMatchObject([{ clientId }]);
  });

  test.each([
    ['queued', startOfflineDevice],
    ['recorded', startCashierDevice],
  ])('a cart that is already %s is cleared', async (_, start) => {
    const device = await start();
    const { clientId } = getCart(device);
    await recordSale(device, { clientId });
    await device.sync();

    await device.restart();

    expect(getCart(device).clientId).not.toBe(clientId);
  });

  test('the next, unconfirmed cart is kept', async () => {
    const device = await startOfflineDevice();
    await recordSale(device);
    const { clientId } = getCart(device);

    await device.restart();

    expect(getCart(device).clientId).toBe(clientId);
  });
});
