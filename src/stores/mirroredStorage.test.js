import { getEntries, recordSale, startCashierDevice, startOfflineDevice } from '../test/sales';

async function restartWithoutAsyncStorage(device) {
  device.adapters.keyValueStorage.values.clear();
  await device.restart();
}

describe('AsyncStorage loses everything', () => {
  test('an unsent shift and its sale are sent after signing in again', async () => {
    const device = await startOfflineDevice({ shifts: [] });
    const shift = await device.runtime.outboxActions.openShift({ openingCash: 100_000 });
    const { clientId } = await recordSale(device, { shiftId: shift.id });

    await restartWithoutAsyncStorage(device);
    await device.goOnline();
    await device.signIn('cashier');

    expect(device.server.getRecords('transactions')).toMatchObject([
      { clientId, shiftId: shift.id },
    ]);
  });

  test('Sign in explains that the session has ended', async () => {
    const device = await startOfflineDevice();
    await recordSale(device);

    await restartWithoutAsyncStorage(device);

    expect(device.runtime.sessionStore.getState().isExpired).toBe(true);
  });

  test('a sale that was sent does not return', async () => {
    const device = await startCashierDevice();
    await recordSale(device);
    await device.sync();

    await restartWithoutAsyncStorage(device);

    expect(getEntries(device)).toEqual([]);
  });

  test('an entry without a copy, as release 1.0 stored it, got one at the last start', async () => {
    const device = await startOfflineDevice();
    await recordSale(device);
    device.adapters.fileStorage.values.clear();
    await device.restart();

    await restartWithoutAsyncStorage(device);

    expect(getEntries(device)).toHaveLength(1);
  });
});

test('a corrupt entry is recovered from its copy', async () => {
  const device = await startOfflineDevice();
  const { clientId } = await recordSale(device);
  await device.adapters.keyValueStorage.setItem(`klimis.outbox.${clientId}`, '{"formatV');

  await device.restart();

  expect(getEntries(device)).toMatchObject([{ id: clientId }]);
});

test('a sale is saved even if its copy cannot be', async () => {
  const device = await startOfflineDevice();
  device.adapters.fileStorage.failsWrites = true;

  await recordSale(device);

  expect(getEntries(device)).toHaveLength(1);
});
