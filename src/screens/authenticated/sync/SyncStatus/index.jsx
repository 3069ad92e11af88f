import { Button, EmptyState, List, SectionLabel, useToast } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { useRestoreNotice } from '../../../../hooks/restores';
import { useReviews } from '../../../../hooks/reviews';
import { useCurrentStaff, usePermission } from '../../../../hooks/session';
import {
  useHasSyncError,
  useIsOnline,
  useOtherStaffEntries,
  useOutboxEntries,
  usePullToRefresh,
  useRunSync,
} from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ReviewRow } from '../shared/ReviewRow';
import { EntryRow } from './EntryRow';
import { OtherStaffEntries } from './OtherStaffEntries';
import { RestoreCard } from './RestoreCard';
import { SyncSummary } from './SyncSummary';

const MAX_RESULT_COUNT = 10;

function buildSection(name, items) {
  return items.length > 0 ? [{ id: name, itemCount: items.length }, ...items] : [];
}

const isSectionLabel = (item) => 'itemCount' in item;

function useListItems() {
  const staff = useCurrentStaff();
  const entries = useOutboxEntries();
  const results = useReviews()
    .filter((review) => review.staffId === staff.id && review.status !== 'pending')
    .slice(0, MAX_RESULT_COUNT);
  const listEntries = (status) => entries.filter((entry) => entry.status === status).reverse();
  return [
    ...buildSection('failed', listEntries('failed')),
    ...buildSection('pending', listEntries('pending')),
    ...buildSection('results', results),
  ];
}

function EmptyOutbox() {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const hasError = useHasSyncError();
  const isSynced = isOnline && !hasError;
  const state = isSynced ? 'empty' : 'outOfDate';

  return (
    <EmptyState
      icon={isSynced ? 'cloud-done-outline' : 'cloud-outline'}
      tone={isSynced ? 'success' : 'neutral'}
      title={t(`status.${state}.title`)}
      message={t(`status.${state}.message`)}
    />
  );
}

export function SyncStatusScreen({ navigation }) {
  const { t } = useTranslation('sync');
  const toast = useToast();
  const runSync = useRunSync();
  const canResolveReviews = usePermission('resolveReviews');
  const otherStaffEntries = useOtherStaffEntries();
  const items = useListItems();
  const restoreNotice = useRestoreNotice();
  const refresh = usePullToRefresh();

  async function syncNow() {
    const { error, failedCount } = await runSync();
    if (error) toast.showError(error);
    else if (failedCount > 0) toast.showInfo(t('banner.failedEntries', { count: failedCount }));
    else toast.showSuccess(t('status.syncFinished'));
  }

  function renderItem({ item }) {
    if (isSectionLabel(item)) {
      return (
        <SectionLabel>{`${t(`status.sections.${item.id}`)} · ${item.itemCount}`}</SectionLabel>
      );
    }
    if ('entryType' in item) {
      return <ReviewRow review={item} subtitle={item.resolutionReason || t('status.recorded')} />;
    }
    return <EntryRow entry={item} />;
  }

  const reviewsAction = {
    label: t('reviews.title'),
    icon: 'shield-checkmark-outline',
    onPress: () => navigation.navigate('Reviews'),
  };

  return (
    <AppScreen
      title={t('status.title')}
      scroll={false}
      action={canResolveReviews ? reviewsAction : undefined}
      footer={<Button label={t('status.syncNow')} icon="sync-outline" onPress={syncNow} />}
    >
      <List
        grouped
        data={items}
        renderItem={renderItem}
        isSectionLabel={isSectionLabel}
        refresh={refresh}
        header={
          <>
            {restoreNotice && <RestoreCard notice={restoreNotice} />}
            <SyncSummary />
            <OtherStaffEntries entries={otherStaffEntries} canSendToReview={canResolveReviews} />
          </>
        }
        empty={otherStaffEntries.length > 0 || restoreNotice ? null : <EmptyOutbox />}
      />
    </AppScreen>
  );
}
