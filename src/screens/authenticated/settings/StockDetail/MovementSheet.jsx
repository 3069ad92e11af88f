import { useForm, useWatch } from 'react-hook-form';

import { IntegerField, TextField, useToast } from '../../../../components';
import { SaveSheet } from '../../../../containers/forms/SaveSheet';
import { LIMITS, RULES } from '../../../../domain/limits';
import { formatNumber, formatSignedNumber } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useCreateStockMovement } from '../../../../hooks/stock';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';

const REASON_RULES = {
  receive: { minQuantity: 1, getNextCount: (stockCount, quantity) => stockCount + quantity },
  count: { minQuantity: 0, getNextCount: (stockCount, quantity) => quantity },
};

export function MovementSheet({ reason, item, branch, onClose }) {
  const { t } = useTranslation('stock');
  const toast = useToast();
  const createMovement = useCreateStockMovement();
  const form = useForm({ defaultValues: { quantity: null, note: '' } });
  const quantity = useWatch({ control: form.control, name: 'quantity' });
  const { minQuantity, getNextCount } = REASON_RULES[reason];

  function describeStoredRecord({ countedQuantity, delta }) {
    return t(`${reason}.stored`, { quantity: formatNumber(countedQuantity ?? delta) });
  }

  async function saveMovement(values) {
    await createMovement.mutateAsync({
      serviceId: item.id,
      branchId: branch.id,
      reason,
      ...values,
    });
    toast.showSuccess(t('saved', { name: item.name }));
    onClose();
  }

  const submit = useSubmit(form, saveMovement, { describeStoredRecord });

  function describeChange() {
    const current = formatNumber(item.stockCount);
    // After an attempt, the synced level may already include this movement.
    if (!Number.isInteger(quantity) || !createMovement.isIdle) return t('levelHint', { current });
    const nextCount = getNextCount(item.stockCount, quantity);
    const delta = formatSignedNumber(nextCount - item.stockCount);
    return t('changeHint', { current, next: formatNumber(nextCount), delta });
  }

  return (
    <SaveSheet
      title={t(`${reason}.title`)}
      subtitle={joinDetails([item.name, branch.name])}
      control={form.control}
      onSubmit={submit}
      onClose={onClose}
    >
      <IntegerField
        large
        autoFocus
        control={form.control}
        name="quantity"
        label={t(`${reason}.label`)}
        hint={describeChange()}
        suffix={t('unit')}
        rules={{ required: true, min: minQuantity, max: LIMITS.maxStockQuantity }}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('common:note')}
        icon="create-outline"
        placeholder={t(`${reason}.notePlaceholder`)}
        rules={RULES.note}
        onSubmit={submit}
      />
    </SaveSheet>
  );
}
