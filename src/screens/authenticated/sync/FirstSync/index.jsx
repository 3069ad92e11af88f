import { ErrorState, SummarySkeleton } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { usePullToRefresh, useSyncState } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { SignOutButton } from '../../settings/shared/SignOutButton';

/** Shown after sign-in until the first pull is stored, so no screen mistakes loading for empty. */
export function FirstSyncScreen() {
  const { t } = useTranslation('account');
  const { error } = useSyncState();
  const { onRefresh } = usePullToRefresh();

  return (
    <AppScreen
      hideBack
      title={t('firstSync.title')}
      banner={null}
      footer={error && <SignOutButton variant="soft" />}
    >
      {error ? <ErrorState error={error} onRetry={onRefresh} /> : <SummarySkeleton />}
    </AppScreen>
  );
}
