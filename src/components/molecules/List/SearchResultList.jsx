import { useState } from 'react';

import { useScrollReset } from '../../../hooks/useScrollReset';
import { List } from './List';

const PAGE_SIZE = 100;
/** FlashList renders twice this many points of rows outside the viewport. */
const DRAW_DISTANCE = { atTop: 30, scrolled: 250 };
/** Rows in the recycle pool render too, when `data` changes. */
const MAX_POOLED_ROW_COUNT = 2;

/**
 * A grouped List whose `data` a keystroke replaces. It scrolls to its top when `searchKey` changes.
 * To keep that cheap, it renders few offscreen rows until the user scrolls, and passes `data` on in
 * pages, because FlashList computes a layout for every item.
 */
export function SearchResultList({ data, searchKey, ...listProps }) {
  const listRef = useScrollReset(searchKey);
  const [isScrolled, setIsScrolled] = useState(false);
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);

  function showNextPage() {
    if (rowLimit < data.length) setRowLimit(rowLimit + PAGE_SIZE);
  }

  return (
    <List
      grouped
      ref={listRef}
      data={data.slice(0, rowLimit)}
      drawDistance={isScrolled ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.atTop}
      maxItemsInRecyclePool={MAX_POOLED_ROW_COUNT}
      onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
      onEndReached={showNextPage}
      onEndReachedThreshold={3}
      {...listProps}
    />
  );
}
