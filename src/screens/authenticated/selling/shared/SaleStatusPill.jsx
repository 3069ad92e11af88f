import { Pill } from '../../../../components';
import { SyncPill } from '../../../../containers/sync/SyncPill';
import { getEnumStyle, translateEnum } from '../../../../domain/enums';
import { listPaidRefunds, listRefundableLines } from '../../../../domain/selling/refunds';
import { useTranslation } from '../../../../i18n/useTranslation';

const STATUS_STYLES = {
  paid: { icon: 'checkmark', tone: 'success' },
  void: { icon: 'ban-outline', tone: 'danger' },
};

/** Shows the sync status until the server has the sale. A server response has no `syncStatus`. */
export function SaleStatusPill({ sale, hidePaid }) {
  const { t } = useTranslation('transactions');
  const { status, hasOutdatedPrice, syncStatus = 'synced' } = sale;

  if (syncStatus !== 'synced') return <SyncPill status={syncStatus} />;
  if (listPaidRefunds(sale).length > 0) {
    const extent = listRefundableLines(sale).length > 0 ? 'partlyRefunded' : 'refunded';
    return (
      <Pill
        label={t(`corrections:statuses.${extent}`)}
        icon="return-down-back-outline"
        tone="warning"
      />
    );
  }
  if (hidePaid && status === 'paid') {
    return hasOutdatedPrice ? (
      <Pill label={t('outdatedPrice.label')} icon="pricetag-outline" tone="warning" />
    ) : null;
  }
  return (
    <Pill label={translateEnum(t, 'statuses', status)} {...getEnumStyle(STATUS_STYLES, status)} />
  );
}
