import { screen } from '@testing-library/react-native';

import { BRANCH, buildBranch } from '../../../../test/builders';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { BranchesScreen } from '.';

function renderBranches(branches) {
  return renderScreen(BranchesScreen, { records: { branches } });
}

test('shows the time zone, staff count and radius of a branch', async () => {
  await renderBranches([BRANCH]);

  expect(screen.getByRole('button', { name: 'B1' })).toHaveTextContent(/WIB.*2 people.*150 m/);
});

test('marks a branch without coordinates', async () => {
  await renderBranches([{ ...BRANCH, lat: null, lng: null }]);

  expect(screen.getByText('No location')).toBeOnTheScreen();
});

test('opens the form of an archived branch', async () => {
  const branch = buildBranch({ name: 'Bogor', code: 'B2', archived: true });
  const { getCurrentRoute } = await renderBranches([BRANCH, branch]);

  await pressButton(/Bogor/);

  expect(getCurrentRoute()).toMatchObject({ name: 'BranchForm', params: { branchId: branch.id } });
});
