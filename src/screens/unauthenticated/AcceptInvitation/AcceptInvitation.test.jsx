import { screen, waitFor } from '@testing-library/react-native';

import { INVITATION_CODE } from '../../../../dev/memoryServer/authRoutes';
import { buildStaff } from '../../../test/builders';
import { fillFields, pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { AcceptInvitationScreen } from '.';

const INVITED_STAFF = buildStaff({ email: 'dimas@example.com' });

async function submitCode(code) {
  const device = await renderScreen(AcceptInvitationScreen, {
    role: null,
    records: { staff: [INVITED_STAFF] },
    params: { email: INVITED_STAFF.email },
  });
  await fillFields({ 'Invitation code': code, Password: 'long-enough' });
  await pressButton('Accept invitation');
  return device;
}

test('signs in the invited person', async () => {
  const { runtime } = await submitCode(INVITATION_CODE);

  await waitFor(() => expect(runtime.sessionStore.getState().staff?.id).toBe(INVITED_STAFF.id));
});

test('shows why a code was rejected', async () => {
  await submitCode('WRONG123');

  expect(await screen.findByText('This code is wrong or has expired.')).toBeOnTheScreen();
});
