import { screen, waitFor } from '@testing-library/react-native';

import {
  buildBookingAt,
  buildBookingShop,
  getInstant,
  setTestTime,
} from '../../../../test/bookings';
import { BARBER } from '../../../../test/builders';
import { confirmAction, pressButton, pressControl, setSwitch } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { StaffFormScreen } from '../StaffForm';
import { StaffScheduleScreen } from '.';

setTestTime('10:00');

const BOOKING = buildBookingAt('11:00');
const WITH_CONFLICT = {
  records: { bookings: [BOOKING] },
  stubs: {
    'GET /bookings/conflicts': { items: [{ booking: BOOKING, reason: 'time_off' }] },
    'GET /shifts': { items: [], nextCursor: null },
  },
  screens: { AffectedBookings: () => null },
};
const CONFLICTS_ROUTE = { name: 'AffectedBookings', params: { barberId: BARBER.id } };

function renderForBarber(component, options) {
  const params = { staffId: BARBER.id };
  return renderScreen(component, buildBookingShop({ role: 'admin', params, ...options }));
}

async function addTimeOff({ isAllDay }) {
  await pressButton('Add');
  await setSwitch('All day', isAllDay);
  await pressButton('Save');
}

test('saves weekly days off', async () => {
  const { server } = await renderForBarber(StaffScheduleScreen);

  await pressControl('checkbox', 'Sunday');
  await pressControl('checkbox', 'Monday');
  await pressButton('Save');

  expect(server.getRecord('staff', BARBER.id).daysOff).toEqual([1, 7]);
});

test.each([
  [true, getInstant('00:00'), getInstant('00:00', '10')],
  [false, getInstant('12:00'), getInstant('13:00')],
])("time off with isAllDay=%s is in the branch's zone", async (isAllDay, startsAt, endsAt) => {
  const { server } = await renderForBarber(StaffScheduleScreen);

  await addTimeOff({ isAllDay });

  expect(server.getRecords('timeOff')).toMatchObject([{ staffId: BARBER.id, startsAt, endsAt }]);
});

test('removes time off', async () => {
  await renderForBarber(StaffScheduleScreen);
  await addTimeOff({ isAllDay: true });

  await pressButton('Remove time off, 9 Jan');
  await pressButton('Remove');

  expect(await screen.findByText('No time off planned')).toBeOnTheScreen();
});

test('adding time off lists the bookings affected', async () => {
  const { getCurrentRoute } = await renderForBarber(StaffScheduleScreen, WITH_CONFLICT);

  await addTimeOff({ isAllDay: true });

  await waitFor(() => expect(getCurrentRoute()).toMatchObject(CONFLICTS_ROUTE));
});

test('deactivating a barber lists the bookings affected', async () => {
  const { getCurrentRoute } = await renderForBarber(StaffFormScreen, WITH_CONFLICT);

  await confirmAction('Deactivate');

  await waitFor(() => expect(getCurrentRoute()).toMatchObject(CONFLICTS_ROUTE));
});
