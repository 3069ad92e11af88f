import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button, Notice } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { useCartActions } from '../../../../hooks/cart';
import { getErrorMessage } from '../../../../i18n/errorMessages';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ChangeRow } from './ChangeRow';
import { useBlockingNotice } from './useBlockingNotice';

const VOUCHER_ERROR_PATTERN = /^(voucher_|subtotal_below_min_spend$)/;
const POINTS_ERROR_PATTERN = /^points_/;

function FailureNotice({ error }) {
  const { t } = useTranslation('pos');
  const { setPoints, setVoucher } = useCartActions();

  function getAction() {
    if (VOUCHER_ERROR_PATTERN.test(error.code)) {
      return { label: t('voucher.remove'), onPress: () => setVoucher(null) };
    }
    if (POINTS_ERROR_PATTERN.test(error.code)) {
      return { label: t('points.remove'), onPress: () => setPoints(0) };
    }
    return null;
  }

  return (
    <Notice
      tone="danger"
      title={t('payment.notSaved')}
      message={getErrorMessage(error, t)}
      action={getAction()}
    />
  );
}

/** Also shows the change while the keyboard covers its row in the cash card. */
export function ConfirmFooter({ cart, payment, checkout }) {
  const { t } = useTranslation('pos');
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const blockingNotice = useBlockingNotice(cart);
  // While it is being saved, the sale itself completes its tickets and uses its discounts.
  const isBlocked = blockingNotice !== null && !checkout.isSaving;
  const labelGroup = payment.splitCashAmount > 0 ? 'confirmSplit' : 'confirm';

  return (
    <>
      {isBlocked && (
        <Notice
          tone="warning"
          title={checkout.error && t('payment.notSaved')}
          {...blockingNotice}
        />
      )}
      {!isBlocked && checkout.error && <FailureNotice error={checkout.error} />}
      {isKeyboardVisible && <ChangeRow payment={payment} />}
      <Button
        icon="checkmark-circle-outline"
        label={t(`payment.${labelGroup}.${payment.method}`, {
          amount: formatRupiah(payment.amountDue),
        })}
        loading={checkout.isSaving}
        disabled={isBlocked || payment.error !== null || cart.lines.length === 0}
        onPress={checkout.confirmSale}
      />
    </>
  );
}
