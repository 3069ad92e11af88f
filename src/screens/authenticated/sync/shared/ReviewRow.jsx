import { ListRow, Pill } from '../../../../components';
import { getEnumStyle, translateEnum } from '../../../../domain/enums';
import { formatRupiah } from '../../../../domain/money';
import { useTranslation } from '../../../../i18n/useTranslation';
import { describeReview } from './describeEntry';

export const REVIEW_STATUS_STYLES = {
  pending: { icon: 'time-outline', tone: 'warning' },
  recorded: { icon: 'checkmark', tone: 'success' },
  discarded: { icon: 'close', tone: 'neutral' },
};

export function ReviewPill({ status }) {
  const { t } = useTranslation('sync');

  return (
    <Pill
      label={translateEnum(t, 'reviewStatuses', status)}
      {...getEnumStyle(REVIEW_STATUS_STYLES, status)}
    />
  );
}

export function ReviewRow({ review, ...rowProps }) {
  const { t } = useTranslation('sync');
  const { icon, title, amount } = describeReview(review, t);

  return (
    <ListRow
      hasLongSubtitle
      icon={icon}
      tone={getEnumStyle(REVIEW_STATUS_STYLES, review.status).tone}
      title={title}
      value={amount == null ? null : formatRupiah(amount)}
      trailing={review.status !== 'pending' && <ReviewPill status={review.status} />}
      {...rowProps}
    />
  );
}
