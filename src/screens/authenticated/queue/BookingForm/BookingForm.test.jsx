import { screen } from '@testing-library/react-native';

import {
  buildBookingAt,
  buildBookingShop,
  FADE,
  getInstant,
  REGULAR,
  setTestTime,
} from '../../../../test/bookings';
import { BARBER } from '../../../../test/builders';
import {
  fillFields,
  pressAndLoseResponse,
  pressButton,
  pressControl,
} from '../../../../test/interactions';
import { SECOND_BARBER } from '../../../../test/queue';
import { renderScreen } from '../../../../test/renderScreen';
import { BookingDetailScreen } from '../BookingDetail';
import { QueueScreen } from '../Queue';
import { BookingFormScreen } from '.';

setTestTime('10:00');

const LAST_VISIT = {
  lines: [
    { serviceId: 'pomade', barberId: null },
    { serviceId: FADE.id, barberId: SECOND_BARBER.id },
  ],
};

function renderInShop(component, { params, bookings = [] } = {}) {
  const screens = { BookingForm: BookingFormScreen, BookingDetail: BookingDetailScreen };
  const stubs = { 'GET /customers/:id/visits': { items: [LAST_VISIT], nextCursor: null } };
  return renderScreen(
    component,
    buildBookingShop({ params, screens, stubs, records: { bookings } }),
  );
}

const renderForm = (params, bookings) => renderInShop(BookingFormScreen, { params, bookings });

test('a regular is booked for another day in 6 taps, as at their last visit', async () => {
  const { server } = await renderInShop(QueueScreen);
  const taps = [
    ['radio', 'Bookings'],
    ['button', 'Book'],
    ['button', /Rudi Hartono/],
    ['radio', 'Sunday, 10 January'],
    ['radio', '12:00'],
    ['button', 'Book Sun, 10 Jan, 12:00'],
  ];

  for (const [role, name] of taps) await pressControl(role, name);

  await screen.findByText('Send confirmation');
  expect(taps).toHaveLength(6);
  expect(server.getRecords('bookings')).toMatchObject([
    {
      customerId: REGULAR.id,
      serviceIds: [FADE.id],
      barberId: SECOND_BARBER.id,
      startsAt: getInstant('12:00', '10'),
    },
  ]);
});

test("a gap's barber is kept instead of the last visit's", async () => {
  const { server } = await renderForm({ barberId: BARBER.id, startsAt: getInstant('11:00') });

  await pressButton(/Rudi Hartono/);
  await screen.findByText('Last time: Skin fade with Rizky');
  await pressButton('Book Sat, 9 Jan, 11:00');

  expect(server.getRecords('bookings')).toMatchObject([{ barberId: BARBER.id }]);
});

test('books a name and phone with any barber', async () => {
  const { server } = await renderForm();

  await pressButton(/Name and phone only/);
  await fillFields({ Name: 'Eko', Phone: '0812 0000 0002' });
  await pressControl('checkbox', 'Skin fade');
  await pressControl('radio', '11:00');
  await pressButton(/^Book /);

  const [{ body }] = server.getRequests('POST /bookings');
  expect(body).toMatchObject({
    name: 'Eko',
    phone: '0812 0000 0002',
    customerId: null,
    barberId: null,
  });
});

test('requires a time', async () => {
  await renderForm({ customerId: REGULAR.id });

  await pressButton('Book');

  expect(await screen.findByText('Choose a time.')).toBeOnTheScreen();
});

test('says so when another device takes the chosen time', async () => {
  const { server, sync } = await renderForm({ customerId: REGULAR.id });
  await pressControl('radio', '11:00');

  server.saveRecord('bookings', buildBookingAt('11:15', { barberId: SECOND_BARBER.id }));
  await sync();

  expect(await screen.findByText(/does not fit at 11:00/)).toBeOnTheScreen();
});

test('the button drops a time that is no longer free', async () => {
  const { server, sync } = await renderForm({ customerId: REGULAR.id });
  await pressControl('radio', '11:00');

  server.saveRecord('bookings', buildBookingAt('11:15', { barberId: SECOND_BARBER.id }));
  await sync();

  expect(await screen.findByRole('button', { name: 'Book' })).toBeOnTheScreen();
});

test('the button drops the time when the next customer has no services yet', async () => {
  await renderForm({ customerId: REGULAR.id });
  await pressControl('radio', '11:00');

  await pressButton(/Rudi Hartono/);
  await pressButton(/Name and phone only/);

  expect(await screen.findByRole('button', { name: 'Book' })).toBeOnTheScreen();
});

test('a corrected retry after a lost response moves the one booking', async () => {
  const device = await renderForm({ customerId: REGULAR.id });
  await pressControl('radio', '11:00');
  await pressAndLoseResponse(device, /^Book /);

  await pressControl('radio', '11:15');
  await pressButton(/^Book /);

  await screen.findByText('Send confirmation');
  expect(device.server.getRecords('bookings')).toMatchObject([{ startsAt: getInstant('11:15') }]);
});

test.each([
  ['booked', {}],
  ['cancelled', { status: 'booked' }],
])('moving a %s booking sends the new start and %j', async (status, otherChanges) => {
  const booking = buildBookingAt('11:00', { status });
  const { server } = await renderForm({ bookingId: booking.id }, [booking]);

  await pressControl('radio', '11:15');
  await pressButton(/^Save/);

  const [{ body }] = server.getRequests('PATCH /bookings/:id');
  expect(body).toEqual({ startsAt: getInstant('11:15'), ...otherChanges });
});

test('offline, saving is disabled and says why', async () => {
  const { goOffline } = await renderForm({ customerId: REGULAR.id });

  await goOffline();

  expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});
