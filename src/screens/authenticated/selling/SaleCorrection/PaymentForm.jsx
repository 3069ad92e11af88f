import { useForm, useWatch } from 'react-hook-form';

import { AmountRow, ChoiceField, FormCard, MoneyField, Notice } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { getMaxSplitCash } from '../../../../domain/selling/payment';
import { calculateDrawerCash } from '../../../../domain/shifts/shiftSummary';
import { useTranslation } from '../../../../i18n/useTranslation';
import { listPaymentMethodOptions } from '../shared/paymentMethods';
import { SaleFormScreen } from '../shared/SaleFormScreen';
import { useSubmitCorrection } from './useSubmitCorrection';

function buildPayment({ method, splitCashAmount }) {
  return { method, splitCashAmount: method === 'cash' ? 0 : splitCashAmount || 0 };
}

function describeDrawerEffect(sale, payment, t) {
  const difference = calculateDrawerCash({ ...sale, ...payment }) - calculateDrawerCash(sale);
  const values = { name: sale.cashierName, amount: formatRupiah(Math.abs(difference)) };
  if (difference === 0) return t('payment.effects.none', values);
  return t(difference > 0 ? 'payment.effects.rises' : 'payment.effects.drops', values);
}

export function PaymentForm({ sale, title }) {
  const { t } = useTranslation('corrections');
  const form = useForm({
    defaultValues: {
      method: sale.method,
      splitCashAmount: sale.splitCashAmount || null,
      reason: '',
    },
  });
  const { control } = form;
  const payment = buildPayment(useWatch({ control }));
  const amountDue = sale.total + sale.tipAmount;
  const submit = useSubmitCorrection(form, sale, buildPayment);

  return (
    <SaleFormScreen sale={sale} title={title} control={control} onSubmit={submit}>
      <FormCard title={t('payment.question')} icon="card-outline">
        <AmountRow total label={t('payment.amount')} amount={amountDue} />
        <ChoiceField
          control={control}
          name="method"
          variant="tiles"
          options={listPaymentMethodOptions(t)}
        />
        {payment.method !== 'cash' && sale.total > 0 && (
          <MoneyField
            control={control}
            name="splitCashAmount"
            label={t('payment.cashPart')}
            hint={t('payment.cashPartHint')}
            rules={{ max: getMaxSplitCash({ total: sale.total, amountDue }) }}
          />
        )}
      </FormCard>
      <Notice icon="wallet-outline" message={describeDrawerEffect(sale, payment, t)} />
    </SaleFormScreen>
  );
}
