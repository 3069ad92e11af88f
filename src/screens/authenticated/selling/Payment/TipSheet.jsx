import { useForm, useWatch } from 'react-hook-form';

import { Button, ChipRow, ChoiceField, MoneyField } from '../../../../components';
import { RULES } from '../../../../domain/limits';
import { formatNumber, formatRupiah } from '../../../../domain/money';
import { getLineBarbers, resolveBarberId } from '../../../../domain/selling/cart';
import { useCart, useCartActions } from '../../../../hooks/cart';
import { useBarbers } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { AdjustmentSheet } from '../Cart/AdjustmentSheet';
import { listBarberOptions } from '../Cart/barberOptions';

const TIP_PRESETS = [5_000, 10_000, 20_000, 50_000];

export function TipSheet({ payment: { tip, surplusCash }, onClose }) {
  const { t } = useTranslation('pos');
  const lines = useCart((cart) => cart.lines);
  const { setTip } = useCartActions();
  const barbers = useBarbers();
  const preselectedId = resolveBarberId(null, getLineBarbers(lines, barbers));
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: {
      amount: tip?.amount ?? null,
      barberId: tip?.barberId ?? preselectedId,
    },
  });
  const typedAmount = useWatch({ control, name: 'amount' });
  const fillAmount = (amount) => setValue('amount', amount, { shouldValidate: true });

  function applyTip(nextTip) {
    setTip(nextTip);
    onClose();
  }

  const submit = handleSubmit(({ amount, barberId }) => {
    applyTip({ amount, barberId, isPreselected: barberId === preselectedId });
  });

  return (
    <AdjustmentSheet
      title={t('tip.title')}
      subtitle={t('tip.subtitle')}
      isApplied={tip !== null}
      onApply={submit}
      onRemove={() => applyTip(null)}
      onClose={onClose}
    >
      <MoneyField
        large
        control={control}
        name="amount"
        label={t('tip.amount')}
        placeholder="0"
        rules={RULES.positiveAmount}
        onSubmit={submit}
      />
      <ChipRow
        wrap
        fill
        options={TIP_PRESETS.map((value) => ({ value, label: formatNumber(value) }))}
        value={typedAmount}
        onChange={fillAmount}
      />
      {surplusCash > 0 && (
        <Button
          size="small"
          variant="soft"
          icon="cash-outline"
          label={t('tip.keepChange', { amount: formatRupiah(surplusCash) })}
          onPress={() => fillAmount(surplusCash)}
        />
      )}
      <ChoiceField
        control={control}
        name="barberId"
        label={t('tip.recipient')}
        options={listBarberOptions(barbers)}
        rules={{ required: t('cart.chooseBarber') }}
      />
    </AdjustmentSheet>
  );
}
