import { isTicketFinished } from './queue';

const STATUS_ORDER = ['waiting', 'called', 'in_service', 'done'];

const TIMESTAMP_FIELDS = {
  called: 'calledAt',
  in_service: 'startedAt',
  done: 'finishedAt',
  cancelled: 'finishedAt',
};

function hasReachedStatus(ticket, status) {
  if ([ticket.status, status].includes('cancelled')) return ticket.status === status;
  return STATUS_ORDER.indexOf(ticket.status) >= STATUS_ORDER.indexOf(status);
}

/**
 * The server has the same rule, and both run `test-cases/ticket-change-cases.json`.
 * @returns {'applicable' | 'redundant' | 'overtaken'}
 */
export function classifyChange(ticket, change) {
  const needsBarberChange = ![change.expectedBarberId, ticket.barberId].includes(change.barberId);
  if (hasReachedStatus(ticket, change.status) && !needsBarberChange) return 'redundant';

  if (change.status !== change.expectedStatus) {
    return ticket.status === change.expectedStatus ? 'applicable' : 'overtaken';
  }
  // A call leaves the choice of the barber open, while a start settles it.
  const isApplicable =
    ticket.barberId === change.expectedBarberId &&
    !isTicketFinished(ticket) &&
    [change.expectedStatus, 'called'].includes(ticket.status);
  return isApplicable ? 'applicable' : 'overtaken';
}

/** Returns `ticket` itself unless `change` is applicable. */
export function applyChange(ticket, change) {
  if (classifyChange(ticket, change) !== 'applicable') return ticket;
  const { status, barberId, expectedStatus, expectedBarberId, changedAt } = change;
  return {
    ...ticket,
    ...(status !== expectedStatus && { status, [TIMESTAMP_FIELDS[status]]: changedAt }),
    ...(barberId !== expectedBarberId && { barberId }),
  };
}
