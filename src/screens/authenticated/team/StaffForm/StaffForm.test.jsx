import { screen } from '@testing-library/react-native';

import {
  ADMIN,
  BARBER,
  BRANCH,
  buildStaff,
  CASHIER,
  createErrorResponse,
  createSequentialId,
} from '../../../../test/builders';
import {
  confirmAction,
  fillFields,
  pressButton,
  pressControl,
  setSwitch,
} from '../../../../test/interactions';
import { listUploads, pickPicture } from '../../../../test/pictures';
import { createRecordStubs } from '../../../../test/recordStubs';
import { renderScreen } from '../../../../test/renderScreen';
import { StaffFormScreen } from '.';

const EMAIL = 'wulan@example.com';
const INVITEE = { ...CASHIER, email: EMAIL, invitationStatus: 'sent' };
const MEMBER = { ...INVITEE, userId: createSequentialId(), invitationStatus: 'accepted' };

function renderForm(staff) {
  return renderScreen(StaffFormScreen, {
    params: { staffId: staff?.id },
    records: { staff: staff ? [ADMIN, staff] : [ADMIN] },
    stubs: { ...createRecordStubs('staff', buildStaff), 'GET /shifts': { items: [] } },
  });
}

/** Presses the button with `label` and returns the server's newest staff member. */
async function submitForm(server, label) {
  await pressButton(label);
  await screen.findByText(/ saved$|^Sending an invitation/);
  return server.getRecords('staff').at(-1);
}

test('adds a barber to the active branch by name alone', async () => {
  const { server } = await renderForm();

  await fillFields({ Name: 'Bayu' });

  expect(await submitForm(server, 'Save')).toMatchObject({
    name: 'Bayu',
    role: 'barber',
    branchIds: [BRANCH.id],
    email: null,
  });
});

test('invites a cashier', async () => {
  const { server } = await renderForm();

  await pressControl('radio', 'Cashier');
  await fillFields({ Name: 'Wulan', 'E-mail': EMAIL });

  expect(await submitForm(server, 'Send invitation')).toMatchObject({
    email: EMAIL,
    role: 'cashier',
    performsServices: false,
  });
});

test('requires an e-mail address for a cashier', async () => {
  await renderForm();
  await fillFields({ Name: 'Wulan' });
  await pressControl('radio', 'Cashier');

  await pressButton('Save');

  expect(screen.getByText('This field is required.')).toBeOnTheScreen();
});

test('rejects a malformed optional e-mail address', async () => {
  await renderForm(BARBER);

  await fillFields({ 'E-mail': 'agus@' });
  await pressButton('Send invitation');

  expect(screen.getByText(/Enter an e-mail address such as/)).toBeOnTheScreen();
});

test('requires a branch', async () => {
  await renderForm(BARBER);

  await pressControl('checkbox', 'Kemang');
  await pressButton('Save');

  expect(screen.getByText('Choose at least one branch.')).toBeOnTheScreen();
});

test('invites a barber who was added by name', async () => {
  const { server } = await renderForm(BARBER);

  await fillFields({ 'E-mail': EMAIL });

  expect(await submitForm(server, 'Send invitation')).toMatchObject({
    id: BARBER.id,
    email: EMAIL,
  });
});

test('renames an invitee without sending another invitation', async () => {
  const { server } = await renderForm(INVITEE);

  await fillFields({ Name: 'Wulandari' });
  await submitForm(server, 'Save');

  expect(server.getRequests('POST /auth/invite')).toEqual([]);
});

test('keeps a rejected address and shows the reason', async () => {
  const { server } = await renderForm(BARBER);
  server.stubRoute('POST /auth/invite', () => {
    throw createErrorResponse(409, 'staff_email_taken', 'Taken', {
      fields: { email: 'Sari uses it.' },
    });
  });

  await fillFields({ 'E-mail': EMAIL });
  await pressButton('Send invitation');

  expect(await screen.findByText('Sari uses it.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
});

test('shows the address of an account as read-only text', async () => {
  await renderForm(MEMBER);

  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  expect(screen.queryByLabelText('E-mail')).toBeNull();
});

test('gives a cashier who also cuts an override of 0', async () => {
  const { server } = await renderForm(MEMBER);

  await setSwitch('Also performs services', true);
  await fillFields({ 'Commission override': '0' });

  expect(await submitForm(server, 'Save')).toMatchObject({
    performsServices: true,
    commissionPct: 0,
  });
});

test('removes an override that is cleared', async () => {
  const { server } = await renderForm({ ...BARBER, commissionPct: 45 });

  await fillFields({ 'Commission override': '' });

  expect((await submitForm(server, 'Save')).commissionPct).toBeNull();
});

test.each([
  { label: 'Deactivate', active: false, message: 'Agus deactivated' },
  { label: 'Reactivate', active: true, message: 'Agus reactivated' },
])('$label sets active to $active', async ({ label, active, message }) => {
  const { server } = await renderForm({ ...BARBER, active: !active });

  await confirmAction(label);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(server.getRecords('staff').at(-1).active).toBe(active);
});

test('saves a photo', async () => {
  const device = await renderForm(BARBER);
  await pickPicture(device, 'Choose a photo', 'face');

  const { pictureId: id } = await submitForm(device.server, 'Save');

  expect(await listUploads(device.server)).toEqual([{ id, kind: 'staff', content: 'face' }]);
});

test('saves a color as its index in the palette', async () => {
  const { server } = await renderForm(BARBER);

  await pressControl('radio', 'Pink');

  expect(await submitForm(server, 'Save')).toMatchObject({ color: 3 });
});

test('gives a new person a color that nobody has', async () => {
  const { server } = await renderForm();

  await fillFields({ Name: 'Bayu' });

  expect(await submitForm(server, 'Save')).toMatchObject({ color: ADMIN.color + 1 });
});

test('sends no color for a person whom release 1.0 stored without one', async () => {
  const { server } = await renderForm({ ...BARBER, color: undefined, pictureId: undefined });
  await fillFields({ Name: 'Bayu' });

  await submitForm(server, 'Save');

  expect(server.getRequests('PATCH /staff/:id')[0].body).toEqual({ name: 'Bayu' });
});
