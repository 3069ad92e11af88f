import { Image } from 'expo-image';

import { createQrCodeUri } from '../../../domain/qrCode';
import { useTranslation } from '../../../i18n/useTranslation';
import { useTheme } from '../../../theme';

export function QrCode({ text, size = 200 }) {
  const { t } = useTranslation('pages');
  const { radius } = useTheme();
  const uri = createQrCodeUri(text);

  return (
    <Image
      accessible
      accessibilityLabel={t('qrCode')}
      source={{ uri }}
      style={{ width: size, height: size, alignSelf: 'center', borderRadius: radius.control }}
    />
  );
}
