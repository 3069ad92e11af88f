import { screen } from '@testing-library/react-native';

import { buildBookingAt, buildBookingShop, setTestTime } from '../../../../test/bookings';
import { BRANCH } from '../../../../test/builders';
import { fillFields, pressButton, setSwitch } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { AffectedBookingsScreen } from '../../queue/AffectedBookings';
import { OpeningHoursScreen } from '.';

setTestTime('10:00');

async function renderWithOpenMonday({ bookings = [], stubs } = {}) {
  const records = { branches: [BRANCH], bookings };
  const screens = { AffectedBookings: AffectedBookingsScreen };
  const device = await renderScreen(
    OpeningHoursScreen,
    buildBookingShop({ role: 'admin', records, screens, stubs }),
  );
  await setSwitch('Monday', true);
  return device;
}

async function pickTime(inputName, time) {
  await pressButton(inputName);
  await fillFields({ 'Picker value': time });
  await pressButton('Confirm picker');
}

async function saveHours(server) {
  await pressButton('Save');
  return server.getRecord('branches', BRANCH.id).openingHours;
}

test("copies one day's hours to all days", async () => {
  const { server } = await renderWithOpenMonday();
  await pickTime('Opens, Monday', '10:00');

  await pressButton('Copy to all days, Monday');

  expect((await saveHours(server)).map(({ opensAt }) => opensAt)).toEqual(Array(7).fill('10:00'));
});

test("keeps another phone's change to an untouched day", async () => {
  const { server, sync } = await renderWithOpenMonday();
  const tuesday = { weekday: 2, opensAt: '11:00', closesAt: '18:00' };
  server.saveRecord('branches', { ...BRANCH, openingHours: [tuesday] });
  await sync();

  expect(await saveHours(server)).toMatchObject([{ weekday: 1 }, tuesday]);
});

test('a break splits the day into two periods', async () => {
  const { server } = await renderWithOpenMonday();

  await pressButton('Add break, Monday');

  expect(await saveHours(server)).toEqual([
    { weekday: 1, opensAt: '09:00', closesAt: '15:00' },
    { weekday: 1, opensAt: '16:00', closesAt: '21:00' },
  ]);
});

test('the break of a night that ends in the morning is before midnight', async () => {
  const { server } = await renderWithOpenMonday();
  await pickTime('Opens, Monday', '18:00');
  await pickTime('Closes, Monday', '06:00');

  await pressButton('Add break, Monday');

  expect(await saveHours(server)).toMatchObject([{ closesAt: '21:00' }, { opensAt: '22:00' }]);
});

test('removing a break joins its periods', async () => {
  const { server } = await renderWithOpenMonday();
  await pressButton('Add break, Monday');

  await pressButton('Remove break, Monday');

  expect(await saveHours(server)).toEqual([{ weekday: 1, opensAt: '09:00', closesAt: '21:00' }]);
});

test('says that an earlier closing time is on the next day', async () => {
  await renderWithOpenMonday();

  await pickTime('Closes, Monday', '01:00');

  expect(screen.getByText('Closes next day')).toBeOnTheScreen();
});

test('does not save overlapping periods', async () => {
  const { server } = await renderWithOpenMonday();
  await setSwitch('Tuesday', true);
  await pickTime('Closes, Monday', '02:00');
  await pickTime('Opens, Tuesday', '01:00');

  expect(await saveHours(server)).toEqual([]);
  expect(screen.getAllByText(/Monday: each period must end/)).toHaveLength(2);
});

test('saving lists the bookings affected', async () => {
  const booking = buildBookingAt('11:00');
  const stubs = { 'GET /bookings/conflicts': { items: [{ booking, reason: 'branch_closed' }] } };
  await renderWithOpenMonday({ bookings: [booking], stubs });

  await pressButton('Save');

  expect(await screen.findByText(/Today, 11:00 WIB/)).toBeOnTheScreen();
});
