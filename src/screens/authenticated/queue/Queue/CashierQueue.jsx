import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { EmptyState } from '../../../../components';
import { useBookAction } from '../../../../containers/bookings/useBookAction';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useTheme } from '../../../../theme';
import { QueueToolbar } from '../shared/QueueToolbar';
import { CashierSummary } from './QueueSummary';
import { TicketOverlay } from './TicketOverlay';
import { useQueueLayout } from './useQueueLayout';
import { useTicketActions } from './useTicketActions';

/** A component of its own, so that the card of an unchanged ticket keeps its props. */
function CashierTicket({
  Ticket,
  ticket,
  wait,
  elapsedMinutes,
  isInReview,
  listActions,
  openOverlay,
}) {
  const { t } = useTranslation('queue');

  return (
    <Ticket
      ticket={ticket}
      wait={wait}
      elapsedMinutes={elapsedMinutes}
      action={listActions(ticket).find((action) => action.isNextStep)}
      pill={isInReview && { label: t('inReview'), tone: 'warning' }}
      onPress={() => openOverlay('details', ticket)}
    />
  );
}

export function CashierQueue({ tickets, bookings, estimates, elapsedMinutesById, viewSwitch }) {
  const { t } = useTranslation('queue');
  const { Tickets, Ticket, screenProps } = useQueueLayout();
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState(null);
  const openOverlay = (name, ticket) => setOverlay({ name, ticketId: ticket.id });
  const { listActions, isInReview, saveChanges, billChoiceSheet } = useTicketActions(openOverlay);
  const { hasTwoColumns, isTablet } = useTheme();
  const bookAction = useBookAction();
  const overlayTicket = tickets.find((ticket) => ticket.id === overlay?.ticketId);
  const addAction = {
    label: t('common:add'),
    icon: 'add',
    onPress: () => navigation.navigate('QueueTicketForm'),
  };
  const summary = <CashierSummary tickets={tickets} bookings={bookings} estimates={estimates} />;

  return (
    <AppScreen
      title={t('title')}
      {...screenProps}
      toolbar={
        hasTwoColumns ? <QueueToolbar viewSwitch={viewSwitch}>{summary}</QueueToolbar> : viewSwitch
      }
      action={[isTablet && viewSwitch && bookAction, addAction]}
    >
      <Tickets
        tickets={tickets}
        bookings={bookings}
        header={!hasTwoColumns && summary}
        empty={
          <EmptyState
            icon="ticket-outline"
            title={t('empty.title')}
            message={t('empty.cashierMessage')}
            action={{ ...addAction, label: t('form.title') }}
          />
        }
        renderTicket={(ticket) => (
          <CashierTicket
            Ticket={Ticket}
            ticket={ticket}
            wait={estimates.getWait(ticket)}
            elapsedMinutes={elapsedMinutesById.get(ticket.id)}
            isInReview={isInReview(ticket)}
            listActions={listActions}
            openOverlay={openOverlay}
          />
        )}
      />
      {overlayTicket && (
        <TicketOverlay
          name={overlay.name}
          ticket={overlayTicket}
          actions={listActions(overlayTicket)}
          onSave={(changes) => saveChanges(overlayTicket, changes)}
          onClose={() => setOverlay(null)}
        />
      )}
      {billChoiceSheet}
    </AppScreen>
  );
}
