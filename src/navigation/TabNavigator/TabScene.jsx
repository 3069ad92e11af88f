import { StyleSheet, View } from 'react-native';
import { Screen, screensEnabled } from 'react-native-screens';

import { IsPausedContext, StoreCopiesContext, useStoreCopies } from '../../hooks/useStore';
import { ScreenBoundary } from '../ScreenBoundary';
import { useStyles } from './styles';

/** react-native-screens removes a detached screen's views from the window, and keeps their state. */
const ACTIVITY_STATES = { detached: 0, attached: 2 };

/** Without native screens, `Screen` drops its style, so the hidden tabs lie beneath as plain views. */
const SceneView = screensEnabled() ? Screen : View;

/**
 * Hides and pauses a tab while another is selected. Beneath a stacked screen it runs on, since a
 * swipe back uncovers it. On React 19.2, `freezeOnBlur` can leave React retrying the frozen tabs
 * without end, and `Activity` does not reread a store that changed while it was hidden.
 */
export function TabScene({ isSelected, children }) {
  const styles = useStyles();
  const { copies, isPaused } = useStoreCopies({ isHidden: !isSelected });

  return (
    <SceneView
      activityState={isSelected ? ACTIVITY_STATES.attached : ACTIVITY_STATES.detached}
      style={[StyleSheet.absoluteFill, !isSelected && styles.hiddenScene]}
    >
      <View aria-hidden={!isSelected} collapsable={false} style={styles.sceneContent}>
        <StoreCopiesContext value={copies}>
          <IsPausedContext value={isPaused}>
            <ScreenBoundary>{children}</ScreenBoundary>
          </IsPausedContext>
        </StoreCopiesContext>
      </View>
    </SceneView>
  );
}
