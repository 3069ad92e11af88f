import { useWatch } from 'react-hook-form';

import { AmountRow, DateField, Notice, Row, Text } from '../../../../../components';
import { countElapsedMinutes } from '../../../../../domain/elapsedTime';
import { isOvernight, resolveClockTimes } from '../../../../../domain/team/attendance';
import { formatTimeZone } from '../../../../../domain/timeZones';
import { useDates } from '../../../../../hooks/useDates';
import { useTranslation } from '../../../../../i18n/useTranslation';

function HoursPreview({ control, record, timeZone }) {
  const { t } = useTranslation('attendance');
  const { formatDuration } = useDates();
  const times = useWatch({ control });

  if (!times.clockIn || !times.clockOut) return null;
  const { clockIn, clockOut } = resolveClockTimes(record, times, timeZone);
  return (
    <>
      {isOvernight(times) && (
        <Notice tone="warning" icon="moon-outline" message={t('correction.overnight')} />
      )}
      <AmountRow
        total
        label={t('record.hours')}
        value={formatDuration(countElapsedMinutes(clockIn, clockOut))}
      />
    </>
  );
}

/** The `clockIn` and `clockOut` fields of a form, as 'HH:mm' from `record.businessDate` on. */
export function ClockTimeFields({ control, record, timeZone }) {
  const { t } = useTranslation('attendance');
  const isOtherZone = timeZone !== useDates().timeZone;

  return (
    <>
      <Row gap="md" align="flex-start">
        <DateField
          flex
          control={control}
          name="clockIn"
          mode="time"
          label={t('record.clockIn')}
          rules={{ required: true }}
        />
        <DateField
          flex
          control={control}
          name="clockOut"
          mode="time"
          label={t('record.clockOut')}
          rules={{ required: record.status !== 'open' }}
        />
      </Row>
      {isOtherZone && (
        <Text variant="meta">{t('record.timeZone', { zone: formatTimeZone(timeZone) })}</Text>
      )}
      <HoursPreview control={control} record={record} timeZone={timeZone} />
    </>
  );
}
