import { useTranslation } from 'react-i18next';

import { Pill } from '../../components';

export const SYNC_STATUS_STYLES = {
  pending: { icon: 'cloud-upload-outline', tone: 'warning' },
  synced: { icon: 'cloud-done-outline', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
};

export function SyncPill({ status }) {
  const { t } = useTranslation('sync');

  return <Pill label={t(`statuses.${status}`)} {...SYNC_STATUS_STYLES[status]} />;
}
