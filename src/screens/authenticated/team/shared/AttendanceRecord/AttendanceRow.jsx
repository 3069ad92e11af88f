import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../../../components';
import { formatClockTimes } from '../../../../../domain/team/attendance';
import { joinDetails } from '../../../../../domain/text';
import { useStaffTones } from '../../../../../hooks/staff';
import { HoursPill } from './HoursPill';
import { useRecordDetails } from './useRecordDetails';

export function AttendanceRow({ record, showBranch, ...rowProps }) {
  const { t } = useTranslation('attendance');
  const { branchName, times } = useRecordDetails(record);
  const staffTones = useStaffTones();
  const isCorrected = record.corrections.length > 0;

  return (
    <ListRow
      {...rowProps}
      tone={staffTones[record.staffId]}
      subtitle={joinDetails([
        formatClockTimes(times, t),
        showBranch && branchName,
        record.addedById && t('added'),
        record.isSentLate && t('sentLate'),
        isCorrected && t('corrected'),
      ])}
      trailing={<HoursPill record={record} />}
    />
  );
}
