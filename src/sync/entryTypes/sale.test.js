import { buildStockLevel } from '../../test/builders';
import { HAIRCUT, recordSale, startOfflineDevice } from '../../test/sales';

const HOUR_MS = 60 * 60 * 1000;

test.each([
  ['before', HOUR_MS, 8],
  ['after', -HOUR_MS, 7],
])('a pending sale made %s a count of 8', async (_order, countOffsetMs, expectedQuantity) => {
  const countedAt = new Date(Date.now() + countOffsetMs).toISOString();
  const level = buildStockLevel({ serviceId: HAIRCUT.id, quantity: 8, countedAt });
  const device = await startOfflineDevice({ stockLevels: [level] });

  await recordSale(device);

  const { stockLevels } = device.runtime.localRecordsStore.getState();
  expect(stockLevels).toMatchObject([{ quantity: expectedQuantity }]);
});
