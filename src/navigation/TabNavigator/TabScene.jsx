import { memo } from 'react';
import { View } from 'react-native';

import { PauseStoreContext, StoreCopiesContext, useStoreCopies } from '../../hooks/useStore';
import { useStyles } from './styles';

/** On Android, a hardware keyboard can focus and click a transparent control. */
const blockClick = (event) => event.stopPropagation();

/**
 * Hides and pauses a tab while another is selected. Beneath a stacked screen it runs on, since a
 * swipe back uncovers it. On React 19.2, `freezeOnBlur` can leave React retrying the frozen tabs
 * without end, and `Activity` does not reread a store that changed while it was hidden.
 */
function Scene({ isSelected, children }) {
  const styles = useStyles();
  const { copies, pauseStore } = useStoreCopies({ isHidden: !isSelected });

  return (
    <View
      aria-hidden={!isSelected}
      collapsable={false}
      onClickCapture={isSelected ? undefined : blockClick}
      style={[styles.scene, !isSelected && styles.hiddenScene]}
    >
      <StoreCopiesContext value={copies}>
        <PauseStoreContext value={pauseStore}>{children}</PauseStoreContext>
      </StoreCopiesContext>
    </View>
  );
}

const staysHidden = (previousProps, props) => !previousProps.isSelected && !props.isSelected;

/** The navigator creates new `children` for every tab on each switch. A hidden tab ignores them. */
export const TabScene = memo(Scene, staysHidden);
