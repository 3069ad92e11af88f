import { screen } from '@testing-library/react-native';

import { BRANCH } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';

const BOOKING = {
  id: 'booking',
  branchId: BRANCH.id,
  name: 'Fajar',
  status: 'booked',
  startsAt: '2099-01-09T09:00:00Z',
  endsAt: '2099-01-09T09:30:00Z',
  isOnline: true,
};

async function receiveBooking(booking, knownBookings = []) {
  const { server, sync } = await renderApp({
    role: 'cashier',
    records: { bookings: knownBookings },
  });
  server.saveRecord('bookings', booking);
  await sync();
}

test("announces a booking from the shop's page", async () => {
  await receiveBooking(BOOKING);

  expect(screen.getByText(/^New online booking · Fajar/)).toBeOnTheScreen();
});

test('announces its cancellation', async () => {
  await receiveBooking({ ...BOOKING, status: 'cancelled' }, [BOOKING]);

  expect(screen.getByText(/^Booking cancelled · Fajar/)).toBeOnTheScreen();
});

test('does not announce a booking that staff made', async () => {
  await receiveBooking({ ...BOOKING, isOnline: false });

  expect(screen.queryByText(/New online booking/)).toBeNull();
});
