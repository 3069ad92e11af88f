import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildShift, HttpResponse } from '../../test/builders';
import { holdRoute } from '../../test/holdRoute';
import { renderScreen } from '../../test/renderScreen';
import { OPEN_SHIFT, recordSale } from '../../test/sales';
import { SyncBanner } from './SyncBanner';

function renderBanner(prepare, shifts = [OPEN_SHIFT]) {
  return renderScreen(SyncBanner, { role: 'cashier', records: { shifts }, prepare });
}

test('counts the sales that wait while offline', async () => {
  await renderBanner(async (device) => {
    await device.goOffline();
    await device.runtime.outboxActions.createCustomer({ name: 'Rudi' });
    await recordSale(device);
    await recordSale(device);
  });

  expect(screen.getByText('Offline · 2 sales waiting to sync')).toBeOnTheScreen();
});

test("names the server for a proxy's 502", async () => {
  await renderBanner(async ({ runtime, server }) => {
    server.stubRoute('.*', new HttpResponse(502, '<h1>Bad Gateway</h1>', 'text/html'));
    await runtime.syncEngine.syncNow();
  });

  expect(screen.getByRole('button', { name: 'Server unavailable' })).toBeOnTheScreen();
});

test('opens the sync status', async () => {
  const { getCurrentRoute } = await renderBanner((device) => device.goOffline());

  fireEvent.press(screen.getByRole('button', { name: 'Offline' }));

  expect(getCurrentRoute().name).toBe('SyncStatus');
});

test('stays hidden while one sale is pending', async () => {
  const device = await renderBanner();
  holdRoute(device.server, 'POST /transactions');

  await act(() => recordSale(device));

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

test('reports a rejected sale', async () => {
  await renderBanner(async (device) => {
    device.network.setSwitches({ isRejectingWrites: true });
    await recordSale(device);
  });

  expect(screen.getByText('1 sale needs an Admin’s review')).toBeOnTheScreen();
});

test('reports a stored entry that is corrupt', async () => {
  await renderBanner(async ({ adapters, runtime }) => {
    await adapters.keyValueStorage.setItem('klimis.outbox.corrupt', '{"formatV');
    await runtime.outboxStore.getState().load();
  });

  expect(screen.getByText(/1 entry on this device is damaged/)).toBeOnTheScreen();
});

describe('after a shift was merged', () => {
  async function openSecondShift(device) {
    device.server.saveRecord('shifts', buildShift({ openingCash: 200_000 }));
    await device.runtime.outboxActions.openShift({ openingCash: 50_000 });
  }

  test('says which opening cash applies', async () => {
    await renderBanner(openSecondShift, []);

    expect(screen.getByText(/Rp200.000 applies \(you entered Rp50.000\)/)).toBeOnTheScreen();
  });

  test('dismisses the notice on a tap', async () => {
    await renderBanner(openSecondShift, []);

    fireEvent.press(screen.getByRole('button'));

    expect(screen.queryByRole('button')).not.toBeOnTheScreen();
  });
});
