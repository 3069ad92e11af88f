import { Button, ListRow, SectionCard, Text, useToast } from '../../../../components';
import { ConfirmedAction } from '../../../../containers/forms/ConfirmedAction';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { formatRupiah } from '../../../../domain/money';
import { useIsOnline, useOutboxActions } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';

/** The unsent entries of a revoked counter. `groups` has one item for each operator. */
export function CounterEntriesCard({ groups, canUpload }) {
  const { t } = useTranslation('counter');
  const toast = useToast();
  const isOnline = useIsOnline();
  const { sendEntriesToReview, uploadCounterEntries } = useOutboxActions();

  function uploadEntries() {
    return uploadCounterEntries().then(() => toast.showSuccess(t('upload.done')), toast.showError);
  }

  async function sendToReview() {
    for (const { staffId } of groups) await sendEntriesToReview(staffId);
    toast.showSuccess(t('sync:otherStaff.sent'));
  }

  return (
    <SectionCard title={t('upload.title')} icon="calculator-outline">
      {groups.map((group) => (
        <ListRow
          key={group.staffId}
          leading={<StaffAvatar staffId={group.staffId} name={group.name} />}
          title={group.name}
          subtitle={t('sync:banner.pendingEntries', group)}
          value={group.salesTotal > 0 ? formatRupiah(group.salesTotal) : undefined}
        />
      ))}
      <Text variant="meta">{t(canUpload ? 'upload.adminMessage' : 'upload.message')}</Text>
      {canUpload && (
        <>
          <Button
            icon="cloud-upload-outline"
            label={t(isOnline ? 'upload.action' : 'upload.offline')}
            disabled={!isOnline}
            onPress={uploadEntries}
          />
          <ConfirmedAction
            icon="shield-checkmark-outline"
            label={t('sync:otherStaff.send')}
            title={t('upload.reviewTitle')}
            message={t('upload.reviewMessage')}
            onConfirm={sendToReview}
          />
        </>
      )}
    </SectionCard>
  );
}
