import { useTranslation } from 'react-i18next';

import { EmptyState, List, SectionLabel } from '../../../components';
import { useDates } from '../../../hooks/useDates';
import { usePullToRefresh } from '../../../sync/syncHooks';
import { AttendanceRow } from '../shared/AttendanceRecord/AttendanceRow';
import { useStaffName } from '../shared/AttendanceRecord/useRecordDetails';

function insertDayLabels(records) {
  return records.flatMap((record, index) => {
    const { businessDate } = record;
    const startsDay = businessDate !== records[index - 1]?.businessDate;
    return startsDay ? [{ id: businessDate, businessDate, isDayLabel: true }, record] : [record];
  });
}

function StaffRecordRow({ record, ...rowProps }) {
  const name = useStaffName(record.staffId);
  return <AttendanceRow {...rowProps} record={record} name={name} title={name} />;
}

export function RecordList({ query, header, showBranch, onSelect }) {
  const { t } = useTranslation('attendance');
  const { formatDay } = useDates();
  const refresh = usePullToRefresh(query.refetch);

  function renderItem({ item }) {
    if (item.isDayLabel) return <SectionLabel>{formatDay(item.businessDate)}</SectionLabel>;
    return <StaffRecordRow record={item} showBranch={showBranch} onPress={() => onSelect(item)} />;
  }

  return (
    <List
      grouped
      data={insertDayLabels(query.items)}
      isSectionLabel={(item) => item.isDayLabel}
      renderItem={renderItem}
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
