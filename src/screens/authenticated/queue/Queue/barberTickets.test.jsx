import { screen } from '@testing-library/react-native';

import { BARBER, buildCustomer, BUSINESS } from '../../../../test/builders';
import { fillFields, pressButton } from '../../../../test/interactions';
import { buildTicket, SECOND_BARBER } from '../../../../test/queue';
import { renderApp } from '../../../../test/renderApp';

const CUSTOMER = buildCustomer({ notes: 'Low fade' });

async function renderBarberQueue({ barberId, sharesNotesWithBarbers = true, customers = [] }) {
  const ticket = buildTicket({ name: 'Yoga', customerId: CUSTOMER.id, barberId });
  const device = await renderApp({
    role: 'barber',
    records: { business: { ...BUSINESS, sharesNotesWithBarbers }, customers, queue: [ticket] },
    stubs: {
      'GET /queue/notes': { items: [{ ticketId: ticket.id, notes: CUSTOMER.notes }] },
      'PUT /queue/:id/note': ({ body }) => ({ ticketId: ticket.id, ...body }),
    },
  });
  return { ...device, ticket };
}

test('announces a ticket for any barber that becomes theirs', async () => {
  const { server, sync, ticket } = await renderBarberQueue({ barberId: null });

  server.saveRecord('queue', { ...ticket, status: 'in_service', barberId: BARBER.id });
  await sync();

  expect(screen.getByText('Ticket 1 is now yours · Yoga')).toBeOnTheScreen();
});

test('does not announce a ticket that goes to a colleague', async () => {
  const { server, sync, ticket } = await renderBarberQueue({ barberId: null });

  server.saveRecord('queue', { ...ticket, status: 'in_service', barberId: SECOND_BARBER.id });
  await sync();

  expect(screen.queryByText(/is now yours/)).toBeNull();
});

test('edits the haircut note of their own ticket', async () => {
  const { server } = await renderBarberQueue({ barberId: BARBER.id });

  await pressButton(/Yoga/);
  await pressButton('Edit haircut note');
  await fillFields({ 'Haircut note': 'Low fade, guard 2' });
  await pressButton('Save');

  expect(server.getRequests('PUT /queue/:id/note')).toMatchObject([
    { body: { notes: 'Low fade, guard 2' } },
  ]);
});

test.each([
  ["a colleague's ticket", { barberId: SECOND_BARBER.id }],
  ['a business that shares none', { barberId: BARBER.id, sharesNotesWithBarbers: false }],
])('shows no note of %s, even if the device holds the customer', async (_name, options) => {
  await renderBarberQueue({ ...options, customers: [CUSTOMER] });

  await pressButton(/Yoga/);

  expect(screen.queryByText(/Low fade|haircut note/)).toBeNull();
});
