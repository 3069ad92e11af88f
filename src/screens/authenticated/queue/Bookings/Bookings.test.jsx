import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import {
  buildBookingAt,
  buildBookingShop,
  getInstant,
  OPEN_BRANCH,
  setTestTime,
} from '../../../../test/bookings';
import { ADMIN, BARBER, BRANCH, CASHIER } from '../../../../test/builders';
import { pressButton, pressControl } from '../../../../test/interactions';
import { SECOND_BARBER } from '../../../../test/queue';
import { renderScreen } from '../../../../test/renderScreen';
import { QueueScreen } from '../Queue';

setTestTime('10:50');

function renderDay(records, options) {
  const route = { params: { view: 'bookings' }, screens: { BookingForm: () => null } };
  return renderScreen(QueueScreen, buildBookingShop({ records, ...route, ...options }));
}

function buildSaturdayBranch(...periods) {
  const openingHours = periods.map(([opensAt, closesAt]) => ({ weekday: 6, opensAt, closesAt }));
  return { ...OPEN_BRANCH, openingHours };
}

const getAvatar = (initials) => screen.getByText(initials, { includeHiddenElements: true });

function listGapTimes() {
  const gaps = screen.queryAllByLabelText(/^Book Agus at/);
  return gaps.map((gap) => gap.props.accessibilityLabel.slice(-5));
}

test('a branch without opening hours has no Bookings view', async () => {
  await renderDay({ branches: [BRANCH] });

  expect(screen.queryByText(/Book/)).toBeNull();
});

test("shows a booking in its barber's column", async () => {
  await renderDay({ bookings: [buildBookingAt('11:30', { barberId: SECOND_BARBER.id })] });

  expect(within(screen.getByLabelText('Rizky')).getByText('Rudi')).toBeOnTheScreen();
});

test('a barber has the same color in the calendar and on the queue board', async () => {
  const otherBranchBarber = { ...SECOND_BARBER, id: '0', branchIds: [] };
  const staff = [ADMIN, CASHIER, BARBER, otherBranchBarber];
  await renderDay({ staff }, { windowSize: { width: 1180, height: 820 } });
  const { color } = StyleSheet.flatten(getAvatar('A').props.style);

  await pressControl('radio', 'Now');

  expect(getAvatar('A')).toHaveStyle({ color });
});

test("labels the times with the branch's zone", async () => {
  await renderDay({ branches: [{ ...OPEN_BRANCH, timeZone: 'Asia/Makassar' }] });

  expect(screen.getByText('WITA')).toBeOnTheScreen();
});

test('gaps exclude the past and bookings', async () => {
  await renderDay({ bookings: [buildBookingAt('11:30')] });

  expect(listGapTimes()).toEqual(['11:00', '12:00', '12:30']);
});

test('a free quarter hour joins the gap beside it', async () => {
  await renderDay({ bookings: [buildBookingAt('11:45')] });

  expect(listGapTimes()).toEqual(['11:00', '12:15']);
});

test('a quarter hour between two bookings takes a near miss', async () => {
  await renderDay({ bookings: [buildBookingAt('11:00'), buildBookingAt('11:45')] });

  expect(screen.getByLabelText('Book Agus at 11:30')).toHaveProp('hitSlop', {
    top: 10,
    bottom: 10,
  });
});

test('gaps exclude a break', async () => {
  await renderDay({ branches: [buildSaturdayBranch(['11:00', '11:30'], ['12:30', '13:00'])] });

  expect(listGapTimes()).toEqual(['11:00', '12:30']);
});

test('gaps exclude time off', async () => {
  const period = { startsAt: getInstant('00:00', '08'), endsAt: getInstant('12:30') };

  await renderDay({ timeOff: [{ id: 'leave', staffId: BARBER.id, label: '', ...period }] });

  expect(listGapTimes()).toEqual(['12:30']);
});

test('a weekly day off has no gaps', async () => {
  await renderDay({ staff: [ADMIN, CASHIER, { ...BARBER, daysOff: [6] }] });

  expect(listGapTimes()).toEqual([]);
});

test('gaps continue past midnight', async () => {
  await renderDay({ branches: [buildSaturdayBranch(['23:30', '01:00'])] });

  expect(listGapTimes()).toEqual(['23:30', '00:00', '00:30']);
});

test('a gap starts a booking with its barber and time', async () => {
  const { getCurrentRoute } = await renderDay();

  await pressButton('Book Agus at 11:30');

  expect(getCurrentRoute()).toMatchObject({
    name: 'BookingForm',
    params: { date: '2027-01-09', barberId: BARBER.id, startsAt: getInstant('11:30') },
  });
});

test('a closed day says so', async () => {
  await renderDay({ branches: [buildSaturdayBranch(['10:00', '13:00'])] });

  await pressControl('radio', 'Sunday, 10 January');

  expect(screen.getByText('Closed on this day')).toBeOnTheScreen();
});

test('a cancelled booking is listed apart from the grid', async () => {
  await renderDay({ bookings: [buildBookingAt('11:30', { status: 'cancelled' })] });
  expect(screen.queryByText('Rudi')).toBeNull();

  await pressButton('Cancelled and no-shows (1)');

  expect(screen.getByText('Rudi')).toBeOnTheScreen();
});

test('offline, Book says that it needs a connection', async () => {
  const { goOffline } = await renderDay();
  await goOffline();

  await pressButton('Book');

  expect(screen.getByText(/booking needs a connection/)).toBeOnTheScreen();
});

test('a barber sees only their own bookings', async () => {
  const otherBooking = buildBookingAt('11:30', { name: 'Eko', barberId: SECOND_BARBER.id });

  await renderDay({ bookings: [buildBookingAt('11:30'), otherBooking] }, { role: 'barber' });

  expect(screen.getByText('Rudi')).toBeOnTheScreen();
  expect(screen.queryByText('Eko')).toBeNull();
});

test('a barber cannot start a booking', async () => {
  await renderDay({}, { role: 'barber' });

  expect(screen.queryByRole('button', { name: /^Book/ })).toBeNull();
});
