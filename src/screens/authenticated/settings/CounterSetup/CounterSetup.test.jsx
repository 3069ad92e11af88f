import { screen, waitFor } from '@testing-library/react-native';

import { BARBER, BRANCH, buildBranch, CASHIER } from '../../../../test/builders';
import { getSession, PINS } from '../../../../test/counter';
import { pressButton, pressControl, setSwitch } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

const BRANCH_ROUTE = 'PATCH /branches/:id';

async function renderSetup(options) {
  const device = await renderApp({
    route: { name: 'CounterSetup' },
    pins: PINS,
    stubs: { [BRANCH_ROUTE]: ({ body }) => ({ ...BRANCH, ...body }) },
    ...options,
  });
  await screen.findByText('Staff PINs');
  return device;
}

async function confirmSetup(device) {
  await pressButton('Turn into a counter');
  await pressButton('Continue');
  await waitFor(() => expect(getSession(device).counter?.operators).toBeTruthy());
}

test('locks the device with the chosen idle time', async () => {
  const device = await renderSetup();
  await pressControl('radio', '15 min');

  await confirmSetup(device);

  expect(screen.getByText('Who is at the counter?')).toBeVisible();
  expect(getSession(device).counter.device).toMatchObject({
    branchId: BRANCH.id,
    idleLockMinutes: 15,
  });
});

test('turns on the shared drawer by default', async () => {
  const device = await renderSetup();

  await confirmSetup(device);

  expect(device.server.getRequests(BRANCH_ROUTE)[0].body).toEqual({ sharedDrawer: true });
});

test('leaves the branch alone if the shared drawer is declined', async () => {
  const device = await renderSetup();
  await setSwitch('Shared drawer', false);

  await confirmSetup(device);

  expect(device.server.getRequests(BRANCH_ROUTE)).toEqual([]);
});

test('needs the PIN of someone who can sell', async () => {
  await renderSetup({ pins: { [BARBER.id]: '0007' } });

  await pressButton('Turn into a counter');

  expect(screen.getByText('First set a PIN for at least one cashier or Admin.')).toBeVisible();
});

test("waits for the unsent entries of another branch, which a counter can't send", async () => {
  const entry = {
    id: 'entry',
    status: 'pending',
    businessId: CASHIER.businessId,
    staffId: CASHIER.id,
    branchId: buildBranch().id,
  };
  await renderSetup({ prepare: ({ runtime }) => runtime.outboxStore.getState().addEntry(entry) });

  await pressButton('Turn into a counter');

  expect(screen.getByText(/unsent entries of another branch/)).toBeVisible();
});
