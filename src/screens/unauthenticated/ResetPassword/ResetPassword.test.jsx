import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/builders';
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
    businessConfirmed: false,
  });
});

test('confirms that a new code was requested', async () => {
  await renderScreen(ResetPasswordScreen, OPTIONS);

  await pressButton('Send a new code');

  expect(await screen.findByText('Check your e-mail for the new code')).toBeOnTheScreen();
});

describe('for an unverified account', () => {
  function rejectUnconfirmedReset({ body }) {
    if (body.businessConfirmed) return {};
    throw createErrorResponse(409, 'business_unconfirmed', 'Rejected.', {
      unverifiedBusinessName: 'Cukur Kilat',
    });
  }

  async function answerQuestion(answer) {
    const device = await renderScreen(ResetPasswordScreen, {
      ...OPTIONS,
      screens: { Register: () => null },
      stubs: { 'POST /auth/reset-password': rejectUnconfirmedReset, 'POST /auth/claim-email': {} },
    });
    await fillFields({ 'Reset code': 'ABCD2345', 'New password': 'long-enough' });
    await pressButton('Save and sign in');
    await screen.findByText('Cukur Kilat');
    await pressButton(answer);
    return device;
  }

  test('confirms the business only after the user does', async () => {
    const { server } = await answerQuestion(/^Yes, I registered it/);

    const requests = server.getRequests('POST /auth/reset-password');
    expect(requests.map(({ body }) => body.businessConfirmed)).toEqual([false, true]);
  });

  test("claims the address from a stranger's business, and continues to New business", async () => {
    const { server, navigationRef } = await answerQuestion(/^Not mine/);

    expect(server.getRequests('POST /auth/claim-email')[0].body).toEqual({
      email: 'sari@example.com',
      code: 'ABCD2345',
      password: 'long-enough',
    });
    expect(navigationRef.getCurrentRoute().name).toBe('Register');
  });
});
