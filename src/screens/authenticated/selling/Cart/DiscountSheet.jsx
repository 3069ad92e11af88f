import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AmountRow,
  ChipRow,
  ChoiceField,
  Divider,
  MoneyField,
  PercentField,
} from '../../../../components';
import { RULES } from '../../../../domain/limits';
import { formatNumber, formatPercent, formatRupiah } from '../../../../domain/money';
import { calculateTotals } from '../../../../domain/selling/pricing';
import { useCart, useCartActions } from '../../../../hooks/cart';
import { AdjustmentSheet } from './AdjustmentSheet';

const DISCOUNT_KINDS = {
  amount: { Field: MoneyField, presets: [5_000, 10_000, 15_000, 20_000], format: formatNumber },
  percent: { Field: PercentField, presets: [5, 10, 15, 20, 50], format: formatPercent },
};

/** Each kind has its own field, so switching kinds never reads rupiah as a percentage. */
function getDefaultValues(discount) {
  const { kind, value } = discount ?? { kind: 'amount', value: null };
  return { kind, amount: null, percent: null, [kind]: value };
}

export function DiscountSheet({ onClose }) {
  const { t, i18n } = useTranslation('pos');
  const cart = useCart();
  const { setManualDiscount } = useCartActions();
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: getDefaultValues(cart.manualDiscount),
  });
  const values = useWatch({ control });
  const { kind } = values;
  const { Field, presets, format } = DISCOUNT_KINDS[kind];
  const totals = calculateTotals({ ...cart, manualDiscount: { kind, value: values[kind] || 0 } });
  const subtotalText = formatRupiah(totals.subtotal);
  const aboveSubtotalMessage = t('discount.aboveSubtotal', { amount: subtotalText });
  const rules = {
    amount: { required: true, max: { value: totals.subtotal, message: aboveSubtotalMessage } },
    percent: RULES.percent,
  };

  function applyDiscount(value) {
    setManualDiscount(value > 0 ? { kind, value } : null);
    onClose();
  }

  const submit = handleSubmit((submitted) => applyDiscount(submitted[kind]));

  return (
    <AdjustmentSheet
      title={t('discount.title')}
      subtitle={t('discount.subtotal', { amount: subtotalText })}
      isApplied={cart.manualDiscount !== null}
      onApply={submit}
      onRemove={() => applyDiscount(0)}
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="kind"
        variant="segments"
        options={Object.keys(DISCOUNT_KINDS).map((value) => ({
          value,
          label: t(`discount.${value}`),
        }))}
      />
      <Field
        key={kind}
        large
        control={control}
        name={kind}
        label={t(`discount.${kind}Label`)}
        placeholder="0"
        rules={rules[kind]}
        onSubmit={submit}
      />
      <ChipRow
        wrap
        fill
        options={presets.map((value) => ({ value, label: format(value, i18n.language) }))}
        value={values[kind]}
        onChange={(value) => setValue(kind, value, { shouldValidate: true })}
      />
      <Divider />
      <AmountRow total label={t('discount.newTotal')} amount={totals.total} />
    </AdjustmentSheet>
  );
}
