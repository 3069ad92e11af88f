import { screen, waitFor } from '@testing-library/react-native';

import { CASHIER } from '../../../test/builders';
import { fillFields, pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { getCredentials } from '../../../test/startDevice';
import { SignInScreen } from '.';

const { email, password } = getCredentials('cashier');

test('signs in with an e-mail address and a password', async () => {
  const { runtime } = await renderScreen(SignInScreen, { role: null });

  await fillFields({ 'E-mail': email, Password: password });
  await pressButton('Sign in');

  await waitFor(() => expect(runtime.sessionStore.getState().staff?.id).toBe(CASHIER.id));
});

test('keeps the typed address after a wrong password', async () => {
  await renderScreen(SignInScreen, { role: null });

  await fillFields({ 'E-mail': email, Password: 'incorrect' });
  await pressButton('Sign in');

  expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
});

test('rejects a malformed address', async () => {
  await renderScreen(SignInScreen, { role: null });

  await fillFields({ 'E-mail': 'sari', Password: password });
  await pressButton('Sign in');

  expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
});

test('says when the server is unreachable', async () => {
  const { goOffline } = await renderScreen(SignInScreen, { role: null });
  await goOffline();

  await fillFields({ 'E-mail': email, Password: password });
  await pressButton('Sign in');

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
});
