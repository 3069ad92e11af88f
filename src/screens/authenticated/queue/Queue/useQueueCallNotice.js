import { useEffect, useEffectEvent, useState } from 'react';

import { useToast } from '../../../../components';
import { filterByStatus } from '../../../../domain/queue/queue';
import { joinDetails } from '../../../../domain/text';
import { useQueueTickets } from '../../../../hooks/queue';
import { useAdapters } from '../../../../hooks/runtime';
import { useCurrentStaff } from '../../../../hooks/session';
import { useTranslation } from '../../../../i18n/useTranslation';

function listCalledTickets(tickets, barberId) {
  return filterByStatus(tickets, 'called').filter((ticket) => ticket.barberId === barberId);
}

/**
 * Announces each call of the user's tickets once, whether a pull or a push message reports it
 * first. Calls that are already on the device at mount count as announced.
 */
export function useQueueCallNotice() {
  const { t } = useTranslation('queue');
  const toast = useToast();
  const { haptics, push } = useAdapters();
  const staff = useCurrentStaff();
  const tickets = useQueueTickets();
  const [announcedIds] = useState(
    () => new Set(listCalledTickets(tickets, staff.id).map((ticket) => ticket.id)),
  );

  const announceCall = useEffectEvent(({ id, number, name }) => {
    if (announcedIds.has(id)) return;
    announcedIds.add(id);
    toast.showInfo(joinDetails([t('callNotice', { number }), name]));
    // The toast's own haptic is too faint for a phone in a pocket.
    haptics.signalSuccess();
  });

  const handlePushMessage = useEffectEvent(({ type, ticketId, number }) => {
    if (type !== 'queue_call' || !staff.performsServices) return;
    const ticket = tickets.find(({ id }) => id === ticketId);
    if (ticket?.barberId && ticket.barberId !== staff.id) return;
    announceCall({ id: ticketId, number, name: ticket?.name });
  });

  useEffect(() => {
    for (const ticket of listCalledTickets(tickets, staff.id)) announceCall(ticket);
  }, [tickets, staff.id]);

  useEffect(() => push.onMessage((message) => handlePushMessage(message)), [push]);
}
