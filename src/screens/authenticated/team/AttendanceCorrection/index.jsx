import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AmountRow,
  Card,
  DateField,
  FormCard,
  Notice,
  Row,
  TextField,
} from '../../../../components';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { countElapsedMinutes } from '../../../../domain/elapsedTime';
import { RULES } from '../../../../domain/limits';
import { isOvernight, resolveClockTimes } from '../../../../domain/team/attendance';
import { joinDetails } from '../../../../domain/text';
import { useCorrectAttendance } from '../../../../hooks/attendance';
import { useDates } from '../../../../hooks/useDates';
import { useSubmit } from '../../../../hooks/useSubmit';
import { AttendanceRow } from '../shared/AttendanceRecord/AttendanceRow';
import { useRecordDetails } from '../shared/AttendanceRecord/useRecordDetails';

function HoursPreview({ control, record, timeZone }) {
  const { t } = useTranslation('attendance');
  const { formatDuration } = useDates();
  const times = useWatch({ control });
  const { clockIn, clockOut } = resolveClockTimes(record, times, timeZone);

  if (!clockOut) return null;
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

export function AttendanceCorrectionScreen({ route }) {
  const { record } = route.params;
  const { t } = useTranslation('attendance');
  const closeWithToast = useCloseWithToast();
  const { formatDate } = useDates();
  const { staffName, branchName, timeZone, times } = useRecordDetails(record);
  const correctAttendance = useCorrectAttendance(record.id);
  const form = useForm({ defaultValues: { ...times, reason: '' } });
  const { control } = form;

  const submit = useSubmit(form, async ({ reason, ...correctedTimes }) => {
    await correctAttendance.mutateAsync({
      ...resolveClockTimes(record, correctedTimes, timeZone),
      reason,
    });
    closeWithToast(t('correction.saved'));
  });

  return (
    <FormScreen
      title={t('correction.title')}
      subtitle={joinDetails([formatDate(record.businessDate, 'long'), branchName])}
      control={control}
      onSubmit={submit}
    >
      <Card rows>
        <AttendanceRow record={record} name={staffName} title={staffName} />
      </Card>
      <FormCard>
        <Row gap="md" align="flex-start">
          <DateField
            flex
            control={control}
            name="clockIn"
            mode="time"
            label={t('record.clockIn')}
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
        <HoursPreview control={control} record={record} timeZone={timeZone} />
        <TextField
          control={control}
          name="reason"
          label={t('common:reason')}
          hint={t('correction.reasonHint', { name: staffName })}
          icon="create-outline"
          rules={RULES.reason}
          onSubmit={submit}
        />
      </FormCard>
    </FormScreen>
  );
}
