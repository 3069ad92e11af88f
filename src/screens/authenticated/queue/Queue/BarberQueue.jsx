import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { useCurrentStaff } from '../../../../hooks/session';
import { BarberSummary } from './QueueSummary';
import { TicketCard } from './TicketCard';
import { TicketList } from './TicketList';
import { TicketSheet } from './TicketSheet';

export function BarberQueue({ tickets, estimates, now }) {
  const { t } = useTranslation('queue');
  const barberId = useCurrentStaff().id;
  const [selectedId, setSelectedId] = useState(null);
  const selectedTicket = tickets.find((ticket) => ticket.id === selectedId);

  function renderTicket(ticket) {
    const isOwn = ticket.barberId === barberId;
    return (
      <TicketCard
        ticket={ticket}
        wait={estimates.getWait(ticket)}
        now={now}
        highlighted={isOwn}
        pill={isOwn && { label: t('ownTicket'), icon: 'cut' }}
        onPress={() => setSelectedId(ticket.id)}
      />
    );
  }

  return (
    <AppScreen title={t('title')} scroll={false}>
      <TicketList
        tickets={tickets}
        header={<BarberSummary tickets={tickets} estimates={estimates} />}
        empty={
          <EmptyState
            icon="ticket-outline"
            title={t('empty.title')}
            message={t('empty.barberMessage')}
          />
        }
        renderTicket={renderTicket}
      />
      {selectedTicket && (
        <TicketSheet ticket={selectedTicket} actions={[]} onClose={() => setSelectedId(null)} />
      )}
    </AppScreen>
  );
}
