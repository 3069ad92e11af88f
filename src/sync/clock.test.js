import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { syncRoutes } from '../../dev/memoryServer/syncRoutes';
import { OPEN_SHIFT, recordSale, startCashierDevice, startOfflineDevice } from '../test/sales';

const EXPENSE = { direction: 'out', amount: 5_000, category: 'expense' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function moveDeviceClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

test('a clock that is set back dates no sale before the last pull, even after a restart', async () => {
  const device = await startOfflineDevice({ shifts: [] });
  const lastServerTime = new Date().toISOString();
  moveDeviceClock(-millisecondsInDay);
  await device.restart();

  expect((await recordSale(device)).createdAt).toBe(lastServerTime);
});

test('a fast clock that is corrected offline dates no sale before the last pull', async () => {
  const device = await startCashierDevice({ shifts: [] });
  const serverTime = new Date().toISOString();
  device.server.stubRoute('GET /sync', (request) => ({
    ...syncRoutes['GET /sync'](request),
    serverTime,
  }));
  moveDeviceClock(millisecondsInDay);
  await device.sync();
  await device.goOffline();
  moveDeviceClock(-millisecondsInDay);

  expect((await recordSale(device)).createdAt).toBe(serverTime);
});

test.each([
  ['sale', (device, shiftId) => recordSale(device, { shiftId })],
  [
    'cash movement',
    ({ runtime }, shiftId) => runtime.outboxActions.addCashMovement({ ...EXPENSE, shiftId }),
  ],
])('a %s is not dated before its offline opening', async (_description, addEntry) => {
  const device = await startOfflineDevice({ shifts: [] });
  moveDeviceClock(2 * millisecondsInHour);
  const shift = await device.runtime.outboxActions.openShift({ openingCash: 100_000 });
  moveDeviceClock(-millisecondsInHour);

  expect((await addEntry(device, shift.id)).createdAt).toBe(shift.openedAt);
});

test('a close is not dated before the sales that it counted', async () => {
  const device = await startOfflineDevice();
  moveDeviceClock(2 * millisecondsInHour);
  const sale = await recordSale(device);
  moveDeviceClock(-millisecondsInHour);

  const { closeShift } = device.runtime.outboxActions;
  const { closedAt } = await closeShift({ shiftId: OPEN_SHIFT.id, countedCash: 150_000 });

  expect(closedAt).toBe(sale.createdAt);
});

test('an opening is not dated before the previous close', async () => {
  const { outboxActions } = (await startOfflineDevice()).runtime;
  moveDeviceClock(2 * millisecondsInHour);
  const { closedAt } = await outboxActions.closeShift({ shiftId: OPEN_SHIFT.id, countedCash: 0 });
  moveDeviceClock(-millisecondsInHour);

  const { openedAt } = await outboxActions.openShift({ openingCash: 100_000 });

  expect(openedAt).toBe(closedAt);
});
