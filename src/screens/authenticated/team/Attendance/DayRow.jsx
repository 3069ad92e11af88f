import { useState } from 'react';

import { useActiveBranch } from '../../../../hooks/branches';
import { useDates } from '../../../../hooks/useDates';
import { AttendanceRow } from '../shared/AttendanceRecord/AttendanceRow';
import { AttendanceSheet } from '../shared/AttendanceRecord/AttendanceSheet';

export function DayRow({ item: record }) {
  const { formatDay } = useDates();
  const activeBranch = useActiveBranch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <AttendanceRow
        record={record}
        title={formatDay(record.businessDate)}
        showBranch={record.branchId !== activeBranch.id}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <AttendanceSheet record={record} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
