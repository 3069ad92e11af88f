import { useForm } from 'react-hook-form';

import { DateField, MoneyField, TextField, useToast } from '../../../../components';
import { SaveSheet } from '../../../../containers/forms/SaveSheet';
import { RULES } from '../../../../domain/limits';
import { formatRupiah } from '../../../../domain/money';
import { useCreateAdvance } from '../../../../hooks/payroll';
import { useDates } from '../../../../hooks/useDates';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';

export function AdvanceSheet({ payee, currentInstalment, onClose }) {
  const { t } = useTranslation('payroll');
  const toast = useToast();
  const { today, formatDate } = useDates();
  const createAdvance = useCreateAdvance(payee.id);
  const form = useForm({
    defaultValues: { amount: null, instalment: currentInstalment, businessDate: today, note: '' },
  });
  const { control } = form;

  function describeStoredRecord({ amount, businessDate }) {
    return t('advance.stored', { amount: formatRupiah(amount), date: formatDate(businessDate) });
  }

  async function saveAdvance({ instalment, note, ...values }) {
    await createAdvance.mutateAsync({
      ...values,
      instalment: instalment || null,
      note: note.trim(),
    });
    toast.showSuccess(t('advance.saved', { amount: formatRupiah(values.amount) }));
    onClose();
  }

  const submit = useSubmit(form, saveAdvance, { describeStoredRecord });

  return (
    <SaveSheet
      title={t('advance.add')}
      subtitle={payee.name}
      control={control}
      onSubmit={submit}
      onClose={onClose}
    >
      <MoneyField
        control={control}
        name="amount"
        label={t('adjustment.amount')}
        hint={t('advance.amountHint')}
        placeholder="0"
        rules={RULES.positiveAmount}
      />
      <MoneyField
        control={control}
        name="instalment"
        label={t('settings.advanceInstalment')}
        hint={t('settings.advanceInstalmentHint')}
        rules={RULES.optionalAmount}
      />
      <DateField
        control={control}
        name="businessDate"
        label={t('payslip.paidOn')}
        maximumDate={today}
      />
      <TextField
        control={control}
        name="note"
        label={t('common:note')}
        placeholder={t('common:optional')}
        icon="create-outline"
        rules={RULES.note}
        onSubmit={submit}
      />
    </SaveSheet>
  );
}
