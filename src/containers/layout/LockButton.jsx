import { HeaderAction } from '../../components';
import { useCounterActions } from '../../hooks/devices';
import { useTranslation } from '../../i18n/useTranslation';

export function LockButton() {
  const { t } = useTranslation('counter');
  const { lockCounter } = useCounterActions();

  return (
    <HeaderAction
      icon="lock-closed-outline"
      accessibilityLabel={t('lock.action')}
      onPress={lockCounter}
    />
  );
}
