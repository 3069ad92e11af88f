import { useState } from 'react';

import {
  Button,
  ConfirmDialog,
  ListRow,
  SectionCard,
  Text,
  useToast,
} from '../../../../components';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { formatRupiah, sumBy } from '../../../../domain/money';
import { useIsOnline, useOutboxActions } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CounterEntriesCard } from './CounterEntriesCard';

function groupByStaff(entries) {
  const staffIds = [...new Set(entries.map((entry) => entry.staffId))];
  return staffIds.map((staffId) => {
    const staffEntries = entries.filter((entry) => entry.staffId === staffId);
    return {
      staffId,
      name: staffEntries[0].staffName,
      count: staffEntries.length,
      salesTotal: sumBy(staffEntries, (entry) => entry.payload.total ?? 0),
    };
  });
}

/** One card for each person who signed out with pending `entries`, and one for a revoked counter. */
export function OtherStaffEntries({ entries, canSendToReview }) {
  const { t } = useTranslation('sync');
  const toast = useToast();
  const isOnline = useIsOnline();
  const { sendEntriesToReview } = useOutboxActions();
  const [selectedGroup, setSelectedGroup] = useState(null);
  const counterGroups = groupByStaff(entries.filter((entry) => entry.deviceId));
  const personalGroups = groupByStaff(entries.filter((entry) => !entry.deviceId));

  async function sendToReview({ staffId }) {
    await sendEntriesToReview(staffId);
    toast.showSuccess(t('otherStaff.sent'));
  }

  return (
    <>
      {counterGroups.length > 0 && (
        <CounterEntriesCard groups={counterGroups} canUpload={canSendToReview} />
      )}
      {personalGroups.map((group) => (
        <SectionCard key={group.staffId} title={t('otherStaff.title')} icon="people-outline">
          <ListRow
            leading={<StaffAvatar staffId={group.staffId} name={group.name} />}
            title={group.name}
            subtitle={t('banner.pendingEntries', group)}
            value={group.salesTotal > 0 ? formatRupiah(group.salesTotal) : undefined}
          />
          <Text variant="meta">{t('otherStaff.message', group)}</Text>
          {canSendToReview && (
            <Button
              variant="soft"
              size="small"
              icon="shield-checkmark-outline"
              label={t(isOnline ? 'otherStaff.send' : 'otherStaff.sendOffline')}
              disabled={!isOnline}
              onPress={() => setSelectedGroup(group)}
            />
          )}
        </SectionCard>
      ))}
      {selectedGroup && (
        <ConfirmDialog
          tone="primary"
          icon="shield-checkmark-outline"
          title={t('otherStaff.confirmTitle', selectedGroup)}
          message={t('otherStaff.confirmMessage', selectedGroup)}
          confirmLabel={t('otherStaff.confirm')}
          onConfirm={() => sendToReview(selectedGroup)}
          onClose={() => setSelectedGroup(null)}
        />
      )}
    </>
  );
}
