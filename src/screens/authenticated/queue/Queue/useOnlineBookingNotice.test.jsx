import { screen } from '@testing-library/react-native';

import { buildBooking } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';

async function receiveBooking(booking, knownBookings = []) {
  const { server, sync } = await renderApp({
    role: 'cashier',
    records: { bookings: knownBookings },
  });
  server.saveRecord('bookings', booking);
  await sync();
}

test("announces a booking from the shop's page", async () => {
  await receiveBooking(buildBooking({ name: 'Fajar', isOnline: true }));

  expect(screen.getByText(/^New online booking · Fajar/)).toBeOnTheScreen();
});

test('announces its cancellation', async () => {
  const booking = buildBooking({ name: 'Fajar', isOnline: true });

  await receiveBooking({ ...booking, status: 'cancelled' }, [booking]);

  expect(screen.getByText(/^Booking cancelled · Fajar/)).toBeOnTheScreen();
});

test('does not announce a booking that staff made', async () => {
  await receiveBooking(buildBooking({ isOnline: false }));

  expect(screen.queryByText(/New online booking/)).toBeNull();
});
