import { screen } from '@testing-library/react-native';

import { buildCustomer } from '../../../../test/builders';
import { fillFields, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { CustomerDetailScreen } from '.';

const ROUTE = 'POST /customers/:id/merge';
const EMPTY_PAGE = { items: [], nextCursor: null };
const BUDI = buildCustomer({ phone: '+6281200000001', pointsBalance: 30 });
const DUPLICATE = buildCustomer({ name: 'Pak Budi', phone: BUDI.phone, pointsBalance: 5 });
const YOGA = buildCustomer({ name: 'Yoga' });

function storeMerge({ server }) {
  server.deleteRecord('customers', DUPLICATE.id);
  return server.saveRecord('customers', { ...BUDI, pointsBalance: 35, mergedIds: [DUPLICATE.id] });
}

function renderDetail(customer, role = 'admin') {
  return renderScreen(CustomerDetailScreen, {
    role,
    params: { customerId: customer.id },
    records: { customers: [BUDI, DUPLICATE, YOGA] },
    stubs: {
      'GET /customers/:id/visits': EMPTY_PAGE,
      'GET /customers/:id/points-ledger': EMPTY_PAGE,
      [ROUTE]: storeMerge,
    },
  });
}

test('suggests only the customers with the same phone or name', async () => {
  await renderDetail(BUDI);

  await pressButton(/Merge a duplicate/);

  expect(screen.getByText('Pak Budi')).toBeOnTheScreen();
  expect(screen.queryByText('Yoga')).toBeNull();
});

test('never offers the customer as their own duplicate', async () => {
  await renderDetail(YOGA);
  await pressButton(/Merge a duplicate/);

  await fillFields({ 'Search by name or phone': 'Yoga' });

  expect(screen.getByText('No results for “Yoga”')).toBeOnTheScreen();
});

test('shows the combined points before merging', async () => {
  await renderDetail(BUDI);
  await pressButton(/Merge a duplicate/);

  await pressButton(/Pak Budi/);

  expect(screen.getByLabelText('Points: 35')).toBeOnTheScreen();
});

test('merges the chosen duplicate into the open customer', async () => {
  const { server } = await renderDetail(BUDI);
  await pressButton(/Merge a duplicate/);
  await pressButton(/Pak Budi/);

  await pressButton('Merge');

  await screen.findByText('Merged into Budi Santoso');
  expect(server.getRequests(ROUTE)).toMatchObject([
    { path: `/customers/${BUDI.id}/merge`, body: { duplicateId: DUPLICATE.id } },
  ]);
});

test('shows the survivor after another phone merges the open customer', async () => {
  const device = await renderDetail(DUPLICATE);

  storeMerge(device);
  await device.sync();

  expect(await screen.findByRole('heading', { name: 'Budi Santoso' })).toBeOnTheScreen();
});

test('a cashier is not offered a merge', async () => {
  await renderDetail(BUDI, 'cashier');

  await screen.findByText('No points yet');

  expect(screen.queryByText('Merge a duplicate')).toBeNull();
});
