import { Notice } from '../../../../components';
import { useCart, useCartActions } from '../../../../hooks/cart';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useCartMessages } from './useCartMessages';

/** Lists the changes to the cart that the cashier did not make, until they are dismissed. */
export function CartNotices() {
  const { t } = useTranslation('pos');
  const notices = useCart((cart) => cart.notices);
  const { dismissNotices } = useCartActions();
  const { describeNotices } = useCartMessages();

  if (notices.length === 0) return null;
  return (
    <Notice
      tone="warning"
      message={describeNotices(notices)}
      action={{ label: t('notices.dismiss'), onPress: dismissNotices }}
    />
  );
}
