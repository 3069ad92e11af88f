import { AmountRow, Card, Column, Divider, Icon, Row, Text } from '../../../../components';
import { calculatePointsEarned } from '../../../../domain/customers/points';
import { useBusiness } from '../../../../hooks/business';
import { useCartCustomer } from '../../../../hooks/cart';
import { useStaffName } from '../../../../hooks/staff';
import { useIsOnline } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useCartMessages } from '../Cart/useCartMessages';
import { PaymentLine } from './PaymentLine';

function PointsEarnedRow({ total }) {
  const { t } = useTranslation('pos');
  const customer = useCartCustomer();
  const isOnline = useIsOnline();
  const { pointsPerAmount } = useBusiness();
  const { formatPoints } = useCartMessages();
  const pointCount = calculatePointsEarned({ total, customer, pointsPerAmount });

  if (pointCount === 0) return null;
  const values = { name: customer.name, points: formatPoints(pointCount) };
  return (
    <Row>
      <Icon name="star" size={14} color="warning" />
      <Text flex variant="meta" weight="semiBold" color="warning">
        {t(isOnline ? 'points.earned' : 'points.earnedOffline', values)}
      </Text>
    </Row>
  );
}

export function TotalsCard({ cart, totals, payment }) {
  const { t } = useTranslation('pos');
  const { formatPoints } = useCartMessages();
  const { tip } = payment;
  const tipBarberName = useStaffName(tip?.barberId);

  return (
    <Card>
      <Column gap="sm">
        {cart.lines.map((line, index) => (
          <PaymentLine key={index} line={line} index={index} />
        ))}
      </Column>
      {totals.total < totals.subtotal && (
        <>
          <Divider />
          <AmountRow label={t('payment.subtotal')} amount={totals.subtotal} />
        </>
      )}
      {totals.manualDiscount > 0 && (
        <AmountRow label={t('discount.title')} amount={-totals.manualDiscount} />
      )}
      {cart.voucher && (
        <AmountRow
          label={t('voucher.named', { code: cart.voucher.code })}
          amount={-totals.voucherDiscount}
        />
      )}
      {cart.pointsRedeemed > 0 && (
        <AmountRow label={formatPoints(cart.pointsRedeemed)} amount={-totals.pointsDiscount} />
      )}
      <Divider />
      <AmountRow large={!tip} label={t('common:total')} amount={totals.total} />
      {tip && (
        <>
          <AmountRow label={t('tip.named', { name: tipBarberName })} amount={tip.amount} />
          <AmountRow large label={t('payment.amountDue')} amount={payment.amountDue} />
        </>
      )}
      <PointsEarnedRow total={totals.total} />
    </Card>
  );
}
