import { useState } from 'react';

import { Icon, OptionSheet, Text, Touchable } from '../../../../components';
import { needsBarber } from '../../../../domain/selling/cart';
import { describeLines } from '../../../../domain/selling/transactions';
import { useCartActions } from '../../../../hooks/cart';
import { useBarbers, useStaffName } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { listLineBarberOptions } from './barberOptions';
import { useStyles } from './styles';

/** Shows the barber of the cart's line at `index`, and opens a sheet that changes them. */
export function LineBarberPicker({ line, index }) {
  const { t } = useTranslation('pos');
  const styles = useStyles();
  const options = listLineBarberOptions(line, useBarbers(), t);
  const { setLineBarber } = useCartActions();
  const [isChoosing, setIsChoosing] = useState(false);
  const isMissing = needsBarber(line);
  const name = useStaffName(line.barberId) ?? t(isMissing ? 'cart.chooseBarber' : 'cart.noBarber');
  const color = isMissing ? 'warning' : 'primary';

  return (
    <>
      <Touchable
        accessibilityLabel={t('payment.lineBarber', { item: line.name, name })}
        hitSlop={{ top: 10, bottom: 10, left: 10 }}
        onPress={() => setIsChoosing(true)}
        style={[styles.barberButton, isMissing && styles.missingBarber]}
      >
        <Text
          variant="meta"
          weight="bold"
          color={color}
          numberOfLines={1}
          style={styles.barberName}
        >
          {name}
        </Text>
        <Icon name="chevron-down" size={14} color={color} />
      </Touchable>
      {isChoosing && (
        <OptionSheet
          title={t('cart.whichBarber')}
          subtitle={describeLines([line])}
          options={options}
          value={line.barberId}
          onSelect={(barberId) => setLineBarber(index, barberId)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
