import { AmountRow, QueryState, SectionCard } from '../../../../components';
import { translateEnum } from '../../../../domain/enums';
import { useFullReview } from '../../../../hooks/reviews';
import { useStaffList } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { SaleDetails } from './SaleDetails';

/** The body may be the input that the server rejected as malformed. */
function isReadableSale({ lines, total }) {
  const isReadableLine = (line) => Number.isFinite(line?.unitPrice) && Number.isFinite(line.qty);
  return Number.isFinite(total) && Array.isArray(lines) && lines.every(isReadableLine);
}

function PayloadDetails({ review: { entryType, payload, lostNames, commissionAmounts } }) {
  const { t } = useTranslation('sync');
  const staffList = useStaffList();

  if (entryType === 'sale' && isReadableSale(payload)) {
    return (
      <SaleDetails
        sale={payload}
        lostNames={lostNames ?? {}}
        commissionAmounts={commissionAmounts ?? []}
      />
    );
  }

  const rows = [
    [
      t('detail.category'),
      payload.category && translateEnum(t, 'shifts:categories', payload.category),
    ],
    [t('detail.recipient'), staffList.find(({ id }) => id === payload.staffId)?.name],
    [t('detail.phone'), payload.phone],
    [t('common:note'), payload.note ?? payload.notes],
  ].filter(([, value]) => value && typeof value === 'string');

  if (rows.length === 0) return null;
  return (
    <SectionCard title={t('detail.details')} icon="document-text-outline">
      {rows.map(([label, value]) => (
        <AmountRow key={label} label={label} value={value} />
      ))}
    </SectionCard>
  );
}

function FetchedDetails({ reviewId }) {
  const query = useFullReview(reviewId);

  return <QueryState query={query}>{() => <PayloadDetails review={query.data} />}</QueryState>;
}

/** Shows the fields of the entry's request that `ReviewSummary` leaves out. */
export function EntryDetails({ review }) {
  const isPayloadOmitted = review.status !== 'pending' && Object.keys(review.payload).length === 0;

  return isPayloadOmitted ? (
    <FetchedDetails reviewId={review.id} />
  ) : (
    <PayloadDetails review={review} />
  );
}
