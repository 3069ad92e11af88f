import { useNavigation } from '@react-navigation/native';

import { HeaderAction } from '../../components';
import { useCounter } from '../../hooks/devices';
import { useTranslation } from '../../i18n/useTranslation';
import { LockButton } from './LockButton';

/** A barber has no account on a counter, so there the button locks the device. */
export function AccountButton() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const counter = useCounter();

  if (counter) return <LockButton />;
  return (
    <HeaderAction
      icon="person-outline"
      accessibilityLabel={t('account')}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
