import { useState } from 'react';

import { Column, DayStrip, EmptyState } from '../../../../components';
import { ConflictNotice } from '../../../../containers/bookings/ConflictNotice';
import { useBookAction } from '../../../../containers/bookings/useBookAction';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { isHoldingSlot } from '../../../../domain/queue/bookings';
import { getGridRange } from '../../../../domain/queue/dayGrid';
import { listOpeningIntervals } from '../../../../domain/queue/openingHours';
import { useVisibleBookings } from '../../../../hooks/bookings';
import { useActiveBranch } from '../../../../hooks/branches';
import { useCurrentStaff, usePermission } from '../../../../hooks/session';
import { useBarbers, useStaffList } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useTheme } from '../../../../theme';
import { QueueToolbar } from '../shared/QueueToolbar';
import { useBookingDates } from '../shared/useBookingDates';
import { DayGrid } from './DayGrid';
import { ReleasedBookings } from './ReleasedBookings';
import { useStyles } from './styles';

/** A barber who has left the branch keeps a column while one of `bookings` is theirs. */
function useColumnBarbers(bookings) {
  const barbers = useBarbers();
  const staffId = useCurrentStaff().id;
  const formerBarbers = useStaffList().filter(
    (staff) => !barbers.includes(staff) && bookings.some(({ barberId }) => barberId === staff.id),
  );
  const canManage = usePermission('manageBookings');
  return [...barbers, ...formerBarbers].filter(({ id }) => canManage || id === staffId);
}

/** The Queue tab's second view. `viewSwitch` returns to the first. */
export function BookingsView({ viewSwitch }) {
  const { t } = useTranslation('bookings');
  const { hasTwoColumns } = useTheme();
  const styles = useStyles();
  const branch = useActiveBranch();
  const allBookings = useVisibleBookings();
  const bookableDates = useBookingDates(branch);
  // A past day stays listed while one of its bookings has yet to be marked as a no-show.
  const bookedDates = allBookings
    .filter(({ status }) => status === 'booked')
    .map(({ date }) => date);
  const dates = [...new Set([...bookedDates, ...bookableDates])].sort();
  const [chosenDate, setChosenDate] = useState(null);
  const date = dates.includes(chosenDate) ? chosenDate : bookableDates[0];
  const bookAction = useBookAction({ date });

  const dayBookings = allBookings.filter((booking) => booking.date === date);
  const bookings = dayBookings.filter(isHoldingSlot);
  const barbers = useColumnBarbers(bookings);
  const openingIntervals = listOpeningIntervals(branch, date);
  const range = getGridRange(openingIntervals, bookings);
  const emptyReason = range ? 'noBarbers' : 'closed';
  const dayStrip = <DayStrip dates={dates} value={date} onChange={setChosenDate} />;

  return (
    <AppScreen
      fullWidth
      title={t('queue:title')}
      scroll={false}
      toolbar={
        hasTwoColumns ? <QueueToolbar viewSwitch={viewSwitch}>{dayStrip}</QueueToolbar> : viewSwitch
      }
      action={bookAction}
    >
      <Column style={styles.content}>
        {!hasTwoColumns && dayStrip}
        {bookAction && <ConflictNotice filter={{ branch: branch.id }} />}
        {range && barbers.length > 0 ? (
          <DayGrid
            key={date}
            day={{ date, range, openingIntervals, bookings }}
            barbers={barbers}
            onGapPress={bookAction?.onPress}
          />
        ) : (
          <EmptyState
            icon="calendar-outline"
            title={t(`day.${emptyReason}.title`)}
            message={t(`day.${emptyReason}.message`)}
          />
        )}
        <ReleasedBookings bookings={dayBookings.filter((booking) => !isHoldingSlot(booking))} />
      </Column>
    </AppScreen>
  );
}
