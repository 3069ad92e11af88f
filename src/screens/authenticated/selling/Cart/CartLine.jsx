import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  ChipRow,
  Column,
  FieldFrame,
  QuantityStepper,
  Row,
  Text,
  useToast,
} from '../../../../components';
import { needsBarber } from '../../../../domain/selling/cart';
import { useCartActions, useCartGetter } from '../../../../hooks/cart';
import { useBarbers } from '../../../../hooks/staff';
import { listLineBarberOptions } from './barberOptions';
import { LinePrice } from './LinePrice';
import { useStyles } from './styles';

export const CartLine = memo(function CartLine({ line, index }) {
  const { t } = useTranslation('pos');
  const styles = useStyles();
  const toast = useToast();
  const getCart = useCartGetter();
  const { restoreLine, setLineBarber, setLineQuantity } = useCartActions();
  const barberOptions = listLineBarberOptions(line, useBarbers(), t);

  function changeQuantity(qty) {
    const previousCart = getCart();
    setLineQuantity(index, qty);
    if (qty === 0) {
      const message = t('common:removed', { name: line.name });
      toast.showUndo(message, () => restoreLine(previousCart, index));
    }
  }

  return (
    <Card role="group" aria-label={line.name} style={styles.line}>
      <Row>
        <Column flex gap="none">
          <Text variant="label">{line.name}</Text>
          <LinePrice line={line} index={index} />
        </Column>
        <QuantityStepper value={line.qty} itemName={line.name} onChange={changeQuantity} />
      </Row>
      <FieldFrame error={needsBarber(line) && t('cart.chooseBarber')}>
        <ChipRow
          options={barberOptions}
          value={line.barberId}
          onChange={(barberId) => setLineBarber(index, barberId)}
        />
      </FieldFrame>
    </Card>
  );
});
