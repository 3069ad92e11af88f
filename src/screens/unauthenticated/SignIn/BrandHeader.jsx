import { Image } from 'expo-image';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import logo from '../../../assets/logo.png';
import { Gradient, Text } from '../../../components';
import { useTranslation } from '../../../i18n/useTranslation';
import { useStyles } from './styles';

export function BrandHeader() {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Gradient style={[styles.brandHeader, { paddingTop: insets.top }]}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      <View style={styles.brand}>
        <Image source={logo} style={styles.logo} accessible={false} />
        <Text variant="amount" color="onGradient" align="center">
          {t('appName')}
        </Text>
        <Text color="onGradient" align="center">
          {t('tagline')}
        </Text>
      </View>
    </Gradient>
  );
}
