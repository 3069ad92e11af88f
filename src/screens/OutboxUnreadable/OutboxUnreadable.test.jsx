import { screen } from '@testing-library/react-native';

import { pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { HAIRCUT, OPEN_SHIFT, recordSale } from '../../test/sales';

const READ_ERROR = new Error('database is locked');

/** Restarts offline with one pending sale, on a storage whose first read of the outbox fails. */
function renderAfterFailedRead() {
  return renderApp({
    role: 'cashier',
    records: { services: [HAIRCUT], shifts: [OPEN_SHIFT] },
    async prepare(device) {
      await device.goOffline();
      await recordSale(device);
      jest.spyOn(device.adapters.keyValueStorage, 'multiGet').mockRejectedValueOnce(READ_ERROR);
      await device.restart();
      // The app calls `start` again when it mounts.
      device.adapters.keyValueStorage.multiGet.mockRejectedValueOnce(READ_ERROR);
    },
  });
}

test('offers nothing but Retry when the outbox cannot be read', async () => {
  await renderAfterFailedRead();

  expect(screen.getByText('Cannot read your saved sales')).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveAccessibleName('Retry');
});

test('reports the failed read', async () => {
  const { adapters } = await renderAfterFailedRead();

  expect(adapters.crashReporter.errors).toContain(READ_ERROR);
});

test('sends the pending sale after a successful Retry', async () => {
  const { goOnline, server } = await renderAfterFailedRead();

  await pressButton('Retry');
  await goOnline();

  expect(server.getRecords('transactions')).toHaveLength(1);
});
