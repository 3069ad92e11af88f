import { compareTickets, isTicketFinished } from '../domain/queue/queue';
import { useActiveBranch } from './branches';
import { useLocalRecords } from './records';
import { useReviews } from './reviews';
import { useRuntime } from './runtime';
import { useOutboxEntries } from './sync';
import { useStore } from './useStore';

/**
 * Returns a function that queues `{id, name, customerId, barberId, serviceIds, startsNow}`, and
 * resolves with the numbered ticket.
 */
export function useCreateTicket() {
  const { adapters, localRecordsStore, outboxActions } = useRuntime();
  return (values) =>
    outboxActions.enqueueEntry('create_ticket', {
      publicToken: adapters.createId(),
      ...values,
      queue: localRecordsStore.getState().queue,
    });
}

/** Returns a function that queues a ticket's new `status`, `barberId` or both. */
export function useChangeTicket() {
  const { outboxActions } = useRuntime();
  return (ticket, changes) => outboxActions.enqueueEntry('change_ticket', { ticket, changes });
}

/** Returns the active branch's tickets of today and its active earlier ones, by arrival. */
export function useQueueTickets() {
  const { clock, syncStore } = useRuntime();
  const queue = useLocalRecords('queue');
  const branch = useActiveBranch();
  // Every sync attempt updates `syncStore`, so the date also rolls over on an idle screen.
  const today = useStore(syncStore, () => branch && clock.getToday(branch.timeZone));
  return queue
    .filter((ticket) => ticket.branchId === branch?.id)
    .filter((ticket) => ticket.date === today || !isTicketFinished(ticket))
    .sort(compareTickets);
}

/** A rejected sale leaves its tickets in service, although the customer has paid. */
export function useTicketIdsInReview() {
  const entries = useOutboxEntries();
  const reviews = useReviews();
  const failedEntries = entries.filter((entry) => entry.status === 'failed');
  const pendingReviews = reviews.filter((review) => review.status === 'pending');
  return [...failedEntries, ...pendingReviews].flatMap(
    ({ payload }) => payload.queueTicketIds ?? [],
  );
}
