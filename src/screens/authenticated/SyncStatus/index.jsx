import { useTranslation } from 'react-i18next';

import { Button, EmptyState, List, SectionLabel, useToast } from '../../../components';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useReviews } from '../../../stores/recordHooks';
import { useCurrentStaff } from '../../../stores/sessionHooks';
import { useOtherStaffEntries, useOutboxEntries, usePullToRefresh } from '../../../sync/syncHooks';
import { AppScreen } from '../shared/layout/AppScreen';
import { ReviewRow } from '../shared/sync/ReviewRow';
import { EntryRow } from './EntryRow';
import { OtherStaffEntries } from './OtherStaffEntries';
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

export function SyncStatusScreen({ navigation }) {
  const { t } = useTranslation('sync');
  const toast = useToast();
  const { syncEngine, syncStore } = useRuntime();
  const isAdmin = useCurrentStaff().role === 'admin';
  const otherStaffEntries = useOtherStaffEntries();
  const items = useListItems();
  const refresh = usePullToRefresh();

  async function syncNow() {
    await syncEngine.syncNow();
    const { error } = syncStore.getState();
    if (error) toast.showError(error);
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
      action={isAdmin ? reviewsAction : undefined}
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
            <SyncSummary />
            <OtherStaffEntries entries={otherStaffEntries} canSendToReview={isAdmin} />
          </>
        }
        empty={
          otherStaffEntries.length > 0 ? null : (
            <EmptyState
              icon="cloud-done-outline"
              tone="success"
              title={t('status.empty.title')}
              message={t('status.empty.message')}
            />
          )
        }
      />
    </AppScreen>
  );
}
