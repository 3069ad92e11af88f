import { joinDetails } from '../../domain/text';
import { SYNC_STATUS_STYLES } from './SyncPill';

export const CONNECTION_STYLES = {
  online: { icon: 'wifi', tone: 'success' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  serverUnavailable: { icon: 'server-outline', tone: 'warning' },
};

/** Counts the sales among `entries`, or all of them when none is a sale. */
function describeCount(t, status, entries) {
  const saleCount = entries.filter((entry) => entry.type === 'sale').length;
  return saleCount > 0
    ? t(`banner.${status}Sales`, { count: saleCount })
    : t(`banner.${status}Entries`, { count: entries.length });
}

/** Returns the banner's `{text, tone, icon}`, or null when nothing needs the user's attention. */
export function describeSyncState(
  t,
  { connectionStatus, hasError, entries, otherStaffEntries, hasRestoreNotice },
) {
  const pending = entries.filter((entry) => entry.status === 'pending');
  const failed = entries.filter((entry) => entry.status === 'failed');
  const pendingText = pending.length > 0 && describeCount(t, 'pending', pending);

  if (connectionStatus !== 'online') {
    const text = joinDetails([t(connectionStatus), pendingText]);
    return { text, ...CONNECTION_STYLES[connectionStatus] };
  }
  // One entry in flight is normal. A banner for it would shift the layout after every sale.
  if (pending.length > 1 || (pendingText && hasError)) {
    return { text: pendingText, ...SYNC_STATUS_STYLES.pending };
  }
  if (hasRestoreNotice)
    return { text: t('banner.restored'), tone: 'warning', icon: 'server-outline' };
  if (failed.length > 0) {
    return { text: describeCount(t, 'failed', failed), ...SYNC_STATUS_STYLES.failed };
  }
  if (otherStaffEntries.length > 0) {
    const text = t('banner.otherStaffEntries', { count: otherStaffEntries.length });
    return { text, tone: 'warning', icon: 'people-outline' };
  }
  return hasError ? { text: t('banner.retrying'), tone: 'warning', icon: 'sync-outline' } : null;
}
