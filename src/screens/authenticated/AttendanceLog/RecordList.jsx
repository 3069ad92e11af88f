import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import { usePullToRefresh } from '../../../sync/syncHooks';
import { AttendanceRow } from '../shared/AttendanceRecord/AttendanceRow';
import { useStaffName } from '../shared/AttendanceRecord/useRecordDetails';
import { DayList } from '../shared/DayList';

function StaffRecordRow({ record, ...rowProps }) {
  const name = useStaffName(record.staffId);
  return <AttendanceRow {...rowProps} record={record} name={name} title={name} />;
}

export function RecordList({ query, header, showBranch, onSelect }) {
  const { t } = useTranslation('attendance');
  const refresh = usePullToRefresh(query.refetch);

  return (
    <DayList
      records={query.items}
      renderRecord={(record) => (
        <StaffRecordRow record={record} showBranch={showBranch} onPress={() => onSelect(record)} />
      )}
      header={header}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t('log.emptyTitle')}
          message={t('log.emptyMessage')}
        />
      }
      refresh={refresh}
      onEndReached={query.loadMore}
      isLoadingMore={query.isFetchingNextPage}
    />
  );
}
