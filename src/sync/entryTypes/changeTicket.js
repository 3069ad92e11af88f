import { applyChange } from '../../domain/queue/ticketChanges';

/** `changes` has the new `status`, `barberId` or both, and `ticket` is what the user saw. */
export function buildEntry({ createdAt }, { id, ticket, changes }) {
  const payload = {
    id,
    expectedStatus: ticket.status,
    expectedBarberId: ticket.barberId,
    status: ticket.status,
    barberId: ticket.barberId,
    ...changes,
    changedAt: createdAt,
  };
  return { id, payload, record: { id: ticket.id, number: ticket.number } };
}

export function buildRequest({ payload, record }) {
  return { path: `/queue/${record.id}/changes`, body: payload };
}

export function listDependencyIds({ record }) {
  return [record.id];
}

export function applyEntry(records, { payload, record }) {
  records.updateRecord('queue', record.id, (ticket) => applyChange(ticket, payload));
}

/** Drops the customer's name, because an acknowledged entry stays on the device after sign-out. */
export function buildResentFields({ record: { id, number } }) {
  return { record: { id, number } };
}

/** A dropped ticket has its own notice, which covers its changes. */
export function describeRejection({ record, error }, translate) {
  if (error.code === 'dependency_failed') return null;
  return translate('queue:notices.changeDropped', { number: record.number, reason: error.message });
}
