import { screen } from '@testing-library/react-native';

import { ADMIN, createErrorResponse } from '../../../../test/builders';
import { fillFields, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { startDevice } from '../../../../test/startDevice';
import { ChangePasswordScreen } from '.';

async function submitPasswords(options) {
  const device = await renderScreen(ChangePasswordScreen, options);
  await fillFields({ 'Current password': 'old-password', 'New password': 'new-password' });
  await pressButton('Save');
  return device;
}

test('stays signed in with the new token', async () => {
  // The next sync sends the new token, so the server must have issued it.
  const { server, runtime: otherRuntime } = await startDevice();
  const { accessToken } = otherRuntime.sessionStore.getState();
  server.stubRoute('POST /auth/change-password', { accessToken, staff: ADMIN });

  const { runtime, sync } = await submitPasswords({ server });
  await screen.findByText('Password changed');
  await sync();

  expect(runtime.sessionStore.getState().accessToken).toBe(accessToken);
});

test('shows a wrong current password at its field', async () => {
  function rejectPassword() {
    throw createErrorResponse(422, 'wrong_password', 'Rejected.', {
      fields: { currentPassword: 'This password is wrong.' },
    });
  }

  await submitPasswords({ stubs: { 'POST /auth/change-password': rejectPassword } });

  expect(await screen.findByText('This password is wrong.')).toBeOnTheScreen();
});
