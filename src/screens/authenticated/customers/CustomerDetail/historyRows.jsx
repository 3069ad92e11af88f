import { ListRow, Pill } from '../../../../components';
import { listBarberNames, describeLines } from '../../../../domain/selling/transactions';
import { getEnumStyle, translateEnum } from '../../../../domain/enums';
import { formatRupiah } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useActiveBranch } from '../../../../hooks/branches';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { getPointsPillProps } from '../shared/getPointsPillProps';

const REASON_TILES = {
  earn: { icon: 'star-outline', tone: 'warning' },
  redeem: { icon: 'gift-outline', tone: 'primary' },
  refund: { icon: 'return-down-back-outline', tone: 'danger' },
  refund_void: { icon: 'arrow-undo-outline', tone: 'info' },
  correction: { icon: 'create-outline', tone: 'info' },
  void_reversal: { icon: 'arrow-undo-outline', tone: 'danger' },
  opening_balance: { icon: 'flag-outline', tone: 'info' },
};

function VisitPill({ visit: { total, refundTotal, pointsEarned } }) {
  const { t } = useTranslation('corrections');

  if (refundTotal > 0) {
    const label = t(refundTotal < total ? 'statuses.partlyRefunded' : 'statuses.refunded');
    return <Pill label={label} icon="return-down-back-outline" tone="warning" />;
  }
  return pointsEarned > 0 && <Pill {...getPointsPillProps(pointsEarned, { signed: true })} />;
}

export function VisitRow({ item: visit }) {
  const dates = useDates();
  const activeBranch = useActiveBranch();

  return (
    <ListRow
      title={describeLines(visit.lines)}
      subtitle={joinDetails([
        dates.formatDay(visit.businessDate),
        listBarberNames(visit).join(', '),
        visit.branchName !== activeBranch.name && visit.branchName,
      ])}
      value={formatRupiah(visit.total - visit.refundTotal)}
      trailing={<VisitPill visit={visit} />}
    />
  );
}

export function LedgerRow({ item: entry }) {
  const { t } = useTranslation('customers');
  const dates = useDates();

  return (
    <ListRow
      {...getEnumStyle(REASON_TILES, entry.reason)}
      title={translateEnum(t, 'ledger.reasons', entry.reason)}
      subtitle={dates.formatDateTime(entry.createdAt)}
      trailing={<Pill {...getPointsPillProps(entry.delta, { signed: true })} />}
    />
  );
}
