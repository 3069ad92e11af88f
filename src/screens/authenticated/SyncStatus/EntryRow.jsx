import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, Notice } from '../../../components';
import { formatRupiah } from '../../../domain/money';
import { useDates } from '../../../hooks/useDates';
import { useReviews } from '../../../stores/recordHooks';
import { useCurrentStaff } from '../../../stores/sessionHooks';
import { describeEntry } from '../shared/sync/entryTypes';
import { SyncPill } from '../shared/sync/SyncPill';
import { useStyles } from './styles';

function FailureNotice({ entry }) {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const navigation = useNavigation();
  const isAdmin = useCurrentStaff().role === 'admin';
  const review = useReviews().find(({ clientId }) => clientId === entry.id);
  const openReview = () => navigation.navigate('ReviewDetail', { reviewId: review.id });

  return (
    <View style={styles.failure}>
      <Notice
        tone="danger"
        title={entry.error.message}
        message={t(review ? 'status.inReview' : 'status.notUploaded')}
        action={review && isAdmin ? { label: t('status.openReview'), onPress: openReview } : null}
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
        subtitle={`${day} · ${dates.formatTime(entry.createdAt)}`}
        value={amount == null ? null : formatRupiah(amount)}
        trailing={<SyncPill status={entry.status} />}
        onPress={entry.type === 'sale' ? openSale : undefined}
      />
      {entry.status === 'failed' && <FailureNotice entry={entry} />}
    </>
  );
}
