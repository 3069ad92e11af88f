import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

import { ChipRow, DayStrip, FieldFrame, TextField, useToast } from '../../../../components';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { useBranchSubtitle } from '../../../../containers/layout/useBranchSubtitle';
import { LIMITS } from '../../../../domain/limits';
import { listCatalogItems } from '../../../../domain/selling/catalog';
import { useBookings, useFreeTimes, useSaveBooking } from '../../../../hooks/bookings';
import { useRecordBranch } from '../../../../hooks/branches';
import { useResolvedCustomer } from '../../../../hooks/customers';
import { useServices } from '../../../../hooks/services';
import { useBranchBarbers } from '../../../../hooks/staff';
import { useOutboxActions } from '../../../../hooks/sync';
import { useDates } from '../../../../hooks/useDates';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { BookingLoader } from '../shared/BookingLoader';
import { useBookingDates } from '../shared/useBookingDates';
import { CustomerCard } from './CustomerCard';
import {
  ANY_BARBER,
  applyUsualChoices,
  convertToRequestBody,
  createFormValues,
} from './formValues';
import { ServicesField } from './ServicesField';
import { TimeField } from './TimeField';
import { useUsualChoices } from './useUsualChoices';

function useOffer(branchId) {
  const items = listCatalogItems({ services: useServices(), stockLevels: [], branchId });
  return {
    services: items.filter(({ type }) => type === 'service'),
    barbers: useBranchBarbers(branchId),
  };
}

function useSubmitLabel(startsAt, { isNew, timeZone }) {
  const { t } = useTranslation('bookings');
  const dates = useDates();

  if (!startsAt) return t(isNew ? 'actions.book' : 'common:save');
  return t(isNew ? 'form.submit' : 'form.submitEdit', {
    date: dates.formatDate(dates.getBusinessDate(startsAt, timeZone), 'weekday'),
    time: dates.formatTime(startsAt, timeZone),
  });
}

/** `source` is the booking to edit, or the values with which a new one starts. */
function BookingForm({ source }) {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const toast = useToast();
  const { waitForEntry } = useOutboxActions();
  const isNew = !source.id;
  const branch = useRecordBranch(source.branchId);
  const subtitle = useBranchSubtitle(branch.id);
  const dates = useBookingDates(branch);
  const offer = useOffer(branch.id);
  const form = useForm({ defaultValues: createFormValues(source, dates[0]) });
  const { control } = form;
  const formValues = useWatch({ control });
  const customer = useResolvedCustomer(formValues.customerId);
  const usualChoices = useUsualChoices(customer, offer);
  const values = applyUsualChoices(formValues, usualChoices);
  const draft = { ...convertToRequestBody(values, customer), branchId: branch.id };
  const saveBooking = useSaveBooking(source.id, { ...draft, status: source.status });
  // After a lost response, a new booking is stored already and must not block its own time.
  const isStored = useBookings().some(({ id }) => id === saveBooking.recordId) || !isNew;
  const bookingId = isStored ? saveBooking.recordId : null;
  const freeTimes = useFreeTimes({ ...draft, date: values.date, bookingId });
  const isSourceTime = Date.parse(values.startsAt) === Date.parse(source.startsAt);
  const isListed = !values.startsAt || (freeTimes.data?.includes(values.startsAt) ?? true);
  const isUnavailable = (isNew || !isSourceTime) && !isListed;
  // Another customer brings other services and another barber, so a chosen time needs a new check.
  const isTimeValid = !isUnavailable && (isSourceTime || freeTimes.data !== undefined);
  const submitLabel = useSubmitLabel(isTimeValid ? values.startsAt : null, {
    isNew,
    timeZone: branch.timeZone,
  });
  const setValue = (name, value) => form.setValue(name, value, { shouldDirty: true });

  function changeDate(date) {
    setValue('date', date);
    setValue('startsAt', null);
  }

  const submit = useSubmit(form, async () => {
    await waitForEntry(draft.customerId);
    // Saving a cancelled booking or a no-show reinstates it.
    const { id, name } = await saveBooking.mutateAsync(
      isNew ? draft : { ...draft, status: 'booked' },
    );
    toast.showSuccess(t('form.saved', { name }));
    if (!navigation.isFocused()) return;
    if (isNew) navigation.replace('BookingDetail', { bookingId: id });
    else navigation.goBack();
  });

  return (
    <FormScreen
      title={t(isNew ? 'form.newTitle' : 'form.editTitle')}
      subtitle={subtitle}
      control={control}
      submitLabel={submitLabel}
      onSubmit={submit}
    >
      <CustomerCard
        form={form}
        customer={customer}
        usualChoices={usualChoices}
        opensPicker={isNew && !source.customerId}
      />
      <ServicesField control={control} draft={draft} offeredServices={offer.services} />
      <FieldFrame label={t('common:roles.barber')}>
        <ChipRow
          wrap
          options={[
            { value: ANY_BARBER, label: t('queue:anyBarber') },
            ...offer.barbers.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={values.barberId}
          onChange={(barberId) => setValue('barberId', barberId)}
        />
      </FieldFrame>
      <FieldFrame label={t('form.day')}>
        <DayStrip dates={dates} value={values.date} onChange={changeDate} />
      </FieldFrame>
      <TimeField
        control={control}
        query={freeTimes}
        timeZone={branch.timeZone}
        isUnavailable={isUnavailable}
      />
      <TextField
        control={control}
        name="note"
        icon="create-outline"
        label={t('form.note')}
        rules={{ maxLength: LIMITS.maxNoteLength }}
      />
    </FormScreen>
  );
}

export function BookingFormScreen({ route: { params = {} } }) {
  if (!params.bookingId) return <BookingForm source={params} />;
  return (
    <BookingLoader bookingId={params.bookingId}>
      {(booking) => <BookingForm source={booking} />}
    </BookingLoader>
  );
}
