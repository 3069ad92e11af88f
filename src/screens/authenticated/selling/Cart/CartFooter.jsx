import { Button, Row } from '../../../../components';
import { useHoldCart } from '../../../../containers/cart/useHoldCart';
import { isCartEmpty } from '../../../../domain/selling/cart';
import { useCart } from '../../../../hooks/cart';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PayButton } from './PayButton';

export function CartFooter({ onHeld }) {
  const { t } = useTranslation('pos');
  const isEmpty = useCart(isCartEmpty);
  const holdCart = useHoldCart();

  function handleHold() {
    holdCart();
    onHeld?.();
  }

  return (
    <Row align="stretch">
      <Button
        variant="outline"
        icon="pause"
        label={t('held.hold')}
        disabled={isEmpty}
        onPress={handleHold}
      />
      <PayButton flex />
    </Row>
  );
}
