import { useForm } from 'react-hook-form';

import { ChoiceField, MoneyField, TextField } from '../../../../components';
import { SaveSheet } from '../../../../containers/forms/SaveSheet';
import { RULES } from '../../../../domain/limits';
import { formatRupiah } from '../../../../domain/money';
import { useAddAdjustment } from '../../../../hooks/payroll';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';

export function AdjustmentSheet({ payslip, onClose }) {
  const { t } = useTranslation('payroll');
  const addAdjustment = useAddAdjustment(payslip.id);
  const form = useForm({ defaultValues: { sign: 1, label: '', amount: null } });
  const signOptions = [
    { value: 1, label: t('adjustment.addition') },
    { value: -1, label: t('adjustment.deduction') },
  ];

  function describeStoredRecord({ label, amount }) {
    const key = amount < 0 ? 'adjustment.storedDeduction' : 'adjustment.storedAddition';
    return t(key, { label, amount: formatRupiah(Math.abs(amount)) });
  }

  async function saveAdjustment({ sign, label, amount }) {
    await addAdjustment.mutateAsync({ label, amount: sign * amount });
    onClose();
  }

  const submit = useSubmit(form, saveAdjustment, { describeStoredRecord });

  return (
    <SaveSheet
      title={t('adjustment.title')}
      subtitle={payslip.staffName}
      control={form.control}
      onSubmit={submit}
      onClose={onClose}
    >
      <ChoiceField control={form.control} name="sign" variant="segments" options={signOptions} />
      <TextField
        control={form.control}
        name="label"
        label={t('adjustment.label')}
        icon="create-outline"
        placeholder={t('adjustment.labelPlaceholder')}
        rules={RULES.name}
      />
      <MoneyField
        control={form.control}
        name="amount"
        label={t('adjustment.amount')}
        placeholder="0"
        rules={RULES.positiveAmount}
        onSubmit={submit}
      />
    </SaveSheet>
  );
}
