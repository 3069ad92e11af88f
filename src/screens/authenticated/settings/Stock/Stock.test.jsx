import { screen } from '@testing-library/react-native';

import { BRANCH, buildService, buildStockLevel } from '../../../../test/builders';
import { fillFields, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { StockScreen } from '.';

const POMADE = buildService({
  name: 'Pomade',
  type: 'product',
  trackStock: true,
  lowStockThreshold: 3,
});

function renderStock(quantity) {
  const stockLevels = [buildStockLevel({ serviceId: POMADE.id, quantity })];
  return renderScreen(StockScreen, { records: { services: [POMADE], stockLevels } });
}

test('leads to the products when none is tracked', async () => {
  const records = { services: [buildService()] };
  const { getCurrentRoute } = await renderScreen(StockScreen, { records });

  await pressButton('Open products');

  expect(getCurrentRoute().name).toBe('Services');
});

test.each([
  [3, 'Low stock'],
  [0, 'No stock'],
])('marks a quantity of %i as %s', async (quantity, expectedLabel) => {
  await renderStock(quantity);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('shows a quantity above the threshold without a pill', async () => {
  await renderStock(4);

  expect(screen.getByText('4 pcs')).toBeOnTheScreen();
  expect(screen.queryByText('Low stock')).toBeNull();
});

test('shows a search without results', async () => {
  await renderStock(4);

  await fillFields({ 'Search products': 'tonic' });

  expect(screen.getByText('No results for “tonic”')).toBeOnTheScreen();
});

test("opens a product's stock in the chosen branch", async () => {
  const { getCurrentRoute } = await renderStock(4);

  await pressButton(/Pomade/);

  expect(getCurrentRoute().params).toEqual({ serviceId: POMADE.id, branchId: BRANCH.id });
});
