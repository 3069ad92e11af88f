import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { ResetPasswordScreen } from '../ResetPassword';
import { ForgotPasswordScreen } from '.';

const OPTIONS = {
  role: null,
  params: { email: 'sari@example.com' },
  screens: { ResetPassword: ResetPasswordScreen },
  stubs: { 'POST /auth/forgot-password': {} },
};

test('requests a code and then asks for it', async () => {
  const { server } = await renderScreen(ForgotPasswordScreen, OPTIONS);

  await pressButton('Send code');

  expect(await screen.findByLabelText('Reset code')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/forgot-password')[0].body).toEqual(OPTIONS.params);
});

test('requests no code for a user who already has one', async () => {
  const { server } = await renderScreen(ForgotPasswordScreen, OPTIONS);

  await pressButton('I already have a code');

  expect(await screen.findByLabelText('Reset code')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/forgot-password')).toEqual([]);
});
