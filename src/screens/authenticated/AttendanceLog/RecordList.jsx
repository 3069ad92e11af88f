import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import { PagedDayList } from '../shared/lists/PagedDayList';
import { AttendanceRow } from '../shared/team/AttendanceRecord/AttendanceRow';
import { useStaffName } from '../shared/team/useStaffName';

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
