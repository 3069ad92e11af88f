import { useForm, useWatch } from 'react-hook-form';

import { Button, ChipRow, MoneyField, Sheet } from '../../../../components';
import { RULES } from '../../../../domain/limits';
import { formatNumber, formatRupiah } from '../../../../domain/money';
import { getListedPrice, needsPrice } from '../../../../domain/selling/linePrices';
import { useCartActions } from '../../../../hooks/cart';
import { useTranslation } from '../../../../i18n/useTranslation';

const PRESET_SURCHARGES = [0, 30_000, 50_000, 100_000];

/** Asks for the amount of an item with an open price. */
export function OpenPriceSheet({ name, minPrice, price = null, submitLabel, onSubmit, onClose }) {
  const { t } = useTranslation('pos');
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { price } });
  const amount = formatRupiah(minPrice);
  const min = { value: minPrice, message: t('openPrice.belowMinimum', { amount }) };
  const presets = PRESET_SURCHARGES.map((surcharge) => minPrice + surcharge);
  const submit = handleSubmit((values) => {
    onClose();
    onSubmit(values.price);
  });

  return (
    <Sheet
      title={name}
      subtitle={t('openPrice.from', { amount })}
      footer={<Button label={submitLabel} onPress={submit} />}
      onClose={onClose}
    >
      <MoneyField
        large
        autoFocus
        control={control}
        name="price"
        label={t('openPrice.label')}
        placeholder="0"
        rules={{ ...RULES.amount, min }}
        onSubmit={submit}
      />
      <ChipRow
        wrap
        fill
        options={presets.map((value) => ({ value, label: formatNumber(value) }))}
        value={useWatch({ control, name: 'price' })}
        onChange={(value) => setValue('price', value, { shouldValidate: true })}
      />
    </Sheet>
  );
}

/** Sets the open price of the cart's `line` at `index`. */
export function LinePriceSheet({ line, index, onApplied, onClose }) {
  const { t } = useTranslation();
  const { setLinePrice } = useCartActions();

  function applyPrice(price) {
    setLinePrice(index, price);
    onApplied?.();
  }

  return (
    <OpenPriceSheet
      name={line.name}
      minPrice={getListedPrice(line)}
      price={needsPrice(line) ? null : line.unitPrice}
      submitLabel={t('apply')}
      onSubmit={applyPrice}
      onClose={onClose}
    />
  );
}
