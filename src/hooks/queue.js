import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useActiveBranch } from './branches';
import { useLocalRecords } from './records';
import { useApiMutation } from './requests';
import { useRuntime } from './runtime';

/** @typedef {import('../api/schema').components['schemas']['QueueTicketCreate']} QueueTicketCreate */
/** @typedef {import('../api/schema').components['schemas']['QueueTicketUpdate']} QueueTicketUpdate */

const putTicket = (records, ticket) => records.putRecord('queue', ticket);

export function useCreateTicket() {
  const { outboxActions } = useRuntime();
  return useApiMutation({
    /** @param {QueueTicketCreate} ticket */
    request: async (apiClient, ticket) => {
      // A quick-added customer may still be in the outbox.
      if (ticket.customerId) await outboxActions.waitForEntry(ticket.customerId);
      return apiClient.post('/queue', ticket);
    },
    applyResponse: putTicket,
  });
}

export function useUpdateTicket() {
  return useApiMutation({
    /** @param {{ id: string } & QueueTicketUpdate} variables */
    request: (apiClient, { id, ...changes }) => apiClient.patch(`/queue/${id}`, changes),
    applyResponse: putTicket,
  });
}

/** Returns today's tickets of the active branch, by number. */
export function useQueueTickets() {
  const { clock, syncStore } = useRuntime();
  const queue = useLocalRecords('queue');
  const branch = useActiveBranch();
  // Every sync attempt updates `syncStore`, so the date also rolls over on an idle screen.
  const today = useStore(syncStore, () => branch && clock.getToday(branch.timeZone));
  return useMemo(
    () =>
      queue
        .filter((ticket) => ticket.branchId === branch?.id && ticket.date === today)
        .sort((first, second) => first.number - second.number),
    [queue, branch, today],
  );
}
