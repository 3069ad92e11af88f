import { Column, QuantityStepper, Row, Text, useToast } from '../../../../components';
import { useCartActions, useCartGetter } from '../../../../hooks/cart';
import { useTranslation } from '../../../../i18n/useTranslation';
import { LineBarberPicker } from './LineBarberPicker';
import { LinePrice } from './LinePrice';
import { useStyles } from './styles';

export function CartLine({ line, index }) {
  const { t } = useTranslation('pos');
  const styles = useStyles();
  const toast = useToast();
  const getCart = useCartGetter();
  const { restoreLine, setLineQuantity } = useCartActions();

  function changeQuantity(qty) {
    const previousCart = getCart();
    setLineQuantity(index, qty);
    if (qty === 0) {
      const message = t('common:removed', { name: line.name });
      toast.showUndo(message, () => restoreLine(previousCart, index));
    }
  }

  return (
    <Row role="group" aria-label={line.name} style={styles.line}>
      <Column flex gap="none">
        <Text variant="label">{line.name}</Text>
        <Row wrap style={styles.lineDetails}>
          <LineBarberPicker line={line} index={index} />
          <LinePrice line={line} index={index} />
        </Row>
      </Column>
      <QuantityStepper value={line.qty} itemName={line.name} onChange={changeQuantity} />
    </Row>
  );
}
