import { EmptyState } from '../../../../components';
import { PagedDayList } from '../../../../containers/lists/PagedDayList';
import { useStaffName } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { AttendanceRow } from '../shared/AttendanceRecord/AttendanceRow';

function StaffRecordRow({ record, ...rowProps }) {
  const name = useStaffName(record.staffId);
  return <AttendanceRow {...rowProps} record={record} name={name} title={name} />;
}

export function RecordList({ query, header, showBranch, onSelect }) {
  const { t } = useTranslation('attendance');

  return (
    <PagedDayList
      query={query}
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
    />
  );
}
