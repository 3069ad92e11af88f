import { ENUMS } from '../domain/enums';
import { buildStockLevel, CASHIER } from '../test/builders';
import {
  getEntries,
  HAIRCUT,
  recordSale,
  startCashierDevice,
  startOfflineDevice,
} from '../test/sales';
import { ENTRY_TYPES } from './entryTypes';

const stockLevels = [buildStockLevel({ serviceId: HAIRCUT.id, quantity: 10 })];

const getRecords = ({ runtime }) => runtime.localRecordsStore.getState();

test('has a module for every entry type of the API', () => {
  expect(Object.keys(ENTRY_TYPES)).toEqual(expect.arrayContaining(ENUMS.EntryType));
});

test('an entry updates the record that an earlier entry inserted', async () => {
  const device = await startOfflineDevice({ shifts: [] });
  const shift = await device.runtime.outboxActions.openShift({ openingCash: 0 });

  await device.runtime.outboxActions.closeShift({ shiftId: shift.id, countedCash: 5_000 });

  expect(getRecords(device).shifts).toMatchObject([{ status: 'closed', countedCash: 5_000 }]);
});

test('a failed entry keeps its own record and updates no other', async () => {
  const device = await startCashierDevice({ stockLevels });
  device.network.setSwitches({ isRejectingWrites: true });

  await recordSale(device);
  await device.sync();

  expect(getRecords(device)).toMatchObject({
    transactions: [{ syncStatus: 'failed' }],
    stockLevels: [{ quantity: 10 }],
  });
});

test("another user's pending entry updates shared records and inserts none", async () => {
  const device = await startCashierDevice({ stockLevels });
  await device.goOffline();
  await recordSale(device);
  await device.runtime.sessionActions.signOut();
  await device.goOnline();

  await device.signIn('admin');

  expect(getRecords(device)).toMatchObject({ transactions: [], stockLevels: [{ quantity: 9 }] });
});

test('a changed collection keeps its identity when an unrelated entry is added', async () => {
  const device = await startOfflineDevice({ stockLevels });
  await recordSale(device);
  const expectedLevels = getRecords(device).stockLevels;

  await device.runtime.outboxActions.createCustomer({ name: 'Rudi' });

  expect(getRecords(device).stockLevels).toBe(expectedLevels);
});

test('an entry of an unknown type stays pending and blocks no later entry', async () => {
  const device = await startOfflineDevice();
  const entry = { id: 'newer', type: 'newer_type', status: 'pending', staffId: CASHIER.id };
  await device.runtime.outboxStore.getState().addEntry(entry);
  await recordSale(device);

  await device.goOnline();

  expect(getEntries(device)).toMatchObject([entry]);
  expect(device.server.getRecords('transactions')).toHaveLength(1);
});
