import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, ListRow, SectionCard } from '../../../../components';
import { BookingRow } from '../../../../containers/bookings/BookingRow';
import { useBookAction } from '../../../../containers/bookings/useBookAction';
import { isOnServer } from '../../../../domain/customers/customers';
import { sortNewestFirst } from '../../../../domain/history';
import { joinDetails } from '../../../../domain/text';
import { useBookings, useCustomerBookings } from '../../../../hooks/bookings';
import { getErrorMessage } from '../../../../i18n/errorMessages';
import { useTranslation } from '../../../../i18n/useTranslation';

const EXCERPT_ROW_COUNT = 3;

function CountsRow({ query: { data, error, isLoading } }) {
  const { t } = useTranslation('bookings');
  const { bookingCount = 0, noShowCount = 0 } = data ?? {};

  if (isLoading)
    return <ListRow icon="calendar-outline" tone="neutral" title={t('common:loading')} />;
  if (error && !data) {
    return (
      <ListRow
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('customer.unavailable')}
        subtitle={getErrorMessage(error, t)}
      />
    );
  }
  return (
    <ListRow
      icon={noShowCount > 0 ? 'alert-circle-outline' : 'calendar-outline'}
      tone={noShowCount > 0 ? 'warning' : 'info'}
      title={joinDetails([
        bookingCount > 0 ? t('customer.bookingCount', { count: bookingCount }) : t('customer.none'),
        noShowCount > 0 && t('customer.noShowCount', { count: noShowCount }),
      ])}
    />
  );
}

/** Shows the bookings on the device until the server's longer history has loaded. */
export function BookingsCard({ customer }) {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const bookAction = useBookAction({ customerId: customer.id });
  const [rowCount, setRowCount] = useState(EXCERPT_ROW_COUNT);
  const query = useCustomerBookings(customer.id, { enabled: isOnServer(customer) });
  const localBookings = useBookings().filter(({ customerId }) => customerId === customer.id);
  const bookings = query.data?.items ?? sortNewestFirst(localBookings, 'startsAt');

  return (
    <SectionCard
      rows
      title={t('views.bookings')}
      icon="calendar-outline"
      action={!customer.archived && bookAction}
    >
      <CountsRow query={query} />
      {bookings.slice(0, rowCount).map((booking) => (
        <BookingRow
          key={booking.id}
          hideName
          booking={booking}
          onPress={() => navigation.push('BookingDetail', { bookingId: booking.id })}
        />
      ))}
      {bookings.length > rowCount && (
        <Button
          variant="text"
          size="small"
          label={t('common:seeAll')}
          onPress={() => setRowCount(Infinity)}
        />
      )}
    </SectionCard>
  );
}
