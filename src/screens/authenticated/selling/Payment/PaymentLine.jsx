import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, OptionSheet, Row, Text, Touchable } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { describeLines } from '../../../../domain/selling/transactions';
import { useCartActions } from '../../../../hooks/cart';
import { useBarbers, useStaffName } from '../../../../hooks/staff';
import { listLineBarberOptions } from '../Cart/barberOptions';
import { useStyles } from './styles';

export function PaymentLine({ line, index }) {
  const { t } = useTranslation('pos');
  const styles = useStyles();
  const barbers = useBarbers();
  const { setLineBarber } = useCartActions();
  const barberName = useStaffName(line.barberId) ?? t('cart.noBarber');
  const [isChoosing, setIsChoosing] = useState(false);
  const itemName = describeLines([line]);

  return (
    <Row>
      <Row wrap style={styles.item}>
        <Text weight="semiBold" color="title" style={styles.shrinkingText}>
          {itemName}
        </Text>
        <Touchable
          accessibilityLabel={t('payment.lineBarber', { item: line.name, name: barberName })}
          hitSlop={10}
          onPress={() => setIsChoosing(true)}
          style={styles.barberButton}
        >
          <Text
            variant="meta"
            weight="bold"
            color="primary"
            numberOfLines={1}
            style={styles.shrinkingText}
          >
            {barberName}
          </Text>
          <Icon name="chevron-down" size={14} color="primary" />
        </Touchable>
      </Row>
      <Text weight="bold" color="title">
        {formatRupiah(line.unitPrice * line.qty)}
      </Text>
      <OptionSheet
        visible={isChoosing}
        title={t('cart.whichBarber')}
        subtitle={itemName}
        options={listLineBarberOptions(line, barbers, t)}
        value={line.barberId}
        onSelect={(barberId) => setLineBarber(index, barberId)}
        onClose={() => setIsChoosing(false)}
      />
    </Row>
  );
}
