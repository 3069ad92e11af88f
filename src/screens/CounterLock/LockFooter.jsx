import { useState } from 'react';

import { Button, Column, Pill, Row } from '../../components';
import { describeSyncState } from '../../containers/sync/describeSyncState';
import { useConnectionStatus, useHasSyncError, useOutboxEntries } from '../../hooks/sync';
import { useTranslation } from '../../i18n/useTranslation';
import { AdminSignInSheet } from './AdminSignInSheet';
import { useStyles } from './styles';

export function LockFooter() {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const syncState = describeSyncState(t, {
    connectionStatus: useConnectionStatus(),
    hasError: useHasSyncError(),
    entries: useOutboxEntries(),
    otherStaffEntries: [],
  });

  return (
    <Column gap="none" align="center">
      <Row style={styles.syncState}>
        {syncState && <Pill label={syncState.text} tone={syncState.tone} icon={syncState.icon} />}
      </Row>
      <Button
        variant="text"
        size="small"
        label={t('counter:adminSignIn.title')}
        onPress={() => setIsSigningIn(true)}
      />
      {isSigningIn && <AdminSignInSheet onClose={() => setIsSigningIn(false)} />}
    </Column>
  );
}
