import { DateRangeChips, EmptyState } from '../../../../components';
import { HistoryList } from '../../../../containers/lists/HistoryList';
import { HistoryScreen, useBranchFilter } from '../../../../containers/lists/HistoryScreen';
import { matchesHistoryFilter, mergeHistory } from '../../../../domain/history';
import { SHIFTS_KEY, useLocalShifts, useShifts } from '../../../../hooks/shifts';
import { useIsOnline } from '../../../../hooks/sync';
import { useDateRange } from '../../../../hooks/useDateRange';
import { useDates } from '../../../../hooks/useDates';
import { useRefetchAfterSync } from '../../../../hooks/useRefetchAfterSync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ShiftRow } from '../shared/ShiftRow';

const PRESETS = ['today', 'last7Days', 'last30Days'];

const mergeShifts = (shifts) => mergeHistory(shifts, { keyField: 'id', timeField: 'openedAt' });

export function ShiftHistoryScreen() {
  const { t } = useTranslation('shifts');
  const { today } = useDates();
  const isOnline = useIsOnline();
  const branchFilter = useBranchFilter();
  const [range, setRange] = useDateRange('last30Days');
  const filter = { from: range.from, to: range.to, branch: branchFilter.branchId };
  const query = useShifts(filter, { enabled: isOnline });
  useRefetchAfterSync(SHIFTS_KEY);
  const deviceShifts = useLocalShifts().filter((shift) => matchesHistoryFilter(shift, filter));
  const unsyncedShifts = deviceShifts.filter((shift) => shift.syncStatus !== 'synced');

  return (
    <HistoryScreen
      title={t('history.title')}
      branchFilter={branchFilter}
      toolbar={<DateRangeChips presets={PRESETS} value={range} onChange={setRange} today={today} />}
    >
      <HistoryList
        query={query}
        records={mergeShifts([...query.items, ...unsyncedShifts])}
        deviceRecords={mergeShifts(deviceShifts)}
        deviceOnlyText={t('history.deviceOnly')}
        renderRecord={(shift) => <ShiftRow shift={shift} showBranch={branchFilter.spansBranches} />}
        empty={
          <EmptyState
            icon="wallet-outline"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
      />
    </HistoryScreen>
  );
}
