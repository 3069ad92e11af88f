import { screen } from '@testing-library/react-native';

import { CASHIER } from '../../../../test/builders';
import { getSession, startCounter, unlockCounter } from '../../../../test/counter';
import {
  confirmAction,
  fillFields,
  pressButton,
  pressControl,
} from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { DeviceFormScreen } from '../DeviceForm';
import { DevicesScreen } from '.';

/** Renders the list on an Admin's phone, and returns the counter that it shows. */
async function renderWithCounter() {
  const counter = await startCounter();
  await renderScreen(DevicesScreen, {
    server: counter.server,
    screens: { DeviceForm: DeviceFormScreen },
  });
  return counter;
}

test('explains counters to a shop that has none', async () => {
  await renderScreen(DevicesScreen);

  expect(await screen.findByText('One device for the whole team')).toBeVisible();
});

test("shows a device's last sync and that it has sent everything", async () => {
  await renderWithCounter();

  expect(await screen.findByRole('button', { name: /Front tablet/ })).toHaveTextContent(
    /Last sync: Today \d\d:\d\d.*All sent/,
  );
});

test('a new idle time reaches the counter', async () => {
  const counter = await renderWithCounter();
  await pressButton(/Front tablet/);

  await pressControl('radio', '15 min');
  await pressButton('Save');
  await screen.findByText('Device saved');
  await counter.sync();

  expect(getSession(counter).counter.device.idleLockMinutes).toBe(15);
});

test('removing a device ends its session', async () => {
  const counter = await renderWithCounter();
  await pressButton(/Front tablet/);

  await confirmAction('Remove device');
  await screen.findByText('Front tablet removed');
  await counter.sync();

  expect(getSession(counter).status).toBe('signedOut');
});

test('a new PIN with a leading zero opens the counter', async () => {
  const counter = await renderWithCounter();
  await pressButton(/Sari/);

  await fillFields({ 'New PIN': '0912' });
  await pressButton('Save');
  await screen.findByText('PIN saved for Sari');
  await counter.sync();

  expect(await unlockCounter(counter, CASHIER, '0912')).toBe(true);
});

test('rejects a PIN of three digits', async () => {
  await renderScreen(DevicesScreen);
  await pressButton(/Sari/);

  await fillFields({ 'New PIN': '912' });
  await pressButton('Save');

  expect(screen.getByText('Enter exactly 4 digits.')).toBeOnTheScreen();
});

test('a person whose PIN is removed leaves the counter', async () => {
  const counter = await renderWithCounter();
  await pressButton(/Sari/);

  await confirmAction('Remove PIN');
  await screen.findByText('PIN removed for Sari');
  await counter.sync();

  expect(getSession(counter).counter.operators.map(({ id }) => id)).not.toContain(CASHIER.id);
});
