import { Fragment } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Column, ListRow } from '../../../../components';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { countMinutesUntil } from '../../../../domain/elapsedTime';
import { sumBy } from '../../../../domain/money';
import { isBookingDue } from '../../../../domain/queue/bookings';
import { filterByStatus } from '../../../../domain/queue/queue';
import { getRemainingMinutes } from '../../../../domain/queue/waitEstimates';
import { listWorkingBarberIds } from '../../../../domain/queue/workingBarbers';
import { useClockedInBarberIds } from '../../../../hooks/attendance';
import { useActiveBranch } from '../../../../hooks/branches';
import { useServices } from '../../../../hooks/services';
import { useBarbers } from '../../../../hooks/staff';
import { useOffDutyBarberIds } from '../../../../hooks/timeOff';
import { useDates } from '../../../../hooks/useDates';
import { useNow } from '../../../../hooks/useNow';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useTheme } from '../../../../theme';
import { BookingCard } from './BookingCard';
import { useStyles } from './styles';
import { useVisibleStatuses } from './useVisibleStatuses';

const MIN_COLUMN_WIDTH = 216;

function useIsWorking(barber) {
  const barbers = useBarbers();
  const clockedInBarberIds = useClockedInBarberIds(useActiveBranch().id);
  const offDutyBarberIds = useOffDutyBarberIds(useNow());
  const barberIds = barbers.map(({ id }) => id);
  return listWorkingBarberIds({ barberIds, clockedInBarberIds, offDutyBarberIds }).includes(
    barber.id,
  );
}

function useFreeLabel(bookings) {
  const { t } = useTranslation('queue');
  const { formatDuration } = useDates();
  const now = useNow();
  const minutes = bookings
    .filter((booking) => isBookingDue(booking, now))
    .map(({ startsAt }) => countMinutesUntil(startsAt, now))
    .find((minutesUntilStart) => minutesUntilStart > 0);
  return minutes
    ? t('bookings:queue.bookedIn', { duration: formatDuration(minutes) })
    : t('board.free');
}

/** Returns null unless one of `tickets` is in service. */
function useBusyLabel(tickets) {
  const { t } = useTranslation('queue');
  const { formatDuration } = useDates();
  const services = useServices();
  const now = useNow();
  const minutes = sumBy(filterByStatus(tickets, 'in_service'), (ticket) =>
    getRemainingMinutes(ticket, services, now),
  );
  return minutes > 0 ? t('board.freeIn', { duration: formatDuration(minutes) }) : null;
}

function AnyBarberHeader({ tickets }) {
  const { t } = useTranslation('queue');
  const subtitle = t('board.waiting', { waitingCount: filterByStatus(tickets, 'waiting').length });

  return <ListRow icon="people-outline" title={t('anyBarber')} subtitle={subtitle} />;
}

function BarberHeader({ barber, tickets, bookings }) {
  const { t } = useTranslation('queue');
  const isWorking = useIsWorking(barber);
  const freeLabel = useFreeLabel(bookings);
  const busyLabel = useBusyLabel(tickets);
  const waitingCount = filterByStatus(tickets, 'waiting').length;
  const calledCount = filterByStatus(tickets, 'called').length;

  function getIdleLabel() {
    if (waitingCount > 0) return t('board.waiting', { waitingCount });
    if (calledCount > 0) return t('board.called', { calledCount });
    return isWorking ? freeLabel : t('board.notWorking');
  }

  return (
    <ListRow
      leading={<StaffAvatar staffId={barber.id} name={barber.name} />}
      title={barber.name}
      subtitle={busyLabel ?? getIdleLabel()}
    />
  );
}

/** A column per barber. The first holds the tickets that name no available barber. */
export function TicketBoard({ tickets, bookings, header, empty, renderTicket }) {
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
    const columnBookings = bookings.filter((booking) => findBarber(booking) === barber);
    return (
      <Column
        key={barber?.id ?? 'any'}
        gap="sm"
        role="group"
        accessibilityLabel={barber?.name ?? t('anyBarber')}
        style={{ width }}
      >
        {barber ? (
          <BarberHeader barber={barber} tickets={columnTickets} bookings={columnBookings} />
        ) : (
          <AnyBarberHeader tickets={columnTickets} />
        )}
        {columnTickets.map((ticket) => (
          <Fragment key={ticket.id}>{renderTicket(ticket)}</Fragment>
        ))}
        {columnBookings.map((booking) => (
          <BookingCard key={booking.id} onBoard booking={booking} />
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
      {visibleTickets.length === 0 && bookings.length === 0 && empty}
      {toggle}
    </>
  );
}
