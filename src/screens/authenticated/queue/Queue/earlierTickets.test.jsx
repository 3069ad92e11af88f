import { screen } from '@testing-library/react-native';

import { addDaysToDate } from '../../../../domain/dates';
import { buildTicket } from '../../../../test/queue';
import { renderScreen } from '../../../../test/renderScreen';
import { QueueScreen } from '.';

const TODAYS_TICKET = buildTicket({ name: 'Andi', number: 1 });

function renderWithEarlierTicket(ageDays, fields) {
  const date = addDaysToDate(TODAYS_TICKET.date, -ageDays);
  const queue = [TODAYS_TICKET, buildTicket({ name: 'Yoga', number: 41, date, ...fields })];
  return renderScreen(QueueScreen, { role: 'cashier', records: { queue } });
}

test('marks an active ticket of yesterday with its date', async () => {
  await renderWithEarlierTicket(1);

  expect(await screen.findByText(/^Yesterday · Any barber/)).toBeOnTheScreen();
});

test("lists an earlier ticket ahead of today's lower numbers", async () => {
  await renderWithEarlierTicket(3);

  const [firstName] = await screen.findAllByText(/^(Andi|Yoga)$/);

  expect(firstName).toHaveTextContent('Yoga');
});

test("an abandoned ticket adds nothing to today's waits", async () => {
  await renderWithEarlierTicket(2);

  expect(await screen.findByText('Any barber · No wait')).toBeOnTheScreen();
});

test('leaves out a finished ticket of yesterday', async () => {
  await renderWithEarlierTicket(1, { status: 'done' });

  await screen.findByText('Andi');

  expect(screen.queryByText(/Show done and cancelled/)).toBeNull();
});
