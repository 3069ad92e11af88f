import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

import { DateField, Row, SwitchField, TextField, useToast } from '../../../../components';
import { SaveSheet } from '../../../../containers/forms/SaveSheet';
import { LIMITS } from '../../../../domain/limits';
import { joinDetails } from '../../../../domain/text';
import { formatTimeZone } from '../../../../domain/timeZones';
import { useConflictCheck } from '../../../../hooks/bookings';
import { useClock } from '../../../../hooks/runtime';
import { useCreateTimeOff } from '../../../../hooks/timeOff';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { convertToInstants, createFormValues } from './timeOffValues';

function DayFields({ control }) {
  const { t } = useTranslation();
  const validate = (to, { from }) => to >= from || t('dateRange.endsBeforeStart');

  return (
    <Row gap="md" align="flex-start">
      <DateField flex control={control} name="from" label={t('dateRange.from')} />
      <DateField flex control={control} name="to" label={t('dateRange.to')} rules={{ validate }} />
    </Row>
  );
}

function HourFields({ control }) {
  const { t } = useTranslation('bookings');
  const [startTime, endTime] = useWatch({ control, name: ['startTime', 'endTime'] });
  const validate = (time, values) => time !== values.startTime || t('timeOff.noDuration');

  return (
    <>
      <DateField control={control} name="from" label={t('form.day')} />
      <Row gap="md" align="flex-start">
        <DateField
          flex
          mode="time"
          control={control}
          name="startTime"
          label={t('common:dateRange.from')}
        />
        <DateField
          flex
          mode="time"
          control={control}
          name="endTime"
          label={t('common:dateRange.to')}
          hint={endTime < startTime && t('timeOff.nextDay')}
          rules={{ validate }}
        />
      </Row>
    </>
  );
}

export function TimeOffSheet({ staff, timeZone, onClose }) {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const toast = useToast();
  const createTimeOff = useCreateTimeOff();
  const checkConflicts = useConflictCheck();
  const form = useForm({ defaultValues: createFormValues(useClock().getToday(timeZone)) });
  const { control } = form;
  const isAllDay = useWatch({ control, name: 'isAllDay' });

  async function saveTimeOff(values) {
    const instants = convertToInstants(values, timeZone);
    await createTimeOff.mutateAsync({ ...instants, staffId: staff.id, label: values.label });
    const filter = { barberId: staff.id };
    const hasConflicts = await checkConflicts(filter);
    toast.showSuccess(t('timeOff.saved'));
    onClose();
    if (hasConflicts) navigation.navigate('AffectedBookings', filter);
  }

  const submit = useSubmit(form, saveTimeOff, {
    describeStoredRecord: () => t('timeOff.alreadySaved'),
  });

  return (
    <SaveSheet
      control={control}
      title={t('timeOff.add')}
      subtitle={joinDetails([staff.name, formatTimeZone(timeZone)])}
      onSubmit={submit}
      onClose={onClose}
    >
      <SwitchField control={control} name="isAllDay" label={t('timeOff.allDay')} />
      {isAllDay ? <DayFields control={control} /> : <HourFields control={control} />}
      <TextField
        control={control}
        name="label"
        label={t('timeOff.label')}
        hint={t('timeOff.labelHint')}
        rules={{ maxLength: LIMITS.maxNameLength }}
        onSubmit={submit}
      />
    </SaveSheet>
  );
}
