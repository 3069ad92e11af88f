// What staff do with the queue on `device`. `tickets` and `ticketMoves` collect what the app saved.
import { randomUUID } from 'node:crypto';

import { buildRandomSale, saveSale } from './cashierActions';

const NEXT_STATUSES = { waiting: 'called', called: 'in_service' };

function listTickets({ runtime }, statuses) {
  const branchId = runtime.sessionStore.getState().activeBranchId;
  return runtime.localRecordsStore
    .getState()
    .queue.filter((ticket) => ticket.branchId === branchId && statuses.includes(ticket.status));
}

function countOfflineEvent({ device, countEvent }, name) {
  if (!device.runtime.syncStore.getState().isOnline) countEvent(name);
}

export async function addTicket(step, { startsNow = false } = {}) {
  const { localRecordsStore, outboxActions } = step.device.runtime;
  const ticket = await outboxActions.enqueueEntry('create_ticket', {
    name: 'Walk-in',
    customerId: null,
    barberId: null,
    serviceIds: [],
    startsNow,
    queue: localRecordsStore.getState().queue,
  });
  step.tickets.push(ticket);
  countOfflineEvent(step, 'addTicketOffline');
  return ticket;
}

export async function changeTicket(step, ticket, changes) {
  const id = randomUUID();
  await step.device.runtime.outboxActions.enqueueEntry('change_ticket', { id, ticket, changes });
  if (changes.status) step.ticketMoves.push({ id, ticketId: ticket.id, status: changes.status });
  countOfflineEvent(step, 'changeTicketOffline');
}

/** Mostly calls or starts a ticket, and otherwise changes its barber or cancels it. */
export async function moveTicket(step) {
  const { device, random, shop } = step;
  const ticket = random.pickItem(listTickets(device, Object.keys(NEXT_STATUSES)));
  if (!ticket) return;
  const changes = random.getBoolean(0.7)
    ? { status: NEXT_STATUSES[ticket.status] }
    : random.pickItem([{ barberId: random.pickItem(shop.barbers).id }, { status: 'cancelled' }]);
  await changeTicket(step, ticket, changes);
}

export async function payTicket(step, ticket) {
  await saveSale(step, await buildRandomSale(step, { tickets: [ticket] }));
  countOfflineEvent(step, 'chargeTicketOffline');
}

export async function chargeTicket(step) {
  const ticket = step.random.pickItem(listTickets(step.device, ['in_service']));
  await payTicket(step, ticket ?? (await addTicket(step, { startsNow: true })));
}
