import { createContext, Suspense, useContext, useId, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useStyles } from './styles';

const SetOverlaysContext = createContext(null);

/**
 * Draws sheets and dialogs above `children`, in the order in which they opened. They are plain
 * views because iOS does not present a native modal while another one is being dismissed. Only
 * a sheet uses Gesture Handler, so its root view is here, and a start does not load that library.
 */
export function OverlayHost({ children }) {
  const styles = useStyles();
  const [overlays, setOverlays] = useState(new Map());

  return (
    <SetOverlaysContext value={setOverlays}>
      <View collapsable={false} aria-hidden={overlays.size > 0} style={styles.app}>
        {children}
      </View>
      {[...overlays].map(([id, overlay], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < overlays.size - 1}
          style={styles.layer}
        >
          <GestureHandlerRootView>
            <Suspense>{overlay}</Suspense>
          </GestureHandlerRootView>
        </View>
      ))}
    </SetOverlaysContext>
  );
}

/** Renders `children` in the OverlayHost. They see only the contexts provided above the host. */
export function Portal({ children }) {
  const id = useId();
  const setOverlays = useContext(SetOverlaysContext);

  useLayoutEffect(() => {
    setOverlays((overlays) => new Map(overlays).set(id, children));
  }, [children, id, setOverlays]);

  useLayoutEffect(() => {
    return () => setOverlays((overlays) => new Map([...overlays].filter(([key]) => key !== id)));
  }, [id, setOverlays]);

  return null;
}
