import { useForm } from 'react-hook-form';

import { FormCard, MultiChoiceField } from '../../../../components';
import { useCloseWithConflicts } from '../../../../containers/bookings/useCloseWithConflicts';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { formatWeekday, WEEKDAYS } from '../../../../domain/dates';
import { useSaveStaff, useStaffList } from '../../../../hooks/staff';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { TimeOffCard } from './TimeOffCard';

export function StaffScheduleScreen({ route }) {
  const { t, i18n } = useTranslation('bookings');
  const staff = useStaffList().find(({ id }) => id === route.params.staffId);
  const defaultValues = { daysOff: staff.daysOff ?? [] };
  const saveStaff = useSaveStaff(staff.id, defaultValues);
  const closeWithConflicts = useCloseWithConflicts({ barberId: staff.id });
  const form = useForm({ defaultValues });

  const submit = useSubmit(form, async ({ daysOff }) => {
    await saveStaff.mutateAsync({ daysOff: [...daysOff].sort() });
    await closeWithConflicts(t('schedule.saved'));
  });

  return (
    <FormScreen
      title={t('schedule.title')}
      subtitle={staff.name}
      control={form.control}
      onSubmit={submit}
    >
      <FormCard icon="cafe-outline" title={t('schedule.weekly')}>
        <MultiChoiceField
          control={form.control}
          name="daysOff"
          hint={t('schedule.weeklyHint', { name: staff.name })}
          options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value, i18n.language) }))}
        />
      </FormCard>
      <TimeOffCard staff={staff} />
    </FormScreen>
  );
}
