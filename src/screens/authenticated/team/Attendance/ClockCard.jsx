import { Card, Column, Divider, OfflineNotice, Pill, Text } from '../../../../components';
import { mayBeForgotten } from '../../../../domain/team/attendance';
import { useOwnOpenRecord } from '../../../../hooks/attendance';
import { useIsOnline } from '../../../../hooks/sync';
import { useDates } from '../../../../hooks/useDates';
import { useNow } from '../../../../hooks/useNow';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useRecordDetails } from '../shared/AttendanceRecord/useRecordDetails';
import { ClockInControls } from './ClockInControls';
import { ClockOutControls } from './ClockOutControls';
import { useStyles } from './styles';

const CLOCK_INTERVAL_MS = 5_000;

/** After midnight, only the person knows whether they are on a night shift or forgot to clock out. */
function OpenRecordControls({ record, now }) {
  const { timeZone } = useRecordDetails(record);
  const isFromEarlierDate = mayBeForgotten(record, now, timeZone);

  return (
    <>
      {isFromEarlierDate && (
        <>
          <ClockInControls unclosedRecord={record} />
          <Divider />
        </>
      )}
      <ClockOutControls record={record} now={now} isFromEarlierDate={isFromEarlierDate} />
    </>
  );
}

export function ClockCard() {
  const { t } = useTranslation('attendance');
  const styles = useStyles();
  const dates = useDates();
  const now = useNow(CLOCK_INTERVAL_MS);
  const openRecord = useOwnOpenRecord();
  const isOnline = useIsOnline();

  return (
    <Card style={styles.card}>
      <Column gap="xs" align="center">
        {openRecord ? (
          <Pill tone="success" icon="checkmark-circle" label={t('clockedIn')} />
        ) : (
          <Pill tone="warning" icon="time" label={t('notClockedIn')} />
        )}
        <Text variant="display">{dates.formatTime(now)}</Text>
        <Text variant="meta">{dates.formatDate(dates.getBusinessDate(now), 'long')}</Text>
      </Column>
      {!isOnline && <OfflineNotice message={t('offline')} />}
      {openRecord ? <OpenRecordControls record={openRecord} now={now} /> : <ClockInControls />}
    </Card>
  );
}
