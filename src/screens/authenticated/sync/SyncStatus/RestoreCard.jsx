import { useState } from 'react';

import { Button, ConfirmDialog, ListRow, Notice, SectionCard, Text } from '../../../../components';
import { takesBookings } from '../../../../domain/queue/openingHours';
import { useBranches } from '../../../../hooks/branches';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';

const TASKS = [
  { name: 'phones', icon: 'phone-portrait-outline', tone: 'info' },
  { name: 'sales', icon: 'receipt-outline', tone: 'primary' },
  { name: 'pay', icon: 'wallet-outline', tone: 'success' },
  { name: 'access', icon: 'key-outline', tone: 'danger' },
  { name: 'settings', icon: 'pricetags-outline', tone: 'warning' },
];
const BOOKINGS_TASK = { name: 'bookings', icon: 'calendar-outline', tone: 'info' };

/** Tells an Admin what a restore undid, and what to repeat. */
export function RestoreCard({ notice }) {
  const { t } = useTranslation('sync');
  const dates = useDates();
  const [isConfirming, setIsConfirming] = useState(false);
  const tasks = useBranches().some(takesBookings) ? [...TASKS, BOOKINGS_TASK] : TASKS;
  const times = {
    backupTime: dates.formatDateTime(notice.backupAt),
    restoreTime: dates.formatDateTime(notice.restoredAt),
  };

  return (
    <SectionCard title={t('restore.title')} icon="server-outline">
      <Notice
        tone="warning"
        icon="time-outline"
        title={t('restore.backupTime', times)}
        message={t('restore.message', times)}
      />
      <Text variant="meta">{t('restore.resent')}</Text>
      {tasks.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`restore.tasks.${name}.title`)}
          subtitle={t(`restore.tasks.${name}.message`)}
        />
      ))}
      <Button
        variant="soft"
        size="small"
        icon="checkmark"
        label={t('restore.dismiss')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        tone="primary"
        icon="server-outline"
        title={t('restore.dismissTitle')}
        message={t('restore.dismissMessage')}
        confirmLabel={t('restore.dismissConfirm')}
        onConfirm={notice.dismiss}
        onClose={() => setIsConfirming(false)}
      />
    </SectionCard>
  );
}
