import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { createErrorResponse } from '../../dev/memoryServer/http';
import { BRANCH, buildShift, CASHIER } from '../test/builders';
import { getEntries, recordSale, startCashierDevice } from '../test/sales';
import { startDevice } from '../test/startDevice';
import { findLocalSale } from './localRecords';

const advanceClock = (durationMs) => jest.setSystemTime(Date.now() + durationMs);
const listSaleIds = ({ server }) => server.getRecords('transactions').map((sale) => sale.clientId);

async function recordSyncedSale(device, fields) {
  const { clientId } = await recordSale(device, fields);
  await device.sync();
  advanceClock(1_000);
  return clientId;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('resends a whole shift in its original order', async () => {
  const device = await startCashierDevice({ shifts: [] });
  const { outboxActions } = device.runtime;
  const restoreBackup = device.server.createBackup();
  const { id: shiftId } = await outboxActions.openShift({ openingCash: 100_000 });
  const customer = await outboxActions.createCustomer({ name: 'Budi' });
  await recordSyncedSale(device, { shiftId, customerId: customer.id });
  await outboxActions.addCashMovement({ shiftId, direction: 'out', amount: 20_000 });
  await outboxActions.closeShift({ shiftId, countedCash: 130_000 });
  await device.sync();

  restoreBackup();
  await device.sync();

  expect(device.server.getRecords('customers')).toMatchObject([{ visitCount: 1 }]);
  expect(device.server.getRecords('shifts')).toMatchObject([
    { id: shiftId, summary: { expectedCash: 130_000, cashDifference: 0 } },
  ]);
});

test('a sale made before the device noticed the restore follows the resent one', async () => {
  const device = await startCashierDevice();
  const restoreBackup = device.server.createBackup();
  const lostSaleId = await recordSyncedSale(device);

  restoreBackup();
  const newerSaleId = await recordSyncedSale(device);

  expect(listSaleIds(device)).toEqual([lostSaleId, newerSaleId]);
});

test('a device that was offline resends later, with the printed number', async () => {
  const device = await startCashierDevice();
  const offlineDevice = await startDevice({ role: 'cashier', server: device.server });
  const restoreBackup = device.server.createBackup();
  const firstSaleId = await recordSyncedSale(offlineDevice);
  const secondSaleId = await recordSyncedSale(device);
  await offlineDevice.goOffline();

  restoreBackup();
  await device.sync();
  advanceClock(10 * millisecondsInDay);
  await offlineDevice.restart();
  await offlineDevice.goOnline();

  expect(device.server.getRecords('transactions')).toMatchObject([
    { clientId: secondSaleId, receiptNo: expect.stringMatching(/-0002$/) },
    { clientId: firstSaleId, receiptNo: expect.stringMatching(/-0001$/) },
  ]);
});

test('a merged opening is resent as the shift that took its sales', async () => {
  const device = await startCashierDevice({ shifts: [] });
  const restoreBackup = device.server.createBackup();
  const otherShift = device.server.saveRecord('shifts', buildShift({ openingCash: 200_000 }));
  const { id: shiftId } = await device.runtime.outboxActions.openShift({ openingCash: 50_000 });
  await recordSyncedSale(device, { shiftId });

  restoreBackup();
  await device.sync();

  expect(device.server.getRecords('shifts')).toMatchObject([
    { id: otherShift.id, openingCash: 200_000 },
  ]);
});

test('does not resend a sale that the backup holds', async () => {
  const device = await startCashierDevice();
  await recordSyncedSale(device);
  advanceClock(millisecondsInHour);

  device.server.createBackup()();
  await device.sync();

  expect(device.server.getRequests('POST /transactions')).toHaveLength(1);
});

test('resends a sale that was acknowledged but not yet pulled', async () => {
  const device = await startCashierDevice();
  const restoreBackup = device.server.createBackup();
  const removeStub = device.server.stubRoute('GET /sync', createErrorResponse(503, 'down', 'Down'));
  const saleId = await recordSyncedSale(device);

  restoreBackup();
  removeStub();
  await device.sync();

  expect(listSaleIds(device)).toEqual([saleId]);
});

test('resends everything again after a second restore', async () => {
  const device = await startCashierDevice();
  const restoreBackup = device.server.createBackup();
  const firstSaleId = await recordSyncedSale(device);
  restoreBackup();
  const secondSaleId = await recordSyncedSale(device);

  restoreBackup();
  await device.sync();

  expect(listSaleIds(device)).toEqual([firstSaleId, secondSaleId]);
});

test("a resent sale opens with the server's new id", async () => {
  const device = await startCashierDevice();
  const restoreBackup = device.server.createBackup();
  const saleId = await recordSyncedSale(device);

  restoreBackup();
  await device.sync();

  const { receipts } = device.runtime.localRecordsStore.getState();
  const [{ id }] = device.server.getRecords('transactions');
  expect(findLocalSale({ receipts, transactions: [] }, saleId).id).toBe(id);
});

test('resends a sale that an Admin had recorded from review', async () => {
  const device = await startCashierDevice();
  const restoreBackup = device.server.createBackup();
  device.network.setSwitches({ isRejectingWrites: true });
  const saleId = await recordSyncedSale(device);
  device.network.setSwitches({ isRejectingWrites: false });
  const [review] = device.server.getRecords('reviews');
  device.server.saveRecord('reviews', { ...review, status: 'recorded' });
  await device.sync();

  restoreBackup();
  await device.sync();

  expect(listSaleIds(device)).toEqual([saleId]);
});

describe('the cashier has signed out', () => {
  async function restoreUnderAdmin() {
    const device = await startCashierDevice();
    const restoreBackup = device.server.createBackup();
    const saleId = await recordSyncedSale(device);
    await device.runtime.sessionActions.signOut();
    restoreBackup();
    await device.signIn('admin');
    return { device, saleId };
  }

  test('their sale is resent when they sign in again', async () => {
    const { device, saleId } = await restoreUnderAdmin();

    await device.signIn('cashier');

    expect(device.server.getRecords('transactions')).toMatchObject([
      { clientId: saleId, cashierName: 'Sari' },
    ]);
  });

  test('an Admin can send their sale to review, with its number', async () => {
    const { device } = await restoreUnderAdmin();

    await device.runtime.outboxActions.sendEntriesToReview(getEntries(device)[0].staffId);

    expect(device.server.getRecords('reviews')).toMatchObject([
      { staffName: 'Sari', payload: { receiptNo: expect.stringMatching(/-0001$/) } },
    ]);
  });
});

test.each([
  [6, 1],
  [8, 0],
])('after %i days, %i acknowledged entry is stored', async (dayCount, expectedCount) => {
  const device = await startCashierDevice();
  await recordSyncedSale(device);

  advanceClock(dayCount * millisecondsInDay);
  await device.sync();

  expect(await device.runtime.acknowledgedEntries.listEntries()).toHaveLength(expectedCount);
});

test('the review of a resent sale names its item, people and branch', async () => {
  const device = await startCashierDevice();
  const restoreBackup = device.server.createBackup();
  await recordSyncedSale(device);
  restoreBackup();
  const response = createErrorResponse(422, 'sale_service_not_found', 'Unknown item.');
  device.server.stubRoute('POST /transactions', response);

  await device.sync();

  const [{ body }] = device.server.getRequests('POST /reviews');
  const [{ serviceId, barberId }] = body.payload.lines;
  expect(body.names).toEqual({
    [serviceId]: 'Haircut',
    [barberId]: 'Agus',
    [body.staffId]: CASHIER.name,
    [body.branchId]: BRANCH.name,
  });
});
