import {
  AmountRow,
  Card,
  Column,
  Notice,
  SectionLabel,
  Sheet,
  Text,
} from '../../../../../components';
import { formatClockTimes, getClockTimes } from '../../../../../domain/team/attendance';
import { formatDistance } from '../../../../../domain/team/distance';
import { joinDetails } from '../../../../../domain/text';
import { useStaffName } from '../../../../../hooks/staff';
import { useDates } from '../../../../../hooks/useDates';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { useRecordDetails } from './useRecordDetails';

function CorrectionCard({ correction, timeZone }) {
  const { t } = useTranslation('attendance');
  const { appendOtherZone, formatDateTime } = useDates();
  const authorName = useStaffName(correction.correctedById);
  const previousTimes = getClockTimes(
    { clockIn: correction.previousClockIn, clockOut: correction.previousClockOut },
    timeZone,
  );

  return (
    <Card>
      <Column gap="xs">
        <Text variant="label">
          {t('record.previousTimes', {
            times: appendOtherZone(formatClockTimes(previousTimes, t), timeZone),
          })}
        </Text>
        <Text>{correction.reason}</Text>
        <Text variant="meta">
          {joinDetails([authorName, formatDateTime(correction.createdAt, timeZone)])}
        </Text>
      </Column>
    </Card>
  );
}

function SentLateNotice({ record, timeZone }) {
  const { t } = useTranslation('attendance');
  const { formatDateTime } = useDates();
  const describeArrival = (key, instant) =>
    instant && t(key, { time: formatDateTime(instant, timeZone) });
  const sentences = [
    describeArrival('record.clockInReceived', record.clockInReceivedAt),
    describeArrival('record.clockOutReceived', record.clockOutReceivedAt),
    t('record.deviceTime'),
  ];

  return (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      title={t('sentLate')}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

export function AttendanceSheet({ record, ...sheetProps }) {
  const { t } = useTranslation('attendance');
  const { formatDate, formatDuration, formatTime } = useDates();
  const { staffName, branchName, timeZone } = useRecordDetails(record);
  const addedByName = useStaffName(record.addedById);

  return (
    <Sheet
      {...sheetProps}
      title={formatDate(record.businessDate, 'long')}
      subtitle={joinDetails([staffName, branchName])}
    >
      {record.status === 'missing_clock_out' && (
        <Notice tone="warning" title={t('missingClockOut')} message={t('record.countsNoHours')} />
      )}
      {record.isSentLate && <SentLateNotice record={record} timeZone={timeZone} />}
      {record.addedById && (
        <Notice
          tone="primary"
          icon="create-outline"
          title={t('record.addedBy', { name: addedByName })}
          message={record.reason}
        />
      )}
      <Card>
        <AmountRow label={t('record.clockIn')} value={formatTime(record.clockIn, timeZone)} />
        <AmountRow
          label={t('record.clockOut')}
          value={record.clockOut ? formatTime(record.clockOut, timeZone) : '–'}
        />
        {record.distanceM !== null && (
          <AmountRow label={t('record.distance')} value={formatDistance(record.distanceM)} />
        )}
        {record.status === 'closed' && (
          <AmountRow total label={t('record.hours')} value={formatDuration(record.workedMinutes)} />
        )}
      </Card>
      {record.corrections.length > 0 && <SectionLabel>{t('record.corrections')}</SectionLabel>}
      {record.corrections.map((correction) => (
        <CorrectionCard key={correction.id} correction={correction} timeZone={timeZone} />
      ))}
    </Sheet>
  );
}
