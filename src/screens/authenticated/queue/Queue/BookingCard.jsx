import { useNavigation } from '@react-navigation/native';

import { Card, Column, ListRow } from '../../../../components';
import { useBookingLabels } from '../../../../containers/bookings/useBookingLabels';
import { isBookingDue } from '../../../../domain/queue/bookings';
import { joinDetails } from '../../../../domain/text';
import { usePermission } from '../../../../hooks/session';
import { useNow } from '../../../../hooks/useNow';
import { ArrivedButton } from '../shared/ArrivedButton';
import { useStyles } from './styles';

/** `onBoard` is for a tablet's board, whose column already names the barber. */
export function BookingCard({ booking, onBoard }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const labels = useBookingLabels(booking);
  const isDue = isBookingDue(booking, useNow());
  const button = usePermission('manageQueue') && isDue && (
    <ArrivedButton key={booking.id} booking={booking} variant="soft" size="small" />
  );

  return (
    <Card rows>
      <Column gap="none">
        <ListRow
          number={labels.time}
          tone={labels.pill.tone}
          title={booking.name}
          subtitle={joinDetails([
            (onBoard || labels.isLate) && labels.pill.label,
            !onBoard && labels.barberName,
            labels.serviceNames,
          ])}
          action={!onBoard && button}
          hideChevron={onBoard}
          onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
        />
        {onBoard && button && <Column style={styles.boardCardDetails}>{button}</Column>}
      </Column>
    </Card>
  );
}
