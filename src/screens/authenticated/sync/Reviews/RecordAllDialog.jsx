import {
  AmountRow,
  Column,
  ConfirmDialog,
  ProgressBar,
  Text,
  useToast,
} from '../../../../components';
import { formatNumber, sumBy } from '../../../../domain/money';
import { useRecordReviews } from '../../../../hooks/reviews';
import { useTranslation } from '../../../../i18n/useTranslation';
import { describeReview } from '../shared/describeEntry';

/** One row per kind of entry that has an amount, such as all sales or all cash paid out. */
function EntryTotals({ reviews }) {
  const { t } = useTranslation('sync');
  const entries = reviews
    .map((review) => {
      const { title, amount } = describeReview(review, t);
      return { kind: review.entryType === 'sale' ? t('recordAll.sales') : title, amount };
    })
    .filter(({ amount }) => amount !== null);

  return (
    <Column gap="sm">
      {[...new Set(entries.map(({ kind }) => kind))].map((kind) => {
        const matches = entries.filter((entry) => entry.kind === kind);
        return (
          <AmountRow
            key={kind}
            label={matches.length > 1 ? `${kind} (${formatNumber(matches.length)})` : kind}
            amount={sumBy(matches, ({ amount }) => amount)}
          />
        );
      })}
    </Column>
  );
}

/** Calls `onFinished` with the errors of the reviews that stay pending, by review id. */
export function RecordAllDialog({ reviews, onFinished, onClose }) {
  const { t } = useTranslation('sync');
  const toast = useToast();
  const { recordReviews, isRecording, finishedCount } = useRecordReviews(reviews);
  const progressText = t('recordAll.progress', { finishedCount, totalCount: reviews.length });

  async function confirmRecording() {
    const errors = await recordReviews();
    if (errors.size === 0) toast.showSuccess(t('recordAll.recorded', { count: reviews.length }));
    else
      toast.showInfo(
        t('recordAll.partlyRecorded', {
          recordedCount: reviews.length - errors.size,
          totalCount: reviews.length,
        }),
      );
    onFinished(errors);
  }

  return (
    <ConfirmDialog
      tone="success"
      icon="checkmark-done-outline"
      title={t('recordAll.title', { count: reviews.length, name: reviews[0].staffName })}
      message={t('recordAll.message')}
      confirmLabel={t('recordAll.action')}
      onConfirm={confirmRecording}
      onClose={onClose}
    >
      <EntryTotals reviews={reviews} />
      {isRecording && (
        <Column gap="xs">
          <ProgressBar fraction={finishedCount / reviews.length} tone="success" />
          <Text variant="meta">{progressText}</Text>
        </Column>
      )}
    </ConfirmDialog>
  );
}
