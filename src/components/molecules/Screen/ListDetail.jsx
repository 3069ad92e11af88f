import { View } from 'react-native';

import { useTheme } from '../../../theme';
import { EmptyState } from '../EmptyState/EmptyState';
import { useStyles } from './styles';

/**
 * Shows `list` beside `detail`, or beside the EmptyState of `placeholder` while nothing is selected.
 * A narrow window hides `detail` without unmounting it, so a resize keeps its open sheets.
 */
export function ListDetail({ list, detail, placeholder }) {
  const { hasTwoColumns } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.panes}>
      <View style={hasTwoColumns ? styles.listPane : styles.body}>{list}</View>
      <View style={hasTwoColumns ? styles.detailPane : styles.hiddenPane}>
        {detail || (hasTwoColumns && <EmptyState compact tone="neutral" {...placeholder} />)}
      </View>
    </View>
  );
}
