import { useForm, useWatch } from 'react-hook-form';

import {
  AmountRow,
  ChipRow,
  ChoiceField,
  Divider,
  MoneyField,
  PercentField,
  ReasonField,
} from '../../../../components';
import { RULES } from '../../../../domain/limits';
import { formatNumber, formatPercent, formatRupiah } from '../../../../domain/money';
import { exceedsDiscountLimit } from '../../../../domain/selling/discountLimit';
import { calculateTotals } from '../../../../domain/selling/pricing';
import { useFlagLimits } from '../../../../hooks/business';
import { useCart, useCartActions } from '../../../../hooks/cart';
import { useReasonSuggestions } from '../../../../hooks/useReasonSuggestions';
import { useTranslation } from '../../../../i18n/useTranslation';
import { AdjustmentSheet } from './AdjustmentSheet';

const DISCOUNT_KINDS = {
  amount: { Field: MoneyField, presets: [5_000, 10_000, 15_000, 20_000], format: formatNumber },
  percent: { Field: PercentField, presets: [5, 10, 15, 20, 50], format: formatPercent },
};

/** Each kind has its own field, so switching kinds never reads rupiah as a percentage. */
function getDefaultValues(discount) {
  const { kind, value, reason = '' } = discount ?? { kind: 'amount', value: null };
  return { kind, amount: null, percent: null, [kind]: value, reason };
}

export function DiscountSheet({ onClose }) {
  const { t, i18n } = useTranslation('pos');
  const cart = useCart();
  const { setManualDiscount } = useCartActions();
  const { discountLimitPct } = useFlagLimits();
  const reasons = useReasonSuggestions('discount');
  const form = useForm({ defaultValues: getDefaultValues(cart.manualDiscount) });
  const { control, handleSubmit, setValue } = form;
  const values = useWatch({ control });
  const { kind } = values;
  const { Field, presets, format } = DISCOUNT_KINDS[kind];
  const totals = calculateTotals({ ...cart, manualDiscount: { kind, value: values[kind] || 0 } });
  const needsReason = exceedsDiscountLimit(totals, discountLimitPct);
  const subtotalText = formatRupiah(totals.subtotal);
  const aboveSubtotalMessage = t('discount.aboveSubtotal', { amount: subtotalText });
  const rules = {
    amount: { required: true, max: { value: totals.subtotal, message: aboveSubtotalMessage } },
    percent: RULES.percent,
  };

  function applyDiscount(value) {
    const reason = needsReason ? values.reason.trim() : undefined;
    setManualDiscount(value > 0 ? { kind, value, reason } : null);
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
      {needsReason && (
        <ReasonField
          form={form}
          name="reason"
          label={t('common:reason')}
          suggestions={reasons}
          onSubmit={submit}
        />
      )}
      <Divider />
      <AmountRow total label={t('discount.newTotal')} amount={totals.total} />
    </AdjustmentSheet>
  );
}
