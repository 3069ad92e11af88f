import { View } from 'react-native';

import { useTheme } from '../../../theme';
import { EmptyState } from '../EmptyState/EmptyState';
import { useStyles } from './styles';

/**
 * Shows `list` beside `detail`, or beside the EmptyState of `placeholder` while nothing is selected.
 * With `isListEmpty` there is nothing to select, so `list` takes the placeholder's width.
 * A narrow window hides `detail` without unmounting it, so a resize keeps its open sheets.
 */
export function ListDetail({ list, detail, placeholder, isListEmpty }) {
  const { hasTwoColumns } = useTheme();
  const styles = useStyles();
  const isSplit = hasTwoColumns && (Boolean(detail) || !isListEmpty);

  return (
    <View style={styles.panes}>
      <View style={isSplit ? styles.listPane : styles.body}>{list}</View>
      <View style={isSplit ? styles.detailPane : styles.hiddenPane}>
        {detail || (isSplit && <EmptyState compact tone="neutral" {...placeholder} />)}
      </View>
    </View>
  );
}
