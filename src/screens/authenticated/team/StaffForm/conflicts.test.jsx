import { screen } from '@testing-library/react-native';

import {
  ADMIN,
  BARBER,
  BRANCH,
  buildBranch,
  buildShift,
  buildStaff,
  createSequentialId,
} from '../../../../test/builders';
import {
  fillFields,
  pressAndLoseResponse,
  pressButton,
  pressControl,
} from '../../../../test/interactions';
import { listUploads, pickPicture } from '../../../../test/pictures';
import { createRecordStubs } from '../../../../test/recordStubs';
import { renderScreen } from '../../../../test/renderScreen';
import { StaffFormScreen } from '.';

const EMAIL = 'wulan@example.com';
const BOGOR = buildBranch({ name: 'Bogor', code: 'B2' });
const PARTNER = buildStaff({ name: 'Dewi', role: 'admin', userId: createSequentialId() });
const CASHIER = buildStaff({ name: 'Sari', role: 'cashier', userId: createSequentialId() });
const INVITEE = buildStaff({
  name: 'Wulan',
  email: EMAIL,
  branchIds: [BOGOR.id],
  commissionPct: 45,
  invitationStatus: 'sent',
  invitationExpiresAt: '2025-03-01T00:00:00Z',
});
const STAFF_LIST = [ADMIN, PARTNER, CASHIER, BARBER, INVITEE];

function renderForm(staff) {
  return renderScreen(StaffFormScreen, {
    params: { staffId: staff?.id },
    records: { staff: STAFF_LIST, branches: [BRANCH, BOGOR] },
    stubs: {
      ...createRecordStubs('staff', buildStaff),
      'GET /shifts': { items: [buildShift({ cashierId: CASHIER.id, cashierName: 'Sari' })] },
    },
    prepare: ({ runtime }) => runtime.sessionActions.selectBranch(BRANCH.id),
  });
}

async function submitForm(label) {
  await pressButton(label);
  await screen.findByText(/ saved$|^Sending an invitation/);
}

const listNewStaff = (server) =>
  server.getRecords('staff').filter(({ id }) => !STAFF_LIST.some((staff) => staff.id === id));

test("renaming keeps another phone's demotion", async () => {
  const { server, sync } = await renderForm(PARTNER);
  server.saveRecord('staff', { ...PARTNER, role: 'cashier' });
  await sync();

  await fillFields({ Name: 'Dewi L.' });
  await submitForm('Save');

  expect(server.getRecord('staff', PARTNER.id)).toMatchObject({ name: 'Dewi L.', role: 'cashier' });
});

test('says that an invitation has expired', async () => {
  await renderForm(INVITEE);

  expect(screen.getByText('The invitation for Wulan has expired')).toBeOnTheScreen();
});

describe('after a lost response', () => {
  test('stores the corrected override', async () => {
    const device = await renderForm();
    await fillFields({ Name: 'Bayu', 'Commission override': '4' });
    await pressAndLoseResponse(device, 'Save');

    await fillFields({ 'Commission override': '40' });
    await submitForm('Save');

    expect(listNewStaff(device.server)).toMatchObject([{ commissionPct: 40 }]);
  });

  test('invites one person, with the corrected name and address', async () => {
    const device = await renderForm();
    await fillFields({ Name: 'Bay', 'E-mail': 'bay@example.com' });
    await pressAndLoseResponse(device, 'Send invitation');

    await fillFields({ Name: 'Bayu', 'E-mail': 'bayu@example.com' });
    await submitForm('Send invitation');

    expect(listNewStaff(device.server)).toMatchObject([
      { name: 'Bayu', email: 'bayu@example.com' },
    ]);
  });

  test('does not call the stored attempt a duplicate', async () => {
    const device = await renderForm();
    await fillFields({ Name: 'Bayu' });

    await pressAndLoseResponse(device, 'Save');

    expect(screen.queryByText(/already on the staff list/)).toBeNull();
  });
});

describe('a name that is on the staff list', () => {
  async function inviteAgus() {
    await fillFields({ Name: 'agus', 'E-mail': 'agus@example.com' });
    await pressButton('Send invitation');
  }

  test('is pointed out', async () => {
    await renderForm();

    await fillFields({ Name: 'agus' });

    expect(screen.getByText('Agus is already on the staff list')).toBeOnTheScreen();
  });

  test('invites the stored person when it is the same one', async () => {
    const { server } = await renderForm();
    await inviteAgus();

    await submitForm('Same person');

    expect(server.getRecord('staff', BARBER.id).email).toBe('agus@example.com');
  });

  test('uploads the chosen photo for the same person', async () => {
    const device = await renderForm();
    await pickPicture(device, 'Choose a photo', 'face');
    await inviteAgus();

    await submitForm('Same person');

    const { pictureId: id } = device.server.getRequests('POST /auth/invite')[0].body;
    expect(await listUploads(device.server)).toMatchObject([{ id, content: 'face' }]);
  });

  test('adds a person when it is someone else', async () => {
    const { server } = await renderForm();
    await inviteAgus();

    await submitForm('No, add a new person');

    expect(listNewStaff(server)).toMatchObject([{ email: 'agus@example.com' }]);
  });

  test('resends to a pending invitee, and leaves out their override and branches', async () => {
    const { server } = await renderForm();

    await fillFields({ Name: 'Wulan', 'E-mail': EMAIL });
    await submitForm('Send invitation');

    const [{ body }] = server.getRequests('POST /auth/invite');
    expect(body).toEqual({ staffId: INVITEE.id, name: 'Wulan', email: EMAIL });
  });
});

describe('a change of access', () => {
  const SHIFT_WARNING = 'Sari has a shift open at Kemang';

  test('warns of an open shift before deactivating', async () => {
    await renderForm(CASHIER);

    await pressButton('Deactivate');

    expect(await screen.findByText(SHIFT_WARNING)).toBeOnTheScreen();
  });

  test('asks before taking away the branch of an open shift', async () => {
    const { server } = await renderForm(CASHIER);
    await pressControl('checkbox', 'Bogor');
    await pressControl('checkbox', 'Kemang');

    await pressButton('Save');

    expect(await screen.findByText(SHIFT_WARNING)).toBeOnTheScreen();
    expect(server.getRecord('staff', CASHIER.id).branchIds).toEqual([BRANCH.id]);
  });

  test('is saved after the confirmation', async () => {
    const { server } = await renderForm(CASHIER);
    await pressControl('radio', 'Barber');
    await pressButton('Save');

    await submitForm('Save anyway');

    expect(server.getRecord('staff', CASHIER.id).role).toBe('barber');
  });

  test('does not ask when the shift stays usable', async () => {
    const { server } = await renderForm(CASHIER);
    await pressControl('checkbox', 'Bogor');

    await submitForm('Save');

    expect(server.getRecord('staff', CASHIER.id).branchIds).toEqual([BRANCH.id, BOGOR.id]);
  });

  test('asks before the user demotes themselves', async () => {
    await renderForm(ADMIN);
    await pressControl('radio', 'Barber');

    await pressButton('Save');

    expect(await screen.findByText('You will no longer be an Admin')).toBeOnTheScreen();
  });
});
