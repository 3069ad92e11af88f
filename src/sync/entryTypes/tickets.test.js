import { BARBER, buildQueueTicket, createErrorResponse } from '../../test/builders';
import { HAIRCUT, OPEN_SHIFT, recordSale } from '../../test/sales';
import { startDevice } from '../../test/startDevice';

const listTickets = ({ runtime }) => runtime.localRecordsStore.getState().queue;
const listNotices = ({ runtime }) =>
  runtime.entryNoticesStore.getState().notices.map((notice) => notice.message);

async function startOfflineDevice(queue = []) {
  const records = { queue, services: [HAIRCUT], shifts: [OPEN_SHIFT] };
  const device = await startDevice({ role: 'cashier', records });
  await device.goOffline();
  return device;
}

function addTicket(device, name = 'Yoga') {
  const fields = { name, barberId: null, serviceIds: [], queue: listTickets(device) };
  return device.runtime.outboxActions.enqueueEntry('create_ticket', fields);
}

function changeFirstTicket(device, changes) {
  const [ticket] = listTickets(device);
  return device.runtime.outboxActions.enqueueEntry('change_ticket', { ticket, changes });
}

test("numbers offline tickets after today's last, whatever yesterday left", async () => {
  const device = await startOfflineDevice([
    buildQueueTicket({ number: 41, date: '2025-03-03' }),
    buildQueueTicket({ number: 4 }),
  ]);

  const tickets = [await addTicket(device), await addTicket(device)];

  expect(tickets).toMatchObject([{ number: 5 }, { number: 6 }]);
});

test('sends a ticket and its steps after a restart', async () => {
  const device = await startOfflineDevice();
  await addTicket(device);
  await changeFirstTicket(device, { status: 'called' });
  await changeFirstTicket(device, { status: 'in_service', barberId: BARBER.id });
  const [{ calledAt, startedAt }] = listTickets(device);

  await device.restart();
  await device.goOnline();

  expect(device.server.getRecords('queue')).toMatchObject([
    { status: 'in_service', barberId: BARBER.id, calledAt, startedAt },
  ]);
});

test('reports the one ticket that the server renumbered, also after a restart', async () => {
  const device = await startOfflineDevice();
  await addTicket(device, 'Yoga');
  await addTicket(device, 'Andi');
  device.server.saveRecord('queue', buildQueueTicket({ number: 1 }));

  await device.goOnline();
  await device.restart();

  expect(listNotices(device)).toEqual([expect.stringContaining('Ticket 1 (Yoga) is now ticket 3')]);
});

test('drops an overtaken change without a review', async () => {
  const ticket = buildQueueTicket();
  const device = await startOfflineDevice([ticket]);
  await changeFirstTicket(device, { status: 'cancelled' });
  device.server.saveRecord('queue', { ...ticket, status: 'called' });

  await device.goOnline();

  expect(listTickets(device)).toMatchObject([{ status: 'called' }]);
  expect(device.runtime.outboxStore.getState().entries).toEqual([]);
  expect(device.server.getRecords('reviews')).toEqual([]);
});

describe('a rejected ticket', () => {
  async function sendRejectedTicket() {
    const device = await startOfflineDevice();
    const ticket = await addTicket(device);
    await changeFirstTicket(device, { status: 'called' });
    await recordSale(device, { queueTicketIds: [ticket.id] });
    device.server.stubRoute('POST /queue', () => {
      throw createErrorResponse(403, 'forbidden', 'Not allowed.');
    });
    await device.goOnline();
    return device;
  }

  test('does not block its sale', async () => {
    const { server } = await sendRejectedTicket();

    expect(server.getRecords('transactions')).toHaveLength(1);
  });

  test('leaves one notice for itself and its changes', async () => {
    const device = await sendRejectedTicket();

    expect(listNotices(device)).toEqual(['Ticket 1 (Yoga) was not saved. Not allowed.']);
  });
});

test('resends a ticket and its steps after a restore', async () => {
  const device = await startOfflineDevice();
  const restoreBackup = device.server.createBackup();
  await addTicket(device);
  await changeFirstTicket(device, { status: 'called' });
  await device.goOnline();

  restoreBackup();
  await device.sync();

  expect(device.server.getRecords('queue')).toMatchObject([{ number: 1, status: 'called' }]);
});
