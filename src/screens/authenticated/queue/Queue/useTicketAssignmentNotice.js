import { isTicketFinished } from '../../../../domain/queue/queue';
import { joinDetails } from '../../../../domain/text';
import { useCurrentStaff } from '../../../../hooks/session';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useChangeNotice } from './useChangeNotice';

/** Start now assigns a ticket before any other device has seen it. */
function isNewlyAssigned(ticket, previousTicket) {
  if (!previousTicket) return ticket.status === 'in_service';
  return previousTicket.barberId !== ticket.barberId && !isTicketFinished(ticket);
}

/** Announces a ticket that was for any barber, or for a colleague, and has become the user's. */
export function useTicketAssignmentNotice() {
  const { t } = useTranslation('queue');
  const staffId = useCurrentStaff().id;

  useChangeNotice('queue', (ticket, previousTicket) => {
    if (ticket.barberId !== staffId || !isNewlyAssigned(ticket, previousTicket)) return null;
    return joinDetails([t('assignmentNotice', { number: ticket.number }), ticket.name]);
  });
}
