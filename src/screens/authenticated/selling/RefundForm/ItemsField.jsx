import { useController } from 'react-hook-form';

import { FieldFrame, ListRow, Pill, QuantityStepper, SectionCard } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { calculateRefundAmount, countRefundableUnits } from '../../../../domain/selling/refunds';
import { useTranslation } from '../../../../i18n/useTranslation';

function ItemRow({ sale, line, qty, onChange }) {
  const { t } = useTranslation('corrections');
  const refundableQty = countRefundableUnits(sale, line);

  if (refundableQty === 0 && qty === 0) {
    const pill = <Pill tone="neutral" icon="checkmark" label={t('statuses.refunded')} />;
    return <ListRow title={line.name} trailing={pill} />;
  }
  return (
    <ListRow
      title={line.name}
      subtitle={t('refund.refundable', {
        qty: refundableQty,
        amount: formatRupiah(calculateRefundAmount(sale, line, refundableQty)),
      })}
      action={
        <QuantityStepper
          allowZero
          value={qty}
          max={refundableQty}
          itemName={line.name}
          onChange={onChange}
        />
      }
    />
  );
}

/** Edits `quantities`: the units to refund, in the order of the sale's lines. */
export function ItemsField({ control, sale }) {
  const { t } = useTranslation('corrections');
  const { field, fieldState } = useController({
    control,
    name: 'quantities',
    rules: { validate: (quantities) => quantities.some((qty) => qty > 0) },
  });

  function setQuantity(lineIndex, qty) {
    field.onChange(field.value.map((oldQty, index) => (index === lineIndex ? qty : oldQty)));
  }

  return (
    <FieldFrame error={fieldState.error && t('refund.noItems')}>
      <SectionCard rows title={t('refund.items')} icon="return-down-back-outline">
        {sale.lines.map((line, index) => (
          <ItemRow
            key={line.id}
            sale={sale}
            line={line}
            qty={field.value[index]}
            onChange={(qty) => setQuantity(index, qty)}
          />
        ))}
      </SectionCard>
    </FieldFrame>
  );
}
