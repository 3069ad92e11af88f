import { Column, EmptyState, ErrorState, Skeleton } from '../../components';
import { useActiveBranch } from '../../hooks/branches';
import { useCounter } from '../../hooks/devices';
import { usePullToRefresh, useSyncState } from '../../hooks/sync';
import { useTranslation } from '../../i18n/useTranslation';

export function NoOperatorsState() {
  const { t } = useTranslation('counter');
  const hasPulled = Boolean(useCounter()?.operators);
  const cause = useActiveBranch()?.archived ? 'branchArchived' : 'noPins';
  const { error } = useSyncState();
  const { onRefresh } = usePullToRefresh();

  if (hasPulled) {
    return (
      <EmptyState
        compact
        icon="keypad-outline"
        title={t(`lock.${cause}.title`)}
        message={t(`lock.${cause}.message`)}
      />
    );
  }
  if (error) return <ErrorState error={error} onRetry={onRefresh} />;
  return (
    <Column align="center">
      <Skeleton width="50%" height={24} />
      <Skeleton height={280} radius={16} />
    </Column>
  );
}
