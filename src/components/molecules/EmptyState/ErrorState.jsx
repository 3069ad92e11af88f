import { getErrorMessage } from '../../../i18n/errorMessages';
import { useTranslation } from '../../../i18n/useTranslation';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry, ...emptyStateProps }) {
  const { t } = useTranslation();
  const appearance =
    error.code === 'network_error'
      ? { icon: 'cloud-offline-outline', tone: 'warning', title: t('errors.offlineTitle') }
      : { icon: 'alert-circle-outline', tone: 'danger', title: t('errors.loadTitle') };

  return (
    <EmptyState
      {...appearance}
      message={getErrorMessage(error, t)}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
      {...emptyStateProps}
    />
  );
}
