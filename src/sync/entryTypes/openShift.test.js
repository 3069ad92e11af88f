import { millisecondsInDay } from 'date-fns/constants';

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
