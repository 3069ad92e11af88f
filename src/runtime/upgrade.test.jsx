// Release 1.0 wrote the fixture: `storedValues` is a cashier's storage, and `expected` is what the
// hooks of that release returned for it. Never edit it. A later release adds its own.
import { useCustomers } from '../hooks/customers';
import { useLocalShiftDetail } from '../hooks/shifts';
import { useStockLevels } from '../hooks/stock';
import { useLocalSales } from '../hooks/transactions';
import { useVouchers } from '../hooks/vouchers';
import fixture from '../test/fixtures/storageRelease1.0.json';
import { recordHookValues } from '../test/recordHookValues';
import { startDevice } from '../test/startDevice';

const { storedValues, expected } = fixture;
const SERVER_COLLECTIONS = ['branches', 'staff', 'services', 'customers', 'vouchers'];

async function startUpgradedDevice() {
  const records = Object.fromEntries(
    SERVER_COLLECTIONS.map((name) => [name, storedValues[`klimis.records.${name}.0`].value]),
  );
  const device = await startDevice({ role: 'cashier', records });
  await device.goOffline();
  device.adapters.keyValueStorage.values = new Map(
    Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  await device.restart();
  return device;
}

test.each(expected.shifts)(
  'shows the summary of the $syncStatus shift as 1.0 did',
  async (shift) => {
    const values = await recordHookValues(await startUpgradedDevice(), function useShift() {
      return useLocalShiftDetail(shift.id);
    });

    // Release 1.0 showed no commission until the shift had synced.
    const { commissions, ...totals } = shift.summary;
    expect(values.at(-1)).toMatchObject({
      status: shift.status,
      syncStatus: shift.syncStatus,
      summary: commissions ? shift.summary : totals,
    });
  },
);

test.each([
  ['sales', useLocalSales],
  ['customers', useCustomers],
  ['stockLevels', useStockLevels],
  ['vouchers', useVouchers],
])('shows the %s as 1.0 did', async (name, useRecords) => {
  const values = await recordHookValues(await startUpgradedDevice(), useRecords);

  expect(values.at(-1)).toMatchObject(expected[name]);
});

test('keeps the cart of 1.0', async () => {
  const { runtime } = await startUpgradedDevice();

  expect(runtime.cartStore.getState().cart).toMatchObject(expected.cart);
});

test('keeps the preferences of 1.0', async () => {
  const { runtime } = await startUpgradedDevice();

  expect(runtime.preferencesStore.getState()).toMatchObject(expected.preferences);
});

test('sends the pending entries of every type', async () => {
  const { server, goOnline } = await startUpgradedDevice();

  await goOnline();

  expect(server.getRecords('shifts')).toMatchObject([
    { openingCash: 200_000, countedCash: 214_000 },
  ]);
  expect(server.getRecords('transactions')).toMatchObject([
    { total: 121_500, customerName: 'Rudi' },
  ]);
  expect(server.getRecords('cashMovements')).toMatchObject([{ amount: 5_000 }]);
});

test('uploads the failed entries of every type for review', async () => {
  const { server, goOnline } = await startUpgradedDevice();

  await goOnline();

  expect(server.getRecords('reviews').map(({ entryType }) => entryType)).toEqual([
    'open_shift',
    'create_customer',
    'sale',
    'cash_movement',
    'close_shift',
  ]);
});
