import { View } from 'react-native';

import { Icon, Picture } from '../../components';
import { useTranslation } from '../../i18n/useTranslation';
import { useStyles } from './styles';

const EMPTY_ICONS = { logo: 'image-outline', qris: 'qr-code-outline' };

/** A logo or a QRIS picture, whole and on white. `isPending` means that it is not downloaded yet. */
export function PictureFrame({ kind, pictureUri, isPending }) {
  const { t } = useTranslation('pictures');
  const styles = useStyles();

  if (!pictureUri) {
    const icon = isPending ? 'cloud-download-outline' : EMPTY_ICONS[kind];
    return (
      <View style={[styles.frame, styles.emptyFrame]}>
        <Icon name={icon} size={32} color="textSecondary" />
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      <Picture uri={pictureUri} label={t(`field.${kind}.name`)} fit="contain" style={styles.fill} />
    </View>
  );
}
