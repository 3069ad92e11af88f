import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Column, FittedText, Picture, Text } from '../../../../components';
import { Overlay } from '../../../../components/molecules/Overlay/Overlay';
import { formatRupiah } from '../../../../domain/money';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useStyles } from './styles';

/** Faces the customer. It is white in the dark theme too, since a scanner needs the contrast. */
export function QrisDisplay({ pictureUri, shopName, amount, onClose }) {
  const { t } = useTranslation('pictures');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useKeepAwake('qris', { suppressDeactivateWarnings: true });

  return (
    <Overlay position="center" onClose={onClose}>
      <View
        role="dialog"
        aria-label={t('qris.name')}
        style={[styles.qrisPage, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <StatusBar style="dark" />
        <Column flex style={styles.qrisContent}>
          <Column gap="none">
            <Text variant="title" color="ink" align="center" numberOfLines={2}>
              {shopName}
            </Text>
            <FittedText variant="amount" color="ink" align="center" style={styles.qrisAmount}>
              {formatRupiah(amount)}
            </FittedText>
          </Column>
          <Picture uri={pictureUri} label={t('qris.name')} fit="contain" style={styles.qrisCode} />
          <Text color="ink" align="center">
            {t('qris.instruction')}
          </Text>
          <Button label={t('common:close')} onPress={onClose} />
        </Column>
      </View>
    </Overlay>
  );
}
