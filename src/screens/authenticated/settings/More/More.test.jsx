import { screen } from '@testing-library/react-native';

import { CASHIER, HttpResponse } from '../../../../test/builders';
import { pressButton, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { DARK_COLORS } from '../../../../theme/colors';
import { MoreScreen } from '.';

test("offers a cashier none of the Admin's screens", async () => {
  await renderScreen(MoreScreen, { role: 'cashier' });

  expect(screen.getByText('Transactions')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Reviews|Shift history|Export|Attendance log|Payslips)$/)).toBeNull();
});

test('offers My Commission to a cashier who also cuts', async () => {
  await renderScreen(MoreScreen, {
    role: 'cashier',
    records: { staff: [{ ...CASHIER, performsServices: true }] },
  });

  expect(screen.getByText('My Commission')).toBeOnTheScreen();
});

test('switches the language without a restart', async () => {
  await renderScreen(MoreScreen);

  await pressButton('Language');
  await pressControl('radio', 'Bahasa Indonesia');

  expect(screen.getByText('Lainnya')).toBeOnTheScreen();
});

test('switches the appearance without a restart', async () => {
  await renderScreen(MoreScreen);

  await pressButton('Appearance');
  await pressControl('radio', 'Dark');

  expect(screen.getByText('Appearance')).toHaveStyle({ color: DARK_COLORS.title });
});

test('lists unsent work before signing out', async () => {
  await renderScreen(MoreScreen, {
    prepare: async ({ runtime, goOffline }) => {
      await goOffline();
      await runtime.outboxActions.openShift({ openingCash: 0 });
      await runtime.outboxActions.createCustomer({ name: 'Budi' });
      await runtime.outboxActions.createCustomer({ name: 'Yoga' });
    },
  });

  await pressButton('Sign out');

  expect(screen.getByText('Not sent yet: 1 shift opening, 2 new customers')).toBeOnTheScreen();
});

test('does not call an entry unsent that is in review', async () => {
  await renderScreen(MoreScreen, {
    prepare: async ({ runtime, network }) => {
      network.setSwitches({ isRejectingWrites: true });
      await runtime.outboxActions.createCustomer({ name: 'Budi' });
    },
  });

  await pressButton('Sign out');

  expect(screen.getByText(/1 new customer/)).toHaveTextContent('In review: 1 new customer');
});

test('warns before signing out offline', async () => {
  await renderScreen(MoreScreen, { prepare: ({ goOffline }) => goOffline() });

  await pressButton('Sign out');

  expect(screen.getByText(/Signing in again needs a connection/)).toBeOnTheScreen();
});

test('names the server before signing out during its outage', async () => {
  await renderScreen(MoreScreen, {
    prepare: ({ server }) =>
      server.stubRoute('.*', new HttpResponse(502, '<h1>Bad Gateway</h1>', 'text/html')),
  });

  await pressButton('Sign out');

  expect(screen.getByText(/^The server is unavailable/)).toBeOnTheScreen();
});
