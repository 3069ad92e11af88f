import { screen } from '@testing-library/react-native';

import { BRANCH, buildService, buildStockLevel, CASHIER } from '../../../../test/builders';
import { fillFields, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { StockDetailScreen } from '.';

const CREATE_ROUTE = 'POST /stock-movements';
const POMADE = buildService({ name: 'Pomade', type: 'product', trackStock: true });
const LEVEL = buildStockLevel({ serviceId: POMADE.id, quantity: 10 });

async function renderDetail(...movements) {
  const view = await renderScreen(StockDetailScreen, {
    params: { serviceId: POMADE.id },
    records: { services: [POMADE], stockLevels: [LEVEL] },
    stubs: { 'GET /stock-movements': { items: movements }, [CREATE_ROUTE]: {} },
  });
  await screen.findByText(/^(No movements yet|Sold)$/);
  return view;
}

async function saveReceipt(quantity) {
  await pressButton('Receive');
  await fillFields({ 'Quantity received': quantity });
  await pressButton('Save');
}

test('shows the new level after a receipt', async () => {
  const { server } = await renderDetail();
  server.stubRoute(CREATE_ROUTE, ({ body }) =>
    server.saveRecord('stockLevels', { ...LEVEL, quantity: LEVEL.quantity + body.quantity }),
  );

  await saveReceipt('12');

  expect(await screen.findByText('22 pcs')).toBeOnTheScreen();
});

test('rejects a receipt of 0', async () => {
  await renderDetail();

  await saveReceipt('0');

  expect(screen.getByText('Enter at least 1.')).toBeOnTheScreen();
});

test('retries a receipt with the same id after a lost response', async () => {
  const { server, network, sync } = await renderDetail();
  network.setSwitches({ isLosingResponses: true });
  await saveReceipt('12');
  network.setSwitches({ isLosingResponses: false });
  await sync();

  await pressButton('Save');

  await screen.findByText('Stock of Pomade updated');
  const [firstRequest, secondRequest] = server.getRequests(CREATE_ROUTE);
  expect(secondRequest.body.id).toBe(firstRequest.body.id);
});

test('previews the difference of a count', async () => {
  await renderDetail();

  await pressButton('Count');
  await fillFields({ 'Quantity counted': '7' });

  expect(screen.getByText('Stock goes from 10 to 7 (−3).')).toBeOnTheScreen();
});

test('saves a count of 0', async () => {
  const { server } = await renderDetail();

  await pressButton('Count');
  await fillFields({ 'Quantity counted': '0' });
  await pressButton('Save');

  await screen.findByText('Stock of Pomade updated');
  expect(server.getRequests(CREATE_ROUTE)).toMatchObject([
    { body: { serviceId: POMADE.id, branchId: BRANCH.id, reason: 'count', quantity: 0 } },
  ]);
});

test('opens the sale of a movement', async () => {
  const { getCurrentRoute } = await renderDetail({
    id: 'movement-1',
    reason: 'sale',
    delta: -1,
    countedQuantity: null,
    note: '',
    transactionId: 'sale-1',
    staffId: CASHIER.id,
    createdAt: '2025-03-03T07:32:00Z',
  });

  await pressButton(/Sold/);

  expect(getCurrentRoute().params).toEqual({ transactionId: 'sale-1' });
});

test('disables changes offline', async () => {
  const { goOffline } = await renderDetail();

  await goOffline();

  expect(screen.getByRole('button', { name: 'Receive' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Count' })).toBeDisabled();
});
