import { useForm, useWatch } from 'react-hook-form';

import { AmountRow, Button, Divider, IntegerField } from '../../../../components';
import { calculateRedeemablePoints, findPointsError } from '../../../../domain/customers/points';
import { formatRupiah } from '../../../../domain/money';
import { calculateTotals } from '../../../../domain/selling/pricing';
import { joinDetails } from '../../../../domain/text';
import { useCart, useCartActions } from '../../../../hooks/cart';
import { useTranslation } from '../../../../i18n/useTranslation';
import { AdjustmentSheet } from './AdjustmentSheet';
import { useCartMessages } from './useCartMessages';
import { useRevalidationContext } from './useRevalidationContext';

export function PointsSheet({ onClose }) {
  const { t } = useTranslation('pos');
  const cart = useCart();
  const { customer, pointValue, isOnline } = useRevalidationContext();
  const { setPoints } = useCartActions();
  const { describeReason, formatPoints } = useCartMessages();
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { pointCount: cart.pointsRedeemed || null },
  });
  const pointsRedeemed = useWatch({ control, name: 'pointCount' }) || 0;
  const { total, totalBeforePoints } = calculateTotals({ ...cart, pointsRedeemed, pointValue });
  const pointsRules = { customer, pointValue, totalBeforePoints, isOnline };

  function validatePointCount(pointCount) {
    const reason = findPointsError(pointCount, pointsRules);
    return reason === null || describeReason(reason, { customer });
  }

  function fillMaximum() {
    setValue('pointCount', calculateRedeemablePoints(pointsRules), { shouldValidate: true });
  }

  function applyPoints(pointCount) {
    setPoints(pointCount);
    onClose();
  }

  const submit = handleSubmit(({ pointCount }) => applyPoints(pointCount));

  return (
    <AdjustmentSheet
      title={t('points.title')}
      subtitle={customer && joinDetails([customer.name, formatPoints(customer.pointsBalance)])}
      isApplied={cart.pointsRedeemed > 0}
      onApply={submit}
      onRemove={() => applyPoints(0)}
      onClose={onClose}
    >
      <IntegerField
        large
        control={control}
        name="pointCount"
        label={t('points.label')}
        icon="star-outline"
        placeholder="0"
        hint={t('points.rate', { amount: formatRupiah(pointValue) })}
        rules={{ required: true, validate: validatePointCount }}
        onSubmit={submit}
      />
      <Button
        size="small"
        variant="soft"
        icon="sparkles-outline"
        label={t('points.useMost')}
        onPress={fillMaximum}
      />
      <Divider />
      <AmountRow total label={t('discount.newTotal')} amount={total} />
    </AdjustmentSheet>
  );
}
