import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../../components';
import { isBookedToday } from '../../../../domain/queue/bookings';
import { prioritizeBookedTickets } from '../../../../domain/queue/queue';
import { useShowsBookings, useVisibleBookings } from '../../../../hooks/bookings';
import { useActiveBranch } from '../../../../hooks/branches';
import { useQueueTickets } from '../../../../hooks/queue';
import { usePermission } from '../../../../hooks/session';
import { useNow } from '../../../../hooks/useNow';
import { BookingsView } from '../Bookings';
import { useWaitEstimates } from '../shared/useWaitEstimates';
import { BarberQueue } from './BarberQueue';
import { CashierQueue } from './CashierQueue';

const VIEW_NAMES = ['now', 'bookings'];

function NowView({ viewSwitch }) {
  const Queue = usePermission('manageQueue') ? CashierQueue : BarberQueue;
  const tickets = useQueueTickets();
  const estimates = useWaitEstimates(tickets);
  const now = useNow();
  const branch = useActiveBranch();
  const bookings = useVisibleBookings().filter((booking) => isBookedToday(booking, branch, now));

  return (
    <Queue
      tickets={prioritizeBookedTickets(tickets, now)}
      bookings={bookings}
      estimates={estimates}
      now={now}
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
