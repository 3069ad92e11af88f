import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, List, SegmentedControl, Text } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { formatRupiah, sumBy } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useBranches } from '../../../../hooks/branches';
import { useReviews } from '../../../../hooks/reviews';
import { usePullToRefresh } from '../../../../hooks/sync';
import { useDates } from '../../../../hooks/useDates';
import { ReviewRow } from '../shared/ReviewRow';

const EMPTY_STYLES = {
  pending: { icon: 'shield-checkmark-outline', tone: 'success' },
  resolved: { icon: 'file-tray-outline', tone: 'primary' },
};

function PendingSummary({ reviews }) {
  const { t } = useTranslation('sync');
  const sales = reviews.filter((review) => review.entryType === 'sale');

  return (
    <Card>
      <Text variant="meta">{t('reviews.pendingSales', { count: sales.length })}</Text>
      <Text variant="amount">{formatRupiah(sumBy(sales, (sale) => sale.amount))}</Text>
      <Text variant="meta">{t('reviews.explanation')}</Text>
    </Card>
  );
}

export function ReviewsScreen({ navigation }) {
  const { t } = useTranslation('sync');
  const dates = useDates();
  const branches = useBranches();
  const reviews = useReviews();
  const refresh = usePullToRefresh();
  const [filter, setFilter] = useState('pending');
  const reviewsByFilter = {
    // Oldest first, so that a shift's sales are recorded before its close.
    pending: reviews.filter((review) => review.status === 'pending').reverse(),
    resolved: reviews.filter((review) => review.status !== 'pending'),
  };
  const filterOptions = Object.keys(reviewsByFilter).map((value) => ({
    value,
    label: t(`reviews.filters.${value}`),
  }));
  const hasSummary = filter === 'pending' && reviewsByFilter.pending.length > 0;

  function renderItem({ item: review }) {
    const timeZone = branches.find((branch) => branch.id === review.branchId)?.timeZone;
    const day = dates.formatDay(dates.getBusinessDate(review.createdAt, timeZone));
    return (
      <ReviewRow
        review={review}
        subtitle={joinDetails([
          review.staffName,
          day,
          dates.formatTime(review.createdAt, timeZone),
        ])}
        onPress={() => navigation.navigate('ReviewDetail', { reviewId: review.id })}
      />
    );
  }

  return (
    <AppScreen
      businessWide
      title={t('reviews.title')}
      scroll={false}
      toolbar={<SegmentedControl options={filterOptions} value={filter} onChange={setFilter} />}
    >
      <List
        grouped
        data={reviewsByFilter[filter]}
        renderItem={renderItem}
        refresh={refresh}
        header={hasSummary && <PendingSummary reviews={reviewsByFilter.pending} />}
        empty={
          <EmptyState
            {...EMPTY_STYLES[filter]}
            title={t(`reviews.empty.${filter}.title`)}
            message={t(`reviews.empty.${filter}.message`)}
          />
        }
      />
    </AppScreen>
  );
}
