import { screen } from '@testing-library/react-native';

import { getBusinessDate } from '../../../../domain/dates';
import { buildAttendance, buildUnclosedAttendance } from '../../../../test/attendance';
import { ADMIN, BARBER, BRANCH, buildBranch } from '../../../../test/builders';
import { pressButton, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { AttendanceLogScreen } from '.';

const DENPASAR = buildBranch({ name: 'Denpasar', code: 'B2', timeZone: 'Asia/Makassar' });

function renderLog(records) {
  function listRecords({ query }) {
    const items = records.filter((record) => !query.openOnly || record.status === 'open');
    return { items, nextCursor: null };
  }

  return renderScreen(AttendanceLogScreen, {
    records: { branches: [BRANCH, DENPASAR] },
    stubs: { 'GET /attendance': listRecords },
    screens: { AttendanceCorrection: () => null, AttendanceForm: () => null },
    prepare: ({ runtime }) => runtime.sessionActions.selectBranch(BRANCH.id),
  });
}

function getLastLogQuery(server) {
  return server.getRequests('GET /attendance').findLast(({ query }) => !query.openOnly).query;
}

test('says when the period has no attendance', async () => {
  await renderLog([]);

  expect(await screen.findByText('No attendance in this period')).toBeOnTheScreen();
  expect(await screen.findByText('Nobody is clocked in right now.')).toBeOnTheScreen();
});

test('shows who is in now as soon as a sync follows their clock-in', async () => {
  const records = [];
  const { sync } = await renderLog(records);
  await screen.findByText('Nobody is clocked in right now.');

  records.push(buildUnclosedAttendance('open'));
  await sync();

  expect(await screen.findByRole('button', { name: 'Agus · Since 08:51' })).toBeOnTheScreen();
});

test('shows a record in the time zone of its own branch', async () => {
  await renderLog([buildAttendance({ branchId: DENPASAR.id })]);

  expect(await screen.findByText('09:51 – 19:05 WITA · Denpasar')).toBeOnTheScreen();
});

test("names the zone of another branch's clock-in", async () => {
  await renderLog([{ ...buildUnclosedAttendance('open'), branchId: DENPASAR.id }]);

  const tile = await screen.findByRole('button', { name: 'Agus · Since 09:51 WITA' });
  expect(tile).toHaveTextContent(/09:51WITA$/);
});

test("names the zone in the details of another branch's record", async () => {
  await renderLog([buildAttendance({ branchId: DENPASAR.id })]);

  await pressButton(/09:51/);

  expect(screen.getByText('19:05 WITA')).toBeOnTheScreen();
});

test('filters by date', async () => {
  const { server } = await renderLog([]);
  const today = getBusinessDate(new Date(), BRANCH.timeZone);

  await pressControl('radio', 'Today');
  await screen.findByText('Nobody is clocked in right now.');

  expect(getLastLogQuery(server)).toMatchObject({ from: today, to: today });
});

test('filters by branch', async () => {
  const { server } = await renderLog([]);

  await pressButton(/All branches/);
  await pressControl('radio', /Denpasar/);
  await screen.findByText('Nobody is clocked in right now.');

  expect(getLastLogQuery(server).branch).toBe(DENPASAR.id);
});

test('opens the correction of a record', async () => {
  const record = buildUnclosedAttendance('missing_clock_out');
  const { getCurrentRoute } = await renderLog([record]);

  await pressButton(/Missing clock-out/);
  await pressButton('Correct record');

  expect(getCurrentRoute()).toMatchObject({ name: 'AttendanceCorrection', params: { record } });
});

async function filterByAgus() {
  await pressButton('Person: Everyone');
  await pressControl('radio', /Agus/);
}

test('filters by person', async () => {
  const { server } = await renderLog([]);

  await filterByAgus();

  await screen.findByText('No attendance in this period');
  expect(getLastLogQuery(server).staff).toBe(BARBER.id);
});

test('adds a missed day for the person in the filter', async () => {
  const { getCurrentRoute } = await renderLog([]);
  await filterByAgus();

  await pressButton('Add a missed day');

  expect(getCurrentRoute()).toMatchObject({
    name: 'AttendanceForm',
    params: { staffId: BARBER.id },
  });
});

test('shows who added a day instead of a distance', async () => {
  await renderLog([buildAttendance({ distanceM: null, addedById: ADMIN.id, reason: 'No phone' })]);

  await pressButton(/Added by an Admin/);

  expect(screen.getByText('Added by Hendra')).toBeOnTheScreen();
  expect(screen.queryByText('Distance at clock-in')).toBeNull();
});
