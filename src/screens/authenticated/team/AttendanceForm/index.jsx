import { useForm, useWatch } from 'react-hook-form';

import { ChoiceField, DateField, FormCard, TextField } from '../../../../components';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { useBranchSubtitle } from '../../../../containers/layout/useBranchSubtitle';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { addDaysToDate } from '../../../../domain/dates';
import { RULES } from '../../../../domain/limits';
import {
  formatClockTimes,
  getClockTimes,
  resolveClockTimes,
} from '../../../../domain/team/attendance';
import { useAddMissedDay } from '../../../../hooks/attendance';
import { useActiveBranch, useRecordBranch, useSortedBranches } from '../../../../hooks/branches';
import { useStaffList } from '../../../../hooks/staff';
import { useDates } from '../../../../hooks/useDates';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ClockTimeFields } from '../shared/AttendanceRecord/ClockTimeFields';
import { PersonField } from './PersonField';

/** Adds a day without a clock-in. The params `staffId` and `branchId` are null or preselect. */
export function AttendanceFormScreen({ route: { params } }) {
  const { t } = useTranslation('attendance');
  const closeWithToast = useCloseWithToast();
  const { today, formatDate } = useDates();
  const staffList = useStaffList();
  const activeBranch = useActiveBranch();
  const branches = useSortedBranches().filter((branch) => !branch.archived);
  const addMissedDay = useAddMissedDay();
  const form = useForm({
    defaultValues: {
      staffId: params.staffId,
      branchId: (branches.find(({ id }) => id === params.branchId) ?? activeBranch).id,
      businessDate: addDaysToDate(today, -1),
      clockIn: null,
      clockOut: null,
      reason: '',
    },
  });
  const { control } = form;
  const [branchId, businessDate] = useWatch({ control, name: ['branchId', 'businessDate'] });
  const { timeZone } = useRecordBranch(branchId);
  const subtitle = useBranchSubtitle(branchId);

  async function saveDay({ staffId, clockIn, clockOut, reason }) {
    const times = resolveClockTimes({ businessDate }, { clockIn, clockOut }, timeZone);
    await addMissedDay.mutateAsync({ staffId, branchId, ...times, reason });
    closeWithToast(t('missedDay.saved'));
  }

  function describeStoredRecord(record) {
    return t('missedDay.alreadySaved', {
      name: staffList.find(({ id }) => id === record.staffId).name,
      date: formatDate(record.businessDate),
      times: formatClockTimes(getClockTimes(record, timeZone), t),
    });
  }

  const submit = useSubmit(form, saveDay, { describeStoredRecord });

  return (
    <FormScreen
      title={t('missedDay.title')}
      subtitle={subtitle}
      control={control}
      onSubmit={submit}
    >
      <PersonField control={control} />
      <FormCard>
        {branches.length > 1 && (
          <ChoiceField
            control={control}
            name="branchId"
            label={t('common:branch')}
            options={branches.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
        <DateField
          control={control}
          name="businessDate"
          label={t('missedDay.date')}
          maximumDate={today}
        />
        <ClockTimeFields control={control} record={{ businessDate }} timeZone={timeZone} />
        <TextField
          control={control}
          name="reason"
          label={t('common:reason')}
          hint={t('missedDay.reasonHint')}
          icon="create-outline"
          rules={RULES.reason}
          onSubmit={submit}
        />
      </FormCard>
    </FormScreen>
  );
}
