import { View } from 'react-native';

import { Card, FittedText, Text } from '../../../../components';
import { ItemPicture } from '../../../../containers/pictures/ItemPicture';
import { formatNumber } from '../../../../domain/money';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useStyles as usePosStyles } from '../../selling/Pos/styles';
import { useStyles } from './styles';

/** The POS tile of `item`, which holds the form's unsaved values. */
export function TilePreview({ item, draftUri }) {
  const { t } = useTranslation('pictures');
  const styles = useStyles();
  const posStyles = usePosStyles();
  const amount = formatNumber(item.price || 0);

  return (
    <View accessible accessibilityLabel={t('item.preview')} style={styles.preview}>
      <Card style={posStyles.tile}>
        <ItemPicture item={item} draftUri={draftUri} style={posStyles.picture} />
        <View style={posStyles.tileTexts}>
          <Text variant="label" numberOfLines={2} style={posStyles.tileName}>
            {item.name.trim() || t('common:name')}
          </Text>
          <FittedText variant="meta" weight="medium" style={posStyles.tilePrice}>
            {item.isOpenPrice ? t('pos:openPrice.from', { amount }) : amount}
          </FittedText>
        </View>
      </Card>
    </View>
  );
}
