import { useForm } from 'react-hook-form';

import { Card, FormCard, TextField } from '../../../../components';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { RULES } from '../../../../domain/limits';
import { resolveClockTimes } from '../../../../domain/team/attendance';
import { joinDetails } from '../../../../domain/text';
import { useCorrectAttendance } from '../../../../hooks/attendance';
import { useDates } from '../../../../hooks/useDates';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { AttendanceRow } from '../shared/AttendanceRecord/AttendanceRow';
import { ClockTimeFields } from '../shared/AttendanceRecord/ClockTimeFields';
import { useRecordDetails } from '../shared/AttendanceRecord/useRecordDetails';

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
        <ClockTimeFields control={control} record={record} timeZone={timeZone} />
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
