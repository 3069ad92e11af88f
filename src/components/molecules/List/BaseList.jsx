import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { RefreshControl } from '../../atoms/RefreshControl/RefreshControl';
import { useStyles } from './styles';

// By default FlashList anchors the visible rows, which leaves a prepended row off screen.
const NO_SCROLL_ANCHORING = { disabled: true };
// The dp rendered beyond the viewport. It is FlashList's default on a phone; a browser's is 500.
const DRAW_DISTANCE = 250;

const ItemCountContext = createContext(null);

/** FlashList 2 throws "index out of bounds" on a layout event that arrives after `data` shrank. */
function Cell({ index, onLayout, ...viewProps }) {
  const itemCountRef = useContext(ItemCountContext);

  function handleLayout(event) {
    if (index < itemCountRef.current) {
      onLayout(event);
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

/**
 * A FlashList with the app's refresh and keyboard behavior. It is unmounted while a hidden screen
 * gives it no size: FlashList would measure every row as 0 high, and then render all or none.
 */
export function BaseList({ data, refresh, ...listProps }) {
  const styles = useStyles();
  const [isHidden, setIsHidden] = useState(false);
  const itemCountRef = useRef(data.length);

  useLayoutEffect(() => {
    itemCountRef.current = data.length;
  }, [data.length]);

  return (
    <View
      style={styles.frame}
      onLayout={(event) => setIsHidden(event.nativeEvent.layout.width === 0)}
    >
      {!isHidden && (
        <ItemCountContext value={itemCountRef}>
          <FlashList
            data={data}
            CellRendererComponent={Cell}
            drawDistance={DRAW_DISTANCE}
            refreshControl={refresh && <RefreshControl {...refresh} />}
            maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            {...listProps}
          />
        </ItemCountContext>
      )}
    </View>
  );
}
