import { isTransportError } from '../../../../api/errors';
import { Notice, OfflineNotice } from '../../../../components';
import { useIsOnline } from '../../../../hooks/sync';
import { getErrorMessage } from '../../../../i18n/errorMessages';
import { useTranslation } from '../../../../i18n/useTranslation';

/** Says why the last request failed, or that none can be sent. */
export function ImportNotice({ error, onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) return <OfflineNotice />;
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(error, t)}
      action={isTransportError(error) && { label: t('retry'), onPress: onRetry }}
    />
  );
}
