import { act, screen } from '@testing-library/react-native';

import { BRANCH, buildBranch, buildReview, createErrorResponse } from '../test/builders';
import { pressButton, pressControl } from '../test/interactions';
import { renderApp } from '../test/renderApp';
import { getCredentials } from '../test/startDevice';

const TWO_BRANCHES = {
  records: { branches: [BRANCH, buildBranch({ name: 'Denpasar', code: 'B2' })] },
  stubs: { 'GET /auth/memberships': { items: [] } },
};

test.each([
  ['admin', ['POS', 'Queue', 'Customers', 'Shift', 'Reports', 'Settings', 'More']],
  ['cashier', ['POS', 'Queue', 'Customers', 'Shift', 'More']],
  ['barber', ['Queue', 'Attendance', 'My Commission']],
])('shows the tabs of the %s role', async (role, expectedLabels) => {
  await renderApp({ role });

  const labels = screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);

  expect(labels).toEqual(expectedLabels);
});

test("shows the labels of an Admin's inactive tabs on a small phone", async () => {
  await renderApp({ windowSize: { width: 360, height: 640 } });

  expect(screen.getByText('Settings')).toBeOnTheScreen();
});

test("counts pending reviews on the Admin's More tab", async () => {
  await renderApp({ records: { reviews: [buildReview()] } });

  expect(screen.getByRole('tab', { name: 'More, 1 to review' })).toBeOnTheScreen();
});

test('a barber signs out from the Account button in the header', async () => {
  await renderApp({ role: 'barber' });

  await pressButton('Account');
  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a 401 leads to Sign in with an explanation', async () => {
  const { server, sync } = await renderApp();

  server.revokeTokens();
  await sync();

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

test('asks a user of several branches to choose one first', async () => {
  await renderApp(TWO_BRANCHES);

  expect(await screen.findByText('Choose a branch')).toBeOnTheScreen();
});

test('returns to the tabs after switching branch from the header', async () => {
  await renderApp(TWO_BRANCHES);
  await pressControl('radio', 'Kemang');

  await pressButton('Kemang · Pangkas Jaya');
  await pressControl('radio', 'Denpasar');

  expect(await screen.findByRole('button', { name: 'Denpasar · Pangkas Jaya' })).toBeOnTheScreen();
});

test('opens the tabs when a failed first sync is retried', async () => {
  const { runtime, server } = await renderApp({ role: null });
  const restoreSync = server.stubRoute('GET /sync', () => {
    throw createErrorResponse(503, 'unavailable', 'The server is restarting.');
  });
  await act(() => runtime.sessionActions.signIn(getCredentials('cashier')));
  await screen.findByText('The server is restarting.');
  restoreSync();

  await pressButton('Retry');

  expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
});
