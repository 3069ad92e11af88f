import { act, fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import { ADMIN, BARBER, CASHIER } from '../../test/builders';
import { convertToCounter, COUNTER_SHOP, PINS, revokeCounter, WRONG_PIN } from '../../test/counter';
import { fillFields, pressButton, pressControl } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { recordSale } from '../../test/sales';
import { getCredentials } from '../../test/startDevice';

const LOCK_TITLE = 'Who is at the counter?';

function renderCounter({ settings, ...options } = {}) {
  const prepare = (device) => convertToCounter(device, settings);
  return renderApp({ ...COUNTER_SHOP, prepare, ...options });
}

async function enterPin(staff, pin = PINS[staff.id]) {
  await pressControl('radio', staff.name);
  for (const digit of pin) await act(async () => fireEvent.press(screen.getByText(digit)));
}

async function signInAs(role) {
  const { email, password } = getCredentials(role);
  await fillFields({ 'E-mail': email, Password: password });
  await pressButton('Sign in');
}

const listTabNames = ({ navigationRef }) => navigationRef.getRootState().routes[0].state.routeNames;

function advanceMinutes(minutes) {
  return act(async () => jest.advanceTimersByTime(minutes * millisecondsInMinute));
}

// Only the clock and intervals are fake, so that a minute does not also run a minute of animations.
const REAL_TIMERS = [
  'setTimeout',
  'clearTimeout',
  'setImmediate',
  'clearImmediate',
  'nextTick',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
];

beforeEach(() => jest.useFakeTimers({ doNotFake: REAL_TIMERS }));
afterEach(() => jest.useRealTimers());

test("an Admin's PIN opens a cashier's tabs", async () => {
  const device = await renderCounter();

  await enterPin(ADMIN);

  expect(listTabNames(device)).toEqual(['Pos', 'Queue', 'Customers', 'Shift', 'More']);
});

test("a barber's PIN opens only the queue and attendance", async () => {
  const device = await renderCounter();

  await enterPin(BARBER);

  expect(listTabNames(device)).toEqual(['Queue', 'Attendance']);
  expect(screen.queryByRole('button', { name: 'Account' })).toBeNull();
});

test('More offers no pay, password or sign-out', async () => {
  const device = await renderCounter();
  await enterPin(CASHIER);

  await device.navigate('More');

  expect(screen.getByText('Lock counter')).toBeVisible();
  expect(screen.queryByText(/My pay|password|Sign out/)).toBeNull();
});

test('a wrong PIN says how many tries are left', async () => {
  await renderCounter();

  await enterPin(CASHIER, WRONG_PIN);

  expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeVisible();
});

test('the fifth wrong PIN disables the keypad and shows the wait', async () => {
  await renderCounter();

  await enterPin(CASHIER, WRONG_PIN.repeat(5));

  expect(screen.getByText('Too many wrong PINs. Try again in 1:00.')).toBeVisible();
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});

test("the header's name locks the counter, which shows the unsent sales", async () => {
  const device = await renderCounter();
  await enterPin(CASHIER);
  await device.goOffline();
  await act(() => recordSale(device));

  await pressButton(/· Sari$/);

  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  expect(screen.getByText('Offline · 1 sale waiting to sync')).toBeVisible();
});

test('an idle lock during Payment hides it, and the same operator returns to it', async () => {
  await renderCounter({ settings: { idleLockMinutes: 1 } });
  await enterPin(CASHIER);
  await pressButton(/^Haircut, /);
  await pressButton('Pay');

  await advanceMinutes(1.1);
  expect(screen.queryByText(/^Confirm Rp/)).toBeNull();
  await enterPin(CASHIER);

  expect(screen.getByText(/^Confirm Rp50.000/)).toBeVisible();
});

test('a touch restarts the idle time', async () => {
  await renderCounter({ settings: { idleLockMinutes: 1 } });
  await enterPin(CASHIER);
  await advanceMinutes(0.75);

  fireEvent(screen.getByText('Haircut'), 'startShouldSetResponderCapture');
  await advanceMinutes(0.75);

  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

test('says where to set PINs when nobody has one', async () => {
  await renderCounter({ pins: {} });

  expect(screen.getByText('Nobody has a PIN yet')).toBeVisible();
});

test("Admin sign-in rejects a cashier's password", async () => {
  await renderCounter({ stubs: { 'GET /auth/memberships': { items: [{ staffId: CASHIER.id }] } } });
  await pressButton('Admin sign-in');

  await signInAs('cashier');

  expect(await screen.findByText(/Only an Admin of this business/)).toBeOnTheScreen();
});

test("an Admin signs in on a revoked counter and uploads its cashier's sale", async () => {
  const device = await renderCounter();
  await enterPin(CASHIER);
  await device.goOffline();
  await act(() => recordSale(device));
  await revokeCounter(device);
  await device.goOnline();
  expect(await screen.findByText(/It has kept 1 unsent entry/)).toBeVisible();

  await signInAs('admin');
  await device.sync();
  await device.navigate('SyncStatus');
  await pressButton('Upload');

  expect(await screen.findByText('Entries uploaded')).toBeOnTheScreen();
  expect(device.server.getRecords('transactions')).toMatchObject([{ cashierId: CASHIER.id }]);
});
