import { buildBookingShop } from '../../test/bookings';
import { buildBooking } from '../../test/builders';
import { startDevice } from '../../test/startDevice';

const BOOKING = buildBooking();

const getRecords = (device) => device.runtime.localRecordsStore.getState();
const startCashier = () => startDevice(buildBookingShop({ records: { bookings: [BOOKING] } }));

function recordArrival(device) {
  const { id: bookingId, ticketId: id, startsAt: bookedAt, name } = BOOKING;
  const fields = { id, bookingId, bookedAt, name, queue: getRecords(device).queue };
  return device.runtime.outboxActions.enqueueEntry('create_ticket', fields);
}

test('two offline devices that record one arrival end with one ticket', async () => {
  const first = await startCashier();
  const devices = [first, await startDevice({ server: first.server })];
  for (const device of devices) {
    await device.goOffline();
    await recordArrival(device);
  }

  for (const device of [...devices, first]) await device.goOnline();

  expect(devices.map((device) => getRecords(device).queue.length)).toEqual([1, 1]);
});

test('an offline arrival survives a restart', async () => {
  const device = await startCashier();
  await device.goOffline();
  await recordArrival(device);

  await device.restart();

  expect(getRecords(device).bookings).toMatchObject([{ status: 'arrived' }]);
});

test('an arrival is sent again after a restore', async () => {
  const device = await startCashier();
  const restoreBackup = device.server.createBackup();
  await recordArrival(device);
  await device.sync();

  restoreBackup();
  await device.sync();
  await device.sync();

  expect(device.server.getRecord('bookings', BOOKING.id).status).toBe('arrived');
});
