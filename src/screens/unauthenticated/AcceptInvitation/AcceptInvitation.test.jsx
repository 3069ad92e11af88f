import { screen, waitFor } from '@testing-library/react-native';

import { INVITATION_CODE } from '../../../../dev/memoryServer/authRoutes';
import { buildStaff, createErrorResponse } from '../../../test/builders';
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

test.each([
  [/^Not mine/, 1],
  [/^Yes, I registered it/, 0],
])(
  'after the answer %s, claims the address and retries %i times',
  async (answer, expectedCount) => {
    const { server } = await renderScreen(AcceptInvitationScreen, {
      role: null,
      params: { email: 'sari@example.com' },
      stubs: {
        'POST /auth/claim-email': {},
        'POST /auth/accept': () => {
          throw createErrorResponse(422, 'wrong_account_password', 'Rejected.', {
            unverifiedBusinessName: 'Cukur Kilat',
          });
        },
      },
    });
    await fillFields({ 'Invitation code': 'ABCD2345', Password: 'long-enough' });
    await pressButton('Accept invitation');

    await pressButton(answer);

    await screen.findByText('Rejected.');
    expect(server.getRequests('POST /auth/claim-email')).toHaveLength(expectedCount);
    expect(server.getRequests('POST /auth/accept')).toHaveLength(1 + expectedCount);
  },
);
