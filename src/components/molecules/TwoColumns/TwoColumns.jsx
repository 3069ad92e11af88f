import { View } from 'react-native';

import { useTheme } from '../../../theme';
import { Column } from '../../atoms/Column/Column';
import { useStyles } from './styles';

/**
 * Two groups of cards: side by side in a wide window, and `left` above `right` in a narrow one.
 * `align` aligns them vertically. Only styles differ, so a rotation keeps the cards' state.
 */
export function TwoColumns({ left, right, align }) {
  const { hasTwoColumns } = useTheme();
  const styles = useStyles();

  return (
    <View style={[styles.columns, hasTwoColumns && { alignItems: align }]}>
      <Column style={styles.column}>{left}</Column>
      {(right || hasTwoColumns) && <Column style={styles.column}>{right}</Column>}
    </View>
  );
}
