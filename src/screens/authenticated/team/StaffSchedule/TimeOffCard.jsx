import { useState } from 'react';

import {
  ConfirmDialog,
  EmptyState,
  IconButton,
  ListRow,
  SectionCard,
} from '../../../../components';
import { addDaysToDate, formatTime, formatTimeRange } from '../../../../domain/dates';
import { compareStarts } from '../../../../domain/queue/bookings';
import { canWorkInBranch } from '../../../../domain/team/staffBranches';
import { joinDetails } from '../../../../domain/text';
import { appendTimeZone } from '../../../../domain/timeZones';
import { useActiveBranch, useRecordBranch } from '../../../../hooks/branches';
import { useDeleteTimeOff, useTimeOff } from '../../../../hooks/timeOff';
import { useDates } from '../../../../hooks/useDates';
import { useNow } from '../../../../hooks/useNow';
import { useTranslation } from '../../../../i18n/useTranslation';
import { TimeOffSheet } from './TimeOffSheet';
import { MIDNIGHT } from './timeOffValues';

function TimeOffRow({ timeOff: { id, startsAt, endsAt, label }, timeZone }) {
  const { t, i18n } = useTranslation('bookings');
  const dates = useDates();
  const deleteTimeOff = useDeleteTimeOff(id);
  const [isConfirming, setIsConfirming] = useState(false);
  const isAllDay = [startsAt, endsAt].every((time) => formatTime(time, timeZone) === MIDNIGHT);
  const from = dates.getBusinessDate(startsAt, timeZone);
  const to = isAllDay ? addDaysToDate(dates.getBusinessDate(endsAt, timeZone), -1) : from;
  const period = dates.formatDateRange(from, to);
  const hours = appendTimeZone(
    formatTimeRange(startsAt, endsAt, timeZone, i18n.language),
    timeZone,
  );

  return (
    <>
      <ListRow
        title={period}
        subtitle={joinDetails([isAllDay ? t('timeOff.allDay') : hours, label])}
        action={
          <IconButton
            icon="trash-outline"
            tone="danger"
            accessibilityLabel={t('timeOff.remove', { period })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmDialog
        visible={isConfirming}
        icon="trash-outline"
        title={t('timeOff.removeTitle')}
        message={t('timeOff.removeMessage', { period })}
        confirmLabel={t('common:remove')}
        onConfirm={deleteTimeOff.mutateAsync}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

/** Times are the active branch's, unless `staff` works only in other branches. */
export function TimeOffCard({ staff }) {
  const { t } = useTranslation('bookings');
  const now = useNow();
  const activeBranchId = useActiveBranch().id;
  const branchId = canWorkInBranch(staff, activeBranchId) ? activeBranchId : staff.branchIds[0];
  const { timeZone } = useRecordBranch(branchId);
  const [isAdding, setIsAdding] = useState(false);
  const records = useTimeOff()
    .filter(({ staffId, endsAt }) => staffId === staff.id && Date.parse(endsAt) > now)
    .sort(compareStarts);

  return (
    <>
      <SectionCard
        rows
        icon="airplane-outline"
        title={t('absences.timeOff')}
        action={{ label: t('common:add'), icon: 'add', onPress: () => setIsAdding(true) }}
      >
        {records.map((timeOff) => (
          <TimeOffRow key={timeOff.id} timeOff={timeOff} timeZone={timeZone} />
        ))}
        {records.length === 0 && (
          <EmptyState
            compact
            icon="airplane-outline"
            title={t('timeOff.emptyTitle')}
            message={t('timeOff.emptyMessage')}
          />
        )}
      </SectionCard>
      {isAdding && (
        <TimeOffSheet staff={staff} timeZone={timeZone} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}
