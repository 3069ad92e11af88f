import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Card, Row, Text } from '../../../../components';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { getWeekday } from '../../../../domain/dates';
import { listHours } from '../../../../domain/queue/dayGrid';
import { getStaffTone } from '../../../../domain/team/staffTones';
import { formatTimeZone } from '../../../../domain/timeZones';
import { useDates } from '../../../../hooks/useDates';
import { useNow } from '../../../../hooks/useNow';
import { useTranslation } from '../../../../i18n/useTranslation';
import { BarberColumn } from './BarberColumn';
import { getOffset, HOUR_HEIGHT, TIME_AXIS_WIDTH, useStyles } from './styles';

// On a phone this cuts off the third column, which shows that the grid scrolls sideways.
const MIN_COLUMN_WIDTH = 116;

function AxisLabel({ style, children }) {
  return (
    <Text variant="caption" align="center" maxFontSizeMultiplier={1.3} style={style}>
      {children}
    </Text>
  );
}

function ColumnHeader({ barber, date, width }) {
  const { t } = useTranslation('bookings');
  const styles = useStyles();

  return (
    <Row style={[styles.columnHeader, { width }]}>
      <StaffAvatar staffId={barber.id} name={barber.name} size={28} />
      <View style={styles.barberName}>
        <Text variant="meta" weight="bold" color="title" numberOfLines={1}>
          {barber.name}
        </Text>
        {barber.daysOff.includes(getWeekday(date)) && (
          <Text variant="caption">{t('absences.dayOff')}</Text>
        )}
      </View>
    </Row>
  );
}

/** `day` is `{date, range, openingIntervals, bookings}`. The grid opens at the current time. */
export function DayGrid({ day, barbers, onGapPress }) {
  const { formatTime, timeZone } = useDates();
  const styles = useStyles();
  const now = useNow();
  const headerRef = useRef(null);
  const bodyRef = useRef(null);
  const [gridWidth, setGridWidth] = useState(0);
  const width = Math.max(MIN_COLUMN_WIDTH, (gridWidth - TIME_AXIS_WIDTH) / barbers.length);
  const showsNow = day.range.start <= now && now < day.range.end;
  const nowOffset = getOffset(now, day.range);

  function scrollToNow() {
    if (showsNow) bodyRef.current.scrollTo({ y: nowOffset - HOUR_HEIGHT, animated: false });
  }

  function scrollHeader({ nativeEvent }) {
    headerRef.current.scrollTo({ x: nativeEvent.contentOffset.x, animated: false });
  }

  return (
    <Card style={styles.grid}>
      <Row
        gap="none"
        style={styles.header}
        onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}
      >
        <AxisLabel style={styles.timeAxis}>{formatTimeZone(timeZone)}</AxisLabel>
        <ScrollView
          ref={headerRef}
          horizontal
          scrollEnabled={false}
          showsHorizontalScrollIndicator={false}
        >
          {barbers.map((barber) => (
            <ColumnHeader key={barber.id} barber={barber} date={day.date} width={width} />
          ))}
        </ScrollView>
      </Row>
      <ScrollView ref={bodyRef} onContentSizeChange={scrollToNow}>
        <Row gap="none" align="flex-start">
          <View style={styles.timeAxis}>
            {listHours(day.range).map(({ start }) => (
              <AxisLabel key={start} style={styles.hourLabel}>
                {formatTime(start)}
              </AxisLabel>
            ))}
          </View>
          <ScrollView horizontal bounces={false} scrollEventThrottle={16} onScroll={scrollHeader}>
            {barbers.map((barber) => (
              <BarberColumn
                key={barber.id}
                barber={barber}
                day={day}
                tone={getStaffTone(barber)}
                width={width}
                now={now}
                onGapPress={onGapPress}
              />
            ))}
          </ScrollView>
        </Row>
        {showsNow && <View style={[styles.positioned, styles.nowLine, { top: nowOffset }]} />}
      </ScrollView>
    </Card>
  );
}
