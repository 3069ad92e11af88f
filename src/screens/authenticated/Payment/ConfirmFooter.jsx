import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button, Notice } from '../../../components';
import { findLimitError } from '../../../domain/cart';
import { revalidateDiscounts } from '../../../domain/cartRevalidation';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useCartActions } from '../../../stores/cartHooks';
import { useCartMessages } from '../Cart/useCartMessages';
import { useRevalidationContext } from '../Cart/useCartRevalidation';
import { ChangeRow } from './ChangeRow';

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

/**
 * Returns `Notice` props for whatever the server would refuse in `cart`, or null. A discount that
 * became invalid changes the total only when the cashier accepts that.
 */
function useBlockingNotice(cart) {
  const { t } = useTranslation('pos');
  const { replaceCart } = useCartActions();
  const { describeNotices } = useCartMessages();
  const validCart = revalidateDiscounts({ ...cart, notices: [] }, useRevalidationContext());
  const limitError = findLimitError(cart.lines);

  if (limitError) return { message: describeNotices([{ code: limitError }]) };
  if (validCart.notices.length === 0) return null;
  return {
    message: describeNotices(validCart.notices),
    action: {
      label: t('payment.updateTotal'),
      onPress: () => replaceCart(cart, { ...validCart, notices: [] }),
    },
  };
}

/** Also shows the change while the keyboard covers its row in the cash card. */
export function ConfirmFooter({ cart, payment, checkout }) {
  const { t } = useTranslation('pos');
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const blockingNotice = useBlockingNotice(cart);
  // While it is being saved, the sale itself may use up its voucher or points.
  const isBlocked = blockingNotice !== null && !checkout.isSaving;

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
        label={t('payment.confirm')}
        loading={checkout.isSaving}
        disabled={isBlocked || payment.error !== null || cart.lines.length === 0}
        onPress={checkout.confirmSale}
      />
    </>
  );
}
