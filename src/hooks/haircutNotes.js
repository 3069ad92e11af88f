import { useBusiness } from './business';
import { useCustomer } from './customers';
import { useApiMutation, useApiQuery } from './requests';
import { useCurrentStaff, usePermission } from './session';

export const HAIRCUT_NOTES_KEY = ['haircutNotes'];

/**
 * Returns the note of the ticket's customer, or null if the user may not read it. A barber's phone
 * holds no customers and queries the server, while a counter device has them offline too.
 */
export function useHaircutNote(ticket) {
  const canReadCustomers = usePermission('sell');
  const localNote = useCustomer(ticket.customerId)?.notes ?? null;
  const isOwnTicket = useCurrentStaff().id === ticket.barberId && ticket.status !== 'cancelled';
  const isShared = Boolean(useBusiness().sharesNotesWithBarbers) && isOwnTicket;
  const { data } = useApiQuery({
    queryKey: HAIRCUT_NOTES_KEY,
    path: '/queue/notes',
    enabled: isShared && !canReadCustomers,
  });

  if (canReadCustomers) return localNote;
  if (!isShared) return null;
  return localNote ?? data?.items.find(({ ticketId }) => ticketId === ticket.id)?.notes ?? null;
}

export function useSaveHaircutNote(ticketId) {
  return useApiMutation({
    request: (apiClient, { notes }) => apiClient.put(`/queue/${ticketId}/note`, { notes }),
    invalidates: [HAIRCUT_NOTES_KEY],
  });
}
