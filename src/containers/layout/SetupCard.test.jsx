import { screen } from '@testing-library/react-native';

import { PosScreen } from '../../screens/authenticated/selling/Pos';
import { SettingsScreen } from '../../screens/authenticated/settings/Settings';
import { ADMIN, BRANCH, buildService, CASHIER } from '../../test/builders';
import { pressButton } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { SetupCard } from './SetupCard';

const NEW_BUSINESS = {
  services: [],
  staff: [ADMIN, CASHIER],
  branches: [{ ...BRANCH, lat: null, lng: null }],
};

test.each([
  ['POS', PosScreen],
  ['Settings', SettingsScreen],
])('%s shows the checklist to the Admin of a new business', async (_, Screen) => {
  await renderScreen(Screen, { records: NEW_BUSINESS });

  expect(screen.getByText('Set up your shop')).toBeOnTheScreen();
});

test.each([
  [/Add a service/, { name: 'ServiceForm' }],
  [/Add a barber/, { name: 'StaffForm', params: { role: 'barber' } }],
  [/Set the location/, { name: 'BranchForm', params: { branchId: BRANCH.id } }],
])('the step %s opens its form', async (stepName, expectedRoute) => {
  const { getCurrentRoute } = await renderScreen(SetupCard, { records: NEW_BUSINESS });

  await pressButton(stepName);

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

test('counts the completed steps', async () => {
  await renderScreen(SetupCard, { records: { ...NEW_BUSINESS, services: [buildService()] } });

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('is hidden once the branch has a service, a barber and a location', async () => {
  const branches = [{ ...BRANCH, lat: -6.2607, lng: 106.8137 }];

  await renderScreen(SetupCard, { records: { services: [buildService()], branches } });

  expect(screen.queryByText('Set up your shop')).toBeNull();
});

test('is hidden from a cashier', async () => {
  await renderScreen(SetupCard, { role: 'cashier', records: NEW_BUSINESS });

  expect(screen.queryByText('Set up your shop')).toBeNull();
});
