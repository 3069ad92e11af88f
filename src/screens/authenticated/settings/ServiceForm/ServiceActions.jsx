import { Row } from '../../../../components';
import { ArchiveAction } from '../../../../containers/forms/ArchiveAction';
import { ConfirmedAction } from '../../../../containers/forms/ConfirmedAction';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { useSaveService } from '../../../../hooks/services';
import { useTranslation } from '../../../../i18n/useTranslation';

export function ServiceActions({ service, onDelete }) {
  const { t } = useTranslation('services');
  const closeWithToast = useCloseWithToast();
  const saveService = useSaveService(service.id);

  async function handleDelete() {
    const { archived, name } = await onDelete();
    closeWithToast(t(archived ? 'delete.archivedInstead' : 'delete.done', { name }));
  }

  return (
    <Row gap="md" align="stretch">
      <ArchiveAction flex record={service} namespace="services" onSave={saveService.mutateAsync} />
      <ConfirmedAction
        flex
        tone="danger"
        icon="trash-outline"
        label={t('common:delete')}
        title={t('delete.title', { name: service.name })}
        message={t('delete.message')}
        onConfirm={handleDelete}
      />
    </Row>
  );
}
