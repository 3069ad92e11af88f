import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Column, ListRow } from '../../../../components';
import { filterByStatus, isTicketFinished } from '../../../../domain/queue/queue';
import { useBarbers } from '../../../../hooks/staff';
import { useTheme } from '../../../../theme';
import { useStyles } from './styles';
import { useVisibleStatuses } from './useVisibleStatuses';

const MIN_COLUMN_WIDTH = 216;

function ColumnHeader({ barber, tickets }) {
  const { t } = useTranslation('queue');
  const [ticketInService] = filterByStatus(tickets, 'in_service');
  const activeCount = tickets.filter((ticket) => !isTicketFinished(ticket)).length;
  const waitingLabel = t('board.waiting', { waitingCount: activeCount });

  if (!barber) {
    return <ListRow icon="people-outline" title={t('anyBarber')} subtitle={waitingLabel} />;
  }
  const idleLabel = activeCount > 0 ? waitingLabel : t('board.free');
  const subtitle = ticketInService
    ? t('barberBusy', { number: ticketInService.number })
    : idleLabel;
  return <ListRow name={barber.name} title={barber.name} subtitle={subtitle} />;
}

/** A column per barber. The first holds the tickets that name no available barber. */
export function TicketBoard({ tickets, header, empty, renderTicket }) {
  const { t } = useTranslation('queue');
  const { spacing } = useTheme();
  const styles = useStyles();
  const barbers = useBarbers();
  const { statuses, toggle } = useVisibleStatuses(tickets);
  const visibleTickets = statuses.flatMap((status) => filterByStatus(tickets, status));
  const contentWidth = useWindowDimensions().width - 2 * spacing.lg - barbers.length * spacing.md;
  const width = Math.max(MIN_COLUMN_WIDTH, contentWidth / (barbers.length + 1));
  const findBarber = (ticket) => barbers.find(({ id }) => id === ticket.barberId) ?? null;

  function renderColumn(barber) {
    const columnTickets = visibleTickets.filter((ticket) => findBarber(ticket) === barber);
    return (
      <Column
        key={barber?.id ?? 'any'}
        gap="sm"
        role="group"
        accessibilityLabel={barber?.name ?? t('anyBarber')}
        style={{ width }}
      >
        <ColumnHeader barber={barber} tickets={columnTickets} />
        {columnTickets.map((ticket) => (
          <Fragment key={ticket.id}>{renderTicket(ticket)}</Fragment>
        ))}
      </Column>
    );
  }

  return (
    <>
      {header}
      <ScrollView horizontal style={styles.board} contentContainerStyle={styles.boardColumns}>
        {[null, ...barbers].map(renderColumn)}
      </ScrollView>
      {visibleTickets.length === 0 && empty}
      {toggle}
    </>
  );
}
