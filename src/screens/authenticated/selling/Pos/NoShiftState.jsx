import { EmptyState } from '../../../../components';
import { useTranslation } from '../../../../i18n/useTranslation';

export function NoShiftState({ onGoToShift }) {
  const { t } = useTranslation('pos');

  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('noShift.title')}
      message={t('noShift.message')}
      action={{ label: t('noShift.action'), icon: 'wallet-outline', onPress: onGoToShift }}
    />
  );
}
