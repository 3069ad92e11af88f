import { useState } from 'react';

import { Button, EmptyState, Notice, OfflineNotice, Row } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { getEnumStyle, translateEnum } from '../../../../domain/enums';
import { useReviews } from '../../../../hooks/reviews';
import { useIsOnline, usePullToRefresh } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { REVIEW_STATUS_STYLES } from '../shared/ReviewRow';
import { EntryDetails } from './EntryDetails';
import { DiscardDialog, RecordDialog } from './ReviewDialogs';
import { ReviewSummary } from './ReviewSummary';

function ReviewDetail({ review, navigation }) {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const refresh = usePullToRefresh();
  const [openDialog, setOpenDialog] = useState(null);
  const { status, transactionId } = review;
  const lostNames = Object.values(review.lostNames ?? {});
  const dialogProps = { review, onResolved: navigation.goBack, onClose: () => setOpenDialog(null) };

  const footers = {
    pending: (
      <Row align="stretch">
        <Button
          flex
          variant="dangerSoft"
          icon="trash-outline"
          label={t('detail.discard')}
          disabled={!isOnline}
          onPress={() => setOpenDialog('discard')}
        />
        <Button
          flex
          icon="checkmark-circle-outline"
          label={t('detail.record')}
          disabled={!isOnline}
          onPress={() => setOpenDialog('record')}
        />
      </Row>
    ),
    recorded: transactionId && (
      <Button
        variant="outline"
        icon="receipt-outline"
        label={t('detail.viewSale')}
        onPress={() => navigation.navigate('TransactionDetail', { transactionId })}
      />
    ),
  };

  return (
    <AppScreen businessWide title={t('detail.title')} refresh={refresh} footer={footers[status]}>
      <ReviewSummary review={review} />
      {status === 'pending' && !isOnline && <OfflineNotice />}
      {status === 'pending' && lostNames.length > 0 && (
        <Notice
          title={t('detail.lostTitle', { names: lostNames.join(', ') })}
          message={t('detail.lostMessage')}
        />
      )}
      {status !== 'pending' && (
        <Notice
          tone={getEnumStyle(REVIEW_STATUS_STYLES, status).tone}
          title={translateEnum(t, 'detail.results', status)}
          message={review.resolutionReason}
        />
      )}
      <EntryDetails review={review} />
      {openDialog === 'record' && <RecordDialog {...dialogProps} />}
      {openDialog === 'discard' && <DiscardDialog {...dialogProps} />}
    </AppScreen>
  );
}

export function ReviewDetailScreen({ navigation, route }) {
  const { t } = useTranslation('sync');
  const reviews = useReviews();
  const review = reviews.find(({ id }) => id === route.params.reviewId);

  if (review) return <ReviewDetail review={review} navigation={navigation} />;
  return (
    <AppScreen businessWide title={t('detail.title')}>
      <EmptyState
        icon="search-outline"
        title={t('detail.notFound')}
        action={{ label: t('common:back'), onPress: navigation.goBack }}
      />
    </AppScreen>
  );
}
