import { screen } from '@testing-library/react-native';

import { ADMIN, BRANCH, buildBranch, CASHIER } from '../../../../test/builders';
import { pressButton, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { BranchPickerScreen } from '.';

const DENPASAR = buildBranch({ name: 'Denpasar', code: 'B2' });
const stubs = {
  'GET /auth/memberships': {
    items: [
      { staffId: ADMIN.id, businessName: 'Pangkas Jaya', role: 'admin' },
      { staffId: 'other-staff-id', businessName: 'Cukur Asgar', role: 'barber' },
    ],
  },
  'POST /auth/switch': {},
};

test('makes the chosen branch active', async () => {
  const { runtime } = await renderScreen(BranchPickerScreen, {
    stubs,
    records: { branches: [BRANCH, DENPASAR] },
  });

  await pressControl('radio', 'Denpasar');

  expect(runtime.sessionStore.getState().activeBranchId).toBe(DENPASAR.id);
});

test('requests a switch to another business after a confirmation', async () => {
  const { server } = await renderScreen(BranchPickerScreen, { stubs });

  await pressButton('Cukur Asgar');
  await pressButton('Switch');

  expect(server.getRequests('POST /auth/switch')[0].body).toEqual({ staffId: 'other-staff-id' });
});

test('tells a user without a branch to ask the Admin', async () => {
  await renderScreen(BranchPickerScreen, {
    stubs,
    role: 'cashier',
    records: { staff: [{ ...CASHIER, branchIds: [] }] },
  });

  expect(await screen.findByText('Ask your Admin to add you to a branch.')).toBeOnTheScreen();
});
