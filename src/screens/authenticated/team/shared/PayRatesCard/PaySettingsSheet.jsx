import { useForm } from 'react-hook-form';

import { MoneyField, SwitchField, useToast } from '../../../../../components';
import { SaveSheet } from '../../../../../containers/forms/SaveSheet';
import { RULES } from '../../../../../domain/limits';
import { useUpdatePaySettings } from '../../../../../hooks/payroll';
import { useChangeTracker } from '../../../../../hooks/useChangeTracker';
import { useSubmit } from '../../../../../hooks/useSubmit';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { OptionalDateField } from './OptionalDateField';

export function PaySettingsSheet({ staffId, staffName, settings, onClose }) {
  const { t } = useTranslation('payroll');
  const toast = useToast();
  const updatePaySettings = useUpdatePaySettings(staffId);
  const trackChanges = useChangeTracker(settings);
  const form = useForm({ defaultValues: settings });
  const getFieldProps = (name) => ({
    control: form.control,
    name,
    label: t(`settings.${name}`),
    hint: t(`settings.${name}Hint`),
  });

  const submit = useSubmit(form, async (values) => {
    const advanceInstalment = values.advanceInstalment || null;
    await updatePaySettings.mutateAsync(trackChanges({ ...values, advanceInstalment }));
    toast.showSuccess(t('rates.saved'));
    onClose();
  });

  return (
    <SaveSheet
      title={t('settings.title')}
      subtitle={staffName}
      control={form.control}
      onSubmit={submit}
      onClose={onClose}
    >
      <SwitchField {...getFieldProps('isPaidDaily')} />
      <MoneyField {...getFieldProps('advanceInstalment')} rules={RULES.optionalAmount} />
      <OptionalDateField {...getFieldProps('employedFrom')} />
      <OptionalDateField {...getFieldProps('employedTo')} />
    </SaveSheet>
  );
}
