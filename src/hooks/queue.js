import { useMemo } from 'react';
import { useStore } from 'zustand';

import { compareTickets, isTicketFinished } from '../domain/queue/queue';
import { useActiveBranch } from './branches';
import { useLocalRecords } from './records';
import { useApiMutation } from './requests';
import { useReviews } from './reviews';
import { useRuntime } from './runtime';
import { useOutboxEntries } from './sync';
import { useSaveRecord } from './useSaveRecord';

/** @typedef {import('../api/schema').components['schemas']['QueueTicketCreate']} QueueTicketCreate */
/** @typedef {import('../api/schema').components['schemas']['QueueTicketUpdate']} QueueTicketUpdate */

const putTicket = (records, ticket) => records.putRecord('queue', ticket);

export function useCreateTicket() {
  const { outboxActions } = useRuntime();
  return useSaveRecord('queue', undefined, {
    /** @param {QueueTicketCreate} ticket */
    postRecord: async (apiClient, ticket) => {
      // A quick-added customer may still be in the outbox.
      if (ticket.customerId) await outboxActions.waitForEntry(ticket.customerId);
      return apiClient.post('/queue', ticket);
    },
  });
}

export function useUpdateTicket() {
  return useApiMutation({
    /** @param {{ id: string } & QueueTicketUpdate} variables */
    request: (apiClient, { id, ...changes }) => apiClient.patch(`/queue/${id}`, changes),
    applyResponse: putTicket,
  });
}

/** Returns the active branch's tickets of today and its active earlier ones, by arrival. */
export function useQueueTickets() {
  const { clock, syncStore } = useRuntime();
  const queue = useLocalRecords('queue');
  const branch = useActiveBranch();
  // Every sync attempt updates `syncStore`, so the date also rolls over on an idle screen.
  const today = useStore(syncStore, () => branch && clock.getToday(branch.timeZone));
  return useMemo(
    () =>
      queue
        .filter((ticket) => ticket.branchId === branch?.id)
        .filter((ticket) => ticket.date === today || !isTicketFinished(ticket))
        .sort(compareTickets),
    [queue, branch, today],
  );
}

/** A rejected sale leaves its tickets in service, although the customer has paid. */
export function useTicketIdsInReview() {
  const failedEntries = useOutboxEntries().filter((entry) => entry.status === 'failed');
  const pendingReviews = useReviews().filter((review) => review.status === 'pending');
  return [...failedEntries, ...pendingReviews].flatMap(
    ({ payload }) => payload.queueTicketIds ?? [],
  );
}
