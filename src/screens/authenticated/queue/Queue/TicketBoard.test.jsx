import { screen, within } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';

import { buildOpenRecord } from '../../../../test/attendance';
import { BARBER } from '../../../../test/builders';
import { pressButton } from '../../../../test/interactions';
import { buildTicket, STAFF_WITH_TWO_BARBERS } from '../../../../test/queue';
import { renderScreen } from '../../../../test/renderScreen';
import { QueueScreen } from '.';

function renderBoard(ticketFields, records) {
  const queue = [buildTicket({ name: 'Yoga', ...ticketFields })];
  return renderScreen(QueueScreen, {
    role: 'cashier',
    records: { queue, staff: STAFF_WITH_TWO_BARBERS, ...records },
    windowSize: { width: 1180, height: 820 },
  });
}

const getColumn = (name) => within(screen.getByLabelText(name));

test("puts a ticket in its barber's column", async () => {
  await renderBoard({ barberId: BARBER.id });

  expect(getColumn('Agus').getByText('Yoga')).toBeOnTheScreen();
});

test('puts the ticket of a barber who has left under Any barber', async () => {
  await renderBoard({ barberId: 'former' });

  expect(getColumn('Any barber').getByText('Yoga')).toBeOnTheScreen();
});

test('moves a started ticket to the column of the barber who takes it', async () => {
  await renderBoard({ status: 'called' });

  await pressButton('Start, ticket 1');
  await pressButton(/Rizky/);

  expect(getColumn('Rizky').getByText('Yoga')).toBeOnTheScreen();
});

test('names the status of a called ticket', async () => {
  await renderBoard({ status: 'called', calledAt: subMinutes(Date.now(), 3).toISOString() });

  expect(getColumn('Any barber').getByText('Called · 3 min ago')).toBeOnTheScreen();
});

test('does not count a called ticket as waiting', async () => {
  await renderBoard({ barberId: BARBER.id, status: 'called' });

  expect(getColumn('Agus').getByText('1 called')).toBeOnTheScreen();
});

test('shows a barber as not in while only a colleague is clocked in', async () => {
  await renderBoard({}, { openAttendance: [buildOpenRecord({ staffId: BARBER.id })] });

  expect(getColumn('Agus').getByText('Free')).toBeOnTheScreen();
  expect(getColumn('Rizky').getByText('Not in')).toBeOnTheScreen();
});

test.each([
  [10, 'Free in ~20 min'],
  [45, 'Free in ~5 min'],
])('%i minutes into a 30-minute service, the column says "%s"', async (minutes, expected) => {
  const startedAt = subMinutes(Date.now(), minutes).toISOString();

  await renderBoard({ barberId: BARBER.id, status: 'in_service', serviceIds: [], startedAt });

  expect(getColumn('Agus').getByText(expected)).toBeOnTheScreen();
});
