import { useEffect, useRef, useState } from 'react';

/** Centers the chip of `selectedValue` when it lies beyond the first page of its scroll view. */
export function useScrollToSelection(selectedValue) {
  const scrollViewRef = useRef(null);
  const chipLayoutsRef = useRef(new Map());
  const [viewportWidth, setViewportWidth] = useState(Infinity);

  useEffect(() => {
    const layout = chipLayoutsRef.current.get(selectedValue);
    if (layout && layout.x + layout.width > viewportWidth) {
      scrollViewRef.current?.scrollTo({ x: layout.x + (layout.width - viewportWidth) / 2 });
    }
  }, [selectedValue, viewportWidth]);

  return {
    scrollViewRef,
    measureViewport: (event) => setViewportWidth(event.nativeEvent.layout.width),
    measureChip: (value, event) => chipLayoutsRef.current.set(value, event.nativeEvent.layout),
  };
}
