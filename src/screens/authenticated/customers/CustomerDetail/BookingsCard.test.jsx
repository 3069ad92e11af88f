import { screen } from '@testing-library/react-native';

import { buildBookingAt, buildBookingShop, REGULAR, setTestTime } from '../../../../test/bookings';
import { BRANCH } from '../../../../test/builders';
import { renderScreen } from '../../../../test/renderScreen';
import { CustomerDetailScreen } from '.';

setTestTime('11:00');

const BOOKINGS = [
  buildBookingAt('10:00', { customerId: REGULAR.id, status: 'no_show' }),
  buildBookingAt('12:00', { customerId: REGULAR.id }),
];

function renderCustomer(records, options) {
  const params = { customerId: REGULAR.id };
  return renderScreen(CustomerDetailScreen, buildBookingShop({ params, records, ...options }));
}

test('counts bookings and no-shows', async () => {
  await renderCustomer({ bookings: BOOKINGS });

  expect(await screen.findByText('2 bookings · 1 no-show')).toBeOnTheScreen();
});

test('says that a customer has no bookings', async () => {
  await renderCustomer({ bookings: [] });

  expect(await screen.findByText('No bookings yet')).toBeOnTheScreen();
});

test('offline, lists the bookings on the device', async () => {
  await renderCustomer({ bookings: BOOKINGS }, { prepare: (device) => device.goOffline() });

  expect(screen.getByText('Today, 12:00 WIB')).toBeOnTheScreen();
});

test('is absent in a branch without opening hours', async () => {
  await renderCustomer({ branches: [BRANCH] });

  expect(screen.queryByText('Bookings')).toBeNull();
});
