import { screen } from '@testing-library/react-native';

import { BARBER, BRANCH, buildCustomer } from '../../../../test/builders';
import { fillFields, pressButton, pressControl } from '../../../../test/interactions';
import { buildTicket, SECOND_BARBER, STAFF_WITH_TWO_BARBERS } from '../../../../test/queue';
import { renderApp } from '../../../../test/renderApp';
import { renderScreen } from '../../../../test/renderScreen';
import { HAIRCUT, OPEN_SHIFT } from '../../../../test/sales';
import { QueueTicketFormScreen } from '.';

const CUSTOMER = buildCustomer({ name: 'Budi Santoso' });

function renderForm({ records, params } = {}) {
  return renderScreen(QueueTicketFormScreen, {
    role: 'cashier',
    records: { services: [HAIRCUT], customers: [CUSTOMER], ...records },
    params,
  });
}

function getSentTickets(server) {
  return server.getRequests('POST /queue').map((request) => request.body);
}

test('adds a ticket with a name, a barber and a service', async () => {
  const { server } = await renderForm();

  await fillFields({ 'Name (optional)': 'Yoga' });
  await pressControl('radio', /Agus/);
  await pressControl('checkbox', /Haircut/);
  await pressButton('Add ticket');

  expect(await screen.findByText('Yoga has ticket 1')).toBeOnTheScreen();
  expect(getSentTickets(server)).toMatchObject([
    { branchId: BRANCH.id, name: 'Yoga', barberId: BARBER.id, serviceIds: [HAIRCUT.id] },
  ]);
});

test('needs no name', async () => {
  await renderForm();

  await pressButton('Add ticket');

  expect(await screen.findByText('Walk-in has ticket 1')).toBeOnTheScreen();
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

test('starts now with the barber who is free', async () => {
  const { server } = await renderForm({
    records: { staff: STAFF_WITH_TWO_BARBERS, queue: [buildTicket({ barberId: BARBER.id })] },
  });

  await pressButton('Start now with Rizky');

  expect(getSentTickets(server)).toMatchObject([{ barberId: SECOND_BARBER.id, startsNow: true }]);
});

test('does not offer Start now while every barber is busy', async () => {
  await renderForm({ records: { queue: [buildTicket({ barberId: BARBER.id })] } });

  expect(screen.queryByText(/Start now/)).toBeNull();
});

test('takes six taps from arrival to receipt, offline and with two barbers', async () => {
  const { server, goOffline, goOnline } = await renderApp({
    role: 'cashier',
    route: { name: 'Home', params: { screen: 'Queue' } },
    records: { services: [HAIRCUT], shifts: [OPEN_SHIFT], staff: STAFF_WITH_TWO_BARBERS },
  });
  await goOffline();

  await pressButton('Add');
  await pressControl('checkbox', /Haircut/);
  await pressButton('Start now with Agus');
  await pressButton('Send to POS, ticket 1');
  await pressButton(/^Pay/);
  await pressButton(/^Confirm/);

  expect(await screen.findByRole('button', { name: 'New sale' })).toBeOnTheScreen();
  await goOnline();
  expect(server.getRecords('queue')).toMatchObject([{ number: 1, status: 'done' }]);
});
