import { SegmentedControl } from '../../../../components';
import { isBookedToday } from '../../../../domain/queue/bookings';
import { countMinutesInStatus, prioritizeBookedTickets } from '../../../../domain/queue/queue';
import { useShowsBookings, useVisibleBookings } from '../../../../hooks/bookings';
import { useActiveBranch } from '../../../../hooks/branches';
import { useQueueTickets } from '../../../../hooks/queue';
import { usePermission } from '../../../../hooks/session';
import { useNow } from '../../../../hooks/useNow';
import { useShallowStable } from '../../../../hooks/useShallowStable';
import { useTranslation } from '../../../../i18n/useTranslation';
import { BookingsView } from '../Bookings';
import { useWaitEstimates } from '../shared/useWaitEstimates';
import { BarberQueue } from './BarberQueue';
import { CashierQueue } from './CashierQueue';

const VIEW_NAMES = ['now', 'bookings'];

/** Passes on what it derives from `now`, so a tick that changes no value renders no ticket. */
function NowView({ viewSwitch }) {
  const Queue = usePermission('manageQueue') ? CashierQueue : BarberQueue;
  const tickets = useQueueTickets();
  const estimates = useWaitEstimates(tickets);
  const now = useNow();
  const branch = useActiveBranch();
  const bookings = useVisibleBookings();
  const todayBookings = useShallowStable(
    bookings.filter((booking) => isBookedToday(booking, branch, now)),
  );
  const orderedTickets = useShallowStable(prioritizeBookedTickets(tickets, now));
  const elapsedMinutesById = useShallowStable(
    new Map(tickets.map((ticket) => [ticket.id, countMinutesInStatus(ticket, now)])),
  );

  return (
    <Queue
      tickets={orderedTickets}
      bookings={todayBookings}
      estimates={estimates}
      elapsedMinutesById={elapsedMinutesById}
      viewSwitch={viewSwitch}
    />
  );
}

export function QueueScreen({ navigation, route }) {
  const { t } = useTranslation('bookings');
  const showsBookings = useShowsBookings();
  const viewName = (showsBookings && route.params?.view) || 'now';
  const QueueView = viewName === 'bookings' ? BookingsView : NowView;
  const viewSwitch = showsBookings && (
    <SegmentedControl
      options={VIEW_NAMES.map((value) => ({ value, label: t(`views.${value}`) }))}
      value={viewName}
      onChange={(view) => navigation.setParams({ view })}
    />
  );

  return <QueueView viewSwitch={viewSwitch} />;
}
