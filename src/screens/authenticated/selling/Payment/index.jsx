import { useState } from 'react';

import { Column, OptionTiles, SectionCard, TwoColumns } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { LIMITS } from '../../../../domain/limits';
import { formatRupiah } from '../../../../domain/money';
import { calculatePayment } from '../../../../domain/selling/payment';
import { calculateTotals } from '../../../../domain/selling/pricing';
import { useCart, useCartActions } from '../../../../hooks/cart';
import { useOpenShift } from '../../../../hooks/shifts';
import { useBarbers } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CartNotices } from '../Cart/CartNotices';
import { NoShiftState } from '../Pos/NoShiftState';
import { listPaymentMethodOptions } from '../shared/paymentMethods';
import { CashCard } from './CashCard';
import { ConfirmFooter } from './ConfirmFooter';
import { NonCashCard } from './NonCashCard';
import { useStyles } from './styles';
import { TipSheet } from './TipSheet';
import { TotalsCard } from './TotalsCard';
import { useCheckout } from './useCheckout';

function MethodCard({ method, onChange }) {
  const { t } = useTranslation('pos');
  const options = listPaymentMethodOptions(t);

  return (
    <SectionCard title={t('payment.method')} icon="card-outline">
      <OptionTiles options={options} value={method} onChange={onChange} />
    </SectionCard>
  );
}

/** Holds the saving state. The cards are `children`, so Confirm does not render them again. */
function CheckoutLayout({ cart, payment, shiftId, children }) {
  const { t } = useTranslation('pos');
  const styles = useStyles();
  const hasBarbers = useBarbers().length > 0;
  const [isTipOpen, setIsTipOpen] = useState(false);
  const checkout = useCheckout({ cart, payment, shiftId });

  const tipAction = {
    label: t(cart.tip ? 'tip.edit' : 'tip.add'),
    icon: 'heart-outline',
    disabled: checkout.isSaving,
    onPress: () => setIsTipOpen(true),
  };

  return (
    <AppScreen
      fullWidth
      title={t('payment.title')}
      action={hasBarbers ? tipAction : undefined}
      footer={<ConfirmFooter cart={cart} payment={payment} checkout={checkout} />}
    >
      <Column style={checkout.isSaving && styles.locked}>{children}</Column>
      {isTipOpen && <TipSheet payment={payment} onClose={() => setIsTipOpen(false)} />}
    </AppScreen>
  );
}

function PaymentForm({ shiftId }) {
  const { t } = useTranslation('pos');
  const cart = useCart();
  const { updatePayment } = useCartActions();
  const input = cart.payment;
  const totals = calculateTotals(cart);
  const payment = calculatePayment(totals.total, { ...input, tip: cart.tip });

  const AmountCard = input.method === 'cash' ? CashCard : NonCashCard;
  const isTippedSplit = payment.error === 'split_out_of_range' && cart.tip !== null;
  const errorKey = isTippedSplit ? 'split_above_total' : payment.error;
  const errorValues = {
    total: formatRupiah(totals.total),
    maxAmount: formatRupiah(LIMITS.maxAmount),
  };

  return (
    <CheckoutLayout cart={cart} payment={payment} shiftId={shiftId}>
      <CartNotices />
      <TwoColumns
        left={<TotalsCard cart={cart} totals={totals} payment={payment} />}
        right={
          <>
            <MethodCard method={input.method} onChange={(method) => updatePayment({ method })} />
            <AmountCard
              input={input}
              payment={payment}
              errorMessage={errorKey && t(`payment.errors.${errorKey}`, errorValues)}
              onChange={updatePayment}
            />
          </>
        }
      />
    </CheckoutLayout>
  );
}

export function PaymentScreen({ navigation }) {
  const { t } = useTranslation('pos');
  const shift = useOpenShift();

  if (shift) return <PaymentForm shiftId={shift.id} />;
  // An Admin can close the shift from another device while this screen is open.
  return (
    <AppScreen title={t('payment.title')}>
      <NoShiftState onGoToShift={() => navigation.popTo('Home', { screen: 'Shift' })} />
    </AppScreen>
  );
}
