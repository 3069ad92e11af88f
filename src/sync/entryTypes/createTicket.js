import { findLastNumber } from '../../domain/queue/queue';

/**
 * `queue` is the device's tickets, which determine the next number. The ticket of a booking also has
 * `bookingId` and `bookedAt`.
 */
export function buildEntry({ branchId, businessDate: date, createdAt }, fields) {
  const { queue, startsNow = false, ...values } = fields;
  const number = findLastNumber(queue, { branchId, date }) + 1;
  const ticket = { ...values, branchId, number, createdAt };
  const record = {
    ...ticket,
    date,
    status: startsNow ? 'in_service' : 'waiting',
    calledAt: startsNow ? createdAt : null,
    startedAt: startsNow ? createdAt : null,
    finishedAt: null,
    transactionId: null,
  };
  return { id: ticket.id, payload: { ...ticket, startsNow }, record };
}

export function buildRequest({ type, payload, record }, outboxEntries) {
  const tickets = outboxEntries.filter((entry) => entry.type === type).map((entry) => entry.record);
  return {
    path: payload.bookingId ? '/bookings/arrivals' : '/queue',
    body: { ...payload, lastIssuedNumber: findLastNumber(tickets, record) },
  };
}

/** The server stores a ticket without its customer if that entry has failed. */
export function listDependencyIds() {
  return [];
}

export function applyEntry(records, { payload, record }) {
  records.insertRecord('queue', record);
  // A booking that has moved to another date has a new `ticketId`, and stays booked.
  records.updateRecord('bookings', payload.bookingId, (booking) =>
    booking.ticketId === record.id ? { ...booking, status: 'arrived' } : booking,
  );
}

/** The customer has been told the server's number by now. */
export function buildResentFields({ payload, record }) {
  return { payload: { ...payload, number: record.number } };
}

export function describeResponse({ payload }, { name, number }, translate) {
  if (number === payload.number) return null;
  return translate('queue:notices.renumbered', { name, number, previousNumber: payload.number });
}

export function describeRejection({ record: { name, number }, error }, translate) {
  return translate('queue:notices.ticketDropped', { name, number, reason: error.message });
}
