import { EmptyState, Screen } from '../../components';
import { useTranslation } from '../../i18n/useTranslation';

export function OutboxUnreadableScreen({ onRetry }) {
  const { t } = useTranslation();

  return (
    <Screen title={t('auth:appName')}>
      <EmptyState
        tone="danger"
        icon="file-tray-full-outline"
        title={t('outboxUnreadable.title')}
        message={t('outboxUnreadable.message')}
        action={{ icon: 'refresh', label: t('retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
