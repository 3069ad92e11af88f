import { usePullToRefresh } from '../../hooks/sync';
import { DayList } from './DayList';

/** The DayList of a paged `query`, with pull to refresh and further pages on scroll. */
export function PagedDayList({ query, ...listProps }) {
  const refresh = usePullToRefresh(query.refetch);

  return (
    <DayList
      records={query.items}
      refresh={refresh}
      onEndReached={query.loadMore}
      isLoadingMore={query.isFetchingNextPage}
      {...listProps}
    />
  );
}
