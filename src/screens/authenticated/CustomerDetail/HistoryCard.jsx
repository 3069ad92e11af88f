import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ErrorState,
  List,
  ListSkeleton,
  Notice,
  SectionCard,
  Sheet,
} from '../../../components';
import { getErrorMessage } from '../../../i18n/errorMessages';

const PREVIEW_ROW_COUNT = 4;

/** Shows the newest items of a paged `query`, and all of them in a sheet. */
export function HistoryCard({ title, icon, query, RowComponent, emptyTitle, emptyMessage }) {
  const { t } = useTranslation('customers');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { items, error, refetch } = query;

  if (query.isLoading) return <ListSkeleton rowCount={3} />;
  if (items.length === 0) {
    return (
      <SectionCard title={title} icon={icon}>
        {error ? (
          <ErrorState compact error={error} onRetry={refetch} />
        ) : (
          <EmptyState compact icon={icon} title={emptyTitle} message={emptyMessage} />
        )}
      </SectionCard>
    );
  }

  const seeAllAction = { label: t('detail.seeAll'), onPress: () => setIsSheetOpen(true) };
  const retry = query.isFetchNextPageError ? query.loadMore : refetch;
  const errorNotice = error && (
    <Notice
      tone="warning"
      message={getErrorMessage(error, t)}
      action={{ label: t('common:retry'), onPress: retry }}
    />
  );

  return (
    <>
      {errorNotice}
      <SectionCard
        rows
        title={title}
        icon={icon}
        action={items.length > PREVIEW_ROW_COUNT && seeAllAction}
      >
        {items.slice(0, PREVIEW_ROW_COUNT).map((item) => (
          <RowComponent key={item.id} item={item} />
        ))}
      </SectionCard>
      <Sheet
        visible={isSheetOpen}
        title={title}
        scroll={false}
        onClose={() => setIsSheetOpen(false)}
      >
        <List
          grouped
          data={items}
          renderItem={({ item }) => <RowComponent item={item} />}
          onEndReached={query.loadMore}
          isLoadingMore={query.isFetchingNextPage}
          footer={errorNotice}
        />
      </Sheet>
    </>
  );
}
