import { useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  Card,
  EmptyState,
  List,
  Notice,
  OfflineNotice,
  SectionLabel,
  Text,
} from '../../../../components';
import { formatRupiah, sumBy } from '../../../../domain/money';
import { getReviewCause, groupReviewsByShift } from '../../../../domain/sync/reviews';
import { joinDetails } from '../../../../domain/text';
import { useReviews } from '../../../../hooks/reviews';
import { useIsOnline, usePullToRefresh } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ReviewRow } from '../shared/ReviewRow';
import { RecordAllDialog } from './RecordAllDialog';
import { useStyles } from './styles';
import { useReviewOrigin } from './useReviewOrigin';

const isGroup = (item) => 'reviews' in item;

function PendingSummary({ reviews }) {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const sales = reviews.filter((review) => review.entryType === 'sale');

  return (
    <>
      <Card>
        <Text variant="meta">{t('reviews.pendingSales', { count: sales.length })}</Text>
        <Text variant="amount">{formatRupiah(sumBy(sales, (sale) => sale.amount))}</Text>
        <Text variant="meta">{t('reviews.explanation')}</Text>
      </Card>
      {!isOnline && <OfflineNotice />}
    </>
  );
}

function GroupLabel({ group: { shiftId, reviews }, onRecordAll }) {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const { branchName, day } = useReviewOrigin(reviews[0]);

  if (!shiftId) return <SectionLabel>{t('reviews.withoutShift')}</SectionLabel>;
  const recordAllButton = reviews.length > 1 && (
    <Button
      size="small"
      icon="checkmark-done-outline"
      label={t('recordAll.action')}
      disabled={!isOnline}
      onPress={() => onRecordAll(reviews)}
    />
  );
  return (
    <SectionLabel trailing={recordAllButton}>
      {joinDetails([t('reviews.shift', { name: reviews[0].staffName }), day, branchName])}
    </SectionLabel>
  );
}

function PendingRow({ review, error, onPress }) {
  const { t, i18n } = useTranslation('sync');
  const styles = useStyles();
  const { day, time } = useReviewOrigin(review);
  const origin = review.shiftId ? [time] : [review.staffName, day, time];

  return (
    <>
      <ReviewRow
        review={review}
        subtitle={joinDetails([...origin, !error && getReviewCause(review, i18n.language)])}
        onPress={onPress}
      />
      {error && (
        <View style={styles.failure}>
          <Notice tone="warning" title={t('recordAll.failed')} message={error.message} />
        </View>
      )}
    </>
  );
}

export function PendingReviews({ onOpen }) {
  const { t } = useTranslation('sync');
  const reviews = useReviews();
  const refresh = usePullToRefresh();
  // Fixed when the dialog opens, so that a review which arrives later is not recorded unseen.
  const [selectedReviews, setSelectedReviews] = useState(null);
  const [errors, setErrors] = useState(new Map());
  const groups = groupReviewsByShift(reviews.filter((review) => review.status === 'pending'));

  function renderItem({ item }) {
    if (isGroup(item)) return <GroupLabel group={item} onRecordAll={setSelectedReviews} />;
    return <PendingRow review={item} error={errors.get(item.id)} onPress={() => onOpen(item)} />;
  }

  return (
    <>
      <List
        grouped
        data={groups.flatMap((group) => [group, ...group.reviews])}
        keyExtractor={(item) => (isGroup(item) ? `shift-${item.shiftId}` : item.id)}
        renderItem={renderItem}
        isSectionLabel={isGroup}
        refresh={refresh}
        header={
          groups.length > 0 && <PendingSummary reviews={groups.flatMap((group) => group.reviews)} />
        }
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            tone="success"
            title={t('reviews.empty.pending.title')}
            message={t('reviews.empty.pending.message')}
          />
        }
      />
      {selectedReviews && (
        <RecordAllDialog
          reviews={selectedReviews}
          onFinished={setErrors}
          onClose={() => setSelectedReviews(null)}
        />
      )}
    </>
  );
}
