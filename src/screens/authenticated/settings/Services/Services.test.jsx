import { screen } from '@testing-library/react-native';

import { buildService } from '../../../../test/builders';
import { fillFields, pressButton, pressControl } from '../../../../test/interactions';
import { createRecordStubs } from '../../../../test/recordStubs';
import { renderScreen } from '../../../../test/renderScreen';
import { ServiceFormScreen } from '../ServiceForm';
import { ServicesScreen } from '.';

const services = [
  buildService({ name: 'Skin fade', category: 'Hair' }),
  buildService({ name: 'Matte pomade', category: 'Styling', type: 'product' }),
  buildService({ name: 'Perm', category: 'Hair', archived: true }),
];

test('separates services, products and archived records', async () => {
  await renderScreen(ServicesScreen, { records: { services } });

  expect(screen.getByText('Services · 1')).toBeOnTheScreen();
  expect(screen.getByText('Products · 1')).toBeOnTheScreen();
  expect(screen.getByText('Archived · 1')).toBeOnTheScreen();
});

test('searches by name', async () => {
  await renderScreen(ServicesScreen, { records: { services } });

  await fillFields({ 'Search services and products': 'POMADE' });

  expect(screen.getByText('Matte pomade')).toBeOnTheScreen();
  expect(screen.queryByText('Skin fade')).toBeNull();
});

test('filters by category', async () => {
  await renderScreen(ServicesScreen, { records: { services } });

  await pressControl('radio', 'Hair');

  expect(screen.getByText('Skin fade')).toBeOnTheScreen();
  expect(screen.queryByText('Matte pomade')).toBeNull();
});

test('clearing a search without results also clears the category', async () => {
  await renderScreen(ServicesScreen, { records: { services } });
  await pressControl('radio', 'Hair');
  await fillFields({ 'Search services and products': 'pomade' });

  await pressButton('Clear search');

  expect(screen.getByText('Matte pomade')).toBeOnTheScreen();
});

test('offers an import to a business without services', async () => {
  const { getCurrentRoute } = await renderScreen(ServicesScreen);

  await pressButton('Import from a file');

  expect(getCurrentRoute()).toMatchObject({ name: 'Import', params: { importType: 'services' } });
});

test('lists the first service right after it is saved', async () => {
  await renderScreen(ServicesScreen, {
    screens: { ServiceForm: ServiceFormScreen },
    stubs: createRecordStubs('services', buildService),
  });

  await pressButton('Add service');
  await fillFields({ Name: 'Kids cut', Price: '40.000' });
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Kids cut' })).toBeOnTheScreen();
});
