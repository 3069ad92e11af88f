import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { ResetPasswordScreen } from '.';

const OPTIONS = {
  role: null,
  params: { email: 'sari@example.com' },
  stubs: { 'POST /auth/forgot-password': {}, 'POST /auth/reset-password': {} },
};

test('sends the code with the new password', async () => {
  const { server } = await renderScreen(ResetPasswordScreen, OPTIONS);

  await fillFields({ 'Reset code': 'ABCD2345', 'New password': 'long-enough' });
  await pressButton('Save and sign in');

  expect(server.getRequests('POST /auth/reset-password')[0].body).toEqual({
    email: 'sari@example.com',
    resetCode: 'ABCD2345',
    password: 'long-enough',
  });
});

test('confirms that a new code was requested', async () => {
  await renderScreen(ResetPasswordScreen, OPTIONS);

  await pressButton('Send a new code');

  expect(await screen.findByText('Check your e-mail for the new code')).toBeOnTheScreen();
});
