import { listOpenRecords } from '../../domain/team/attendance';
import { buildOpenRecord } from '../../test/attendance';
import { BARBER, BRANCH, CASHIER, createErrorResponse } from '../../test/builders';
import { startCounter, unlockCounter } from '../../test/counter';
import { getEntries } from '../../test/sales';
import { startDevice } from '../../test/startDevice';

function enqueueClockEntry({ runtime }, fields) {
  return runtime.outboxActions.enqueueEntry('attendance', { ...fields, formatDateTime: String });
}

const clockIn = (device) =>
  enqueueClockEntry(device, { action: 'in', lat: BRANCH.lat, lng: BRANCH.lng });
const clockOut = (device, openRecord) => enqueueClockEntry(device, { action: 'out', openRecord });

function listClockedInIds({ runtime: { clock, localRecordsStore } }) {
  const time = { now: clock.getNow(), today: clock.getToday(BRANCH.timeZone) };
  return listOpenRecords(localRecordsStore.getState().openAttendance, time).map(
    (record) => record.staffId,
  );
}

test('an offline clock-in survives a restart', async () => {
  const device = await startDevice({ role: 'barber' });
  await device.goOffline();
  await clockIn(device);

  await device.restart();

  expect(listClockedInIds(device)).toEqual([BARBER.id]);
});

test('an offline clock-out ends a pulled record', async () => {
  const record = buildOpenRecord();
  const device = await startDevice({ role: 'barber', records: { openAttendance: [record] } });
  await device.goOffline();

  await clockOut(device, record);

  expect(listClockedInIds(device)).toEqual([]);
});

test('a clock-out on another device arrives with the next pull', async () => {
  const device = await startDevice({ role: 'barber' });
  const record = await clockIn(device);
  await device.sync();

  device.server.deleteRecord('openAttendance', record.id);
  await device.sync();

  expect(listClockedInIds(device)).toEqual([]);
});

test('a clock-in that a restore lost is sent again with its id and time', async () => {
  const device = await startDevice({ role: 'barber' });
  const restoreBackup = device.server.createBackup();
  const record = await clockIn(device);
  await device.sync();

  restoreBackup();
  await device.sync();

  const expected = { body: { id: record.id, createdAt: record.clockIn } };
  expect(device.server.getRequests('POST /attendance/clock')).toMatchObject([expected, expected]);
});

describe('on a counter', () => {
  async function clockInBarberThenSwitch() {
    const device = await startCounter();
    await device.goOffline();
    await unlockCounter(device, BARBER);
    await clockIn(device);
    await unlockCounter(device, CASHIER);
    return device;
  }

  test("the next operator sees a barber's offline clock-in", async () => {
    expect(listClockedInIds(await clockInBarberThenSwitch())).toEqual([BARBER.id]);
  });

  test('a rejection becomes a notice for its author, and no review', async () => {
    const device = await clockInBarberThenSwitch();
    device.server.stubRoute(
      'POST /attendance/clock',
      createErrorResponse(422, 'outside_attendance_radius', 'Too far.'),
    );

    await device.goOnline();
    await device.sync();

    expect(device.runtime.entryNoticesStore.getState().notices).toMatchObject([
      { staffId: BARBER.id, message: expect.stringMatching(/was not recorded.*Too far/) },
    ]);
    expect([...getEntries(device), ...device.server.getRecords('reviews')]).toEqual([]);
  });

  test("a deactivated operator's rejection becomes a notice for everyone", async () => {
    const device = await clockInBarberThenSwitch();
    device.server.saveRecord('staff', { ...BARBER, active: false });

    await device.goOnline();
    await device.sync();

    expect(device.runtime.entryNoticesStore.getState().notices).toMatchObject([
      { staffId: null, message: expect.stringContaining(`${BARBER.name} no longer works`) },
    ]);
  });
});
