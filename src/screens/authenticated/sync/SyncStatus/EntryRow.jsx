import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { ListRow, Notice } from '../../../../components';
import { SyncPill } from '../../../../containers/sync/SyncPill';
import { formatRupiah } from '../../../../domain/money';
import { getReviewCause } from '../../../../domain/sync/reviews';
import { joinDetails } from '../../../../domain/text';
import { useReviews } from '../../../../hooks/reviews';
import { usePermission } from '../../../../hooks/session';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { describeEntry } from '../shared/describeEntry';
import { useStyles } from './styles';

function describeUpload({ uploadError }, review, t) {
  if (review) return t('status.inReview');
  return uploadError
    ? t('status.uploadRejected', { reason: uploadError.message })
    : t('status.notUploaded');
}

function FailureNotice({ entry }) {
  const { t, i18n } = useTranslation('sync');
  const styles = useStyles();
  const navigation = useNavigation();
  const canResolveReviews = usePermission('resolveReviews');
  const review = useReviews().find(({ clientId }) => clientId === entry.id);
  const openReview = () => navigation.navigate('ReviewDetail', { reviewId: review.id });

  return (
    <View style={styles.failure}>
      <Notice
        tone="danger"
        title={review ? getReviewCause(review, i18n.language) : entry.error.message}
        message={describeUpload(entry, review, t)}
        action={
          review && canResolveReviews
            ? { label: t('status.openReview'), onPress: openReview }
            : null
        }
      />
    </View>
  );
}

export function EntryRow({ entry }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const dates = useDates();
  const { icon, title, amount } = describeEntry(entry, t);
  const day = dates.formatDay(dates.getBusinessDate(entry.createdAt));
  const openSale = () => navigation.navigate('TransactionDetail', { clientId: entry.id });

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={joinDetails([
          day,
          dates.formatTime(entry.createdAt),
          entry.deviceId && entry.staffName,
        ])}
        value={amount == null ? null : formatRupiah(amount)}
        trailing={<SyncPill status={entry.status} />}
        onPress={entry.type === 'sale' ? openSale : undefined}
      />
      {entry.status === 'failed' && <FailureNotice entry={entry} />}
    </>
  );
}
