import { EmptyState, Screen } from '../../components';
import { useTranslation } from '../../i18n/useTranslation';

export function CrashScreen({ onRestart }) {
  const { t } = useTranslation();

  return (
    <Screen title="Klimis">
      <EmptyState
        tone="warning"
        icon="construct-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ icon: 'home-outline', label: t('crash.action'), onPress: onRestart }}
      />
    </Screen>
  );
}
