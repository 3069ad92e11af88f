import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { RegisterScreen } from '.';

const VALID_TEXTS = {
  'Business name': 'Pangkas Senja',
  'First branch': 'Kemang',
  'Your name': 'Hendra',
  'E-mail': 'hendra@example.com',
  Password: 'long-enough',
};

test("registers a business in the phone's time zone", async () => {
  const { server } = await renderScreen(RegisterScreen, { role: null });

  await fillFields(VALID_TEXTS);
  await pressButton('Create business');

  expect(server.getRequests('POST /auth/register')[0].body).toEqual({
    businessName: 'Pangkas Senja',
    branchName: 'Kemang',
    name: 'Hendra',
    email: 'hendra@example.com',
    password: 'long-enough',
    timeZone: 'Asia/Jakarta',
  });
});

test.each([
  ['under 8 characters', '1234567', 'Use at least 8 characters.'],
  ['over 72 bytes', 'é'.repeat(37), /too long/],
])('rejects a password %s', async (_, password, expectedMessage) => {
  await renderScreen(RegisterScreen, { role: null });

  await fillFields({ ...VALID_TEXTS, Password: password });
  await pressButton('Create business');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['Privacy policy', '/privacy?lang=en'],
  ['Deleting your data', '/account-deletion?lang=en'],
])("%s opens the server's page %s", async (label, path) => {
  const { runtime } = await renderScreen(RegisterScreen, { role: null });

  await pressButton(label);

  const { apiUrl, sharing } = runtime.adapters;
  expect(sharing.shares).toEqual([{ type: 'url', text: apiUrl + path }]);
});
