import { Notice, QueryState, StatTiles } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { HistoryCard } from '../../../../containers/lists/HistoryCard';
import { getPresetRange } from '../../../../domain/dates';
import {
  ATTENDANCE_KEY,
  useAttendanceRecords,
  useAttendanceSummary,
} from '../../../../hooks/attendance';
import { useCurrentStaff } from '../../../../hooks/session';
import { useIsOnline, usePullToRefresh } from '../../../../hooks/sync';
import { useDates } from '../../../../hooks/useDates';
import { useRefetchAfterSync } from '../../../../hooks/useRefetchAfterSync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ClockCard } from './ClockCard';
import { DayRow } from './DayRow';

export function AttendanceScreen() {
  const { t } = useTranslation('attendance');
  const { today, formatDuration } = useDates();
  const summary = useAttendanceSummary(getPresetRange('thisMonth', today));
  const history = useAttendanceRecords({ staff: useCurrentStaff().id });
  const refresh = usePullToRefresh(summary.refetch);
  const hasHistory = useIsOnline() || summary.data !== undefined;
  useRefetchAfterSync(ATTENDANCE_KEY);

  return (
    <AppScreen title={t('title')} refresh={refresh}>
      <ClockCard />
      {hasHistory ? (
        <QueryState query={summary}>
          {({ dayCount, workedMinutes }) => (
            <>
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
      ) : (
        <Notice tone="neutral" icon="calendar-outline" message={t('history.offline')} />
      )}
    </AppScreen>
  );
}
