import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HeaderAction } from '../../components';

export function AccountButton() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();

  return (
    <HeaderAction
      icon="person-outline"
      accessibilityLabel={t('account')}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
