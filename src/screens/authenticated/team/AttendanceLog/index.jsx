import { useState } from 'react';

import { Button, DateRangeChips, QueryState } from '../../../../components';
import { BranchFilterScreen } from '../../../../containers/layout/BranchFilterScreen';
import { ATTENDANCE_KEY, useAttendanceRecords } from '../../../../hooks/attendance';
import { useBranches } from '../../../../hooks/branches';
import { useDateRange } from '../../../../hooks/useDateRange';
import { useDates } from '../../../../hooks/useDates';
import { useRefetchAfterSync } from '../../../../hooks/useRefetchAfterSync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { AttendanceSheet } from '../shared/AttendanceRecord/AttendanceSheet';
import { ClockedInStaffCard } from './ClockedInStaffCard';
import { PersonFilter } from './PersonFilter';
import { RecordList } from './RecordList';

export function AttendanceLogScreen({ navigation }) {
  const { t } = useTranslation('attendance');
  const { today } = useDates();
  const branches = useBranches();
  const [range, setRange] = useDateRange('last7Days');
  const [branchId, setBranchId] = useState(null);
  const [staffId, setStaffId] = useState(null);
  const [selectedRecord, setSelectedRecord] = useState(null);
  const query = useAttendanceRecords({
    from: range.from,
    to: range.to,
    branch: branchId,
    staff: staffId,
  });
  useRefetchAfterSync(ATTENDANCE_KEY);

  function openCorrection() {
    setSelectedRecord(null);
    navigation.navigate('AttendanceCorrection', { record: selectedRecord });
  }

  return (
    <BranchFilterScreen
      title={t('log.title')}
      scroll={false}
      branchId={branchId}
      onBranchChange={setBranchId}
      action={{
        label: t('common:add'),
        icon: 'add',
        accessibilityLabel: t('missedDay.title'),
        onPress: () => navigation.navigate('AttendanceForm', { staffId, branchId }),
      }}
      toolbar={
        <>
          <DateRangeChips value={range} onChange={setRange} today={today} />
          <PersonFilter staffId={staffId} onChange={setStaffId} />
        </>
      }
    >
      <QueryState padded query={query}>
        {() => (
          <RecordList
            query={query}
            header={
              staffId === null && (
                <ClockedInStaffCard branchId={branchId} onSelect={setSelectedRecord} />
              )
            }
            showBranch={branchId === null && branches.length > 1}
            onSelect={setSelectedRecord}
          />
        )}
      </QueryState>
      {selectedRecord && (
        <AttendanceSheet
          record={selectedRecord}
          footer={
            <Button icon="create-outline" label={t('correction.title')} onPress={openCorrection} />
          }
          onClose={() => setSelectedRecord(null)}
        />
      )}
    </BranchFilterScreen>
  );
}
