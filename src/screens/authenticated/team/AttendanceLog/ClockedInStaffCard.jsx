import { Column, Row, SectionCard, Skeleton, Text, Touchable } from '../../../../components';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { LIMITS } from '../../../../domain/limits';
import { joinDetails } from '../../../../domain/text';
import { formatTimeZone } from '../../../../domain/timeZones';
import { useAttendanceRecords } from '../../../../hooks/attendance';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useRecordDetails } from '../shared/AttendanceRecord/useRecordDetails';
import { useStyles } from './styles';

function Person({ record, onPress }) {
  const { t } = useTranslation('attendance');
  const styles = useStyles();
  const dates = useDates();
  const { staffName, timeZone, times } = useRecordDetails(record);

  return (
    <Touchable
      accessibilityLabel={joinDetails([
        staffName,
        t('working.since', { time: dates.formatTime(record.clockIn, timeZone) }),
        record.isSentLate && t('sentLate'),
      ])}
      onPress={onPress}
      style={styles.person}
    >
      <Column gap="none" align="center">
        <StaffAvatar staffId={record.staffId} name={staffName} />
        <Text variant="meta" weight="bold" color="title" numberOfLines={1} style={styles.name}>
          {staffName}
        </Text>
        <Text variant="meta">{times.clockIn}</Text>
        {timeZone !== dates.timeZone && <Text variant="meta">{formatTimeZone(timeZone)}</Text>}
        {record.isSentLate && (
          <Text variant="meta" color="warning" align="center">
            {t('sentLate')}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

export function ClockedInStaffCard({ branchId, onSelect }) {
  const { t } = useTranslation('attendance');
  const query = useAttendanceRecords({
    branch: branchId,
    openOnly: true,
    limit: LIMITS.maxPageSize,
  });
  const records = query.items;

  if (!query.data) return query.isPending && <Skeleton height={160} />;
  return (
    <SectionCard icon="people-outline" title={joinDetails([t('log.inNow'), records.length])}>
      {records.length === 0 ? (
        <Text color="textSecondary">{t('log.nobodyIn')}</Text>
      ) : (
        <Row wrap gap="none" align="flex-start">
          {records.map((record) => (
            <Person key={record.id} record={record} onPress={() => onSelect(record)} />
          ))}
        </Row>
      )}
    </SectionCard>
  );
}
