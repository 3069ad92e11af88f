import { useState } from 'react';

import { Button, ConfirmDialog, Notice } from '../../../../components';
import { CONNECTION_STYLES } from '../../../../containers/sync/describeSyncState';
import { useSessionActions } from '../../../../hooks/session';
import { useConnectionStatus, useOutboxEntries, useUnsentEntries } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';

function describeEntries(entries, t) {
  const types = [...new Set(entries.map((entry) => entry.type))];
  const countEntries = (type) => entries.filter((entry) => entry.type === type).length;
  return types
    .map((type) =>
      t([`signOut.entries.${type}`, 'signOut.entries.unknown'], { count: countEntries(type) }),
    )
    .join(', ');
}

export function SignOutButton({ variant = 'dangerSoft' }) {
  const { t } = useTranslation('account');
  const { signOut } = useSessionActions();
  const connectionStatus = useConnectionStatus();
  const unsentEntries = useUnsentEntries();
  const entriesInReview = useOutboxEntries().filter((entry) => !unsentEntries.includes(entry));
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant={variant}
        icon="log-out-outline"
        label={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        icon="log-out-outline"
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      >
        {unsentEntries.length > 0 && (
          <Notice
            tone="warning"
            icon="cloud-upload-outline"
            title={t('signOut.unsentTitle', { entries: describeEntries(unsentEntries, t) })}
            message={t('signOut.unsentMessage')}
          />
        )}
        {entriesInReview.length > 0 && (
          <Notice
            icon="shield-checkmark-outline"
            title={t('signOut.inReviewTitle', { entries: describeEntries(entriesInReview, t) })}
            message={t('signOut.inReviewMessage')}
          />
        )}
        {connectionStatus !== 'online' && (
          <Notice
            {...CONNECTION_STYLES[connectionStatus]}
            message={t(`signOut.${connectionStatus}`)}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
