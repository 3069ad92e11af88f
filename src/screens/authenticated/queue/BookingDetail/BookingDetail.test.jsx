import { screen } from '@testing-library/react-native';

import {
  buildBookingAt,
  buildBookingShop,
  getInstant,
  REGULAR,
  setTestTime,
} from '../../../../test/bookings';
import { confirmAction, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { BookingDetailScreen } from '.';

setTestTime('11:20');

function renderBooking(fields, options) {
  const booking = buildBookingAt('11:00', fields);
  const route = { params: { bookingId: booking.id }, records: { bookings: [booking] } };
  return renderScreen(BookingDetailScreen, buildBookingShop({ ...route, ...options }));
}

test.each([/Send confirmation/, /Send reminder/])('%s opens a WhatsApp draft', async (name) => {
  const { adapters } = await renderBooking({ customerId: REGULAR.id });

  await pressButton(name);

  const text = expect.stringContaining('Saturday, 9 January, 11:00 WIB\nSkin fade with Agus');
  expect(adapters.sharing.shares).toEqual([{ type: 'whatsapp', phone: REGULAR.phone, text }]);
});

test.each([
  ['Mark as no-show', 'booked', 'no_show'],
  ['Cancel booking', 'booked', 'cancelled'],
  ['Reinstate booking', 'cancelled', 'booked'],
])('%s changes %s to %s', async (actionName, status, expectedStatus) => {
  const { server } = await renderBooking({ status });

  await confirmAction(actionName);

  expect(server.getRecords('bookings')).toMatchObject([{ status: expectedStatus }]);
});

test("tomorrow's booking can be neither arrived nor a no-show", async () => {
  await renderBooking({ startsAt: getInstant('11:00', '10') });

  expect(screen.queryByRole('button', { name: /Arrived|no-show/ })).toBeNull();
});

test('offline, Arrived stays enabled while Edit does not', async () => {
  const { goOffline } = await renderBooking();

  await goOffline();

  expect(screen.getByRole('button', { name: 'Arrived, Rudi' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
});

test('a barber sees no phone number, even if the device stores it', async () => {
  await renderBooking({ phone: REGULAR.phone, note: 'Call 0812' }, { role: 'barber' });

  expect(screen.getByText('Rudi')).toBeOnTheScreen();
  expect(screen.queryByText(/0812|Send/)).toBeNull();
});
