import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../../components';
import { isTicketFinished } from '../../../../domain/queue/queue';
import { joinDetails } from '../../../../domain/text';
import { useLocalRecords } from '../../../../hooks/records';
import { useAdapters } from '../../../../hooks/runtime';
import { useCurrentStaff } from '../../../../hooks/session';

/** Start now assigns a ticket before any other device has seen it. */
function isNewlyAssigned(ticket, previousTickets) {
  const previousTicket = previousTickets.find(({ id }) => id === ticket.id);
  if (!previousTicket) return ticket.status === 'in_service';
  return previousTicket.barberId !== ticket.barberId && !isTicketFinished(ticket);
}

/** Announces a ticket that was for any barber, or for a colleague, and has become the user's. */
export function useTicketAssignmentNotice() {
  const { t } = useTranslation('queue');
  const toast = useToast();
  const { haptics } = useAdapters();
  const staffId = useCurrentStaff().id;
  const tickets = useLocalRecords('queue');
  const previousTicketsRef = useRef(tickets);

  const announceAssignment = useEffectEvent(({ number, name }) => {
    toast.showInfo(joinDetails([t('assignmentNotice', { number }), name]));
    haptics.signalSuccess();
  });

  useEffect(() => {
    const assignedTicket = tickets
      .filter((ticket) => ticket.barberId === staffId)
      .find((ticket) => isNewlyAssigned(ticket, previousTicketsRef.current));
    previousTicketsRef.current = tickets;
    if (assignedTicket) announceAssignment(assignedTicket);
  }, [tickets, staffId]);
}
