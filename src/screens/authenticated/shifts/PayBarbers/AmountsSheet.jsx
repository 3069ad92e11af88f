import { useForm } from 'react-hook-form';

import { Button, FormSheet, MoneyField } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';

export function AmountsSheet({ wages, onChange, onClose }) {
  const { t } = useTranslation('payroll');
  const form = useForm({
    defaultValues: Object.fromEntries(wages.map((wage) => [wage.staffId, wage.payoutAmount])),
  });

  const submit = useSubmit(form, (amounts) => {
    for (const { staffId, dueAmount } of wages) {
      const amount = amounts[staffId] ?? 0;
      onChange(staffId, { isSkipped: false, maxAmount: amount < dueAmount ? amount : null });
    }
    onClose();
  });

  return (
    <FormSheet
      title={t('wages.editTitle')}
      subtitle={t('wages.editHint')}
      control={form.control}
      footer={<Button label={t('wages.applyAmounts')} onPress={submit} />}
      onClose={onClose}
    >
      {wages.map(({ staffId, name, dueAmount }) => (
        <MoneyField
          key={staffId}
          control={form.control}
          name={staffId}
          label={name}
          hint={t('wages.due', { amount: formatRupiah(dueAmount) })}
          placeholder="0"
          rules={{ max: dueAmount }}
        />
      ))}
    </FormSheet>
  );
}
