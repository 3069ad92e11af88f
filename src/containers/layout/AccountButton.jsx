import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HeaderAction } from '../../components';
import { useCounter, useCounterActions } from '../../hooks/devices';

/** A barber has no account on a counter, so there the button locks the device. */
export function AccountButton() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const counter = useCounter();
  const { lockCounter } = useCounterActions();

  if (counter) {
    return (
      <HeaderAction
        icon="lock-closed-outline"
        accessibilityLabel={t('counter:lock.action')}
        onPress={lockCounter}
      />
    );
  }
  return (
    <HeaderAction
      icon="person-outline"
      accessibilityLabel={t('account')}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
