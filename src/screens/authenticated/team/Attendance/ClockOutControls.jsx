import { useState } from 'react';

import { Button, ConfirmDialog, Notice, useToast } from '../../../../components';
import { countElapsedMinutes } from '../../../../domain/elapsedTime';
import { joinDetails } from '../../../../domain/text';
import { useClockActions } from '../../../../hooks/attendance';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useRecordDetails } from '../shared/AttendanceRecord/useRecordDetails';

export function ClockOutControls({ record, now, isFromEarlierDate }) {
  const { t } = useTranslation('attendance');
  const toast = useToast();
  const { formatDateTime, formatDuration, formatTime } = useDates();
  const { recordClockOut } = useClockActions();
  const { branchName, timeZone } = useRecordDetails(record);
  const [isConfirming, setIsConfirming] = useState(false);
  const duration = formatDuration(countElapsedMinutes(record.clockIn, now));
  const startTime = isFromEarlierDate
    ? formatDateTime(record.clockIn, timeZone)
    : formatTime(record.clockIn, timeZone);
  const noticeProps = isFromEarlierDate
    ? { tone: 'neutral', icon: 'moon-outline', title: t('working.nightShiftTitle') }
    : { tone: 'success', icon: 'stopwatch-outline', title: t('working.title', { duration }) };

  async function clockOut() {
    await recordClockOut(record);
    toast.showSuccess(t('clockedOutAfter', { duration }));
  }

  return (
    <>
      <Notice
        {...noticeProps}
        message={joinDetails([t('working.since', { time: startTime }), branchName])}
      />
      <Button
        variant="outline"
        icon="log-out-outline"
        label={t('clockOut')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        tone="primary"
        icon="log-out-outline"
        title={t('clockOutDialog.title')}
        message={t('clockOutDialog.message', { duration, time: startTime })}
        confirmLabel={t('clockOutDialog.confirm')}
        onConfirm={clockOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
