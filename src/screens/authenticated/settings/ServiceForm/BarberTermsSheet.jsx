import { useForm, useWatch } from 'react-hook-form';

import { Button, FormSheet, MoneyField, Notice } from '../../../../components';
import { getBarberTerms } from '../../../../domain/changes';
import { RULES } from '../../../../domain/limits';
import { formatRupiah } from '../../../../domain/money';
import { useTranslation } from '../../../../i18n/useTranslation';
import { calculateBarberExample, setBarberTerms } from './barberTerms';

export function BarberTermsSheet({ barber, serviceValues, onApply, onClose }) {
  const { t } = useTranslation('services');
  const { control, handleSubmit } = useForm({
    defaultValues: getBarberTerms(serviceValues, barber.id),
  });
  const barberPrices = setBarberTerms([], barber.id, useWatch({ control }));
  const { price, commission } = calculateBarberExample({ ...serviceValues, barberPrices }, barber);
  const submit = handleSubmit((terms) => {
    onApply(terms);
    onClose();
  });

  return (
    <FormSheet
      control={control}
      title={barber.name}
      subtitle={serviceValues.name}
      footer={<Button label={t('common:apply')} onPress={submit} />}
      onClose={onClose}
    >
      <MoneyField
        control={control}
        name="price"
        label={t('barberTerms.price')}
        placeholder={t('form.samePrice')}
        hint={t('barberTerms.priceHint')}
        rules={RULES.optionalAmount}
      />
      <MoneyField
        control={control}
        name="commissionAmount"
        label={t('barberTerms.commission')}
        placeholder={t('barberTerms.sameCommission')}
        hint={t('barberTerms.commissionHint')}
        rules={RULES.optionalAmount}
        onSubmit={submit}
      />
      {price > 0 && commission >= 0 && (
        <Notice
          tone="success"
          icon="wallet-outline"
          message={t('barberTerms.example', {
            name: barber.name,
            price: formatRupiah(price),
            amount: formatRupiah(commission),
          })}
        />
      )}
    </FormSheet>
  );
}
