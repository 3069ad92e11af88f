import { View } from 'react-native';

import { ItemGlyph, Picture } from '../../components';
import { getItemAppearance } from '../../domain/selling/itemGlyphs';
import { usePictureUri } from '../../hooks/pictures';
import { useTheme } from '../../theme';
import { useStyles } from './styles';

/** An item's photo, or else its glyph on its color. `draftUri` is a photo that is not saved yet. */
export function ItemPicture({ item, draftUri, glyphSize, style }) {
  const { isTablet, tones } = useTheme();
  const styles = useStyles();
  const storedUri = usePictureUri(item.pictureId);
  const pictureUri = draftUri ?? storedUri;
  const appearance = getItemAppearance(item);
  const tone = item.archived ? 'neutral' : appearance.tone;
  const tileGlyphSize = isTablet ? 46 : 32;
  const backgroundColor = tones[tone].background;

  return (
    <View aria-hidden style={[styles.itemPicture, { backgroundColor }, style]}>
      {pictureUri ? (
        <Picture uri={pictureUri} style={styles.fill} />
      ) : (
        <ItemGlyph name={appearance.glyph} size={glyphSize ?? tileGlyphSize} tone={tone} />
      )}
    </View>
  );
}

/** An `ItemPicture` in the shape of an `IconTile`, for lists. */
export function ItemThumbnail({ item, size = 40 }) {
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return <ItemPicture item={item} glyphSize={size * 0.55} style={shape} />;
}
