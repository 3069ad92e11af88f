import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

import { RefreshControl } from '../../atoms/RefreshControl/RefreshControl';

// By default FlashList anchors the visible rows, which leaves a prepended row off screen.
const NO_SCROLL_ANCHORING = { disabled: true };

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

/** A FlashList with the app's refresh and keyboard behavior. */
export function BaseList({ data, refresh, ...listProps }) {
  const itemCountRef = useRef(data.length);

  useLayoutEffect(() => {
    itemCountRef.current = data.length;
  }, [data.length]);

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        data={data}
        CellRendererComponent={Cell}
        refreshControl={refresh && <RefreshControl {...refresh} />}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        {...listProps}
      />
    </ItemCountContext>
  );
}
