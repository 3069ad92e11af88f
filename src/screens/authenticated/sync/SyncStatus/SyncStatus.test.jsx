import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../../dev/memoryServer/http';
import { buildReview } from '../../../../test/builders';
import { renderScreen } from '../../../../test/renderScreen';
import { OPEN_SHIFT, recordSale } from '../../../../test/sales';
import { SyncStatusScreen } from '.';

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function renderStatus({ role = 'cashier', reviews = [], prepare } = {}) {
  return renderScreen(SyncStatusScreen, {
    role,
    records: { shifts: [OPEN_SHIFT], reviews },
    prepare,
  });
}

function renderAfterSale(switches) {
  return renderStatus({
    async prepare(device) {
      device.network.setSwitches(switches);
      await recordSale(device);
    },
  });
}

/** `role` sells offline and signs out, then `nextRole` signs in on the same device. */
function renderAfterUserChange(role, nextRole) {
  return renderStatus({
    role,
    async prepare(device) {
      await device.goOffline();
      await recordSale(device);
      await device.runtime.sessionActions.signOut();
      await device.goOnline();
      await device.signIn(nextRole);
    },
  });
}

test('says that everything is synced when the outbox is empty', async () => {
  await renderStatus();

  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});

test('lists a pending sale with its amount and status', async () => {
  await renderAfterSale({ isOffline: true });

  expect(screen.getByRole('button', { name: /Sale \d{8}/ })).toHaveTextContent(/Rp50.000.*Waiting/);
});

test('opens a pending sale', async () => {
  const { getCurrentRoute } = await renderAfterSale({ isOffline: true });

  pressButton(/Sale \d{8}/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'TransactionDetail',
    params: { clientId: expect.any(String) },
  });
});

test('Sync now sends the pending sale', async () => {
  const { network } = await renderAfterSale({ isLosingResponses: true });
  network.setSwitches({ isLosingResponses: false });

  pressButton('Sync now');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test("shows the server's reason on a failed sale", async () => {
  await renderAfterSale({ isRejectingWrites: true });

  expect(screen.getByText('Rejected by the network switch.')).toBeOnTheScreen();
});

test("shows the Admin's reason for a discarded sale", async () => {
  await renderStatus({
    reviews: [buildReview({ status: 'discarded', resolutionReason: 'Rung up twice' })],
  });

  expect(screen.getByText('Rung up twice')).toBeOnTheScreen();
});

test("an Admin sends a departed cashier's entries to review", async () => {
  const { server } = await renderAfterUserChange('cashier', 'admin');

  pressButton('Send to review');
  pressButton('Send');

  await screen.findByText('Sent to review');
  expect(server.getRecords('reviews')).toMatchObject([{ staffName: 'Sari', amount: 50_000 }]);
});

test("a cashier sees another account's entries but cannot send them", async () => {
  await renderAfterUserChange('admin', 'cashier');

  expect(screen.getByText('Hendra')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send to review' })).not.toBeOnTheScreen();
});

test.each([422, 503])('an upload that gets %i is not reported as sent', async (status) => {
  const { server } = await renderAfterUserChange('cashier', 'admin');
  server.stubRoute('POST /reviews', createErrorResponse(status, 'failed', 'Upload failed.'));

  pressButton('Send to review');
  pressButton('Send');

  expect(await screen.findByRole('alert')).toHaveTextContent('Upload failed.');
  expect(screen.queryByText(/Sent to review|Everything is synced/)).not.toBeOnTheScreen();
});

test('says that a rejected sale could not be sent to review', async () => {
  await renderStatus({
    async prepare(device) {
      device.server.stubRoute('POST /reviews', createErrorResponse(422, 'failed', 'Too large.'));
      device.network.setSwitches({ isRejectingWrites: true });
      await recordSale(device);
    },
  });

  expect(screen.getByText(/could not be sent to review: Too large/)).toBeOnTheScreen();
});

test('does not say that everything is synced while offline', async () => {
  await renderStatus({ prepare: (device) => device.goOffline() });

  expect(screen.getByText('Nothing to send')).toBeOnTheScreen();
});

test('Sync now reports a rejected entry instead of success', async () => {
  await renderAfterSale({ isRejectingWrites: true });

  pressButton('Sync now');

  expect(await screen.findByText('1 entry needs an Admin’s review')).toBeOnTheScreen();
});

describe('after a restore', () => {
  async function restoreBackup(device) {
    device.server.createBackup()();
    await device.sync();
  }

  test("an Admin sees the backup's time until they hide it", async () => {
    await renderStatus({ role: 'admin', prepare: restoreBackup });
    expect(screen.getByText(/The backup ends at .*\d\d[:.]\d\d/)).toBeOnTheScreen();

    pressButton('I have done these');
    pressButton('Hide');

    await waitFor(() => expect(screen.queryByText(/The backup ends/)).not.toBeOnTheScreen());
  });

  test('a cashier sees no list of tasks', async () => {
    await renderStatus({ prepare: restoreBackup });

    expect(screen.queryByText(/The backup ends/)).not.toBeOnTheScreen();
  });
});
