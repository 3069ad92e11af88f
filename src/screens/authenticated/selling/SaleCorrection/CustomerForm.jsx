import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { ListRow, Notice, SectionCard } from '../../../../components';
import { formatNumber } from '../../../../domain/money';
import { useCustomer } from '../../../../hooks/customers';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CustomerPicker } from '../../customers/shared/CustomerPicker';
import { SaleFormScreen } from '../shared/SaleFormScreen';
import { useSubmitCorrection } from './useSubmitCorrection';

export function CustomerForm({ sale, title }) {
  const { t } = useTranslation('corrections');
  const form = useForm({ defaultValues: { customerId: sale.customerId, reason: '' } });
  const { field } = useController({ control: form.control, name: 'customerId' });
  const customer = useCustomer(field.value);
  const [isChoosing, setIsChoosing] = useState(false);
  const submit = useSubmitCorrection(form, sale, ({ customerId }) => ({ customerId }));
  const isChanged = field.value !== sale.customerId;
  const name = isChanged ? customer?.name : sale.customerName;
  const previous = sale.customerName ?? t('common:walkIn');

  return (
    <SaleFormScreen sale={sale} title={title} control={form.control} onSubmit={submit}>
      <SectionCard rows title={t('customer.question')} icon="person-outline">
        <ListRow
          {...(name ? { name } : { icon: 'walk-outline', tone: 'neutral' })}
          title={name ?? t('common:walkIn')}
          subtitle={isChanged ? t('customer.replaces', { previous }) : t('customer.choose')}
          onPress={() => setIsChoosing(true)}
        />
      </SectionCard>
      <Notice message={t('customer.effect')} />
      {sale.pointsRedeemed > 0 && (
        <Notice
          tone="warning"
          message={t('customer.redeemed', { points: formatNumber(sale.pointsRedeemed) })}
        />
      )}
      <CustomerPicker
        visible={isChoosing}
        onSelect={(selected) => field.onChange(selected?.id ?? null)}
        onClose={() => setIsChoosing(false)}
      />
    </SaleFormScreen>
  );
}
