import { Notice, QueryState } from '../../components';
import { useIsOnline, usePullToRefresh } from '../../hooks/sync';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useTranslation } from '../../i18n/useTranslation';
import { DayList } from './DayList';

/** Lists the `records` of a paged `query`, or `deviceRecords` while the server cannot be read. */
export function HistoryList({ query, records, deviceRecords, deviceOnlyText, ...listProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refresh = usePullToRefresh(query.refetch);
  const hasLoadFailed = query.isError && query.data === undefined;

  if (!isOnline || hasLoadFailed) {
    const notice = isOnline ? (
      <Notice
        tone="warning"
        title={deviceOnlyText}
        message={getErrorMessage(query.error, t)}
        action={{ label: t('retry'), onPress: query.refetch }}
      />
    ) : (
      <Notice icon="phone-portrait-outline" message={deviceOnlyText} />
    );
    return <DayList {...listProps} records={deviceRecords} header={notice} refresh={refresh} />;
  }

  return (
    <QueryState padded query={query}>
      {() => (
        <DayList
          {...listProps}
          records={records}
          refresh={refresh}
          onEndReached={query.loadMore}
          isLoadingMore={query.isFetchingNextPage}
        />
      )}
    </QueryState>
  );
}
