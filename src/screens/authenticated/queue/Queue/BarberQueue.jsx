import { useState } from 'react';

import { EmptyState } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { HAIRCUT_NOTES_KEY } from '../../../../hooks/haircutNotes';
import { useCurrentStaff } from '../../../../hooks/session';
import { useRefetchAfterSync } from '../../../../hooks/useRefetchAfterSync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useTheme } from '../../../../theme';
import { QueueToolbar } from '../shared/QueueToolbar';
import { BarberTicketSheet } from './BarberTicketSheet';
import { BarberSummary } from './QueueSummary';
import { useQueueLayout } from './useQueueLayout';

export function BarberQueue({ tickets, bookings, estimates, elapsedMinutesById, viewSwitch }) {
  const { t } = useTranslation('queue');
  const { Tickets, Ticket, screenProps } = useQueueLayout();
  const { hasTwoColumns } = useTheme();
  const summary = <BarberSummary tickets={tickets} estimates={estimates} />;
  const barberId = useCurrentStaff().id;
  const [selectedId, setSelectedId] = useState(null);
  const selectedTicket = tickets.find((ticket) => ticket.id === selectedId);
  useRefetchAfterSync(HAIRCUT_NOTES_KEY);

  function renderTicket(ticket) {
    const isOwn = ticket.barberId === barberId;
    return (
      <Ticket
        ticket={ticket}
        wait={estimates.getWait(ticket)}
        elapsedMinutes={elapsedMinutesById.get(ticket.id)}
        highlighted={isOwn}
        pill={isOwn && { label: t('ownTicket'), icon: 'cut' }}
        onPress={() => setSelectedId(ticket.id)}
      />
    );
  }

  return (
    <AppScreen
      title={t('title')}
      {...screenProps}
      toolbar={
        hasTwoColumns ? <QueueToolbar viewSwitch={viewSwitch}>{summary}</QueueToolbar> : viewSwitch
      }
    >
      <Tickets
        tickets={tickets}
        bookings={bookings}
        header={!hasTwoColumns && summary}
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
        <BarberTicketSheet ticket={selectedTicket} onClose={() => setSelectedId(null)} />
      )}
    </AppScreen>
  );
}
