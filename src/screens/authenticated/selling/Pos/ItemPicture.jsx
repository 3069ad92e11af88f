import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';

import { useTheme } from '../../../../theme';
import { SERVICE_ICONS } from '../shared/serviceIcons';
import { useStyles } from './styles';

/** The picture area of a tile. `item` is a result of `listCatalogItems`. */
export function ItemPicture({ item }) {
  const { isTablet, tones } = useTheme();
  const styles = useStyles();
  const { color, background } = tones[SERVICE_ICONS[item.kind].tone];

  return (
    <View style={[styles.picture, { backgroundColor: background }]}>
      <MaterialCommunityIcons
        name={item.glyph}
        size={isTablet ? 44 : 28}
        color={color}
        aria-hidden
      />
    </View>
  );
}
