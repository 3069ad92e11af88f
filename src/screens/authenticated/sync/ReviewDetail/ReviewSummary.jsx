import { AmountRow, Card, Divider, Notice, Row, Text } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { getReviewCause } from '../../../../domain/sync/reviews';
import { useBranches } from '../../../../hooks/branches';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { describeReview } from '../shared/describeEntry';
import { ReviewPill } from '../shared/ReviewRow';

export function ReviewSummary({ review }) {
  const { t, i18n } = useTranslation('sync');
  const dates = useDates();
  const branch = useBranches().find(({ id }) => id === review.branchId);
  const { title, amount } = describeReview(review, t);

  return (
    <Card>
      <Row>
        <Text flex variant={amount == null ? 'title' : 'meta'}>
          {title}
        </Text>
        <ReviewPill status={review.status} />
      </Row>
      {amount != null && <Text variant="amount">{formatRupiah(amount)}</Text>}
      <Divider />
      <AmountRow label={t('common:roles.cashier')} value={review.staffName} />
      {branch && <AmountRow label={t('common:branch')} value={branch.name} />}
      <AmountRow
        label={t('detail.time')}
        value={dates.formatDateTime(review.createdAt, branch?.timeZone)}
      />
      <Notice
        tone={review.status === 'pending' ? 'danger' : 'neutral'}
        title={t('detail.cause')}
        message={getReviewCause(review, i18n.language)}
      />
    </Card>
  );
}
