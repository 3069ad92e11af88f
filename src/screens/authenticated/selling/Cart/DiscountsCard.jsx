import { useState } from 'react';

import { Card, Chip, ListRow, Row, useToast } from '../../../../components';
import { findPointsError } from '../../../../domain/customers/points';
import { formatPercent, formatRupiah } from '../../../../domain/money';
import { calculateTotals } from '../../../../domain/selling/pricing';
import { joinDetails } from '../../../../domain/text';
import { useCart } from '../../../../hooks/cart';
import { useTranslation } from '../../../../i18n/useTranslation';
import { DiscountSheet } from './DiscountSheet';
import { PointsSheet } from './PointsSheet';
import { useCartMessages } from './useCartMessages';
import { useRevalidationContext } from './useRevalidationContext';
import { VoucherSheet } from './VoucherSheet';

/** A chip has no room for `subtitle`, so one without `onPress` shows it as the reason when tapped. */
function DeductionChip({ amount, icon, title, subtitle, onPress }) {
  const toast = useToast();

  return (
    <Chip
      icon={icon}
      label={joinDetails([title, amount > 0 && formatRupiah(-amount)])}
      selected={amount > 0}
      accessibilityHint={subtitle}
      onPress={onPress ?? (() => toast.showInfo(subtitle))}
    />
  );
}

function DeductionRow({ compact, amount, ...rowProps }) {
  if (compact) return <DeductionChip amount={amount} {...rowProps} />;
  return (
    <ListRow {...rowProps} value={amount > 0 ? formatRupiah(-amount) : null} valueColor="danger" />
  );
}

function ManualDiscountRow({ discount, ...rowProps }) {
  const { t, i18n } = useTranslation('pos');

  function getSubtitle() {
    if (!discount) return t('discount.hint');
    if (discount.kind === 'amount') return t('discount.amount');
    return t('discount.percentOfSubtotal', {
      percent: formatPercent(discount.value, i18n.language),
    });
  }

  return (
    <DeductionRow
      {...rowProps}
      icon="pricetag-outline"
      title={t('discount.title')}
      subtitle={getSubtitle()}
    />
  );
}

function VoucherRow({ voucher, ...rowProps }) {
  const { t, i18n } = useTranslation('pos');
  const percent = voucher?.kind === 'percent' && formatPercent(voucher.value, i18n.language);

  return (
    <DeductionRow
      {...rowProps}
      icon="ticket-outline"
      tone="success"
      title={t('voucher.title')}
      subtitle={voucher ? joinDetails([voucher.code, percent]) : t('voucher.hint')}
    />
  );
}

function PointsRow({ pointsRedeemed, onPress, ...rowProps }) {
  const { t } = useTranslation('pos');
  const { customer, pointValue, isOnline } = useRevalidationContext();
  const { describeReason, formatPoints } = useCartMessages();
  // The row opens only if one point could be redeemed on a large enough sale.
  const reason = findPointsError(1, {
    customer,
    pointValue,
    isOnline,
    totalBeforePoints: Infinity,
  });

  function getSubtitle() {
    if (reason === 'points_exceed_balance') return t('points.none');
    if (reason) return describeReason(reason, { customer });
    if (pointsRedeemed > 0) return formatPoints(pointsRedeemed);
    return `${formatPoints(customer.pointsBalance)} = ${formatRupiah(customer.pointsBalance * pointValue)}`;
  }

  return (
    <DeductionRow
      {...rowProps}
      icon="star-outline"
      tone={reason ? 'neutral' : 'warning'}
      title={t(rowProps.compact ? 'points.shortTitle' : 'points.title')}
      subtitle={getSubtitle()}
      onPress={reason ? undefined : onPress}
    />
  );
}

/** With `compact`, the three rows are chips. */
export function DiscountsCard({ compact }) {
  const cart = useCart();
  const [openSheet, setOpenSheet] = useState(null);
  const totals = calculateTotals(cart);
  const closeSheet = () => setOpenSheet(null);

  const deductions = [
    <ManualDiscountRow
      key="discount"
      compact={compact}
      discount={cart.manualDiscount}
      amount={totals.manualDiscount}
      onPress={() => setOpenSheet('discount')}
    />,
    <VoucherRow
      key="voucher"
      compact={compact}
      voucher={cart.voucher}
      amount={totals.voucherDiscount}
      onPress={() => setOpenSheet('voucher')}
    />,
    <PointsRow
      key="points"
      compact={compact}
      pointsRedeemed={cart.pointsRedeemed}
      amount={totals.pointsDiscount}
      onPress={() => setOpenSheet('points')}
    />,
  ];

  return (
    <>
      {compact ? <Row wrap>{deductions}</Row> : <Card rows>{deductions}</Card>}
      {openSheet === 'discount' && <DiscountSheet onClose={closeSheet} />}
      {openSheet === 'voucher' && <VoucherSheet onClose={closeSheet} />}
      {openSheet === 'points' && <PointsSheet onClose={closeSheet} />}
    </>
  );
}
