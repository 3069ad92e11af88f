import { EmptyState, List } from '../../../../components';
import { joinDetails } from '../../../../domain/text';
import { useReviews } from '../../../../hooks/reviews';
import { usePullToRefresh } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ReviewRow } from '../shared/ReviewRow';
import { useReviewOrigin } from './useReviewOrigin';

function ResolvedRow({ review, onPress }) {
  const { day, time } = useReviewOrigin(review);

  return (
    <ReviewRow
      review={review}
      subtitle={joinDetails([review.staffName, day, time])}
      onPress={onPress}
    />
  );
}

export function ResolvedReviews({ onOpen }) {
  const { t } = useTranslation('sync');
  const reviews = useReviews();
  const refresh = usePullToRefresh();

  return (
    <List
      grouped
      data={reviews.filter((review) => review.status !== 'pending')}
      renderItem={({ item }) => <ResolvedRow review={item} onPress={() => onOpen(item)} />}
      refresh={refresh}
      empty={
        <EmptyState
          icon="file-tray-outline"
          title={t('reviews.empty.resolved.title')}
          message={t('reviews.empty.resolved.message')}
        />
      }
    />
  );
}
