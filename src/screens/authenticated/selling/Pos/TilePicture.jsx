import { ItemPicture } from '../../../../containers/pictures/ItemPicture';
import { useTheme } from '../../../../theme';
import { useStyles } from './styles';

export function TilePicture(pictureProps) {
  const { isTablet } = useTheme();
  const styles = useStyles();

  return <ItemPicture {...pictureProps} glyphSize={isTablet ? 46 : 32} style={styles.picture} />;
}
