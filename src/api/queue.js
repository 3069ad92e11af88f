import { useRuntime } from '../runtime/RuntimeContext';
import { useApiMutation } from './queryHooks';

/** @typedef {import('./schema').components['schemas']['QueueTicketCreate']} QueueTicketCreate */
/** @typedef {import('./schema').components['schemas']['QueueTicketUpdate']} QueueTicketUpdate */

export function useCreateTicket() {
  const { syncEngine } = useRuntime();
  return useApiMutation({
    /** @param {QueueTicketCreate} ticket */
    request: async (apiClient, ticket) => {
      // A quick-added customer may still be in the outbox.
      if (ticket.customerId) await syncEngine.syncNow();
      return apiClient.post('/queue', ticket);
    },
  });
}

export function useUpdateTicket() {
  return useApiMutation({
    /** @param {{ id: string } & QueueTicketUpdate} variables */
    request: (apiClient, { id, ...changes }) => apiClient.patch(`/queue/${id}`, changes),
  });
}
