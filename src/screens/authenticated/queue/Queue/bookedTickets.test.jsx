import { screen, within } from '@testing-library/react-native';

import {
  buildBookingAt,
  buildBookingShop,
  getInstant,
  setTestTime,
} from '../../../../test/bookings';
import { ADMIN, BARBER, BRANCH, CASHIER } from '../../../../test/builders';
import { pressButton } from '../../../../test/interactions';
import { buildTicket, SECOND_BARBER } from '../../../../test/queue';
import { renderScreen } from '../../../../test/renderScreen';
import { QueueTicketFormScreen } from '../QueueTicketForm';
import { QueueScreen } from '.';

setTestTime('11:00');

function renderQueue(bookedTime, options) {
  const records = {
    staff: [ADMIN, CASHIER, BARBER],
    queue: [buildTicket({ name: 'Yoga', createdAt: getInstant('10:55') })],
    bookings: [buildBookingAt(bookedTime)],
  };
  return renderScreen(QueueScreen, buildBookingShop({ records, ...options }));
}

test("a walk-in's wait leaves room for a booking", async () => {
  await renderQueue('11:15');

  expect(screen.getByText('Any barber · ~45 min')).toBeOnTheScreen();
});

describe("the wait on a barber's phone", () => {
  function renderWithColleague(interval) {
    const records = {
      staff: [BARBER, SECOND_BARBER],
      queue: [
        buildTicket({ barberId: BARBER.id, status: 'called', createdAt: getInstant('10:50') }),
        buildTicket({ number: 2, name: 'Yoga', createdAt: getInstant('10:55') }),
      ],
      colleagueIntervals: [{ id: 'interval', staffId: SECOND_BARBER.id, ...interval }],
    };
    return renderScreen(QueueScreen, buildBookingShop({ records, role: 'barber' }));
  }

  test.each([
    ['time_off', null],
    ['booking', BRANCH.id],
  ])("includes a colleague's %s", async (kind, branchId) => {
    const times = { startsAt: getInstant('10:55'), endsAt: getInstant('12:00') };

    await renderWithColleague({ kind, branchId, ...times });

    expect(screen.getByText('Any barber · ~30 min')).toBeOnTheScreen();
  });

  test("ignores a colleague's booking in another branch", async () => {
    const times = { startsAt: getInstant('10:55'), endsAt: getInstant('12:00') };

    await renderWithColleague({ kind: 'booking', branchId: 'other', ...times });

    expect(screen.getByText('Any barber · No wait')).toBeOnTheScreen();
  });
});

test('a booking that is 15 minutes late says so', async () => {
  await renderQueue('10:45');

  expect(screen.getByText('Late · Agus · Skin fade')).toBeOnTheScreen();
});

test('offline, Arrived replaces the booking with a ticket ahead of the walk-ins', async () => {
  const { goOffline } = await renderQueue('11:00');
  await goOffline();

  await pressButton('Arrived, Rudi');

  expect(await screen.findByText('Agus · No wait · Booked 11:00')).toBeOnTheScreen();
});

test('a customer who arrives early follows the walk-ins', async () => {
  await renderQueue('11:45');

  await pressButton('Arrived, Rudi');

  expect(await screen.findByText('Agus · ~30 min · Booked 11:45')).toBeOnTheScreen();
});

test.each([
  ['11:00', 1],
  ['11:15', 2],
])('at 11:00, a later arrival booked for %s has position %i', async (time, position) => {
  const queue = [
    buildTicket({ createdAt: getInstant('10:50') }),
    buildTicket({ number: 2, barberId: BARBER.id, bookedAt: getInstant(time) }),
  ];

  await renderScreen(QueueScreen, buildBookingShop({ role: 'barber', records: { queue } }));

  expect(screen.getByText(new RegExp(`^Position ${position} `))).toBeOnTheScreen();
});

test("the ticket has the booking's ticket id, so that no device can create a second", async () => {
  const { server, sync } = await renderQueue('11:00');

  await pressButton('Arrived, Rudi');
  await sync();

  const [{ body }] = server.getRequests('POST /bookings/arrivals');
  expect(body.id).toBe(server.getRecords('bookings')[0].ticketId);
});

test("the ticket's link is the same whichever device records the arrival", async () => {
  const { server, sync } = await renderQueue('11:00');

  await pressButton('Arrived, Rudi');
  await sync();

  const [{ body }] = server.getRequests('POST /bookings/arrivals');
  expect(body.publicToken).toBe(server.getRecords('bookings')[0].ticketId);
});

test("a tablet shows a booking in its barber's column", async () => {
  await renderQueue('11:15', { windowSize: { width: 1180, height: 820 } });

  expect(within(screen.getByLabelText('Agus')).getByText('Rudi')).toBeOnTheScreen();
});

test('Start now skips a barber who is booked soon', async () => {
  const records = { bookings: [buildBookingAt('11:15')] };

  await renderScreen(QueueTicketFormScreen, buildBookingShop({ records }));

  expect(screen.getByText('Start now with Rizky')).toBeOnTheScreen();
});
