import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { createQrCodeSvg } from '../../../domain/qrCode';
import { useTranslation } from '../../../i18n/useTranslation';
import { useTheme } from '../../../theme';

export function QrCode({ text, size = 200 }) {
  const { t } = useTranslation('pages');
  const { radius } = useTheme();

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('qrCode')}
      style={{ alignSelf: 'center', overflow: 'hidden', borderRadius: radius.control }}
    >
      <SvgXml xml={createQrCodeSvg(text)} width={size} height={size} />
    </View>
  );
}
