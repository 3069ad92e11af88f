import { EmptyState } from '../../../../components';
import { SetupCard, useIsSetupCardShown } from '../../../../containers/layout/SetupCard';
import { useTranslation } from '../../../../i18n/useTranslation';

export function NoShiftState({ onGoToShift }) {
  const { t } = useTranslation('pos');
  const isSetupCardShown = useIsSetupCardShown();

  return (
    <>
      <SetupCard />
      <EmptyState
        compact={isSetupCardShown}
        icon="lock-closed-outline"
        title={t('noShift.title')}
        message={t('noShift.message')}
        action={{ label: t('noShift.action'), icon: 'wallet-outline', onPress: onGoToShift }}
      />
    </>
  );
}
