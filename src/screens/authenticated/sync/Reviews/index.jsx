import { useState } from 'react';

import { SegmentedControl } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PendingReviews } from './PendingReviews';
import { ResolvedReviews } from './ResolvedReviews';

const LISTS = { pending: PendingReviews, resolved: ResolvedReviews };

export function ReviewsScreen({ navigation }) {
  const { t } = useTranslation('sync');
  const [filter, setFilter] = useState('pending');
  const filterOptions = Object.keys(LISTS).map((value) => ({
    value,
    label: t(`reviews.filters.${value}`),
  }));
  const ReviewList = LISTS[filter];

  return (
    <AppScreen
      businessWide
      title={t('reviews.title')}
      scroll={false}
      toolbar={<SegmentedControl options={filterOptions} value={filter} onChange={setFilter} />}
    >
      <ReviewList
        onOpen={(review) => navigation.navigate('ReviewDetail', { reviewId: review.id })}
      />
    </AppScreen>
  );
}
