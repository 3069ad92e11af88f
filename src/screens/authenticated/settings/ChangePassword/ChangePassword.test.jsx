import { screen } from '@testing-library/react-native';

import { ADMIN, createErrorResponse } from '../../../../test/builders';
import { fillFields, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { ChangePasswordScreen } from '.';

async function submitPasswords(response) {
  const device = await renderScreen(ChangePasswordScreen, {
    stubs: { 'POST /auth/change-password': response },
  });
  await fillFields({ 'Current password': 'old-password', 'New password': 'new-password' });
  await pressButton('Save');
  return device;
}

test('stays signed in with the new token', async () => {
  const { runtime } = await submitPasswords({ accessToken: 'new-token', staff: ADMIN });

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  expect(runtime.sessionStore.getState().accessToken).toBe('new-token');
});

test('shows a wrong current password at its field', async () => {
  await submitPasswords(() => {
    throw createErrorResponse(422, 'wrong_password', 'Rejected.', {
      fields: { currentPassword: 'This password is wrong.' },
    });
  });

  expect(await screen.findByText('This password is wrong.')).toBeOnTheScreen();
});
