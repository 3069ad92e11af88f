import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components';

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
