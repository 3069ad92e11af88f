import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { buildAttendance, buildOpenRecord } from '../../../../test/attendance';
import { ADMIN, BRANCH, createErrorResponse } from '../../../../test/builders';
import { confirmAction, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { AttendanceScreen } from '.';

const OPEN_RECORD = buildOpenRecord();

function renderAttendance({ openRecord = null, history = [], stubs, ...options } = {}) {
  return renderScreen(AttendanceScreen, {
    role: 'barber',
    records: { openAttendance: openRecord ? [openRecord] : [] },
    stubs: {
      'GET /attendance': { items: history, nextCursor: null },
      'GET /attendance/summary': { openRecord, dayCount: 7, workedMinutes: 3_800 },
      ...stubs,
    },
    ...options,
  });
}

describe('clocking in', () => {
  test('acceptance check 10: 500 m from the branch, it is rejected and shows the distance', async () => {
    const { adapters, server } = await renderAttendance();
    adapters.location.setDistanceFrom(BRANCH, 500);

    await pressButton('Clock in');

    expect(screen.getByText('You are 500 m from Kemang')).toBeOnTheScreen();
    expect(server.getRequests('POST /attendance/clock')).toEqual([]);
  });

  test('passes at exactly the radius', async () => {
    const { adapters } = await renderAttendance();
    adapters.location.setDistanceFrom(BRANCH, BRANCH.attendanceRadiusM);

    await pressButton('Clock in');

    expect(await screen.findByText(/^Since .* · Kemang/)).toBeOnTheScreen();
  });

  test.each([
    ['permission_denied', 'Location access is off'],
    ['approximate_only', 'Precise location is needed'],
    ['services_off', 'Location is turned off'],
    ['timeout', 'Finding your location took too long'],
    ['mocked', 'A fake location was detected'],
    ['unavailable', 'Your location is not available'],
  ])('explains the location error %s', async (errorCode, expectedTitle) => {
    const { adapters } = await renderAttendance();
    adapters.location.errorCode = errorCode;

    await pressButton('Clock in');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test("leads to the phone's settings after a denied permission", async () => {
    const { adapters } = await renderAttendance();
    adapters.location.errorCode = 'permission_denied';
    await pressButton('Clock in');

    await pressButton(/settings/i);

    expect(adapters.systemSettings.openCount).toBe(1);
  });

  test('is blocked at a branch without coordinates', async () => {
    await renderAttendance({ records: { branches: [{ ...BRANCH, lat: null, lng: null }] } });

    expect(await screen.findByText('Kemang has no location yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Clock in' })).toBeDisabled();
  });

  test('works offline', async () => {
    const { adapters, goOffline } = await renderAttendance();
    adapters.location.setDistanceFrom(BRANCH, 10);
    await goOffline();

    await pressButton('Clock in');

    expect(await screen.findByText('Clocked in')).toBeOnTheScreen();
  });

  test("shows the server's rejection", async () => {
    const { adapters, server } = await renderAttendance();
    adapters.location.setDistanceFrom(BRANCH, 0);
    server.stubRoute('POST /attendance/clock', () => {
      throw createErrorResponse(409, 'already_clocked_in', 'You are already clocked in.');
    });

    await pressButton('Clock in');

    expect(
      await screen.findByText(/clock-in of .* was not recorded.*already clocked in/),
    ).toBeOnTheScreen();
  });
});

test('clocks out without the location', async () => {
  const { adapters } = await renderAttendance({ openRecord: OPEN_RECORD });
  adapters.location.errorCode = 'permission_denied';

  await pressButton('Clock out');
  await pressButton('Clock out');

  expect(await screen.findByText('Not clocked in')).toBeOnTheScreen();
});

test('shows the hours of this month', async () => {
  await renderAttendance();

  expect(await screen.findByText('63 h 20 min')).toBeOnTheScreen();
});

test("lists a day with its hours and its times in the branch's zone", async () => {
  await renderAttendance({ history: [buildAttendance()] });

  expect(await screen.findByRole('button', { name: /3 Mar 2025/ })).toHaveTextContent(
    /08:51 – 18:05.*9 h 14 min/,
  );
});

test('shows the original times and the reason of a corrected day', async () => {
  const correction = {
    id: 'correction',
    previousClockIn: '2025-03-03T02:30:00Z',
    previousClockOut: '2025-03-03T11:05:00Z',
    reason: 'Phone died',
    correctedById: ADMIN.id,
    createdAt: '2025-03-04T02:00:00Z',
  };
  await renderAttendance({ history: [buildAttendance({ corrections: [correction] })] });

  await pressButton(/Corrected/);

  expect(screen.getByText('Before: 09:30 – 18:05')).toBeOnTheScreen();
  expect(screen.getByText('Phone died')).toBeOnTheScreen();
});

test('a record that was sent late shows when it arrived', async () => {
  const record = buildAttendance({ isSentLate: true, clockInReceivedAt: '2025-03-03T04:20:00Z' });
  await renderAttendance({ history: [record] });

  await pressButton(/Sent late/);

  expect(screen.getByText(/The clock-in arrived on 3 Mar 2025.*11:20/)).toBeOnTheScreen();
});

test('offers Retry when loading fails', async () => {
  function rejectRequest() {
    throw createErrorResponse(503, 'database_unavailable', 'The server is busy.');
  }

  await renderAttendance({ stubs: { 'GET /attendance/summary': rejectRequest } });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

describe('with an open record of an earlier date', () => {
  const openRecord = buildOpenRecord({
    businessDate: '2025-03-03',
    clockIn: subHours(new Date(), 12).toISOString(),
  });

  test('Clock in starts a new day', async () => {
    const { adapters, server } = await renderAttendance({ openRecord });
    adapters.location.setDistanceFrom(BRANCH, 10);

    await pressButton('Clock in');

    expect(server.getRequests('POST /attendance/clock')).toMatchObject([
      { body: { action: 'in' } },
    ]);
  });

  test('says what becomes of that record', async () => {
    await renderAttendance({ openRecord });

    expect(await screen.findByText(/then marked Missing clock-out/)).toBeOnTheScreen();
  });

  test('a night shift can still clock out', async () => {
    const { server } = await renderAttendance({ openRecord });

    await confirmAction('Clock out');

    expect(server.getRequests('POST /attendance/clock')).toMatchObject([
      { body: { action: 'out' } },
    ]);
  });
});

test('an open record of today offers no Clock in', async () => {
  await renderAttendance({ openRecord: OPEN_RECORD });

  await screen.findByRole('button', { name: 'Clock out' });

  expect(screen.queryByRole('button', { name: 'Clock in' })).toBeNull();
});
