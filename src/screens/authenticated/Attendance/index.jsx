import { useTranslation } from 'react-i18next';

import {
  ATTENDANCE_KEY,
  useAttendanceRecords,
  useAttendanceSummary,
} from '../../../api/attendance';
import { QueryState, StatTiles, SummarySkeleton } from '../../../components';
import { getPresetRange } from '../../../domain/dates';
import { useDates } from '../../../hooks/useDates';
import { useRefetchAfterSync } from '../../../hooks/useRefetchAfterSync';
import { useCurrentStaff } from '../../../stores/sessionHooks';
import { usePullToRefresh } from '../../../sync/syncHooks';
import { AppScreen } from '../shared/layout/AppScreen';
import { HistoryCard } from '../shared/lists/HistoryCard';
import { ClockCard } from './ClockCard';
import { DayRow } from './DayRow';

export function AttendanceScreen() {
  const { t } = useTranslation('attendance');
  const { today, formatDuration } = useDates();
  const summary = useAttendanceSummary(getPresetRange('thisMonth', today));
  const history = useAttendanceRecords({ staff: useCurrentStaff().id });
  const refresh = usePullToRefresh(summary.refetch);
  useRefetchAfterSync(ATTENDANCE_KEY);

  return (
    <AppScreen title={t('title')} refresh={refresh}>
      <QueryState query={summary} skeleton={<SummarySkeleton />}>
        {({ openRecord, dayCount, workedMinutes }) => (
          <>
            <ClockCard openRecord={openRecord} />
            <StatTiles
              items={[
                { label: t('daysThisMonth'), value: dayCount },
                { label: t('hoursThisMonth'), value: formatDuration(workedMinutes) },
              ]}
            />
            <HistoryCard
              title={t('history.title')}
              icon="calendar-outline"
              query={history}
              RowComponent={DayRow}
              emptyTitle={t('history.emptyTitle')}
              emptyMessage={t('history.emptyMessage')}
            />
          </>
        )}
      </QueryState>
    </AppScreen>
  );
}
