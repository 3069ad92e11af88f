import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Icon, Row, Text, Touchable } from '../../../../components';
import { useBookingLabels } from '../../../../containers/bookings/useBookingLabels';
import { getWeekday } from '../../../../domain/dates';
import { getInterval, listAbsences, listGaps, listHours } from '../../../../domain/queue/dayGrid';
import { joinDetails } from '../../../../domain/text';
import { useTimeOff } from '../../../../hooks/timeOff';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useTheme } from '../../../../theme';
import { getMissingHeight, getPosition, HOUR_HEIGHT, useStyles } from './styles';

const isShortBooking = (booking) => getMissingHeight(getInterval(booking)) > 0;

function Block({ tone, icon, title, subtitle }) {
  const styles = useStyles();
  const { color, background } = useTheme().tones[tone];

  return (
    <View style={[styles.block, { borderLeftColor: color, backgroundColor: background }]}>
      <Row gap="xs">
        {icon && <Icon name={icon} size={14} color={tone} />}
        <Text variant="meta" weight="bold" color={tone} numberOfLines={1} style={styles.blockTitle}>
          {title}
        </Text>
      </Row>
      {Boolean(subtitle) && (
        <Text variant="caption" weight="medium" color={tone} numberOfLines={1}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

function BookingBlock({ booking, range, tone }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { time, serviceNames, isLate, pill } = useBookingLabels(booking);
  const position = getPosition(getInterval(booking), range);
  const hasArrived = booking.status === 'arrived';
  const subtitle = joinDetails([(isLate || hasArrived) && pill.label, serviceNames]);

  return (
    <Touchable
      accessibilityLabel={joinDetails([booking.name, time, serviceNames, pill.label])}
      style={[styles.positioned, position]}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    >
      <Block
        tone={isLate ? 'danger' : tone}
        icon={hasArrived && 'checkmark-circle'}
        title={booking.name}
        subtitle={position.height >= HOUR_HEIGHT / 2 && subtitle}
      />
    </Touchable>
  );
}

/** Without `onGapPress`, the free time cannot be tapped. */
export function BarberColumn({ barber, day, tone, width, now, onGapPress }) {
  const { t } = useTranslation('bookings');
  const { formatTime } = useDates();
  const styles = useStyles();
  const { date, range, openingIntervals } = day;
  const bookings = day.bookings.filter(({ barberId }) => barberId === barber.id);
  const timeOff = useTimeOff().filter(({ staffId }) => staffId === barber.id);
  const isDayOff = barber.daysOff.includes(getWeekday(date));
  const absences = listAbsences({ range, openingIntervals, isDayOff, timeOff });
  const gaps = onGapPress ? listGaps({ range, absences, bookings, now }) : [];
  const renderBooking = (booking) => (
    <BookingBlock key={booking.id} booking={booking} range={range} tone={tone} />
  );

  return (
    <View role="group" accessibilityLabel={barber.name} style={[styles.column, { width }]}>
      {listHours(range).map(({ start }) => (
        <View key={start} style={styles.hour}>
          <View style={styles.halfHour} />
        </View>
      ))}
      {absences.map((absence, index) => (
        <View key={index} style={[styles.positioned, getPosition(absence, range)]}>
          <Block tone="neutral" title={absence.label || t(`absences.${absence.reason}`)} />
        </View>
      ))}
      {/* Where hit areas overlap, the later one wins, so a gap takes nothing from a short booking. */}
      {bookings.filter((booking) => !isShortBooking(booking)).map(renderBooking)}
      {gaps.map((gap) => (
        <Touchable
          key={gap.start}
          accessibilityLabel={t('day.bookGap', { name: barber.name, time: formatTime(gap.start) })}
          hitSlop={{ top: getMissingHeight(gap) / 2, bottom: getMissingHeight(gap) / 2 }}
          style={[styles.positioned, getPosition(gap, range)]}
          onPress={() =>
            onGapPress({ barberId: barber.id, startsAt: new Date(gap.start).toISOString() })
          }
        >
          {({ pressed }) =>
            pressed && <Block tone={tone} icon="add" title={formatTime(gap.start)} />
          }
        </Touchable>
      ))}
      {bookings.filter(isShortBooking).map(renderBooking)}
    </View>
  );
}
