import { ListRow } from '../../../../../components';
import { StaffAvatar } from '../../../../../containers/pictures/StaffAvatar';
import { formatClockTimes } from '../../../../../domain/team/attendance';
import { joinDetails } from '../../../../../domain/text';
import { useDates } from '../../../../../hooks/useDates';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { HoursPill } from './HoursPill';
import { useRecordDetails } from './useRecordDetails';

export function AttendanceRow({ record, name, showBranch, ...rowProps }) {
  const { t } = useTranslation('attendance');
  const { appendOtherZone } = useDates();
  const { branchName, timeZone, times } = useRecordDetails(record);
  const isCorrected = record.corrections.length > 0;

  return (
    <ListRow
      {...rowProps}
      leading={name && <StaffAvatar staffId={record.staffId} name={name} />}
      subtitle={joinDetails([
        appendOtherZone(formatClockTimes(times, t), timeZone),
        showBranch && branchName,
        record.addedById && t('added'),
        record.isSentLate && t('sentLate'),
        isCorrected && t('corrected'),
      ])}
      trailing={<HoursPill record={record} />}
    />
  );
}
