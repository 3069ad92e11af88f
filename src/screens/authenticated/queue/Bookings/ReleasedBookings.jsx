import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, Card, Sheet } from '../../../../components';
import { BookingRow } from '../../../../containers/bookings/BookingRow';
import { useTranslation } from '../../../../i18n/useTranslation';

/** Lists a day's cancelled `bookings` and no-shows, whose time is free again on the grid. */
export function ReleasedBookings({ bookings }) {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('day.released', { bookingCount: bookings.length });

  function openBooking({ id }) {
    setIsOpen(false);
    navigation.navigate('BookingDetail', { bookingId: id });
  }

  if (bookings.length === 0) return null;
  return (
    <>
      <Button variant="text" size="small" label={title} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Card rows>
          {bookings.map((booking) => (
            <BookingRow key={booking.id} booking={booking} onPress={() => openBooking(booking)} />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
