import { Notice } from '../../../components';
import { useIsSessionExpired, useSessionField } from '../../../hooks/session';
import { usePendingCounterEntries } from '../../../hooks/sync';
import { useTranslation } from '../../../i18n/useTranslation';

/** Explains why the device shows Sign in, unless the user signed out. */
export function SessionEndNotice() {
  const { t } = useTranslation('counter');
  const isExpired = useIsSessionExpired();
  const wasCounter = useSessionField('wasCounter');
  const count = usePendingCounterEntries().length;

  if (count > 0) {
    return (
      <Notice tone="warning" title={t('revoked.title')} message={t('revoked.entries', { count })} />
    );
  }
  if (!isExpired) return null;
  if (wasCounter) return <Notice title={t('revoked.title')} message={t('revoked.message')} />;
  return <Notice message={t('auth:signIn.expired')} />;
}
