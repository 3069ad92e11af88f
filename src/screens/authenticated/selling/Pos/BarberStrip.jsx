import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { ChipRow, Notice } from '../../../../components';
import { resolveBarberId } from '../../../../domain/selling/cart';
import { useCart, useCartActions } from '../../../../hooks/cart';
import { usePermission } from '../../../../hooks/session';
import { useBarbers } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { listBarberOptions } from '../Cart/barberOptions';
import { useStyles } from './styles';

function FirstBarberPrompt() {
  const { t } = useTranslation('pos');
  const navigation = useNavigation();
  const canManageTeam = usePermission('manageTeam');

  if (!canManageTeam) return <Notice tone="warning" message={t('noBarbers.cashierMessage')} />;
  return (
    <Notice
      tone="primary"
      icon="person-add-outline"
      title={t('noBarbers.title')}
      message={t('noBarbers.message')}
      action={{
        label: t('noBarbers.action'),
        onPress: () => navigation.navigate('StaffForm', { role: 'barber' }),
      }}
    />
  );
}

export function BarberStrip() {
  const { t } = useTranslation('pos');
  const styles = useStyles();
  const barbers = useBarbers();
  const barberId = useCart((cart) => resolveBarberId(cart.barberId, barbers));
  const { selectBarber } = useCartActions();

  return (
    <View style={styles.barberStrip}>
      {barbers.length === 0 ? (
        <FirstBarberPrompt />
      ) : (
        <ChipRow
          label={t('barber')}
          options={listBarberOptions(barbers)}
          value={barberId}
          onChange={selectBarber}
        />
      )}
    </View>
  );
}
