import { screen } from '@testing-library/react-native';

import { BRANCH, buildBranch, createErrorResponse } from '../../../../test/builders';
import {
  confirmAction,
  fillFields,
  pressAndLoseResponse,
  pressButton,
  pressControl,
} from '../../../../test/interactions';
import { listUploads, pickPicture } from '../../../../test/pictures';
import { createRecordStubs } from '../../../../test/recordStubs';
import { renderScreen } from '../../../../test/renderScreen';
import { BranchFormScreen } from '.';

const BOGOR = buildBranch({ name: 'Bogor', code: 'B2' });

function renderForm(branch, branches = [BRANCH, BOGOR]) {
  return renderScreen(BranchFormScreen, {
    params: { branchId: branch?.id },
    records: { branches },
    stubs: createRecordStubs('branches', buildBranch),
    prepare: ({ runtime }) => runtime.sessionActions.selectBranch(BRANCH.id),
  });
}

/** Presses Save and returns the server's newest branch. */
async function saveBranch(server) {
  await pressButton('Save');
  await screen.findByText(/ saved$/);
  return server.getRecords('branches').at(-1);
}

test('starts with the location when the branch has none', async () => {
  const branch = { ...BOGOR, lat: null, lng: null };

  await renderForm(branch, [BRANCH, branch]);

  const [firstInput] = screen.getAllByLabelText(/^(Name|Coordinates)$/);
  expect(firstInput).toHaveAccessibleName('Coordinates');
});

test('creates a branch and leaves its code to the server', async () => {
  const { server } = await renderForm();
  await fillFields({ Name: 'Denpasar', Address: 'Jl. Hayam Wuruk 8', Coordinates: '-8,65 115,22' });
  await pressControl('radio', 'WITA');

  await saveBranch(server);

  expect(server.getRequests('POST /branches')[0].body).toEqual({
    id: expect.any(String),
    name: 'Denpasar',
    address: 'Jl. Hayam Wuruk 8',
    timeZone: 'Asia/Makassar',
    lat: -8.65,
    lng: 115.22,
    attendanceRadiusM: 150,
    sharedDrawer: false,
    qrisPictureId: null,
  });
});

test('stores the corrected name after a lost response', async () => {
  const device = await renderForm(undefined, [BRANCH]);
  await fillFields({ Name: 'Depk' });
  await pressAndLoseResponse(device, 'Save');

  await fillFields({ Name: 'Depok' });
  await saveBranch(device.server);

  expect(device.server.getRecords('branches').map(({ name }) => name)).toEqual(['Kemang', 'Depok']);
});

test('points out a name that another branch has', async () => {
  await renderForm(BOGOR);

  await fillFields({ Name: 'KEMANG' });

  expect(screen.getByText('There is already a branch named Kemang')).toBeOnTheScreen();
});

test('saves a time zone outside Indonesia', async () => {
  const { server } = await renderForm(BOGOR);

  await pressControl('radio', 'Other');
  await pressControl('radio', /Kuala Lumpur/);

  expect((await saveBranch(server)).timeZone).toBe('Asia/Kuala_Lumpur');
});

test('removes coordinates that are cleared', async () => {
  const { server } = await renderForm(BOGOR);

  await fillFields({ Coordinates: '' });

  expect(await saveBranch(server)).toMatchObject({ lat: null, lng: null });
});

test.each([
  ['Branch code', 'B-2', /up to 6 letters or digits/],
  ['Coordinates', '106.81, -6.26', /latitude, then longitude/],
  ['Coordinates', 'https://maps.example/Xy12', /link has no coordinates/],
  ['Attendance radius', '5', /at least 10/],
])('rejects %s %j', async (label, text, expectedMessage) => {
  await renderForm(BOGOR);

  await fillFields({ [label]: text });
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

describe('Use my location', () => {
  test('fills in the coordinates', async () => {
    const { adapters } = await renderForm();
    adapters.location.position = { lat: -6.5971469, lng: 106.8060388, accuracyM: 8 };

    await pressButton('Use my location');

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('-6.597147, 106.806039');
  });

  test('warns of an inaccurate position', async () => {
    const { adapters } = await renderForm();
    adapters.location.position = { lat: -6.6, lng: 106.8, accuracyM: 320.4 };

    await pressButton('Use my location');

    expect(screen.getByText(/may be off by 320 m/)).toBeOnTheScreen();
  });

  test.each([
    ['permission_denied', /Allow location/],
    ['approximate_only', /Allow precise location/],
    ['services_off', /Location is off/],
    ['timeout', /took too long/],
    ['mocked', /simulated position/],
    ['unavailable', /not available/],
  ])('explains the error %s', async (errorCode, expectedMessage) => {
    const { adapters } = await renderForm();
    adapters.location.errorCode = errorCode;

    await pressButton('Use my location');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test("leads to the phone's settings after a denied permission", async () => {
    const { adapters } = await renderForm();
    adapters.location.errorCode = 'permission_denied';
    await pressButton('Use my location');

    await pressButton('Open settings');

    expect(adapters.systemSettings.openCount).toBe(1);
  });
});

describe('archiving', () => {
  test('is not offered for the only branch', async () => {
    await renderForm(BRANCH, [BRANCH]);

    expect(screen.queryByRole('button', { name: 'Archive' })).toBeNull();
  });

  test('names the staff who would have no branch left', async () => {
    await renderForm(BRANCH);

    await pressButton('Archive');

    expect(screen.getByText(/Left without a branch: Agus, Sari\./)).toBeOnTheScreen();
  });

  test("shows the server's rejection", async () => {
    const { server } = await renderForm(BOGOR);
    server.stubRoute('PATCH /branches/:id', () => {
      throw createErrorResponse(409, 'branch_has_open_shift', 'Sari has a shift open.');
    });

    await confirmAction('Archive');

    expect(await screen.findByText('Sari has a shift open.')).toBeOnTheScreen();
  });

  test('is undone by Restore', async () => {
    const { server } = await renderForm(BOGOR, [BRANCH, { ...BOGOR, archived: true }]);

    await confirmAction('Restore');

    expect(await screen.findByText('Bogor restored')).toBeOnTheScreen();
    expect(server.getRecords('branches').at(-1).archived).toBe(false);
  });
});

test("saves the branch's own QRIS picture", async () => {
  const device = await renderForm(BOGOR);
  await pickPicture(device, 'Choose a picture', 'code');

  const { qrisPictureId: id } = await saveBranch(device.server);

  expect(await listUploads(device.server)).toEqual([{ id, kind: 'qris', content: 'code' }]);
});
