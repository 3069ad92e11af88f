import { screen } from '@testing-library/react-native';

import { buildCustomer, createErrorResponse } from '../../../../test/builders';
import { fillFields, pressButton } from '../../../../test/interactions';
import { createRecordStubs } from '../../../../test/recordStubs';
import { renderScreen } from '../../../../test/renderScreen';
import { CustomerDetailScreen } from '../CustomerDetail';
import { CustomerFormScreen } from '.';

const BUDI = buildCustomer({ phone: '+6281200000001' });

function renderForm({ params, customer = BUDI, stubs, screens } = {}) {
  return renderScreen(CustomerFormScreen, {
    role: 'cashier',
    params,
    screens,
    records: { customers: [customer] },
    stubs: { ...createRecordStubs('customers', buildCustomer), ...stubs },
  });
}

function renderEditForm(options) {
  return renderForm({ params: { customerId: BUDI.id }, ...options });
}

describe('a new customer', () => {
  test('is saved with a normalized phone', async () => {
    const { server, sync } = await renderForm();

    await fillFields({ Name: ' Yoga ', Phone: '0812-0000-0002' });
    await pressButton('Save');
    await sync();

    expect(server.getRecords('customers').at(-1)).toMatchObject({
      name: 'Yoga',
      phone: '+6281200000002',
    });
  });

  test('is kept on the device while offline', async () => {
    const { goOffline } = await renderForm({ screens: { CustomerDetail: CustomerDetailScreen } });
    await goOffline();

    await fillFields({ Name: 'Yoga' });
    await pressButton('Save');

    expect(await screen.findByText(/^Saved on this device/)).toBeOnTheScreen();
  });

  test.each([
    ['Yoga', 'Name'],
    ['+62 812-9', 'Phone'],
  ])('starts with the search "%s" as their %s', async (query, label) => {
    await renderForm({ params: { query } });

    expect(screen.getByLabelText(label)).toHaveDisplayValue(query);
  });

  test.each([
    ['a blank name', { Name: ' ' }, 'This field is required.'],
    ['an incomplete phone', { Name: 'Yoga', Phone: '0812' }, /^Enter a number such as/],
  ])('is rejected with %s', async (_, texts, expectedError) => {
    await renderForm();

    await fillFields(texts);
    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('gets a notice when another customer has the phone', async () => {
    await renderForm();

    await fillFields({ Phone: '62 812 0000 0001' });

    expect(screen.getByText('Budi Santoso has this number')).toBeOnTheScreen();
  });

  test('is not discarded without a question', async () => {
    await renderForm();

    await fillFields({ Name: 'Yoga' });
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a stored customer', () => {
  test('is saved with the changes', async () => {
    const { server } = await renderEditForm();

    await fillFields({ 'Haircut notes': 'Guard 2' });
    await pressButton('Save');
    await screen.findByText('Budi Santoso saved');

    expect(server.getRecords('customers')).toEqual([{ ...BUDI, notes: 'Guard 2' }]);
  });

  test("keeps another phone's change of their number", async () => {
    const { server } = await renderEditForm();
    server.saveRecord('customers', { ...BUDI, phone: '+6281200000009' });

    await fillFields({ 'Haircut notes': 'Guard 2' });
    await pressButton('Save');
    await screen.findByText('Budi Santoso saved');

    expect(server.getRecords('customers')[0].phone).toBe('+6281200000009');
  });

  test('does not match their own phone', async () => {
    await renderEditForm();

    expect(screen.queryByText(/has this number/)).toBeNull();
  });

  test('keeps the typed text after a rejection', async () => {
    const errorResponse = createErrorResponse(404, 'not_found', 'This record was not found.');
    await renderEditForm({ stubs: { 'PATCH /customers/:id': errorResponse } });

    await fillFields({ Name: 'Budi S.' });
    await pressButton('Save');

    expect(await screen.findByText('This record was not found.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Budi S.');
  });

  test('cannot be saved offline', async () => {
    const { goOffline } = await renderEditForm();

    await goOffline();

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('is deleted after a confirmation', async () => {
    function deleteCustomer({ server }) {
      server.deleteRecord('customers', BUDI.id);
      return BUDI;
    }
    const { getCurrentRoute } = await renderEditForm({
      stubs: { 'DELETE /customers/:id': deleteCustomer },
    });

    await pressButton('Delete customer');
    await pressButton('Delete');

    expect(await screen.findByText('Budi Santoso deleted')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Home');
  });

  test.each(['visitCount', 'pointsBalance'])('with a %s is archived instead', async (field) => {
    await renderEditForm({ customer: { ...BUDI, [field]: 1 } });

    await pressButton('Archive customer');

    expect(screen.getByText('Archive Budi Santoso?')).toBeOnTheScreen();
  });
});
