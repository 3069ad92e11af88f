import { screen } from '@testing-library/react-native';

import { BARBER, BRANCH, buildCustomer, createErrorResponse } from '../../../../test/builders';
import {
  fillFields,
  pressAndLoseResponse,
  pressButton,
  pressControl,
} from '../../../../test/interactions';
import { buildTicket, QUEUE_STUBS, STAFF_WITH_TWO_BARBERS } from '../../../../test/queue';
import { createRecordStubs } from '../../../../test/recordStubs';
import { renderScreen } from '../../../../test/renderScreen';
import { HAIRCUT } from '../../../../test/sales';
import { QueueTicketFormScreen } from '.';

const CUSTOMER = buildCustomer({ name: 'Budi Santoso' });

function renderForm({ records, params } = {}) {
  return renderScreen(QueueTicketFormScreen, {
    role: 'cashier',
    records: { services: [HAIRCUT], customers: [CUSTOMER], ...records },
    stubs: { ...QUEUE_STUBS, ...createRecordStubs('queue', buildTicket) },
    params,
  });
}

function getSentTickets(server) {
  return server.getRequests('POST /queue').map((request) => request.body);
}

test('adds a ticket with a name, a barber and a service', async () => {
  const { server } = await renderForm();

  await fillFields({ Name: 'Yoga' });
  await pressControl('radio', /Agus/);
  await pressControl('checkbox', /Haircut/);
  await pressButton('Add ticket');

  expect(await screen.findByText('Yoga has ticket 1')).toBeOnTheScreen();
  expect(getSentTickets(server)).toMatchObject([
    { branchId: BRANCH.id, name: 'Yoga', barberId: BARBER.id, serviceIds: [HAIRCUT.id] },
  ]);
});

test('needs a name', async () => {
  const { server } = await renderForm();

  await pressButton('Add ticket');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(getSentTickets(server)).toEqual([]);
});

test('takes a saved customer instead of a name', async () => {
  const { server } = await renderForm();

  await pressButton('Choose a saved customer');
  await pressButton(/Budi Santoso/);
  await pressButton('Add ticket');

  await screen.findByText('Budi Santoso has ticket 1');
  expect(getSentTickets(server)).toMatchObject([{ customerId: CUSTOMER.id }]);
});

test('starts with the customer whose detail opened it', async () => {
  await renderForm({ params: { customerId: CUSTOMER.id } });

  await pressButton('Add ticket');

  expect(await screen.findByText('Budi Santoso has ticket 1')).toBeOnTheScreen();
});

test('shows the wait for the chosen barber', async () => {
  await renderForm({
    records: { staff: STAFF_WITH_TWO_BARBERS, queue: [buildTicket({ barberId: BARBER.id })] },
  });

  await pressControl('radio', /Agus/);

  expect(screen.getByText('Estimated wait: ~30 min')).toBeOnTheScreen();
});

test('sends the same id when saving again after a failure', async () => {
  const { server } = await renderForm();
  server.stubRoute('POST /queue', () => {
    throw createErrorResponse(503, 'database_unavailable', 'The server is busy.');
  });
  await fillFields({ Name: 'Yoga' });
  await pressButton('Add ticket');
  await screen.findByText('The server is busy.');

  await pressButton('Add ticket');

  const [firstTicket, secondTicket] = getSentTickets(server);
  expect(secondTicket.id).toBe(firstTicket.id);
});

test('stores the corrected ticket after a lost response', async () => {
  const device = await renderForm();
  await fillFields({ Name: 'Yog' });
  await pressAndLoseResponse(device, 'Add ticket');

  await fillFields({ Name: 'Yoga' });
  await pressControl('checkbox', /Haircut/);
  await pressButton('Add ticket');

  await screen.findByText('Yoga has ticket 1');
  expect(device.server.getRecords('queue')).toMatchObject([
    { name: 'Yoga', serviceIds: [HAIRCUT.id] },
  ]);
});
