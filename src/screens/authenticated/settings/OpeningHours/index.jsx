import { useController, useForm } from 'react-hook-form';

import { Notice, useToast } from '../../../../components';
import { useCloseWithConflicts } from '../../../../containers/bookings/useCloseWithConflicts';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { useBranchSubtitle } from '../../../../containers/layout/useBranchSubtitle';
import { formatWeekday, WEEKDAYS } from '../../../../domain/dates';
import { hasOverlap } from '../../../../domain/queue/openingHours';
import { formatTimeZone } from '../../../../domain/timeZones';
import { useRecordBranch, useSaveBranch } from '../../../../hooks/branches';
import { useChangeTracker } from '../../../../hooks/useChangeTracker';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { DayCard } from './DayCard';
import { replacePeriods } from './periods';

function groupByWeekday(periods) {
  return Object.fromEntries(
    WEEKDAYS.map((weekday) => [weekday, periods.filter((period) => period.weekday === weekday)]),
  );
}

export function OpeningHoursScreen({ route }) {
  const { t, i18n } = useTranslation('bookings');
  const toast = useToast();
  const branch = useRecordBranch(route.params?.branchId);
  const subtitle = useBranchSubtitle(branch.id);
  const saveBranch = useSaveBranch(branch.id);
  const closeWithConflicts = useCloseWithConflicts({ branch: branch.id });
  const storedHours = branch.openingHours ?? [];
  const trackChanges = useChangeTracker(groupByWeekday(storedHours));
  const form = useForm({ defaultValues: { periods: storedHours } });
  const { value: openingHours, onChange } = useController({
    control: form.control,
    name: 'periods',
  }).field;

  function describeOverlap(weekday) {
    const dayName = formatWeekday(weekday, i18n.language);
    return hasOverlap(openingHours, weekday) && t('hours.overlap', { dayName });
  }

  function copyToAllDays(periods) {
    onChange(replacePeriods(openingHours, WEEKDAYS, periods));
    toast.showUndo(t('hours.copied'), () => onChange(openingHours));
  }

  const submit = useSubmit(form, async () => {
    const message = WEEKDAYS.map(describeOverlap).find(Boolean);
    if (message) return form.setError('root.submission', { message });
    // An untouched day keeps what another device has saved since this form opened.
    const days = { ...groupByWeekday(storedHours), ...trackChanges(groupByWeekday(openingHours)) };
    await saveBranch.mutateAsync({ openingHours: Object.values(days).flat() });
    return closeWithConflicts(t('hours.saved'));
  });

  function renderDay(weekday) {
    const periods = openingHours.filter((period) => period.weekday === weekday);
    return (
      <DayCard
        key={weekday}
        dayName={formatWeekday(weekday, i18n.language)}
        periods={periods}
        error={describeOverlap(weekday)}
        onChange={(changed) => onChange(replacePeriods(openingHours, [weekday], changed))}
        onCopy={() => copyToAllDays(periods)}
      />
    );
  }

  return (
    <FormScreen
      title={t('hours.title')}
      subtitle={subtitle}
      control={form.control}
      onSubmit={submit}
    >
      <Notice message={t('hours.hint', { zone: formatTimeZone(branch.timeZone) })} />
      {WEEKDAYS.map(renderDay)}
    </FormScreen>
  );
}
