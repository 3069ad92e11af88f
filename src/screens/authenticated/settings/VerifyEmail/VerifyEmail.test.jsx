import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { ChangeEmailScreen } from '../ChangeEmail';
import { MoreScreen } from '../More';
import { VerifyEmailScreen } from '.';

function renderMore(email = 'raka@example.com') {
  const account = { email, emailVerified: false };
  return renderScreen(MoreScreen, {
    screens: { VerifyEmail: VerifyEmailScreen, ChangeEmail: ChangeEmailScreen },
    stubs: {
      'GET /auth/account': () => ({ ...account }),
      'POST /auth/verify-email': ({ body }) => {
        account.emailVerified = body.verificationCode === 'WDJBMJHT';
      },
      'POST /auth/change-email': ({ body }) => {
        account.email = body.email;
      },
    },
  });
}

test('More stops asking once the code is entered', async () => {
  await renderMore();
  await pressButton('Verify e-mail');

  await fillFields({ 'Verification code': 'WDJBMJHT' });
  await pressButton('Verify');

  expect(await screen.findByText('Language')).toBeOnTheScreen();
  expect(screen.queryByText('Your e-mail is not verified')).toBeNull();
});

test('requests a new code', async () => {
  const { server } = await renderMore();
  await pressButton('Verify e-mail');

  await pressButton('Send a new code');

  expect(server.getRequests('POST /auth/send-verification')).toHaveLength(1);
});

test('asks for the code of a corrected address', async () => {
  await renderMore('raka@exmple.com');
  await pressButton('Verify e-mail');
  await pressButton('Wrong address?');

  await fillFields({ 'E-mail': 'raka@example.com', Password: 'my-password' });
  await pressButton('Save and send code');

  expect(await screen.findByText(/code .* raka@example\.com/)).toBeOnTheScreen();
});

test('More asks for an address after its owner has claimed the earlier one', async () => {
  const { navigationRef } = await renderMore(null);

  await pressButton('Add your e-mail');

  expect(navigationRef.getCurrentRoute().name).toBe('ChangeEmail');
});
