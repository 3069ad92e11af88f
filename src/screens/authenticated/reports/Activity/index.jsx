import { useState } from 'react';

import { ConfirmDialog, DetailPane, EmptyState, QueryState, Sheet } from '../../../../components';
import { BranchFilterScreen } from '../../../../containers/layout/BranchFilterScreen';
import { PagedDayList } from '../../../../containers/lists/PagedDayList';
import { ACTIVITY_KEY, MAX_DISMISSAL_COUNT, useActivity } from '../../../../hooks/activity';
import { useIsOnline } from '../../../../hooks/sync';
import { useRefetchAfterSync } from '../../../../hooks/useRefetchAfterSync';
import { useScrollReset } from '../../../../hooks/useScrollReset';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useTheme } from '../../../../theme';
import { ActivityDetail } from './ActivityDetail';
import { ActivityFilters } from './ActivityFilters';
import { ActivityRow } from './ActivityRow';
import { useDismissal } from './useDismissal';

function NoActivity({ filters, onChange }) {
  const { t } = useTranslation('activity');
  const { flaggedOnly, staff, type } = filters;

  if (staff || type) {
    const clearFilters = () => onChange({ ...filters, staff: null, type: null });
    return (
      <EmptyState
        icon="funnel-outline"
        title={t('noMatches.title')}
        message={t('noMatches.message')}
        action={{ label: t('noMatches.action'), onPress: clearFilters }}
      />
    );
  }
  if (flaggedOnly) {
    const showEverything = () => onChange({ ...filters, flaggedOnly: false });
    return (
      <EmptyState
        icon="shield-checkmark-outline"
        title={t('noFlags.title')}
        message={t('noFlags.message')}
        action={{ label: t('noFlags.action'), onPress: showEverything }}
      />
    );
  }
  return <EmptyState icon="list-outline" title={t('empty.title')} message={t('empty.message')} />;
}

export function ActivityScreen({ route }) {
  const { t } = useTranslation('activity');
  const { flaggedOnly = false, branchId = null } = route.params ?? {};
  const { hasTwoColumns } = useTheme();
  const isOnline = useIsOnline();
  const setDismissed = useDismissal();
  const [filters, setFilters] = useState({
    flaggedOnly,
    branch: branchId,
    staff: null,
    type: null,
  });
  const [selectedEvent, setSelectedEvent] = useState(null);
  // Fixed when the dialog opens, so that it dismisses no flag that arrives meanwhile.
  const [idsToDismiss, setIdsToDismiss] = useState([]);
  const query = useActivity(filters);
  const listRef = useScrollReset(JSON.stringify(filters));
  useRefetchAfterSync(ACTIVITY_KEY);

  // The pane stays open while the list changes, so it shows the list's current copy of the event.
  const paneEvent = hasTwoColumns && query.items.find(({ id }) => id === selectedEvent?.id);
  if (hasTwoColumns && selectedEvent && !paneEvent) setSelectedEvent(null);
  const closeDetail = () => setSelectedEvent(null);
  const canDismissAll = filters.flaggedOnly && isOnline && query.items.length > 1;
  const dismissAllAction = {
    label: t('dismissAll.action'),
    icon: 'checkmark-done',
    onPress: () => setIdsToDismiss(query.items.slice(0, MAX_DISMISSAL_COUNT).map(({ id }) => id)),
  };

  return (
    <BranchFilterScreen
      title={t('title')}
      scroll={false}
      action={canDismissAll ? dismissAllAction : undefined}
      branchId={filters.branch}
      onBranchChange={(branch) => setFilters({ ...filters, branch })}
      toolbar={<ActivityFilters filters={filters} onChange={setFilters} />}
      detail={
        paneEvent && (
          <ActivityDetail
            key={paneEvent.id}
            event={paneEvent}
            Frame={DetailPane}
            onClose={closeDetail}
          />
        )
      }
      detailPlaceholder={{
        icon: 'list-outline',
        title: t('noSelection.title'),
        message: t('noSelection.message'),
      }}
      isListEmpty={query.isSuccess && query.items.length === 0}
    >
      <QueryState padded query={query}>
        {() => (
          <PagedDayList
            ref={listRef}
            query={query}
            renderRecord={(event) => (
              <ActivityRow
                event={event}
                selected={event === paneEvent}
                onPress={() => setSelectedEvent(event)}
              />
            )}
            empty={<NoActivity filters={filters} onChange={setFilters} />}
          />
        )}
      </QueryState>
      {selectedEvent && !hasTwoColumns && (
        <ActivityDetail event={selectedEvent} Frame={Sheet} onClose={closeDetail} />
      )}
      <ConfirmDialog
        visible={idsToDismiss.length > 0}
        tone="primary"
        icon="checkmark-done"
        title={t('dismissAll.title', { flagCount: idsToDismiss.length })}
        message={t('dismissAll.message')}
        confirmLabel={t('dismiss')}
        onConfirm={() => setDismissed(idsToDismiss, true)}
        onClose={() => setIdsToDismiss([])}
      />
    </BranchFilterScreen>
  );
}
