import { EmptyState, List, Notice, QueryState } from '../../../../components';
import { BookingRow } from '../../../../containers/bookings/BookingRow';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { translateEnum } from '../../../../domain/enums';
import { useBookingConflicts } from '../../../../hooks/bookings';
import { useTranslation } from '../../../../i18n/useTranslation';

export function AffectedBookingsScreen({ navigation, route }) {
  const { t } = useTranslation('bookings');
  const query = useBookingConflicts(route.params);

  function renderConflict({ item: { booking, reason } }) {
    return (
      <BookingRow
        booking={booking}
        pill={{ tone: 'warning', label: translateEnum(t, 'affected.reasons', reason) }}
        onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      />
    );
  }

  return (
    <AppScreen businessWide title={t('affected.title')} scroll={false}>
      <QueryState padded query={query}>
        {(conflicts) => (
          <List
            grouped
            data={conflicts}
            keyExtractor={({ booking }) => booking.id}
            renderItem={renderConflict}
            header={
              conflicts.length > 0 && <Notice tone="warning" message={t('affected.message')} />
            }
            empty={
              <EmptyState
                icon="checkmark-done-outline"
                tone="success"
                title={t('affected.emptyTitle')}
                message={t('affected.emptyMessage')}
              />
            }
          />
        )}
      </QueryState>
    </AppScreen>
  );
}
