import { millisecondsInDay } from 'date-fns/constants';

import { buildResentFields } from './openShift';
import { buildShift } from '../../test/builders';
import { recordSale, startOfflineDevice } from '../../test/sales';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("yesterday's offline shift is stored beside the one that another phone opened today", async () => {
  const device = await startOfflineDevice({ shifts: [] });
  const { openShift, closeShift } = device.runtime.outboxActions;
  const { id: shiftId } = await openShift({ openingCash: 100_000 });
  await recordSale(device, { shiftId });
  await closeShift({ shiftId, countedCash: 150_000 });
  jest.setSystemTime(Date.now() + millisecondsInDay);
  const todaysShift = device.server.saveRecord('shifts', buildShift({ openingCash: 230_000 }));

  await device.goOnline();

  expect(device.server.getRecord('shifts', shiftId).summary.cashDifference).toBe(0);
  expect(device.server.getRecord('shifts', todaysShift.id).status).toBe('open');
});

test("the review of a finished shift's opening carries its closing time", async () => {
  const device = await startOfflineDevice({ shifts: [] });
  const { openShift, closeShift } = device.runtime.outboxActions;
  const { id: shiftId } = await openShift({ openingCash: 100_000 });
  const { closedAt } = await closeShift({ shiftId, countedCash: 100_000 });
  device.network.setSwitches({ isRejectingWrites: true });

  await device.goOnline();

  const { reviews } = device.runtime.localRecordsStore.getState();
  expect(reviews.find(({ clientId }) => clientId === shiftId).payload.closedAt).toBe(closedAt);
});

test('an opening whose future time the server replaced is resent with the stored time', () => {
  const record = buildShift();

  const { payload } = buildResentFields({ payload: { openedAt: '2099-01-01T00:00:00Z' }, record });

  expect(payload.openedAt).toBe(record.openedAt);
});
