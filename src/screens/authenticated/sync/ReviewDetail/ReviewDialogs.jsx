import { useState } from 'react';

import { ConfirmDialog, useToast } from '../../../../components';
import { useDiscardReview, useRecordReview } from '../../../../hooks/reviews';
import { useTranslation } from '../../../../i18n/useTranslation';
import { describeReview } from '../shared/describeEntry';

export function RecordDialog({ review, onResolved, onClose }) {
  const { t } = useTranslation('sync');
  const toast = useToast();
  const recordReview = useRecordReview(review);
  const [isTicketPaid, setIsTicketPaid] = useState(review.errorCode === 'ticket_already_paid');
  const messageKey = isTicketPaid ? 'ticket_already_paid' : review.entryType;

  async function confirmRecording() {
    try {
      await recordReview.mutateAsync({ rejectDuplicate: !isTicketPaid });
    } catch (error) {
      // The ticket was paid after the upload, so the Admin confirms again, with the warning.
      if (error.code === 'ticket_already_paid') setIsTicketPaid(true);
      throw error;
    }
    toast.showSuccess(t('detail.results.recorded'));
    onResolved();
  }

  return (
    <ConfirmDialog
      tone={isTicketPaid ? 'warning' : 'success'}
      title={t('detail.recordTitle', { title: describeReview(review, t).title })}
      message={t([`detail.recordMessages.${messageKey}`, 'common:updateApp'])}
      confirmLabel={t('detail.record')}
      onConfirm={confirmRecording}
      onClose={onClose}
    />
  );
}

export function DiscardDialog({ review, onResolved, onClose }) {
  const { t } = useTranslation('sync');
  const toast = useToast();
  const discardReview = useDiscardReview(review);

  async function confirmDiscard(reason) {
    // The server marks the review recorded instead if its entry turns out to be stored.
    const { status, resolutionReason } = await discardReview.mutateAsync(reason);
    // The screen stays open, since it shows the reason that an earlier discard stored.
    if (status === 'discarded' && resolutionReason !== reason) {
      toast.showError(t('detail.alreadyDiscarded'));
      return;
    }
    toast.showSuccess(t(`detail.results.${status}`));
    onResolved();
  }

  return (
    <ConfirmDialog
      icon="trash-outline"
      title={t('detail.discardTitle', { title: describeReview(review, t).title })}
      message={t('detail.discardMessage')}
      reasonLabel={t('common:reason')}
      confirmLabel={t('detail.discard')}
      onConfirm={confirmDiscard}
      onClose={onClose}
    />
  );
}
