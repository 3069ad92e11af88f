import { Pill } from '../../components';
import { useTranslation } from '../../i18n/useTranslation';

export const SYNC_STATUS_STYLES = {
  pending: { icon: 'cloud-upload-outline', tone: 'warning' },
  synced: { icon: 'cloud-done-outline', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
};

export function SyncPill({ status }) {
  const { t } = useTranslation('sync');

  return <Pill label={t(`statuses.${status}`)} {...SYNC_STATUS_STYLES[status]} />;
}
