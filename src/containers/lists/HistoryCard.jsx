import { EmptyState, ErrorState, ListSkeleton, Notice, SectionCard } from '../../components';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useTranslation } from '../../i18n/useTranslation';
import { ExcerptCard } from './ExcerptCard';

/** The ExcerptCard of a paged `query`, with its loading, empty and error states. */
export function HistoryCard({ title, icon, query, RowComponent, emptyTitle, emptyMessage }) {
  const { t } = useTranslation();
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

  const retryAction = {
    label: t('retry'),
    onPress: query.isFetchNextPageError ? query.loadMore : refetch,
  };
  const errorNotice = error && (
    <Notice tone="warning" message={getErrorMessage(error, t)} action={retryAction} />
  );

  return (
    <>
      {errorNotice}
      <ExcerptCard
        title={title}
        icon={icon}
        items={items}
        RowComponent={RowComponent}
        onEndReached={query.loadMore}
        isLoadingMore={query.isFetchingNextPage}
        footer={errorNotice}
      />
    </>
  );
}
