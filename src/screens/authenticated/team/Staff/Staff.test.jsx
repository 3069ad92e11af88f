import { screen } from '@testing-library/react-native';

import {
  ADMIN,
  BARBER,
  BRANCH,
  buildBranch,
  buildStaff,
  createErrorResponse,
} from '../../../../test/builders';
import { fillFields, pressButton } from '../../../../test/interactions';
import { listShownPictures } from '../../../../test/pictures';
import { renderScreen } from '../../../../test/renderScreen';
import { StaffScreen } from '.';

const FAILED_INVITEE = buildStaff({
  name: 'Wulan',
  email: 'kasir2@example.com',
  invitationStatus: 'failed',
});

function renderStaff(otherStaff) {
  return renderScreen(StaffScreen, { records: { staff: [ADMIN, ...otherStaff] } });
}

test('prompts an owner without a team to add staff', async () => {
  const { getCurrentRoute } = await renderStaff([]);

  await pressButton('Add staff');

  expect(getCurrentRoute().name).toBe('StaffForm');
});

test('opens the form of the pressed staff member', async () => {
  const { getCurrentRoute } = await renderStaff([BARBER]);

  await pressButton(/Agus/);

  expect(getCurrentRoute()).toMatchObject({ name: 'StaffForm', params: { staffId: BARBER.id } });
});

test('shows a commission override of 0', async () => {
  await renderStaff([buildStaff({ commissionPct: 0 })]);

  expect(screen.getByText('Kemang · 0% commission')).toBeOnTheScreen();
});

test('lists deactivated staff apart from their role', async () => {
  await renderStaff([BARBER, buildStaff({ active: false })]);

  expect(screen.getByText('Barbers · 1')).toBeOnTheScreen();
  expect(screen.getByText('Deactivated · 1')).toBeOnTheScreen();
});

test('marks staff whose only branch is archived', async () => {
  const branch = buildBranch({ name: 'Bogor', code: 'B2', archived: true });
  const staff = [ADMIN, buildStaff({ branchIds: [branch.id] })];

  await renderScreen(StaffScreen, { records: { staff, branches: [BRANCH, branch] } });

  expect(screen.getByText('No branch')).toBeOnTheScreen();
});

test.each([
  ['2025-03-01T00:00:00Z', 'Expired'],
  ['2999-03-01T00:00:00Z', 'Invited'],
])('marks an invitation that is valid until %s as %s', async (invitationExpiresAt, label) => {
  await renderStaff([buildStaff({ invitationStatus: 'sent', invitationExpiresAt })]);

  expect(screen.getByText(label)).toBeOnTheScreen();
});

test('searches by e-mail address', async () => {
  await renderStaff([BARBER, FAILED_INVITEE]);

  await fillFields({ 'Search by name or e-mail': 'kasir2@' });

  expect(screen.getByText('Wulan')).toBeOnTheScreen();
  expect(screen.queryByText('Agus')).toBeNull();
});

test('shows an undelivered invitation', async () => {
  await renderStaff([FAILED_INVITEE]);

  expect(screen.getByRole('alert')).toHaveTextContent(/invitation for Wulan was not delivered/);
});

test('resends an undelivered invitation', async () => {
  await renderStaff([FAILED_INVITEE]);

  await pressButton('Resend invitation');

  expect(await screen.findByText('Invited')).toBeOnTheScreen();
  expect(screen.queryByText('Not delivered')).toBeNull();
});

test('shows why a resend was rejected', async () => {
  const { server } = await renderStaff([FAILED_INVITEE]);
  server.stubRoute('POST /auth/invite', () => {
    throw createErrorResponse(429, 'too_many_mails', 'Try again in 12 min.');
  });

  await pressButton('Resend invitation');

  expect(await screen.findByText('Try again in 12 min.')).toBeOnTheScreen();
});

test("a row shows the person's photo", async () => {
  await renderScreen(StaffScreen, {
    records: { staff: [ADMIN, { ...BARBER, pictureId: 'photo' }] },
    pictures: { photo: 'face' },
  });

  expect(listShownPictures()).toEqual(['face']);
});
