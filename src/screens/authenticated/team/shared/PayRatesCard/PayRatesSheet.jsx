import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MoneyField, useToast } from '../../../../../components';
import { SaveSheet } from '../../../../../containers/forms/SaveSheet';
import { RULES } from '../../../../../domain/limits';
import { useUpdatePayRates } from '../../../../../hooks/payroll';
import { useChangeTracker } from '../../../../../hooks/useChangeTracker';
import { useSubmit } from '../../../../../hooks/useSubmit';

export function PayRatesSheet({ staffId, staffName, rates, onClose }) {
  const { t } = useTranslation('payroll');
  const toast = useToast();
  const updatePayRates = useUpdatePayRates(staffId);
  const trackChanges = useChangeTracker(rates);
  const form = useForm({
    defaultValues: {
      monthlyBasePay: rates.monthlyBasePay || null,
      dailyAllowance: rates.dailyAllowance || null,
    },
  });

  const submit = useSubmit(form, async (values) => {
    const changes = trackChanges({
      monthlyBasePay: values.monthlyBasePay ?? 0,
      dailyAllowance: values.dailyAllowance ?? 0,
    });
    await updatePayRates.mutateAsync(changes);
    toast.showSuccess(t('rates.saved'));
    onClose();
  });

  return (
    <SaveSheet
      title={t('rates.title')}
      subtitle={staffName}
      control={form.control}
      onSubmit={submit}
      onClose={onClose}
    >
      <MoneyField
        control={form.control}
        name="monthlyBasePay"
        label={t('rates.monthlyBasePay')}
        hint={t('rates.monthlyBasePayHint')}
        placeholder="0"
        rules={RULES.optionalAmount}
      />
      <MoneyField
        control={form.control}
        name="dailyAllowance"
        label={t('rates.dailyAllowance')}
        hint={t('rates.dailyAllowanceHint')}
        placeholder="0"
        rules={RULES.optionalAmount}
        onSubmit={submit}
      />
    </SaveSheet>
  );
}
