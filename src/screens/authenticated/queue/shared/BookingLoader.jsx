import { QueryState } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { useBooking } from '../../../../hooks/bookings';
import { useTranslation } from '../../../../i18n/useTranslation';

/** Renders the screen `children(booking)`, or a loading or error screen until there is a booking. */
export function BookingLoader({ bookingId, children }) {
  const { t } = useTranslation('bookings');
  const query = useBooking(bookingId);

  if (query.data) return children(query.data);
  return (
    <AppScreen title={t('detail.title')}>
      <QueryState query={query} />
    </AppScreen>
  );
}
