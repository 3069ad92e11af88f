import { useTranslation } from 'react-i18next';

import { Card, Column, OfflineNotice, Pill, Text } from '../../../../components';
import { useIsOnline } from '../../../../hooks/sync';
import { useDates } from '../../../../hooks/useDates';
import { useNow } from '../../../../hooks/useNow';
import { ClockInControls } from './ClockInControls';
import { ClockOutControls } from './ClockOutControls';
import { useStyles } from './styles';

const CLOCK_INTERVAL_MS = 5_000;

export function ClockCard({ openRecord }) {
  const { t } = useTranslation('attendance');
  const styles = useStyles();
  const dates = useDates();
  const now = useNow(CLOCK_INTERVAL_MS);
  const isOnline = useIsOnline();

  return (
    <Card style={styles.card}>
      <Column gap="xs" align="center">
        {openRecord ? (
          <Pill tone="success" icon="checkmark-circle" label={t('clockedIn')} />
        ) : (
          <Pill tone="warning" icon="time" label={t('notClockedIn')} />
        )}
        <Text variant="display">{dates.formatTime(now)}</Text>
        <Text variant="meta">{dates.formatDate(dates.getBusinessDate(now), 'long')}</Text>
      </Column>
      {!isOnline && <OfflineNotice message={t('offline')} />}
      {openRecord ? (
        <ClockOutControls record={openRecord} now={now} isOnline={isOnline} />
      ) : (
        <ClockInControls isOnline={isOnline} />
      )}
    </Card>
  );
}
