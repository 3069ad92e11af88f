import { screen } from '@testing-library/react-native';

import { BUSINESS, createErrorResponse } from '../../../../test/builders';
import { fillFields, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { DeleteAccountScreen } from '.';

const DELETE_ROUTE = 'POST /auth/delete-account';

async function renderForm(options) {
  const device = await renderScreen(DeleteAccountScreen, options);
  await screen.findByLabelText('Password');
  return device;
}

test('signs out after the deletion', async () => {
  const { runtime } = await renderForm({ role: 'cashier', stubs: { [DELETE_ROUTE]: {} } });

  await fillFields({ Password: 'my-password' });
  await pressButton('Delete my account');

  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  expect(runtime.sessionStore.getState().status).toBe('signedOut');
});

test('stays signed in after a wrong password', async () => {
  const { runtime } = await renderForm({ role: 'cashier' });

  await fillFields({ Password: 'not-my-password' });
  await pressButton('Delete my account');

  expect(await screen.findByText('This is not your password.')).toBeOnTheScreen();
  expect(runtime.sessionStore.getState().status).toBe('signedIn');
});

test('offers the last Admin an export', async () => {
  const { navigationRef } = await renderForm();

  await pressButton(/^Export your records/);

  expect(navigationRef.getCurrentRoute().name).toBe('Export');
});

test('sends the business name that the last Admin typed', async () => {
  const { server } = await renderForm({ stubs: { [DELETE_ROUTE]: {} } });

  await fillFields({ 'Business name': BUSINESS.name, Password: 'my-password' });
  await pressButton('Delete account and business');

  expect(server.getRequests(DELETE_ROUTE)[0].body).toEqual({
    businessName: BUSINESS.name,
    password: 'my-password',
  });
});

test('asks for the business name after the other Admin has left', async () => {
  let lastAdminBusinessNames = [];
  await renderForm({
    stubs: {
      'GET /auth/account': () => ({ lastAdminBusinessNames }),
      [DELETE_ROUTE]: () => {
        lastAdminBusinessNames = [BUSINESS.name];
        throw createErrorResponse(422, 'business_name_required', 'You are the last Admin.');
      },
    },
  });

  await fillFields({ Password: 'my-password' });
  await pressButton('Delete my account');

  expect(await screen.findByLabelText('Business name')).toBeOnTheScreen();
});

test('warns about unsent work', async () => {
  await renderForm({
    stubs: {
      'POST /customers': () => {
        throw createErrorResponse(503, 'database_unavailable', 'Try again.');
      },
    },
    prepare: ({ runtime }) => runtime.outboxActions.createCustomer({ name: 'Budi' }),
  });

  expect(screen.getByText('1 entry has not been sent')).toBeOnTheScreen();
});
